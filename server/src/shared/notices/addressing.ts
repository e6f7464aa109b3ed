import { PERIODS } from "@field-agency/core"
import { sql } from "kysely"

import type { Queries } from "../../platform/database/database"
import { mintSecret } from "../../platform/system/secrets"
import { afterDays, afterMinutes } from "../../platform/system/time"
import type { Wording } from "./wording"

/** A notice that is ready to go: who gets it, and the path of the link minted for them. */
export interface Delivery extends Wording {
  id: string
  attempts: number
  agencyId: string | null
  agencyName: string | null
  agentId: string | null
  name: string | null
  email: string
  /** The address of the agency's longest-standing owner. */
  replyTo: string | null
  linkPath: string | null
  linkHash: Buffer
}

export const agentLinkPath = (code: string): string => `/agent?code=${code}`

/**
 * Mints each claimed notice's link. The agents are held meanwhile, so that no link is made for an
 * address that a manager has just corrected. An agent whose links were revoked gets none until they
 * are invited again, and an inactive agent gets no mail.
 */
export async function addressNotices(tx: Queries, now: Date, ids: string[]): Promise<Delivery[]> {
  await tx.run(sql`
    select from agents where id = any(array(select agent_id from notices where id = any(${ids}::uuid[])))
    order by id for share`)
  const notices = await tx.rows<
    Omit<Delivery, "linkPath" | "linkHash"> & { revoked: boolean | null }
  >(sql`
    select n.id, n.kind, n.title, n.body, n.attempts, n.agency_id as "agencyId", g.name as "agencyName",
      n.agent_id as "agentId", a.name, coalesce(a.email, n.email) as email, a.invite_state = 'revoked' as revoked,
      (select email from members where agency_id = n.agency_id and role = 'owner' and joined_at is not null
        order by joined_at, id limit 1) as "replyTo"
    from notices n left join agents a on a.id = n.agent_id left join agencies g on g.id = n.agency_id
    where n.id = any(${ids}::uuid[]) and n.due_at is not null and a.status is distinct from 'inactive'
    order by n.position`)

  const agentLinks: { hash: Buffer; agentId: string }[] = []
  const deliveries: Delivery[] = []
  for (const { revoked, ...notice } of notices) {
    const { secret, hash } = mintSecret()
    if (notice.agentId) {
      if (!revoked) agentLinks.push({ hash, agentId: notice.agentId })
      deliveries.push({
        ...notice,
        linkHash: hash,
        linkPath: revoked ? null : agentLinkPath(secret),
      })
      continue
    }
    const expiresAt = notice.agencyId
      ? afterDays(now, PERIODS.invitationDays)
      : afterMinutes(now, PERIODS.signInLinkMinutes)
    await tx.run(sql`
      insert into private.sign_in_links (hash, email, agency_id, expires_at)
      values (${hash}, ${notice.email}, ${notice.agencyId}, ${expiresAt})`)
    deliveries.push({ ...notice, linkHash: hash, linkPath: `/app/link?code=${secret}` })
  }
  await tx.run(sql`
    insert into private.agent_links (hash, agent_id, expires_at)
    select *, ${afterDays(now, PERIODS.invitationDays)}::timestamptz
    from unnest(${agentLinks.map(({ hash }) => hash)}::bytea[], ${agentLinks.map(({ agentId }) => agentId)}::uuid[])`)
  return deliveries
}

/** The links of mail that was not taken. The next try mints its own, so these would only pile up. */
export async function withdrawLinks(tx: Queries, unsent: Delivery[]): Promise<void> {
  if (unsent.length === 0) return
  const hashes = unsent.map(({ linkHash }) => linkHash)
  await tx.run(sql`delete from private.agent_links where hash = any(${hashes}::bytea[])`)
  await tx.run(sql`delete from private.sign_in_links where hash = any(${hashes}::bytea[])`)
}
