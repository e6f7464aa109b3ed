import { LIMITS, MB, Problem } from "@field-agency/core"

import type { AgencyContext, Policy } from "#platform"
import { takeAdvisoryLock } from "#records"
import { LIMITED_AGENCIES } from "../notices/quota"
import { availableFiles } from "./attachments"

/** Refuses a file that would take the agency past its cap. Discarded files do not count. */
export async function checkStorageQuota(
  ctx: AgencyContext,
  policy: Policy,
  adding: number,
): Promise<void> {
  const limited = policy.limitsNewAgencies && (await ctx.run(LIMITED_AGENCIES))
  const newAgencyCap = limited ? LIMITS.newAgencyStorageBytes : Infinity
  const capBytes = Math.min(policy.agencyStorageBytes ?? Infinity, newAgencyCap)
  if (capBytes === Infinity) return
  await takeAdvisoryLock(ctx, "files")
  const { used } = await ctx.one(
    availableFiles(ctx.now).select(({ fn }) => fn.sum("sizeBytes").as("used")),
  )
  if (Number(used) + adding > capBytes)
    throw new Problem(
      "over_limit",
      `This file does not fit in the agency's ${(capBytes / MB).toLocaleString("en")} MB of storage. A manager can delete files, or ask whoever runs the server for more.`,
    )
}
