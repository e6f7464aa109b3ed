import { Problem, type EditEffect, type Retake } from "@field-agency/core"
import { sql } from "kysely"

import { expressionsOn } from "#database"
import { notifyAgents, wording } from "#notices"
import type { AgencyContext, RequestContext } from "#platform"
import type { ProgramInfo } from "../queries/programs"
import { clearAttempts } from "./attempts"
import { confirmEffect, previewEffect } from "./effect"
import { restartInductionWaits } from "./induction-waits"
import { agentsOf, recount, type Recount, type Recounted } from "./recount"

const eb = expressionsOn<{ s: "assignments" }>()

/** `field` is where the request holds the ids. */
export function requireRetakable(program: ProgramInfo, moduleIds: string[], field: string): void {
  if (program.status !== "published")
    throw new Problem("wrong_state", "Only a published program can be taken again.")
  const known = new Set(program.modules.map(({ id }) => id))
  if (moduleIds.some((id) => !known.has(id)))
    throw Problem.onField(field, "One of these modules is not part of this program.")
}

/** Tells those who were given work by a recount, and restarts their wait for an induction. */
export async function announceNewWork(
  ctx: AgencyContext,
  program: ProgramInfo,
  changed: Recounted[],
): Promise<void> {
  await restartInductionWaits(ctx, program, agentsOf(changed.filter(({ reopens }) => reopens)))
  if (program.status !== "published") return
  const notices = changed
    .filter(({ reopens, again }) => reopens || again)
    .map(({ agentId, dueDate, again }) => ({
      agentId,
      ...wording.newWork(again ? "takeAgain" : "reopened", program, dueDate),
    }))
  await notifyAgents(ctx, notices)
}

/** Saves what an edit or a retake does to the program's assignments. */
export async function saveNewWork(
  ctx: RequestContext,
  program: ProgramInfo,
  change: Recount,
): Promise<void> {
  const changed = await recount(ctx, program, change)
  const retakeIds = change.newWork?.retakeIds
  if (retakeIds?.length) await clearAttempts(ctx, retakeIds, eb("s.programId", "=", program.id))
  await announceNewWork(ctx, program, changed)
}

/** Those who have done any of the modules must do them again. Their completions stay on record. */
export async function retake(
  ctx: RequestContext,
  program: ProgramInfo,
  { moduleIds, dueDate, effect }: Retake,
  mode: "preview" | "save",
): Promise<EditEffect> {
  requireRetakable(program, moduleIds, "moduleIds")
  const change: Recount = {
    where: sql`${eb.ref("s.completedModuleIds")} && ${moduleIds}::uuid[]`,
    newWork: { retakeIds: moduleIds, dueDate },
  }
  if (mode === "save") await confirmEffect(ctx, program, change, effect)
  const outcome = await previewEffect(ctx, program, program, change)
  if (mode === "save") await saveNewWork(ctx, program, change)
  return outcome
}
