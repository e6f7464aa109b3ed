import { PERIODS, type LinkRequested } from "@field-agency/core"
import type { FastifyRequest } from "fastify"
import { sql } from "kysely"

import { notifyAddress } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import type { Services } from "../../../platform/services"
import { afterMinutes } from "../../../platform/system/time"
import { isRegistrationOpen, isWithinLimit } from "./registration"

/** More than this to one address while its links still work is flooding an inbox, and is dropped. */
const MOST_LIVE_LINKS = 5

/**
 * An address with an account gets its link whatever others on the same network have asked for. Its
 * request is still counted, so that neither the answer nor the count tells who has an account.
 */
export async function sendSignInLink(
  services: Services,
  request: FastifyRequest,
  email: string,
): Promise<LinkRequested> {
  const { database, clock, wake } = services
  const open = await isRegistrationOpen(services, request)
  const withinLimit = await isWithinLimit(services, request, "signInLinks")
  const now = clock()
  await database.asOwner(async (tx) => {
    await tx.run(sql`select pg_advisory_xact_lock(hashtext(${email}))`)
    const recent = await tx.run(sql`
      select from notices where email = ${email} and kind = 'sign_in'
        and created_at > ${afterMinutes(now, -PERIODS.signInLinkMinutes)}`)
    // An invitation makes an account too, and a stranger's agency can invite any address.
    const account = await tx.find<{ exempt: boolean }>(sql`
      select c.password_hash is not null or c.confirmed_at is not null or exists (
        select from members m join agencies g on g.id = m.agency_id
        where m.id = c.id and m.joined_at is null and not g.limited) as exempt
      from private.accounts c where c.email = ${email}`)
    // Following a link makes an account, so a closed server sends one only to those who have one.
    const welcome = account?.exempt || (withinLimit && (open || !!account))
    if (welcome && recent < MOST_LIVE_LINKS) await notifyAddress(tx, now, email, wording.signIn())
  })
  wake("notices")
  return withinLimit ? {} : { limited: true }
}
