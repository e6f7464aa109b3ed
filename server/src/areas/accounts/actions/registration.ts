import { Problem } from "@field-agency/core"
import type { FastifyRequest } from "fastify"
import { sql } from "kysely"

import type { Services } from "../../../platform/services"
import type { Policy } from "../../../platform/settings"
import { networkOf, wasForwarded } from "../../../platform/system/network"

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
export async function isWithinLimit(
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
