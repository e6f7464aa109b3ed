import {
  Problem,
  type Module,
  type Page,
  type PageQuery,
  type Program,
  type ProgramProgress,
  type ProgramStatus,
  type ProgramSummary,
  type ProgramType,
  type ReportFilter,
} from "@field-agency/core"
import { sql, type AliasedExpression } from "kysely"

import { allOf, COUNT, db, expressionsOn, selectPage, sumOf, TOTALS } from "#database"
import type { AgencyContext } from "#platform"
import { requireIds, requireRow } from "#records"
import { assignmentsWhere, countUnfinished } from "./assignments"
import { COUNTED, figuresOfEach, selectFigures } from "./figures"

const eb = expressionsOn<{ p: "programs"; s: "assignments" }>()

const PROGRAMS = db
  .selectFrom("programs as p")
  .select(["id", "agencyId", "type", "title", "status", "sequential", "assignOnApproval"])
  .select(["groupIds", "dueInDays", "repeatMonths", "moduleCount", "updatedAt", "version"])

const WAS_PUBLISHED = allOf(eb("p.publishedAt", "is not", null)).as("wasPublished")

const selectSummaries = (ctx: AgencyContext, filter: ReportFilter = {}) =>
  PROGRAMS.select(figuresOfEach(ctx, filter).as("figures"))

export async function listPrograms(
  ctx: AgencyContext,
  query: PageQuery &
    ReportFilter & { type?: ProgramType; status?: ProgramStatus; archived?: boolean },
): Promise<Page<ProgramSummary>> {
  await requireIds(ctx, "groups", [query.groupId])
  const where = allOf(
    query.type && eb("p.type", "=", query.type),
    query.status && eb("p.status", "=", query.status),
    query.archived !== undefined && eb("p.status", query.archived ? "=" : "<>", "archived"),
  )
  const programs = selectSummaries(ctx, query).where(where)
  return selectPage(ctx, programs, query, { order: ["p.title", "p.id"] })
}

export const readProgram = (ctx: AgencyContext, id: string): Promise<Program> =>
  requireRow(ctx, "programs", id, selectSummaries(ctx).select("modules").where("id", "=", id))

export type ProgramInfo = Omit<Program, "figures">
export type LockedProgram = ProgramInfo & { wasPublished: boolean; quizSalt: string }

export interface LockedAssignment {
  id: string
  agentId: string
  program: LockedProgram
  completedModuleIds: string[]
}

/**
 * An edit takes an exclusive lock, and progress and assigning take a shared one, so progress is
 * never counted against a list of modules that is being replaced.
 */
export function lockProgram(
  ctx: AgencyContext,
  id: string,
  mode: "exclusive" | "shared",
  field?: string,
): Promise<LockedProgram> {
  const program = PROGRAMS.select(["modules", "quizSalt", WAS_PUBLISHED]).where("id", "=", id)
  const locked = mode === "exclusive" ? program.forNoKeyUpdate() : program.forShare()
  return requireRow(ctx, "programs", id, locked, field)
}

export function moduleOf({ modules }: Pick<Program, "modules">, moduleId: string): Module {
  const module = modules.find(({ id }) => id === moduleId)
  if (!module)
    throw new Problem(
      "not_found",
      "That module is not part of this program. It may have been removed.",
    )
  return module
}

/** Most agents have done the same few sets of modules, so the sets are counted before unnesting. */
const MODULES_DONE = db
  .selectFrom("assignments as s")
  .select([sql<string>`unnest(${eb.ref("s.completedModuleIds")})::text`.as("id"), COUNT.as("n")])
  .groupBy("s.completedModuleIds")

export async function readProgress(
  ctx: AgencyContext,
  id: string,
  groupId: string | undefined,
): Promise<ProgramProgress> {
  const where = await assignmentsWhere(ctx, { programId: id, groupId })
  const done: AliasedExpression<{ id: string }, "done"> = groupId
    ? MODULES_DONE.where(where).where(COUNTED).as("done")
    : db.selectFrom(TOTALS.modules.as("s")).select(["id", "n"]).where(where).as("done")
  const { modules, ...program } = await readProgram(ctx, id)
  const counts = await ctx.rows(
    db.selectFrom(done).select("id").select(sumOf().as("count")).groupBy("id"),
  )
  const { figures } = groupId
    ? await ctx.one(selectFigures(ctx, { groupId }).where("s.programId", "=", id))
    : program
  const completed = new Map(counts.map(({ id, count }) => [id, count]))
  const stuck =
    modules.some(({ quiz }) => quiz?.maxAttempts) &&
    (await assignmentsWhere(ctx, {
      programId: id,
      groupId,
      leftOut: false,
      outOfAttempts: true,
    }))
  return {
    program,
    figures,
    outOfAttempts: stuck ? await countUnfinished(ctx, stuck) : 0,
    modules: modules.map(({ id, title, quiz }) => ({
      id,
      title,
      hasQuiz: quiz !== null,
      completed: completed.get(id) ?? 0,
    })),
  }
}
