// Accepting an invitation to manage an agency. All of this runs as the owner.
import { PERIODS, Problem, type Me } from "@field-agency/core"
import pg from "pg"

import { db, expressionsOn, NEXT_VERSION, type Queries } from "#database"
import { notifyAddress } from "#notices"
import type { Services } from "#platform"
import { describeAccount, listInvitations, MEMBERSHIPS } from "../queries"

/** Anyone can register any address, so its invitations are mailed and never returned. */
export async function remindOfInvitations(
  tx: Queries,
  now: Date,
  { id, email }: { id: string; email: string },
): Promise<void> {
  for (const { agencyId, agencyName, expired } of await listInvitations(tx, now, id)) {
    if (expired) continue
    const title = `Join ${agencyName} as a manager`
    const body = `An account was just created for this address, which ${agencyName} has invited. You need no agency of your own: join with this link.\nIt works once, for ${PERIODS.invitationDays} days.`
    await notifyAddress(
      tx,
      now,
      email,
      { kind: "membership", say: () => ({ title, body }) },
      agencyId,
    )
  }
}

/** Someone who made an agency by mistake, and put nothing and nobody in it, can still accept an invitation. */
async function leaveUnusedAgency(tx: Queries, accountId: string): Promise<void> {
  const joined = MEMBERSHIPS.where("m.joinedAt", "is not", null).select(["g.id", "g.name"])
  const own = await tx.find(joined.where("m.id", "=", accountId).forUpdate("g"))
  if (!own) return
  const refusal = new Problem(
    "wrong_state",
    `This address already belongs to ${own.name}, and an account has one agency. Ask to be invited at another address.`,
  )
  if (await tx.run(joined.where("g.id", "=", own.id).where("m.id", "<>", accountId))) throw refusal
  // Any record that the agency has makes a foreign key refuse this.
  await tx.run(db.deleteFrom("agencies").where("id", "=", own.id)).catch((error: unknown) => {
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
  const isMember = expressionsOn<{ members: "members" }>().and({ agencyId, id: accountId })
  const member = db.selectFrom("members").select(["name", "email"]).where(isMember)
  const invited = await tx.find(member.where("joinedAt", "is", null).forUpdate())
  if (!invited) throw new Problem("link_invalid")
  const { name, email } = invited
  await leaveUnusedAgency(tx, accountId)
  if (!keepName)
    await tx.run(db.updateTable("private.accounts").set({ name }).where("id", "=", accountId))
  const accountName = db.selectFrom("private.accounts").select("name").where("id", "=", accountId)
  const joined = { joinedAt: now, name: accountName, version: NEXT_VERSION }
  await tx.run(db.updateTable("members").set(joined).where(isMember))
  // The invitation may have been mailed more than once.
  for (const table of ["private.sign_in_links", "notices"] as const)
    await tx.run(db.deleteFrom(table).where("agencyId", "=", agencyId).where("email", "=", email))
}

export async function acceptInvitation(
  services: Services,
  accountId: string,
  agencyId: string,
): Promise<Me> {
  const me = await services.database.asOwner(async (tx) => {
    const before = await describeAccount(tx, services, accountId)
    if (before.agency?.id === agencyId) return before
    if (!before.invitations.some((one) => one.agencyId === agencyId && !one.expired))
      throw new Problem("not_found", "That invitation has expired or was withdrawn.")
    await joinAgency(tx, services.clock(), agencyId, accountId, true)
    return describeAccount(tx, services, accountId)
  })
  services.live.publish(agencyId, { type: "agency.changed" })
  return me
}
