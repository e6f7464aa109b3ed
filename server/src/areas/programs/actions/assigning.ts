import {
  addDays,
  Problem,
  type AssignmentOutcome,
  type Day,
  type NewAssignments,
  type Program,
} from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { assignable, audienceWhere, type Picked } from "../../../shared/agent-filters"
import { addHistory } from "../../../shared/history"
import { edited } from "../../../platform/database/fragments"
import { lockRecord, lockForDelete } from "../../../platform/database/records"
import { notifyAll } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { readAssignment } from "../queries/assignments"
import { lockProgram } from "../queries/programs"
import { announceProgress } from "./recount"

/** Returns the agents who did not have the program before. */
async function give(
  ctx: RequestContext,
  { id, title }: Pick<Program, "id" | "title">,
  agentIds: string[],
  dueDate: Day | null,
): Promise<string[]> {
  const created = await ctx.rows<{ id: string; agentId: string }>(sql`
    insert into assignments (program_id, agent_id, agent_name, due_date, assigned_at)
    select ${id}, id, name, ${dueDate}, ${ctx.now} from agents where id = any(${agentIds}::uuid[]) order by name, id
    on conflict (agency_id, agent_id, program_id) do nothing returning id, agent_id as "agentId"`)
  const given = created.map(({ agentId }) => agentId)
  await addHistory(ctx, given, "program.assigned", { subject: title, note: dueDate })
  ctx.analyzeAfterCommit(given.length, "assignments")
  announceProgress(ctx, id, created)
  return given
}

/** Groups are expanded now, so people who join one later are not included. */
export async function assign(
  ctx: RequestContext,
  request: NewAssignments,
  mode: "preview" | "save",
): Promise<AssignmentOutcome> {
  const { programId, dueDate = null, agentIds, groupIds, matching } = request
  const program = await lockProgram(ctx, programId, "to use", "programId")
  const picked = await ctx.rows<Picked & { holds: boolean }>(sql`
    select a.id, a.name, a.status, exists (select from assignments where agent_id = a.id and program_id = ${programId}) as holds
    from agents a where ${await audienceWhere(ctx, request)} order by a.name, a.id`)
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

  const { takers: able, ...left } = assignable(picked.filter(({ holds }) => !holds))
  let takers = able.map(({ id }) => id)
  if (mode === "save") {
    takers = await give(ctx, program, takers, dueDate)
    await notifyAll(ctx, takers, wording.assigned(program, dueDate))
  }
  return {
    created: takers.length,
    alreadyAssigned: picked.length - left.leftOut - takers.length,
    ...left,
  }
}

/** Gives a newly approved agent the inductions marked for that, and returns the ones they lacked. */
export async function assignInductions(
  ctx: RequestContext,
  agentId: string,
): Promise<{ title: string; dueDate: Day | null }[]> {
  const inductions = await ctx.rows<Pick<Program, "id" | "title" | "dueInDays">>(sql`
    select id, title, due_in_days as "dueInDays" from programs
    where assign_on_approval and status = 'published' order by title, id for share`)
  const given = []
  for (const induction of inductions) {
    const dueDate = induction.dueInDays ? addDays(ctx.today, induction.dueInDays) : null
    if ((await give(ctx, induction, [agentId], dueDate)).length)
      given.push({ title: induction.title, dueDate })
  }
  return given
}

export async function reschedule(
  ctx: RequestContext,
  id: string,
  dueDate: Day | null | undefined,
  version: number | undefined,
): Promise<void> {
  await lockRecord(ctx, "assignments", id, version)
  const assignment = await readAssignment(ctx, id)
  const { agentId, programId, programTitle, status } = assignment
  if (dueDate === undefined || dueDate === assignment.dueDate) return
  await ctx.run(
    sql`update assignments set ${edited({ due_date: dueDate, warned: null })} where id = ${id}`,
  )
  await addHistory(ctx, [agentId], "program.rescheduled", { subject: programTitle, note: dueDate })
  if (status !== "completed")
    await notifyAll(
      ctx,
      [agentId],
      wording.rescheduled({ id: programId, title: programTitle }, dueDate),
    )
  announceProgress(ctx, programId, [assignment])
}

export async function unassign(ctx: RequestContext, id: string, version?: number): Promise<void> {
  await lockForDelete(ctx, "assignments", id, version)
  const assignment = await readAssignment(ctx, id)
  await ctx.run(sql`delete from assignments where id = ${id}`)
  await addHistory(ctx, [assignment.agentId], "program.unassigned", {
    subject: assignment.programTitle,
  })
  announceProgress(ctx, assignment.programId, [assignment])
}
