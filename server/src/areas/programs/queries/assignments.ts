import {
  attemptsLeft,
  type Assignment,
  type AssignmentDetail,
  type AssignmentFilter,
  type Learners,
  type Page,
  type PageQuery,
  type TrainingRecord,
} from "@field-agency/core"
import { sql, type SelectQueryBuilder } from "kysely"

import {
  allOf,
  anyId,
  COUNT,
  db,
  expressionsOn,
  selectPage,
  sumOf,
  TOTALS,
  varies,
  type Condition,
} from "#database"
import type { AgencyContext } from "#platform"
import { refuseForeign, requireIds, requireRow } from "#records"
import { AGENTS as ALL_AGENTS, agentsWhere, inGroup } from "../../../shared/agent-filters"
import { codeOrPhoneOf } from "../../../shared/code-or-phone"
import { outOfAttempts, USED_ATTEMPTS } from "./attempts"
import { COUNTED, overdue, UNFINISHED } from "./figures"

const eb = expressionsOn<{ s: "assignments" }>()

const ASSIGNMENTS = db
  .selectFrom("assignments as s")
  .innerJoin("programs as p", "p.id", "s.programId")
  .select(["s.id", "s.agencyId", "s.programId", "p.title as programTitle", "p.type as programType"])
  .select(["s.agentId", "s.agentName", "s.dueDate", "p.moduleCount", "s.percent", "s.status"])
  .select(sql<string[]>`to_json(${eb.ref("s.completedModuleIds")})`.as("completedModuleIds"))
  .select(["s.assignedAt", "s.completedAt", "s.leftOut", "s.version"])
  .select(({ eb }) => allOf(eb("p.status", "=", sql.lit("archived"))).as("programArchived"))
  .select(codeOrPhoneOf(eb.ref("s.agentId")).as("agentCodeOrPhone"))

export const ASSIGNMENT_TOTAL = db
  .selectFrom(TOTALS.assignments.as("s"))
  .select(sumOf().as("total"))

const ATTEMPTS = db.selectFrom("quiz_attempts").select(["moduleId", "at", "score", "passed"])

export const selectAssignments = (ctx: AgencyContext) =>
  ASSIGNMENTS.select(overdue(ctx).as("overdue"))

export const isAssignment = (id: string): Condition => eb("s.id", "=", id)

/** A condition on `assignments s`. */
export async function assignmentsWhere(
  ctx: AgencyContext,
  filter: AssignmentFilter & Learners,
): Promise<Condition> {
  const { programId, agentId, groupId, status, q, agentIds, exceptIds } = filter
  const stuck = outOfAttempts(programId)
  await requireIds(ctx, "programs", [programId])
  await requireIds(ctx, "agents", [agentId])
  await requireIds(ctx, "agents", agentIds, "agentIds")
  await requireIds(ctx, "groups", [groupId])
  await refuseForeign(ctx, "agents", exceptIds)
  return allOf(
    programId && eb("s.programId", "=", programId),
    agentId && eb("s.agentId", "=", agentId),
    inGroup(eb.ref("s.agentId"), groupId),
    status && eb("s.status", "=", status),
    filter.leftOut !== undefined && (filter.leftOut ? eb.ref("s.leftOut") : COUNTED),
    filter.overdue !== undefined && (filter.overdue ? varies(overdue(ctx)) : eb.not(overdue(ctx))),
    filter.outOfAttempts !== undefined && (filter.outOfAttempts ? stuck : eb.not(stuck)),
    q &&
      varies(eb("s.agentId", "in", ALL_AGENTS.select("a.id").where(await agentsWhere(ctx, { q })))),
    agentIds && eb("s.agentId", "=", anyId(agentIds)),
    exceptIds && eb.not(eb("s.agentId", "=", anyId(exceptIds))),
  )
}

/** A page of `selectAssignments`, with any columns that the caller has added to it. */
export async function pageOfAssignments<From, Table extends keyof From, Row>(
  ctx: AgencyContext,
  select: SelectQueryBuilder<From, Table, Row>,
  query: AssignmentFilter & PageQuery,
): Promise<Page<Row>> {
  const where = await assignmentsWhere(ctx, query)
  return selectPage(ctx, select.where(where), query, {
    total:
      !(query.agentId || query.groupId || query.q) &&
      query.outOfAttempts === undefined &&
      ASSIGNMENT_TOTAL.where(where),
    order: [eb.ref(query.agentId ? "s.assignedAt" : "s.agentName"), eb.ref("s.id")],
  })
}

export const listAssignments = (
  ctx: AgencyContext,
  query: AssignmentFilter & PageQuery,
): Promise<Page<Assignment>> => pageOfAssignments(ctx, selectAssignments(ctx), query)

export async function readAssignment(ctx: AgencyContext, id: string): Promise<AssignmentDetail> {
  const detail = selectAssignments(ctx)
    .select(["p.modules", "s.marks", USED_ATTEMPTS.as("used")])
    .where("s.id", "=", id)
  const { modules, marks, used, ...assignment } = await requireRow(ctx, "assignments", id, detail)
  const attempts = await ctx.rows(ATTEMPTS.where("assignmentId", "=", id).orderBy("id"))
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
      attemptsLeft:
        quiz && !marks[id] ? attemptsLeft(quiz, used.filter((one) => one === id).length) : null,
      attempts: attempts
        .filter(({ moduleId }) => moduleId === id)
        .map(({ moduleId, ...attempt }) => attempt),
    })),
  }
}

export async function countUnfinished(ctx: AgencyContext, where: Condition): Promise<number> {
  const unfinished = db.selectFrom("assignments as s").where(where).where(UNFINISHED)
  return (await ctx.one(unfinished.select(COUNT.as("count")))).count
}

const AGENTS = db.selectFrom("agents").select(["id", "name", "email"])
const COMPLETIONS = db
  .selectFrom("completions")
  .select(["programId", "title", "type", "completedAt", "moduleIds", "marks"])

export async function readTrainingRecord(
  ctx: AgencyContext,
  agentId: string,
): Promise<TrainingRecord> {
  const agent = await requireRow(ctx, "agents", agentId, AGENTS.where("id", "=", agentId))
  const completions = await ctx.rows(COMPLETIONS.where("agentId", "=", agentId).orderBy("id"))
  return {
    agencyName: ctx.agency.name,
    timeZone: ctx.agency.timeZone,
    agent,
    completions: completions.map(({ moduleIds, marks, ...completion }) => ({
      ...completion,
      modules: moduleIds.map((id) => ({ id, ...marks[id]! })),
    })),
  }
}
