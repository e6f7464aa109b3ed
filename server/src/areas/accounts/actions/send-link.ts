import { PERIODS, type LinkRequested } from "@field-agency/core"
import type { FastifyRequest } from "fastify"
import { sql } from "kysely"

import { db } from "../../../platform/database/query-builder"
import type { Services } from "../../../platform/services"
import { afterMinutes } from "../../../platform/system/time"
import { notifyAddress } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { ACCOUNTS, MEMBERSHIPS } from "../queries"
import { isRegistrationOpen, isWithinLimit } from "./registration"

/** More than this to one address while its links still work is flooding an inbox, and is dropped. */
const MAX_LIVE_LINKS = 5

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
    const sent = db.selectFrom("notices").where((eb) => eb.and({ email, kind: "sign_in" }))
    const since = afterMinutes(now, -PERIODS.signInLinkMinutes)
    const recent = await tx.run(sent.where("createdAt", ">", since.toISOString()))
    // An invitation makes an account too, and a stranger's agency can invite any address.
    const trusted = MEMBERSHIPS.where("m.joinedAt", "is", null).where("g.limited", "=", false)
    const account = await tx.find(
      ACCOUNTS.where("c.email", "=", email).select(({ exists, ref }) =>
        exists(trusted.where("m.id", "=", ref("c.id"))).as("invited"),
      ),
    )
    const exempt = account?.passwordHash || account?.confirmedAt || account?.invited
    // Following a link makes an account, so a closed server sends one only to those who have one.
    const allowed = exempt || (withinLimit && (open || !!account))
    if (allowed && recent < MAX_LIVE_LINKS) await notifyAddress(tx, now, email, wording.signIn())
  })
  wake("notices")
  return withinLimit ? {} : { limited: true }
}
