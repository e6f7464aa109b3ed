import { randomUUID } from "node:crypto"
import {
  periodInOrder,
  Problem,
  TargetFields,
  type Audience,
  type NewTarget,
  type RecordedResult,
  type SavedTarget,
  type TargetAssignment,
  type TargetChange,
} from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db, expressionsOn, jsonb, NEXT_VERSION } from "#database"
import { formatQuantity, notifyAll, wording } from "#notices"
import { parse, type RequestContext } from "#platform"
import { deleteRecord, lockRecord, touch, updateRecord } from "#records"
import { assignable, resolveAudience } from "../../shared/agent-filters"
import { attachFile, discardFiles } from "../../shared/files/attachments"
import { addHistory } from "../../shared/history"
import { lockAgent } from "../agents/queries"
import { readTarget, readTargetAssignment } from "./queries"

const eb = expressionsOn<{ files: "files" }>()

/** Groups are expanded now, so people who join one later are not included. */
async function assign(ctx: RequestContext, id: string, audience: Audience): Promise<SavedTarget> {
  const { assignees, leftOut } = assignable(await resolveAudience(ctx, audience))
  const agents = db
    .selectFrom("agents")
    .select([sql.val(id).as("targetId"), "id", "name"])
    .where("id", "=", anyId(assignees.map((agent) => agent.id)))
  const insert = db
    .insertInto("target_assignments")
    .columns(["targetId", "agentId", "agentName"])
    .expression(agents)
    .onConflict((conflict) => conflict.doNothing())
  const added = (await ctx.rows(insert.returning("agentId"))).map(({ agentId }) => agentId)
  const target = await readTarget(ctx, id)
  await addHistory(ctx, added, "target.assigned", {
    subject: target.product,
    note: target.periodEnd,
  })
  await notifyAll(ctx, added, wording.target("New", id, target))
  ctx.analyzeAfterCommit(added.length, "targets", "target_assignments")
  ctx.publish({ type: "target.changed", targetId: id })
  return { ...target, leftOut }
}

/** Says whether any term changed. */
async function editTerms(ctx: RequestContext, id: string, change: TargetChange): Promise<boolean> {
  const before = await readTarget(ctx, id)
  const terms = parse(TargetFields.check(periodInOrder), { ...before, ...change })
  if (TargetFields.keyof().options.every((field) => terms[field] === before[field])) return false
  await updateRecord(ctx, "targets", id, terms)
  // A review that was begun under the old terms is now stale.
  const open = db
    .updateTable("target_assignments")
    .set({ version: NEXT_VERSION })
    .where("targetId", "=", id)
    .where("status", "<>", sql.lit("approved"))
  const agentIds = (await ctx.rows(open.returning("agentId"))).map(({ agentId }) => agentId)
  await notifyAll(ctx, agentIds, wording.target("Changed", id, terms))
  return true
}

export async function createTarget(ctx: RequestContext, given: NewTarget): Promise<SavedTarget> {
  const { id = randomUUID(), product, unit, goalValue, periodStart, periodEnd } = given
  const row = { id, product, unit, goalValue, periodStart, periodEnd }
  await ctx.run(db.insertInto("targets").values(row))
  const saved = await assign(ctx, id, given)
  if (saved.agentCount > 0) return saved
  const cause = saved.leftOut
    ? "All of those are rejected or inactive."
    : "There is nobody in what you picked."
  throw Problem.onField("agentIds", `${cause} A target needs at least one agent.`)
}

export async function editTarget(
  ctx: RequestContext,
  id: string,
  change: TargetChange,
): Promise<SavedTarget> {
  await lockRecord(ctx, "targets", id, change.version)
  const termsChanged = await editTerms(ctx, id, change)
  if (!termsChanged && (change.agentIds || change.groupIds || change.matching))
    await touch(ctx, "targets", [id])
  return assign(ctx, id, change)
}

export async function deleteTarget(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  await lockRecord(ctx, "targets", id, version, "delete")
  const results = db.deleteFrom("target_assignments").where("targetId", "=", id)
  const deleted = await ctx.rows(results.returning("evidenceKey"))
  await discardFiles(ctx, eb("id", "=", anyId(deleted.flatMap((row) => row.evidenceKey ?? []))))
  await deleteRecord(ctx, "targets", id)
  ctx.publish({ type: "target.changed", targetId: id })
}

