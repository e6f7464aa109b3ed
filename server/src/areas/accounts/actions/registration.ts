import { PERIODS, Problem, type LinkRequested } from "@field-agency/core"
import type { FastifyRequest } from "fastify"
import { sql } from "kysely"

import { db } from "#database"
import { notifyAddress, wording } from "#notices"
import { afterMinutes, type Policy, type Services } from "#platform"
import { networkOf, wasForwarded } from "../../../platform/system/network"
import { ACCOUNTS, MEMBERSHIPS } from "../queries"

/** Whether the caller is at the computer of a server that nobody else can reach. No limit applies. */
export const isLocalCaller = (policy: Policy, request: FastifyRequest): boolean =>
  policy.registration === "local" && !wasForwarded(request)

export async function isRegistrationOpen(
  { database, policy }: Services,
  request: FastifyRequest,
): Promise<boolean> {
  if (policy.registration === "closed") return false
  if (policy.registration === "open" || isLocalCaller(policy, request)) return true
  return (await database.lookUp(sql`select from agencies limit 1`)).length === 0
}

const TOO_MANY = {
  newAccounts:
    "Too many accounts were created from your network. Try again in an hour. If you were invited, open the link in your invitation.",
  newAgencies: "Too many agencies were created from your network. Try again tomorrow.",
}

/** Counts one request against its caller's network, and says whether it is within that limit. */
async function isWithinLimit(
  { policy, rateLimits }: Services,
  request: FastifyRequest,
  limit: keyof typeof TOO_MANY | "signInLinks",
): Promise<boolean> {
  if (isLocalCaller(policy, request)) return true
  return (await rateLimits[limit].take(networkOf(request.ip), 1)).granted > 0
}

/** Refuses a new account or agency if registration is closed, or the caller has made too many. */
export async function checkMayRegister(
  services: Services,
  request: FastifyRequest,
  limit: keyof typeof TOO_MANY,
): Promise<void> {
  if (!(await isRegistrationOpen(services, request))) throw new Problem("registration_closed")
  if (!(await isWithinLimit(services, request, limit)))
    throw new Problem("too_many_attempts", TOO_MANY[limit])
}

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
