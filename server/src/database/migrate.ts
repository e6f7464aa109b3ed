import { readdir, readFile } from "node:fs/promises"
import { join } from "node:path"
import pg from "pg"

import { MIGRATIONS_FOLDER } from "../paths"
import { StartupError } from "../system/startup-error"

const INSUFFICIENT_PRIVILEGE = "42501"

async function applyMigrations(client: pg.PoolClient): Promise<void> {
  await client.query(`
    create schema if not exists private;
    create table if not exists private.migrations (name text primary key)`)
  const known = (await readdir(MIGRATIONS_FOLDER)).filter((name) => name.endsWith(".sql")).sort()
  const { rows } = await client.query<{ name: string }>("select name from private.migrations")
  const applied = rows.map(({ name }) => name)
  if (applied.some((name) => !known.includes(name))) {
    throw new StartupError(
      "This database was written by a newer release. Upgrade the server to open it.",
    )
  }
  for (const name of known.filter((one) => !applied.includes(one))) {
    await client.query(await readFile(join(MIGRATIONS_FOLDER, name), "utf8"))
    await client.query("insert into private.migrations values ($1)", [name])
  }
}

/** Roles span a cluster, so this one is named after the login and two installations never share it. */
async function grantRequestRole(client: pg.PoolClient): Promise<string> {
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
    await client.query(setUp).catch((error: pg.DatabaseError) => {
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
    await client.query("begin; select pg_advisory_xact_lock(hashtext('field-agency migrations'))")
    await applyMigrations(client)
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
