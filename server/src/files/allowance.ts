import { MB, Problem } from "@field-agency/core"
import sql from "sql-template-tag"

import { storageCapOf } from "../accounts/new-agency-limits"
import type { Scope } from "../act"
import { takeTurn } from "../database/records"
import type { Policy } from "../settings"

/** Refuses a file that would take the agency past its cap. Discarded files do not count. */
export async function checkAllowance(scope: Scope, policy: Policy, adding: number): Promise<void> {
  const capBytes = await storageCapOf(scope, policy)
  if (capBytes === Infinity) return
  await takeTurn(scope, "files")
  const { used } = await scope.one<{ used: number }>(sql`
    select coalesce(sum(size_bytes), 0)::bigint as used from files
    where discard_at is null or discard_at > ${scope.now}`)
  if (used + adding > capBytes)
    throw new Problem(
      "over_limit",
      `This file does not fit in the agency's ${(capBytes / MB).toLocaleString("en")} MB of storage. A manager can delete files, or ask whoever runs the server for more.`,
    )
}
