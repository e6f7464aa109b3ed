import {
  addDays,
  Problem,
  type AssignmentOutcome,
  type Day,
  type NewAssignments,
  type Program,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { assignable, audienceWhere, type Picked } from "../agents/filters"
import { record } from "../agents/history"
import { edited } from "../database/fragments"
import { hold, holdToDelete } from "../database/records"
import { notifyAll } from "../notices/outbox"
import { wording } from "../notices/wording"
import { readAssignment } from "./assignment-queries"
import { holdProgram } from "./queries"
import { announceProgress } from "./recount"

/** Returns the agents who did not have the program before. */
async function give(
  act: Act,
  { id, title }: Pick<Program, "id" | "title">,
  agentIds: string[],
  dueDate: Day | null,
): Promise<string[]> {
  const created = await act.rows<{ id: string; agentId: string }>(sql`
    insert into assignments (program_id, agent_id, agent_name, due_date, assigned_at)
    select ${id}, id, name, ${dueDate}, ${act.now} from agents where id = any(${agentIds}::uuid[]) order by name, id
    on conflict (agency_id, agent_id, program_id) do nothing returning id, agent_id as "agentId"`)
  const given = created.map(({ agentId }) => agentId)
  await record(act, given, "program.assigned", { subject: title, note: dueDate })
  act.added(given.length, "assignments")
  announceProgress(act, id, created)
  return given
}

/** Groups are expanded now, so people who join one later are not included. */
export async function assign(
  act: Act,
  request: NewAssignments,
  mode: "preview" | "save",
): Promise<AssignmentOutcome> {
  const { programId, dueDate = null, agentIds, groupIds, matching } = request
  const program = await holdProgram(act, programId, "to use", "programId")
  const picked = await act.rows<Picked & { holds: boolean }>(sql`
    select a.id, a.name, a.status, exists (select from assignments where agent_id = a.id and program_id = ${programId}) as holds
    from agents a where ${await audienceWhere(act, request)} order by a.name, a.id`)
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
    takers = await give(act, program, takers, dueDate)
    await notifyAll(act, takers, wording.assigned(program, dueDate))
  }
  return {
    created: takers.length,
    alreadyAssigned: picked.length - left.leftOut - takers.length,
    ...left,
  }
}

/** Gives a newly approved agent the inductions marked for that, and returns the ones they lacked. */
export async function assignInductions(
  act: Act,
  agentId: string,
): Promise<{ title: string; dueDate: Day | null }[]> {
  const inductions = await act.rows<Pick<Program, "id" | "title" | "dueInDays">>(sql`
    select id, title, due_in_days as "dueInDays" from programs
    where assign_on_approval and status = 'published' order by title, id for share`)
  const given = []
  for (const induction of inductions) {
    const dueDate = induction.dueInDays ? addDays(act.today, induction.dueInDays) : null
    if ((await give(act, induction, [agentId], dueDate)).length)
      given.push({ title: induction.title, dueDate })
  }
  return given
}

export async function reschedule(
  act: Act,
  id: string,
  dueDate: Day | null | undefined,
  version: number | undefined,
): Promise<void> {
  await hold(act, "assignments", id, version)
  const assignment = await readAssignment(act, id)
  const { agentId, programId, programTitle, status } = assignment
  if (dueDate === undefined || dueDate === assignment.dueDate) return
  await act.run(
    sql`update assignments set ${edited({ due_date: dueDate, warned: null })} where id = ${id}`,
  )
  await record(act, [agentId], "program.rescheduled", { subject: programTitle, note: dueDate })
  if (status !== "completed")
    await notifyAll(
      act,
      [agentId],
      wording.rescheduled({ id: programId, title: programTitle }, dueDate),
    )
  announceProgress(act, programId, [assignment])
}

export async function unassign(act: Act, id: string, version?: number): Promise<void> {
  await holdToDelete(act, "assignments", id, version)
  const assignment = await readAssignment(act, id)
  await act.run(sql`delete from assignments where id = ${id}`)
  await record(act, [assignment.agentId], "program.unassigned", {
    subject: assignment.programTitle,
  })
  announceProgress(act, assignment.programId, [assignment])
}
