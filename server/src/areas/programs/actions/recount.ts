import { progressOf, type EditEffect, type Program } from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import { jsonb, type Condition, type Marks } from "#database"
import type { RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import { ASSIGNMENT_TOTAL } from "../queries/assignments"

type Outline = Pick<Program, "id" | "title" | "type" | "modules">

/** A change to what some of a program's agents have completed. */
export interface Recount {
  /** On `assignments s`. */
  where: Condition
  add?: Marks
  drop?: string[]
}

/** Each affected assignment, as it is and as it would be. A preview and a save both read this. */
function outcomes(
  { id, modules }: Outline,
  { where, add = {}, drop = [] }: Recount,
  lock: boolean,
): RawBuilder<unknown> {
  const table = Array.from({ length: modules.length + 1 }, (_, done) =>
    progressOf(done, modules.length),
  )
  return sql`
    affected as materialized (
      select s.id, s.percent as old_percent, s.status as old_status,
        array(select done from unnest(s.completed_module_ids) done where done <> all (${drop}::uuid[]))
          || ${Object.keys(add)}::uuid[] as ids,
        cardinality(s.completed_module_ids) as old_count
      from assignments s where s.program_id = ${id} and ${where}
      ${lock ? sql`order by s.id for no key update` : sql``}),
    outcome as (
      select *, (${table.map(({ percent }) => percent)}::int[])[cardinality(ids) + 1] as percent,
        (${table.map(({ status }) => status)}::text[])[cardinality(ids) + 1] as status
      from affected)`
}

const COMPLETES = sql`status = 'completed' and old_status <> 'completed'`
const REOPENS = sql`status <> 'completed' and old_status = 'completed'`

export async function previewRecount(
  ctx: RequestContext,
  program: Outline,
  change: Recount,
): Promise<EditEffect> {
  return ctx.one(sql<EditEffect>`
    with ${outcomes(program, change, false)}
    select ${ASSIGNMENT_TOTAL.where("s.programId", "=", program.id)} as assigned,
      count(*) filter (where ${COMPLETES}) as become_complete, count(*) filter (where ${REOPENS}) as reopened,
      count(*) filter (where percent <> old_percent and 'completed' not in (status, old_status)) as percent_changes
    from outcome`)
}

/**
 * The only writer of progress: marking, unmarking and editing all come here. It takes the same few
 * statements for one agent as for 10,000. The caller must have locked the program. Returns agent ids.
 */
export async function recount(
  ctx: RequestContext,
  program: Outline,
  change: Recount,
  logCause?: (agentIds: string[]) => Promise<void>,
): Promise<{ changed: string[]; reopened: string[] }> {
  const { add = {}, drop = [] } = change
  type Saved = { id: string; agentId: string; completes: boolean; reopens: boolean }
  const rows = await ctx.rows(sql<Saved>`
    with ${outcomes(program, change, true)},
    saved as (
      update assignments s set completed_module_ids = o.ids, percent = o.percent, status = o.status, version = s.version + 1,
        marks = case when cardinality(o.ids) = o.old_count then s.marks else s.marks - ${drop}::text[] || ${jsonb(add)} end,
        completed_at = case when o.status = 'completed' then coalesce(s.completed_at, ${ctx.now}) end
      from outcome o
      where s.id = o.id and (o.percent <> o.old_percent or cardinality(o.ids) <> o.old_count)
      returning s.id, s.agent_id, s.marks, s.status, o.old_status),
    proof as (
      insert into completions (agent_id, assignment_id, program_id, title, type, completed_at, module_ids, marks)
      select agent_id, id, ${program.id}, ${program.title}, ${program.type}, ${ctx.now}, ${program.modules.map(({ id }) => id)}, marks
      from saved where ${COMPLETES})
    select id, agent_id, ${COMPLETES} as completes, ${REOPENS} as reopens from saved`)

  const agentsOf = (some: typeof rows): string[] => some.map(({ agentId }) => agentId)
  const changed = agentsOf(rows)
  const completed = agentsOf(rows.filter(({ completes }) => completes))
  const reopened = agentsOf(rows.filter(({ reopens }) => reopens))
  await logCause?.(changed)
  await addHistory(ctx, completed, "program.completed", { subject: program.title })
  await addHistory(ctx, reopened, "program.reopened", { subject: program.title })
  publishProgress(ctx, program.id, rows)
  return { changed, reopened }
}

/** One event however many changed. Only an event about one assignment reaches its agent too. */
export function publishProgress(
  ctx: RequestContext,
  programId: string,
  changed: { id: string; agentId: string }[],
): void {
  const [first] = changed
  if (!first) return
  const who = changed.length === 1 ? { assignmentId: first.id, agentId: first.agentId } : {}
  ctx.publish({ type: "program.progress", programId, ...who })
}
