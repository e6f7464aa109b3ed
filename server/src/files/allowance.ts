import { MB, Problem } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Scope } from "../act"
import { takeTurn } from "../database/records"

/** Refuses a file that would take the agency past the operator's cap. Discarded files do not count. */
export async function checkAllowance(
  scope: Scope,
  capBytes: number,
  adding: number,
): Promise<void> {
  const [, { used }] = await Promise.all([
    takeTurn(scope, "files"),
    scope.one<{ used: number }>(sql`
      select coalesce(sum(size_bytes), 0)::bigint as used from files
      where discard_at is null or discard_at > ${scope.now}`),
  ])
  if (used + adding > capBytes)
    throw new Problem(
      "over_limit",
      `This file does not fit in the agency's ${(capBytes / MB).toLocaleString("en")} MB of storage. A manager can delete files, or ask whoever runs the server for more.`,
    )
}
