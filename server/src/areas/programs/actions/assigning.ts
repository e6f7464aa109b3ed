import {
  addDays,
  ASSIGNABLE_STATUSES,
  Problem,
  type AssignmentOutcome,
  type Day,
  type NewAssignments,
  type Program,
} from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db, expressionsOn } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import { lockRecord } from "#records"
import { assignable, audienceWhere } from "../../../shared/agent-filters"
import { CODE_OR_PHONE } from "../../../shared/code-or-phone"
import { addHistory } from "../../../shared/history"
import { readAssignment } from "../queries/assignments"
import { lockProgram } from "../queries/programs"
import { restartInductionWaits } from "./induction-waits"
import { publishProgress } from "./recount"
import { addMissingDueDate } from "./rescheduling"

const AGENTS_ASSIGNMENTS = expressionsOn<{ a: "agents" }>()
  .selectFrom("assignments")
  .whereRef("agentId", "=", "a.id")

/** Returns the agents who did not have the program before. */
async function createAssignments(
  ctx: RequestContext,
  { id, title }: Pick<Program, "id" | "title">,
  agentIds: string[],
  dueDate: Day | null,
): Promise<string[]> {
  const rows = db
    .selectFrom("agents")
    .select((eb) => ["id", "name", eb.val(id).as("programId"), eb.val(dueDate).as("dueDate")])
    .select(sql.val(ctx.now).as("assignedAt"))
    .where("id", "=", anyId(agentIds))
    // Locked, so that an agent who is deactivated meanwhile is either skipped here or left out later.
    .where("status", "in", ASSIGNABLE_STATUSES)
    .forShare()
  const created = await ctx.rows(
    db
      .insertInto("assignments")
      .columns(["agentId", "agentName", "programId", "dueDate", "assignedAt"])
      .expression(rows.orderBy("name").orderBy("id"))
      .onConflict((conflict) => conflict.columns(["agencyId", "agentId", "programId"]).doNothing())
      .returning(["id", "agentId"]),
  )
  const assigned = created.map(({ agentId }) => agentId)
  await addHistory(ctx, assigned, "program.assigned", { subject: title, note: dueDate })
  ctx.analyzeAfterCommit(assigned.length, "assignments")
  publishProgress(ctx, id, created)
  return assigned
}

/** Groups are expanded now, so people who join one later are not included. */
export async function assign(
  ctx: RequestContext,
  request: NewAssignments,
  mode: "preview" | "save",
): Promise<AssignmentOutcome> {
  const { programId, dueDate = null, agentIds, groupIds, matching } = request
  const program = await lockProgram(ctx, programId, "shared", "programId")
  const picked = await ctx.rows(
    db
      .selectFrom("agents as a")
      .select(["a.id", "a.name", "a.status", CODE_OR_PHONE.as("codeOrPhone")])
      .select((eb) =>
        eb.exists(AGENTS_ASSIGNMENTS.where("programId", "=", programId)).as("assigned"),
      )
      .where(await audienceWhere(ctx, request))
      .orderBy("a.name")
      .orderBy("a.id"),
  )
  if (program.status !== "published") {
    throw new Problem(
      "wrong_state",
      program.status === "draft"
        ? "Publish this program before assigning it."
        : "This program is archived. Restore it to assign it.",
    )
  }
  if (mode === "save" && !agentIds?.length && !groupIds?.length && !matching)
    throw Problem.onField("agentIds", "Pick at least one agent or group.")

  const { assignees, ...left } = assignable(picked.filter(({ assigned }) => !assigned))
  let ids = assignees.map(({ id }) => id)
  if (mode === "save") {
    ids = await createAssignments(ctx, program, ids, dueDate)
    await restartInductionWaits(ctx, program, ids)
    await notifyAll(ctx, ids, wording.assigned(program, dueDate))
  }
  return {
    created: ids.length,
    alreadyAssigned: picked.length - left.leftOut - ids.length,
    ...left,
  }
}

const ON_APPROVAL = db
  .selectFrom("programs")
  .select(["id", "title", "dueInDays"])
  .where(({ ref }) => ref("assignOnApproval"))
  .where("status", "=", sql.lit("published"))

/**
 * Gives a newly approved agent the inductions marked for that and their groups. Returns the ones
 * that they lacked, or held with no due date.
 */
export async function assignInductions(
  ctx: RequestContext,
  agentId: string,
): Promise<{ title: string; dueDate: Day | null }[]> {
  const groups = db.selectFrom("group_members").select("groupId").where("agentId", "=", agentId)
  const held = db.selectFrom("assignments").select("programId").where("agentId", "=", agentId)
  const theirs = ON_APPROVAL.where(
    ({ ref }) =>
      sql<boolean>`(${ref("groupIds")} = '{}' or ${ref("groupIds")} && array${groups} or id in ${held})`,
  )
  const inductions = await ctx.rows(theirs.orderBy("title").orderBy("id").forShare())
  const assigned = []
  for (const induction of inductions) {
    const dueDate = induction.dueInDays ? addDays(ctx.today, induction.dueInDays) : null
    const created = await createAssignments(ctx, induction, [agentId], dueDate)
    if (created.length || (dueDate && (await addMissingDueDate(ctx, induction, agentId, dueDate))))
      assigned.push({ title: induction.title, dueDate })
  }
  return assigned
}

export async function unassign(ctx: RequestContext, id: string, version?: number): Promise<void> {
  await lockRecord(ctx, "assignments", id, version, "delete")
  const assignment = await readAssignment(ctx, id)
  await ctx.run(db.deleteFrom("assignments").where("id", "=", id))
  await addHistory(ctx, [assignment.agentId], "program.unassigned", {
    subject: assignment.programTitle,
  })
  publishProgress(ctx, assignment.programId, [assignment])
}
