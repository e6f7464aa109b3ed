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
  type ProgressFigures,
  type ReportFilter,
} from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { allOf } from "../../../platform/database/fragments"
import { pageOfRows } from "../../../platform/database/paging"
import { requireRow, requireIds } from "../../../platform/database/records"
import { sumOf, TOTALS } from "../../../platform/database/totals"
import { assignmentsWhere } from "./assignments"
import { figuresOf, figuresOfEach } from "./figures"

const OWN_COLUMNS = sql`
  p.id, p.agency_id as "agencyId", p.type, p.title, p.status, p.sequential, p.assign_on_approval as "assignOnApproval",
  p.due_in_days as "dueInDays", p.module_count as "moduleCount", p.updated_at as "updatedAt", p.version`

const summary = (ctx: AgencyContext, filter: ReportFilter = {}): RawBuilder<unknown> =>
  sql`${OWN_COLUMNS}, ${figuresOfEach(ctx, filter)} as figures`

export async function listPrograms(
  ctx: AgencyContext,
  query: PageQuery &
    ReportFilter & { type?: ProgramType; status?: ProgramStatus; archived?: boolean },
): Promise<Page<ProgramSummary>> {
  await requireIds(ctx, "groups", [query.groupId])
  const where = allOf(
    query.type && sql`p.type = ${query.type}`,
    query.status && sql`p.status = ${query.status}`,
    query.archived !== undefined && sql`(p.status = 'archived') = ${query.archived}`,
  )
  return pageOfRows(
    ctx,
    { columns: summary(ctx, query), from: sql`programs p`, where, order: ["p.title", "p.id"] },
    query,
  )
}

export const readProgram = (ctx: AgencyContext, id: string): Promise<Program> =>
  requireRow(
    ctx,
    "programs",
    id,
    sql`select ${summary(ctx)}, p.modules from programs p where p.id = ${id}`,
  )

export type LockedProgram = Omit<Program, "figures"> & { wasPublished: boolean }

/**
 * An edit holds the program alone; progress and assigning share it. So nobody's progress is ever
 * counted against a list of modules that is being replaced.
 */
export const lockProgram = (
  ctx: AgencyContext,
  id: string,
  how: "to edit" | "to use",
  field?: string,
): Promise<LockedProgram> =>
  requireRow(
    ctx,
    "programs",
    id,
    sql`
      select ${OWN_COLUMNS}, p.modules, p.published_at is not null as "wasPublished"
      from programs p where p.id = ${id} for ${sql.raw(how === "to edit" ? "no key update" : "share")}`,
    field,
  )

export function moduleOf({ modules }: Pick<Program, "modules">, moduleId: string): Module {
  const module = modules.find(({ id }) => id === moduleId)
  if (!module)
    throw new Problem(
      "not_found",
      "That module is not part of this program. It may have been removed.",
    )
  return module
}

export async function readProgress(
  ctx: AgencyContext,
  id: string,
  groupId: string | undefined,
): Promise<ProgramProgress> {
  const where = await assignmentsWhere(ctx, { programId: id, groupId })
  // Most people have done the same few sets of modules, so the sets are counted before they are opened.
  const done = groupId
    ? sql`(
      select unnest(s.completed_module_ids)::text as id, count(*) as n
      from assignments s where ${where} group by s.completed_module_ids) done`
    : sql`${TOTALS.modules} s where ${where}`
  const [{ modules, ...program }, counts, inGroup] = await Promise.all([
    readProgram(ctx, id),
    ctx.rows<{ id: string; count: number }>(
      sql`select id, ${sumOf()} as count from ${done} group by id`,
    ),
    groupId
      ? ctx.one<{ figures: ProgressFigures }>(
          sql`select ${figuresOf(ctx, sql`s.program_id = ${id}`, { groupId })} as figures`,
        )
      : undefined,
  ])
  const completed = new Map(counts.map(({ id, count }) => [id, count]))
  return {
    program,
    figures: (inGroup ?? program).figures,
    modules: modules.map(({ id, title, quiz }) => ({
      id,
      title,
      hasQuiz: quiz !== null,
      completed: completed.get(id) ?? 0,
    })),
  }
}
