import type { Agency, Me, Member } from "@field-agency/core"
import { sql } from "kysely"

import type { Queries } from "../../platform/database/database"
import type { Services } from "../../platform/services"
import { dayIn } from "../../platform/system/time"
import { listInvitations } from "./actions/invitations"

export const AGENCY_COLUMNS = sql`id, name, currency, country, time_zone as "timeZone", created_at as "createdAt", version`

/** Reads sign-in tables, so it runs as the owner. */
export async function describeAccount(
  tx: Queries,
  { clock, policy }: Services,
  accountId: string,
): Promise<Me> {
  type Row = Member &
    Pick<Me, "hasPassword" | "removedFrom"> & { confirmed: boolean; mayMail: boolean }
  const { hasPassword, removedFrom, confirmed, mayMail, ...member } = await tx.one<Row>(sql`
    select c.id as uid, m.agency_id as "agencyId", m.role, c.name, c.email, c.password_hash is not null as "hasPassword",
      case when m.id is null then c.removed_from end as "removedFrom", c.confirmed_at is not null as confirmed,
      coalesce(g.confirmed, c.confirmed_at is not null) as "mayMail"
    from private.accounts c left join members m on m.id = c.id and m.joined_at is not null
      left join agencies g on g.id = m.agency_id
    where c.id = ${accountId}`)
  const agency = await tx.find<Agency>(
    sql`select ${AGENCY_COLUMNS} from agencies where id = ${member.agencyId}`,
  )
  const invitations = confirmed && !agency ? await listInvitations(tx, clock(), accountId) : []
  return {
    member,
    agency: agency ?? null,
    hasPassword,
    confirmed,
    invitations,
    removedFrom,
    mailHeld: policy.confirmsAddresses && !mayMail,
    today: dayIn(agency?.timeZone ?? "UTC", clock()),
  }
}
