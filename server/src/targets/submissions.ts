import { Problem, type TargetAssignment, type TargetSubmission } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { record } from "../agents/history"
import { holdAgent } from "../agents/queries"
import { edited } from "../database/fragments"
import { hold } from "../database/records"
import { touch } from "../database/versions"
import { attachFile, discardFiles } from "../files/attachments"
import { notifyAll } from "../notices/outbox"
import { readTargetAssignment } from "./queries"
import { spellQuantity, targetWording } from "./wording"

/** Holds the target, the agent and then the result, in the order that their edits take them. */
async function holdResult(act: Act, id: string, version?: number): Promise<void> {
  const { targetId, agentId } = await readTargetAssignment(act, id)
  await touch(act, "targets", [targetId])
  await holdAgent(act, agentId)
  await hold(act, "target_assignments", id, version)
}

/** The acting agent's result. Until it is approved, a new one replaces it, evidence and all. */
export async function submitTarget(
  act: Act,
  id: string,
  { achievedValue, evidenceKey = null }: TargetSubmission,
): Promise<TargetAssignment> {
  await holdResult(act, id)
  const before = await readTargetAssignment(act, id)
  const { agentId, targetId, product, unit } = before
  if (agentId !== act.actor.id) throw new Problem("forbidden", "That target is another agent's.")
  if (before.status === "approved")
    throw new Problem("wrong_state", "This result is already approved.")

  if (evidenceKey !== before.evidenceKey) {
    if (evidenceKey) await attachFile(act, evidenceKey, "document", "evidenceKey")
    if (before.evidenceKey) await discardFiles(act, sql`id = ${before.evidenceKey}`)
  }
  const submission = edited({
    status: "submitted",
    achieved_value: achievedValue,
    evidence_key: evidenceKey,
    submitted_at: act.now,
    review_note: null,
    reviewed_by: null,
    reviewed_at: null,
  })
  await act.run(sql`update target_assignments set ${submission} where id = ${id}`)
  await record(act, [agentId], "target.submitted", {
    subject: product,
    note: spellQuantity(achievedValue, unit),
  })
  act.announce({ type: "target.submitted", targetId, agentId, assignmentId: id })
  return readTargetAssignment(act, id)
}

/** Approves a submission or, given a note, returns it to the agent. */
export async function review(
  act: Act,
  id: string,
  version: number | undefined,
  note: string | null,
): Promise<TargetAssignment> {
  await holdResult(act, id, version)
  const { agentId, targetId, product, unit, status, achievedValue } = await readTargetAssignment(
    act,
    id,
  )
  if (status !== "submitted")
    throw new Problem("wrong_state", "This target has no submission waiting.")

  const verdict = edited({
    status: note ? "assigned" : "approved",
    review_note: note,
    reviewed_by: act.actor.id,
    reviewed_at: act.now,
  })
  await act.run(sql`update target_assignments set ${verdict} where id = ${id}`)
  const achieved = spellQuantity(achievedValue!, unit)
  await record(act, [agentId], note ? "target.returned" : "target.approved", {
    subject: product,
    note: note ?? achieved,
  })
  await notifyAll(
    act,
    [agentId],
    note
      ? targetWording.returned(targetId, product, note)
      : targetWording.approved(product, achieved),
  )
  act.announce({ type: "target.changed", targetId, agentId })
  return readTargetAssignment(act, id)
}
