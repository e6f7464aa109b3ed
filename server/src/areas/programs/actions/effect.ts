import { isDeepStrictEqual } from "node:util"
import { Problem, type EditEffect, type ProgressEffect } from "@field-agency/core"

import { anyId, expressionsOn } from "#database"
import type { AgencyContext } from "#platform"
import type { ProgramInfo } from "../queries/programs"
import { countReadyButFor } from "../queries/readiness"
import { previewRecount, previewUnfinished, type Recount } from "./recount"

const eb = expressionsOn<{ a: "agents" }>()

/** Whether an agent must finish the program to be ready to work. */
export const isRequired = ({ type, status }: ProgramInfo): boolean =>
  type === "induction" && status === "published"

/** What it would do to agents' progress and readiness if the program became `after`. */
export async function previewEffect(
  ctx: AgencyContext,
  before: ProgramInfo,
  after: ProgramInfo,
  change: Recount,
): Promise<EditEffect> {
  const holders =
    isRequired(before) || isRequired(after) ? await previewUnfinished(ctx, after, change) : []
  async function countWhoChange(toOwing: boolean): Promise<number> {
    const ids = holders
      .filter((one) => (one.before && isRequired(before)) !== toOwing)
      .filter((one) => (one.after && isRequired(after)) === toOwing)
      .map(({ agentId }) => agentId)
    return ids.length && countReadyButFor(ctx, after.id, eb("a.id", "=", anyId(ids)))
  }
  return {
    ...(await previewRecount(ctx, after, change)),
    becomeReady: await countWhoChange(false),
    stopBeingReady: await countWhoChange(true),
  }
}

/** Progress does not raise the program's version, so the effect that was shown is checked by itself. */
export async function confirmEffect(
  ctx: AgencyContext,
  program: ProgramInfo,
  change: Recount,
  shown: ProgressEffect | undefined,
): Promise<void> {
  if (shown && !isDeepStrictEqual(shown, await previewRecount(ctx, program, change)))
    throw new Problem("effect_changed")
}
