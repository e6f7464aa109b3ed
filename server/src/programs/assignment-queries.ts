import type {
  Assignment,
  AssignmentDetail,
  AssignmentFilter,
  Learners,
  Module,
  ModuleResult,
  Page,
  PageQuery,
} from "@field-agency/core"
import sql, { empty, type Sql } from "sql-template-tag"

import type { Scope } from "../act"
import { inGroup } from "../agents/filters"
import { allOf } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { need, needAll, refuseForeign } from "../database/records"
import { sumOf, TOTALS } from "../database/totals"
import { overdue } from "./figures"

/** What an assignment keeps of each completed module, by module id. */
export type Marks = Record<string, Omit<ModuleResult, "id">>

export const assignmentColumns = (scope: Scope): Sql => sql`
  s.id, s.agency_id as "agencyId", s.program_id as "programId", p.title as "programTitle", p.type as "programType",
  s.agent_id as "agentId", s.agent_name as "agentName", s.due_date as "dueDate",
  to_json(s.completed_module_ids) as "completedModuleIds", p.module_count as "moduleCount", s.percent, s.status,
  ${overdue(scope)} as overdue, s.assigned_at as "assignedAt", s.completed_at as "completedAt", s.version`

export const WITH_PROGRAM = sql`join programs p on p.id = s.program_id`

/** A condition on `assignments s`. */
export async function assignmentsWhere(
  scope: Scope,
  filter: AssignmentFilter & Learners,
): Promise<Sql> {
  const { programId, agentId, groupId, status, agentIds, exceptIds } = filter
  await Promise.all([
    needAll(scope, "programs", [programId]),
    needAll(scope, "agents", [agentId]),
    needAll(scope, "agents", agentIds, "agentIds"),
    needAll(scope, "groups", [groupId]),
    refuseForeign(scope, "agents", exceptIds),
  ])
  return allOf(
    programId && sql`s.program_id = ${programId}`,
    agentId && sql`s.agent_id = ${agentId}`,
    inGroup(sql`s.agent_id`, groupId),
    status && sql`s.status = ${status}`,
    filter.overdue !== undefined && sql`${filter.overdue ? empty : sql`not`} ${overdue(scope)}`,
    agentIds && sql`s.agent_id = any(${agentIds}::uuid[])`,
    exceptIds && sql`s.agent_id <> all (${exceptIds}::uuid[])`,
  )
}

export async function listAssignments<More = unknown>(
  scope: Scope,
  query: AssignmentFilter & PageQuery,
  moreColumns?: Sql,
): Promise<Page<Assignment & More>> {
  const where = await assignmentsWhere(scope, query)
  return pageOfRows(
    scope,
    {
      columns: moreColumns
        ? sql`${assignmentColumns(scope)}, ${moreColumns}`
        : assignmentColumns(scope),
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

export async function readAssignment(scope: Scope, id: string): Promise<AssignmentDetail> {
  const [{ modules, marks, ...assignment }, attempts] = await Promise.all([
    need<Assignment & { modules: Module[]; marks: Marks }>(
      scope,
      "assignments",
      id,
      sql`select ${assignmentColumns(scope)}, p.modules, s.marks from assignments s ${WITH_PROGRAM} where s.id = ${id}`,
    ),
    scope.rows<{ moduleId: string; at: string; score: number; passed: boolean }>(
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
