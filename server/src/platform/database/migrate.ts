import { readFile } from "node:fs/promises"
import { join } from "node:path"
import pg from "pg"

import { MIGRATIONS_FOLDER } from "../../paths"
import { isNewer, knownMigrations, RELEASE } from "../system/release"
import { StartupError } from "../system/startup-error"

const INSUFFICIENT_PRIVILEGE = "42501"

/** Held until the transaction ends, so that servers which start together migrate once. */
export const LOCK_SCHEMA = "select pg_advisory_xact_lock(hashtext('field-agency migrations'))"

/** None, in a database that no release has opened. One that a newer release has opened is refused. */
export async function appliedMigrations(client: pg.ClientBase): Promise<string[]> {
  const { rowCount } = await client.query(
    "select from pg_tables where schemaname = 'private' and tablename = 'migrations'",
  )
  if (!rowCount) return []
  const { rows } = await client.query<{ name: string }>("select name from private.migrations")
  const migrations = rows.map(({ name }) => name).sort()
  if (!isNewer({ release: RELEASE, migrations })) return migrations
  throw new StartupError(
    "This database was written by a newer release. Upgrade the server to open it.",
  )
}

/** Applies whichever of `wanted` the database lacks, within the caller's transaction. */
export async function applyMigrations(client: pg.ClientBase, wanted: string[]): Promise<void> {
  const applied = await appliedMigrations(client)
  await client.query(`
    create schema if not exists private;
    create table if not exists private.migrations (name text primary key)`)
  for (const name of wanted.filter((one) => !applied.includes(one))) {
    await client.query(await readFile(join(MIGRATIONS_FOLDER, name), "utf8"))
    await client.query("insert into private.migrations values ($1)", [name])
  }
}

/** Roles span a cluster, so this one is named after the login and two logins never share it. */
export async function grantRequestRole(client: pg.ClientBase): Promise<string> {
  const { rows } = await client.query<{
    login: string
    role: string
    present: boolean
    usable: boolean
  }>(`
    select quote_ident(current_user) as login, quote_ident(wanted) as role, oid is not null as present,
      coalesce(pg_has_role(oid, case when current_setting('server_version_num')::int < 160000 then 'member' else 'set' end), false) as usable
    from (select (current_user || '_requests')::name) as one (wanted) left join pg_roles on rolname = wanted`)
  const { login, role, present, usable } = rows[0]!

  if (!usable) {
    const setUp = `${present ? "" : `create role ${role} nologin; `}grant ${role} to ${login};`
    // A server on another of this login's databases may be making the role at this moment.
    const once = `begin ${setUp} exception when unique_violation or duplicate_object then null; end`
    await client.query(`do ${pg.escapeLiteral(once)}`).catch((error: pg.DatabaseError) => {
      if (error.code !== INSUFFICIENT_PRIVILEGE) throw error
      throw new StartupError(
        `Requests run as a database role of their own, which ${login} may not create. Give that login CREATEROLE, or have an administrator run:\n  ${setUp}`,
      )
    })
  }
  await client.query(`
    revoke all on schema public from public;
    grant usage on schema public to ${login}, ${role};
    grant select, insert, update, delete on all tables in schema public to ${role}`)
  return role
}

/** Brings the schema up to date, all or nothing, and returns the request role's quoted name. */
export async function migrate(pool: pg.Pool): Promise<string> {
  const client = await pool.connect()
  try {
    await client.query(`begin; ${LOCK_SCHEMA}`)
    await applyMigrations(client, knownMigrations())
    const role = await grantRequestRole(client)
    await client.query("commit")
    return role
  } catch (error) {
    await client.query("rollback")
    throw error
  } finally {
    client.release()
  }
}
