// Where anyone may register, a new agency may be a stranger's, so its mail and storage are limited.
import { LIMITS } from "@field-agency/core"

import type { AgencyContext } from "../platform/context"
import { db } from "../platform/database/query-builder"
import type { Services } from "../platform/services"
import type { Policy } from "../platform/settings"

const LIMITED = db.selectFrom("agencies").where("limited", "is", true)

async function isLimited({ database, policy }: Services, agencyId: string): Promise<boolean> {
  if (!policy.limitsNewAgencies) return false
  const found = await database.lookUp(LIMITED.where("id", "=", agencyId))
  return found.length > 0
}

/** How many of `count` e-mails the agency may send now. The rest must wait until `until`. */
export async function takeMailAllowance(
  services: Services,
  agencyId: string,
  count: number,
): Promise<{ granted: number; until: Date }> {
  const { clock, rateLimits } = services
  if (!(await isLimited(services, agencyId))) return { granted: count, until: clock() }
  const { granted, resetsInMs } = await rateLimits.newAgencyMail.take(agencyId, count)
  return { granted, until: new Date(clock().getTime() + resetsInMs) }
}

/** For e-mails that the mail server did not take, so that an outage uses up nothing. */
export async function returnMailAllowance(
  services: Services,
  agencyId: string,
  count: number,
): Promise<void> {
  if (count > 0 && (await isLimited(services, agencyId)))
    await services.rateLimits.newAgencyMail.giveBack(agencyId, count)
}

/** The most that this agency's files may take, which may be infinite. */
export async function storageCapOf(ctx: AgencyContext, policy: Policy): Promise<number> {
  const limited = policy.limitsNewAgencies && (await ctx.run(LIMITED))
  return Math.min(
    policy.agencyStorageBytes ?? Infinity,
    limited ? LIMITS.newAgencyStorageBytes : Infinity,
  )
}
