import type {
  Assignment,
  AssignmentDetail,
  AssignmentFilter,
  Learners,
  Module,
  Page,
  PageQuery,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { inGroup } from "../../../shared/agent-filters"
import { allOf } from "../../../platform/database/fragments"
import { pageOfRows } from "../../../platform/database/paging"
import { requireRow, requireIds, refuseForeign } from "../../../platform/database/records"
import { sumOf, TOTALS } from "../../../platform/database/totals"
import { overdue } from "./figures"

/** What an assignment keeps of each completed module, by module id. */
import type { Marks } from "../../../platform/database/column-types"
export type { Marks }

export const assignmentColumns = (ctx: AgencyContext): RawBuilder<unknown> => sql`
  s.id, s.agency_id as "agencyId", s.program_id as "programId", p.title as "programTitle", p.type as "programType",
  s.agent_id as "agentId", s.agent_name as "agentName", s.due_date as "dueDate",
  to_json(s.completed_module_ids) as "completedModuleIds", p.module_count as "moduleCount", s.percent, s.status,
  ${overdue(ctx)} as overdue, s.assigned_at as "assignedAt", s.completed_at as "completedAt", s.version`

export const WITH_PROGRAM = sql`join programs p on p.id = s.program_id`

/** A condition on `assignments s`. */
export async function assignmentsWhere(
  ctx: AgencyContext,
  filter: AssignmentFilter & Learners,
): Promise<RawBuilder<unknown>> {
  const { programId, agentId, groupId, status, agentIds, exceptIds } = filter
  await Promise.all([
    requireIds(ctx, "programs", [programId]),
    requireIds(ctx, "agents", [agentId]),
    requireIds(ctx, "agents", agentIds, "agentIds"),
    requireIds(ctx, "groups", [groupId]),
    refuseForeign(ctx, "agents", exceptIds),
  ])
  return allOf(
    programId && sql`s.program_id = ${programId}`,
    agentId && sql`s.agent_id = ${agentId}`,
    inGroup(sql`s.agent_id`, groupId),
    status && sql`s.status = ${status}`,
    filter.overdue !== undefined && sql`${filter.overdue ? sql`` : sql`not`} ${overdue(ctx)}`,
    agentIds && sql`s.agent_id = any(${agentIds}::uuid[])`,
    exceptIds && sql`s.agent_id <> all (${exceptIds}::uuid[])`,
  )
}

export async function listAssignments<More = unknown>(
  ctx: AgencyContext,
  query: AssignmentFilter & PageQuery,
  moreColumns?: RawBuilder<unknown>,
): Promise<Page<Assignment & More>> {
  const where = await assignmentsWhere(ctx, query)
  return pageOfRows(
    ctx,
    {
      columns: moreColumns
        ? sql`${assignmentColumns(ctx)}, ${moreColumns}`
        : assignmentColumns(ctx),
      from: sql`assignments s`,
      joins: WITH_PROGRAM,
      where,
      total:
        !(query.agentId || query.groupId) &&
        sql`select ${sumOf()} as total from ${TOTALS.assignments} s where ${where}`,
      order: query.agentId ? ["s.assigned_at", "s.id"] : ["s.agent_name", "s.id"],
    },
    query,
  )
}

export async function readAssignment(ctx: AgencyContext, id: string): Promise<AssignmentDetail> {
  const [{ modules, marks, ...assignment }, attempts] = await Promise.all([
    requireRow<Assignment & { modules: Module[]; marks: Marks }>(
      ctx,
      "assignments",
      id,
      sql`select ${assignmentColumns(ctx)}, p.modules, s.marks from assignments s ${WITH_PROGRAM} where s.id = ${id}`,
    ),
    ctx.rows<{ moduleId: string; at: string; score: number; passed: boolean }>(
      sql`select module_id as "moduleId", at, score, passed from quiz_attempts where assignment_id = ${id} order by id`,
    ),
  ])
  return {
    ...assignment,
    modules: modules.map(({ id, title, quiz }) => ({
      completedAt: null,
      score: null,
      markedBy: null,
      ...marks[id],
      id,
      title,
      hasQuiz: quiz !== null,
      attempts: attempts
        .filter(({ moduleId }) => moduleId === id)
        .map(({ moduleId, ...attempt }) => attempt),
    })),
  }
}
