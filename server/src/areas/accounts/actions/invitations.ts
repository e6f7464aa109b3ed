// A manager's invitation as the invited person meets it. All of this runs as the owner.
import { PERIODS, Problem, type AgencyInvitation } from "@field-agency/core"
import pg from "pg"
import { sql, type RawBuilder } from "kysely"

import type { Queries } from "../../../platform/database/database"
import { notifyAddress } from "../../../shared/notices/outbox"

/** The invitation of the member `m` lasts as long as its link, which is made when it is mailed. */
const isExpired = (now: Date): RawBuilder<unknown> => sql`(
  not exists (select from private.sign_in_links l
    where l.agency_id = m.agency_id and l.email = m.email and l.expires_at > ${now})
  and not exists (select from notices n
    where n.agency_id = m.agency_id and n.email = m.email and n.due_at is not null))`

export function listInvitations(
  tx: Queries,
  now: Date,
  accountId: string,
): Promise<AgencyInvitation[]> {
  return tx.rows(sql`
    select g.id as "agencyId", g.name as "agencyName", ${isExpired(now)} as expired
    from members m join agencies g on g.id = m.agency_id
    where m.id = ${accountId} and m.joined_at is null
    order by expired, g.created_at limit 10`)
}

/** Anyone can register any address, so the news goes to the address and not into the answer. */
export async function remindOfInvitations(
  tx: Queries,
  now: Date,
  { id, email }: { id: string; email: string },
): Promise<void> {
  for (const { agencyId, agencyName, expired } of await listInvitations(tx, now, id)) {
    if (expired) continue
    const title = `Join ${agencyName} as a manager`
    const body = `An account was just created for this address, which ${agencyName} has invited. You need no agency of your own: join with this link.\nIt works once, for ${PERIODS.invitationDays} days.`
    await notifyAddress(tx, now, email, { kind: "membership", title, body }, agencyId)
  }
}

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

export async function joinAgency(
  tx: Queries,
  now: Date,
  agencyId: string,
  accountId: string,
  keepName: boolean,
): Promise<void> {
  const seat = sql`agency_id = ${agencyId} and id = ${accountId}`
  const invited = await tx.find<{ name: string; email: string }>(
    sql`select name, email from members where ${seat} and joined_at is null for update`,
  )
  if (!invited) throw new Problem("link_invalid")
  await leaveUnusedAgency(tx, accountId)
  if (!keepName)
    await tx.run(sql`update private.accounts set name = ${invited.name} where id = ${accountId}`)
  await tx.run(sql`
    update members set joined_at = ${now}, version = version + 1,
      name = (select name from private.accounts where id = ${accountId})
    where ${seat}`)
  // The invitation may have been mailed more than once.
  const sameInvitation = sql`agency_id = ${agencyId} and email = ${invited.email}`
  await tx.run(sql`delete from private.sign_in_links where ${sameInvitation}`)
  await tx.run(sql`delete from notices where ${sameInvitation}`)
}
