import { PERIODS, Problem, type SignedIn } from "@field-agency/core"
import pg from "pg"
import sql from "sql-template-tag"

import type { Queries } from "../database/database"
import { confirmAgency } from "../notices/holding"
import type { Services } from "../services"
import { hashOf } from "../system/secrets"
import { afterMinutes } from "../system/time"
import { describeAccount } from "./queries"
import { issueToken } from "./tokens"

/** Someone who made an agency by mistake, and put nothing and nobody in it, can still accept an invitation. */
async function leaveUnusedAgency(tx: Queries, accountId: string): Promise<void> {
  const own = await tx.find<{ id: string; name: string }>(sql`
    select g.id, g.name from members m join agencies g on g.id = m.agency_id
    where m.id = ${accountId} and m.joined_at is not null for update of g`)
  if (!own) return
  const refusal = new Problem(
    "wrong_state",
    `This address already belongs to ${own.name}, and an account has one agency. Ask to be invited at another address.`,
  )
  if (
    await tx.run(
      sql`select from members where agency_id = ${own.id} and id <> ${accountId} and joined_at is not null`,
    )
  )
    throw refusal
  // Any record that the agency holds makes a foreign key refuse this.
  await tx.run(sql`delete from agencies where id = ${own.id}`).catch((error: unknown) => {
    throw error instanceof pg.DatabaseError && error.code === "23503" ? refusal : error
  })
}

async function joinAgency(
  tx: Queries,
  now: Date,
  agencyId: string,
  accountId: string,
  keepName: boolean,
): Promise<void> {
  const seat = sql`agency_id = ${agencyId} and id = ${accountId}`
  const invited = await tx.find<{ name: string }>(
    sql`select name from members where ${seat} and joined_at is null for update`,
  )
  if (!invited) throw new Problem("link_invalid")
  await leaveUnusedAgency(tx, accountId)
  if (!keepName)
    await tx.run(sql`update private.accounts set name = ${invited.name} where id = ${accountId}`)
  await tx.run(sql`
    update members set joined_at = ${now}, version = version + 1,
      name = (select name from private.accounts where id = ${accountId})
    where ${seat}`)
}

export async function signInByLink(
  services: Services,
  code: string,
  heldToken: string | undefined,
): Promise<SignedIn & { hasPassword: boolean }> {
  const { database, clock, live, wake } = services
  const now = clock()
  const signedIn = await database.asOwner(async (tx) => {
    const link = await tx.find<{ email: string; agencyId: string | null }>(sql`
      delete from private.sign_in_links where hash = ${hashOf(code)} and expires_at > ${now}
      returning email, agency_id as "agencyId"`)
    if (!link) throw new Problem("link_invalid")
    // Links that their reader uses are no flood, so the count starts again.
    await tx.run(
      sql`delete from notices where email = ${link.email} and kind = 'sign_in' and attempts > 0`,
    )

    const { id, confirmed } = await tx.one<{ id: string; confirmed: boolean }>(sql`
      insert into private.accounts (email, name) values (${link.email}, ${link.email.split("@")[0]})
      on conflict (email) do update set email = excluded.email
      returning id, confirmed_at is not null as confirmed`)

    // Anyone can register any address. Its first link shows who owns it, and shuts the others out.
    const trusted =
      confirmed ||
      (await tx.run(
        sql`select from private.tokens where account_id = ${id} and hash = ${hashOf(heldToken ?? "")}`,
      )) > 0
    if (!trusted) {
      await tx.run(sql`update private.accounts set password_hash = null where id = ${id}`)
      await tx.run(sql`delete from private.tokens where account_id = ${id}`)
    }
    if (!confirmed)
      await tx.run(sql`update private.accounts set confirmed_at = ${now} where id = ${id}`)
    if (link.agencyId) await joinAgency(tx, now, link.agencyId, id, trusted)

    const { member, hasPassword } = await describeAccount(tx, services, id)
    if (member.agencyId) await confirmAgency(tx, now, member.agencyId)
    const token = await issueToken(tx, now, {
      accountId: id,
      mayResetUntil: afterMinutes(now, PERIODS.passwordResetMinutes),
    })
    return { token, member, hasPassword }
  })
  const { uid, agencyId } = signedIn.member
  live.recheck(uid)
  wake("notices")
  if (agencyId) live.publish(agencyId, { type: "agency.changed" })
  return signedIn
}
