import type { AgencyInvitation, Me } from "@field-agency/core"
import { sql } from "kysely"

import { db, type Queries } from "#database"
import { dayIn, type Services } from "#platform"
import { listerOf, readerOf } from "#records"

export const AGENCY_COLUMNS = [
  "id",
  "name",
  "currency",
  "country",
  "language",
  "timeZone",
  "createdAt",
  "version",
] as const
export const AGENCIES = db.selectFrom("agencies").select(AGENCY_COLUMNS)

export const MEMBER_COLUMNS = [
  "id",
  "id as uid",
  "agencyId",
  "role",
  "name",
  "email",
  "joinedAt",
  "inviteState as invitationState",
  "version",
] as const
export const MEMBERS = db.selectFrom("members").select(MEMBER_COLUMNS)

export const listMembers = listerOf(MEMBERS, ["name", "id"])
export const readMember = readerOf("members", MEMBERS)

export const ACCOUNTS = db.selectFrom("private.accounts as c").selectAll("c")

export const MEMBERSHIPS = db
  .selectFrom("members as m")
  .innerJoin("agencies as g", "g.id", "m.agencyId")

/** An invitation lasts as long as its link, which is made when it is mailed. */
export function listInvitations(
  tx: Queries,
  now: Date,
  accountId: string,
): Promise<AgencyInvitation[]> {
  const invited = MEMBERSHIPS.where("m.id", "=", accountId).where("m.joinedAt", "is", null)
  const invitations = invited.select(({ ref, selectFrom }) => {
    const same = { "r.agencyId": ref("m.agencyId"), "r.email": ref("m.email") }
    const links = selectFrom("private.sign_in_links as r").where((eb) => eb.and(same))
    const mail = selectFrom("notices as r").where((eb) => eb.and(same))
    const expired = sql<boolean>`not exists ${links.where("r.expiresAt", ">", now.toISOString())}
      and not exists ${mail.where("r.dueAt", "is not", null)}`
    return ["g.id as agencyId", "g.name as agencyName", expired.as("expired")]
  })
  return tx.rows(invitations.orderBy("expired").orderBy("g.createdAt").limit(10))
}

const PROFILES = ACCOUNTS.leftJoin("members as m", (join) =>
  join.onRef("m.id", "=", "c.id").on("m.joinedAt", "is not", null),
)
  .leftJoin("agencies as g", "g.id", "m.agencyId")
  .select(["m.agencyId", "m.role", "g.confirmed as agencyConfirmed"])

/** Reads sign-in tables, so it runs as the owner. */
export async function describeAccount(
  tx: Queries,
  { clock, policy }: Services,
  accountId: string,
): Promise<Me> {
  const account = await tx.one(PROFILES.where("c.id", "=", accountId))
  const { agencyId, role, name, email } = account
  const confirmed = !!account.confirmedAt
  const agency = await tx.find(AGENCIES.where("id", "=", agencyId))
  const invitations = confirmed && !agency ? await listInvitations(tx, clock(), accountId) : []
  return {
    member: { uid: accountId, agencyId, role, name, email },
    agency: agency ?? null,
    hasPassword: !!account.passwordHash,
    confirmed,
    invitations,
    removedFrom: agencyId ? null : account.removedFrom,
    mailHeld: policy.confirmsAddresses && !(account.agencyConfirmed ?? confirmed),
    today: dayIn(agency?.timeZone ?? "UTC", clock()),
  }
}