/** Locks the target, the agent and the result. Their edits use this order too, so none deadlocks. */
async function lockResult(ctx: RequestContext, id: string, version?: number): Promise<void> {
  const { targetId, agentId } = await readTargetAssignment(ctx, id)
  await touch(ctx, "targets", [targetId])
  await lockAgent(ctx, agentId)
  await lockRecord(ctx, "target_assignments", id, version)
}

/** A target that nobody has could never be opened, so it goes with its last agent. */
export async function unassignTarget(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  await lockResult(ctx, id, version)
  const { targetId, agentId, product, evidenceKey } = await readTargetAssignment(ctx, id)
  await deleteRecord(ctx, "target_assignments", id)
  if (evidenceKey) await discardFiles(ctx, eb("id", "=", evidenceKey))
  await addHistory(ctx, [agentId], "target.unassigned", { subject: product })
  if ((await readTarget(ctx, targetId)).agentCount === 0)
    await deleteRecord(ctx, "targets", targetId)
  ctx.publish({ type: "target.changed", targetId, agentId })
}

/**
 * The acting agent's result, or one that a manager records for them.
 * Until it is approved, a new one replaces it, evidence and all.
 */
export async function submitTarget(
  ctx: RequestContext,
  id: string,
  { achievedValue, evidenceKey = null, version }: RecordedResult,
): Promise<TargetAssignment> {
  await lockResult(ctx, id, version)
  const before = await readTargetAssignment(ctx, id)
  const { agentId, targetId, product, unit } = before
  const byManager = ctx.actor.kind === "manager"
  if (!byManager && agentId !== ctx.actor.id)
    throw new Problem("forbidden", "That target is another agent's.")
  if (before.status === "approved")
    throw new Problem("wrong_state", "This result is already approved.")
  if (ctx.today < before.periodStart)
    throw new Problem("wrong_state", "This target's period has not begun.")

  if (evidenceKey !== before.evidenceKey) {
    if (evidenceKey) await attachFile(ctx, evidenceKey, "document", "evidenceKey")
    if (before.evidenceKey) await discardFiles(ctx, eb("id", "=", before.evidenceKey))
  }
  await updateRecord(ctx, "target_assignments", id, {
    status: "submitted",
    achievedValue,
    evidenceKey,
    submittedAt: ctx.now,
    recordedBy: byManager ? jsonb(ctx.actor) : null,
    reviewNote: null,
    reviewedBy: null,
    reviewedAt: null,
  })
  await addHistory(ctx, [agentId], byManager ? "target.recorded" : "target.submitted", {
    subject: product,
    note: formatQuantity(achievedValue, unit),
  })
  // The second alerts managers, who need no alert about their own entry.
  if (byManager) ctx.publish({ type: "target.changed", targetId, agentId })
  else ctx.publish({ type: "target.submitted", targetId, agentId, assignmentId: id })
  return readTargetAssignment(ctx, id)
}

/** Approves a submission or, given a note, returns it to the agent. */
export async function review(
  ctx: RequestContext,
  id: string,
  version: number | undefined,
  note: string | null,
): Promise<TargetAssignment> {
  await lockResult(ctx, id, version)
  const result = await readTargetAssignment(ctx, id)
  const { agentId, targetId, product, unit, status, achievedValue } = result
  if (status !== "submitted")
    throw new Problem("wrong_state", "This target has no submission waiting.")

  await updateRecord(ctx, "target_assignments", id, {
    status: note ? "assigned" : "approved",
    reviewNote: note,
    reviewedBy: ctx.actor.id,
    reviewedAt: ctx.now,
  })
  const achieved = formatQuantity(achievedValue!, unit)
  await addHistory(ctx, [agentId], note ? "target.returned" : "target.approved", {
    subject: product,
    note: note ?? achieved,
  })
  await notifyAll(
    ctx,
    [agentId],
    note
      ? wording.resultReturned(targetId, product, note)
      : wording.resultApproved(product, achievedValue!, unit),
  )
  ctx.publish({ type: "target.changed", targetId, agentId })
  return readTargetAssignment(ctx, id)
}
