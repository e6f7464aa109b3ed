import { MB, Problem } from "@field-agency/core"

import type { AgencyContext } from "../../platform/context"
import { takeAdvisoryLock } from "../../platform/database/records"
import type { Policy } from "../../platform/settings"
import { storageCapOf } from "../new-agency-limits"
import { availableFiles } from "./attachments"

/** Refuses a file that would take the agency past its cap. Discarded files do not count. */
export async function checkAllowance(
  ctx: AgencyContext,
  policy: Policy,
  adding: number,
): Promise<void> {
  const capBytes = await storageCapOf(ctx, policy)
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
