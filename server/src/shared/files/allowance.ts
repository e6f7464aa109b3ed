import { MB, Problem } from "@field-agency/core"
import { sql } from "kysely"

import { storageCapOf } from "../new-agency-limits"
import type { AgencyContext } from "../../platform/context"
import { takeAdvisoryLock } from "../../platform/database/records"
import type { Policy } from "../../platform/settings"

/** Refuses a file that would take the agency past its cap. Discarded files do not count. */
export async function checkAllowance(
  ctx: AgencyContext,
  policy: Policy,
  adding: number,
): Promise<void> {
  const capBytes = await storageCapOf(ctx, policy)
  if (capBytes === Infinity) return
  await takeAdvisoryLock(ctx, "files")
  const { used } = await ctx.one<{ used: number }>(sql`
    select coalesce(sum(size_bytes), 0)::bigint as used from files
    where discard_at is null or discard_at > ${ctx.now}`)
  if (used + adding > capBytes)
    throw new Problem(
      "over_limit",
      `This file does not fit in the agency's ${(capBytes / MB).toLocaleString("en")} MB of storage. A manager can delete files, or ask whoever runs the server for more.`,
    )
}
