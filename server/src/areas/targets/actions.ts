import { Problem, type TargetAssignment, type TargetSubmission } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../platform/context"
import { addHistory } from "../../shared/history"
import { lockAgent } from "../agents/queries/agents"
import { edited } from "../../platform/database/fragments"
import { lockRecord } from "../../platform/database/records"
import { touch } from "../../platform/database/versions"
import { attachFile, discardFiles } from "../../shared/files/attachments"
import { notifyAll } from "../../shared/notices/outbox"
import { readTargetAssignment } from "./queries"
import { spellQuantity, targetWording } from "./wording"

/** Holds the target, the agent and then the result, in the order that their edits take them. */
async function holdResult(ctx: RequestContext, id: string, version?: number): Promise<void> {
  const { targetId, agentId } = await readTargetAssignment(ctx, id)
  await touch(ctx, "targets", [targetId])
  await lockAgent(ctx, agentId)
  await lockRecord(ctx, "target_assignments", id, version)
}

/** The acting agent's result. Until it is approved, a new one replaces it, evidence and all. */
export async function submitTarget(
  ctx: RequestContext,
  id: string,
  { achievedValue, evidenceKey = null }: TargetSubmission,
): Promise<TargetAssignment> {
  await holdResult(ctx, id)
  const before = await readTargetAssignment(ctx, id)
  const { agentId, targetId, product, unit } = before
  if (agentId !== ctx.actor.id) throw new Problem("forbidden", "That target is another agent's.")
  if (before.status === "approved")
    throw new Problem("wrong_state", "This result is already approved.")

  if (evidenceKey !== before.evidenceKey) {
    if (evidenceKey) await attachFile(ctx, evidenceKey, "document", "evidenceKey")
    if (before.evidenceKey) await discardFiles(ctx, sql`id = ${before.evidenceKey}`)
  }
  const submission = edited({
    status: "submitted",
    achieved_value: achievedValue,
    evidence_key: evidenceKey,
    submitted_at: ctx.now,
    review_note: null,
    reviewed_by: null,
    reviewed_at: null,
  })
  await ctx.run(sql`update target_assignments set ${submission} where id = ${id}`)
  await addHistory(ctx, [agentId], "target.submitted", {
    subject: product,
    note: spellQuantity(achievedValue, unit),
  })
  ctx.publish({ type: "target.submitted", targetId, agentId, assignmentId: id })
  return readTargetAssignment(ctx, id)
}

/** Approves a submission or, given a note, returns it to the agent. */
export async function review(
  ctx: RequestContext,
  id: string,
  version: number | undefined,
  note: string | null,
): Promise<TargetAssignment> {
  await holdResult(ctx, id, version)
  const { agentId, targetId, product, unit, status, achievedValue } = await readTargetAssignment(
    ctx,
    id,
  )
  if (status !== "submitted")
    throw new Problem("wrong_state", "This target has no submission waiting.")

  const verdict = edited({
    status: note ? "assigned" : "approved",
    review_note: note,
    reviewed_by: ctx.actor.id,
    reviewed_at: ctx.now,
  })
  await ctx.run(sql`update target_assignments set ${verdict} where id = ${id}`)
  const achieved = spellQuantity(achievedValue!, unit)
  await addHistory(ctx, [agentId], note ? "target.returned" : "target.approved", {
    subject: product,
    note: note ?? achieved,
  })
  await notifyAll(
    ctx,
    [agentId],
    note
      ? targetWording.returned(targetId, product, note)
      : targetWording.approved(product, achieved),
  )
  ctx.publish({ type: "target.changed", targetId, agentId })
  return readTargetAssignment(ctx, id)
}
