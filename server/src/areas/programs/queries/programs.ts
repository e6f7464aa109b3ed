import {
  Problem,
  type Module,
  type Page,
  type PageQuery,
  type Program,
  type ProgramStatus,
  type ProgramSummary,
  type ProgramType,
  type ReportFilter,
} from "@field-agency/core"

import { allOf, db, expressionsOn, selectPage } from "#database"
import type { AgencyContext } from "#platform"
import { requireIds, requireRow } from "#records"
import { figuresOfEach } from "./figures"

const eb = expressionsOn<{ p: "programs" }>()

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
