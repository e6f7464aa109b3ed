import { addDays, PERIODS, progressOf, type Day, type ProgressEffect } from "@field-agency/core"
import { sql, type RawBuilder } from "kysely"

import { jsonb, type Condition, type Marks } from "#database"
import type { AgencyContext, RequestContext } from "#platform"
import { addHistory } from "../../../shared/history"
import { ASSIGNMENT_TOTAL } from "../queries/assignments"
import { COUNTED } from "../queries/figures"
import type { ProgramInfo } from "../queries/programs"
import type { Repeat } from "../queries/repeats"

/** A change to what some of a program's agents have completed. */
export interface Recount {
  /** On `assignments s`. */
  where: Condition
  add?: Marks
  drop?: string[]
  /** Set where the change gives agents new work. Unmarking does not: that work was never done. */
  newWork?: NewWork
}

interface NewWork {
  /** Modules that stay in the program, and that those who have done them must do again. */
  retakeIds?: string[]
  /** For those who are reopened or retake. If absent, a date that has not passed stays. */
  dueDate?: Day | null
  /** Those whose time has come start the whole program again. */
  repeat?: Repeat
}

/** An assignment that a recount changed. */
export interface Recounted {
  id: string
  agentId: string
  dueDate: Day | null
  /** A completion was added to the agent's record. */
  completes: boolean
  reopens: boolean
  /** It lost modules to a retake or a repeat. */
  again: boolean
}

const removedIds = ({ drop = [], newWork }: Recount): string[] => [
  ...drop,
  ...(newWork?.retakeIds ?? []),
]

/**
 * On `affected`. The date that was met must not make a reopened agent overdue, nor must one that was
 * set while they were inactive, of which they are not told.
 */
function nextDueDate({ today }: AgencyContext, { dueDate, repeat }: NewWork): RawBuilder<unknown> {
  return sql`case
    when status = 'completed' then old_due
    when repeats then ${repeat?.dueDateFor(sql`old_completed_at`) ?? null}::date
    when old_status = 'completed' and left_out then null
    when old_status = 'completed' then
      ${dueDate === undefined ? sql`case when old_due >= ${today} then old_due end` : sql`${dueDate}::date`}
    when retakes then coalesce(${dueDate ?? null}::date, old_due)
    else old_due end`
}

/** Each affected assignment, as it is and as it would be. A preview and a save both read this. */
function outcomes(
  ctx: AgencyContext,
  { id, modules }: ProgramInfo,
  change: Recount,
  lock: boolean,
): RawBuilder<unknown> {
  const { where, add = {}, newWork } = change
  const table = Array.from({ length: modules.length + 1 }, (_, done) =>
    progressOf(done, modules.length),
  )
  const repeats = newWork?.repeat?.isDue ?? sql`false`
  return sql`
    affected as materialized (
      select s.id, s.agent_id, s.left_out, s.percent as old_percent, s.status as old_status,
        s.due_date as old_due, s.completed_at as old_completed_at,
        cardinality(s.completed_module_ids) as old_count, ${repeats} as repeats,
        s.completed_module_ids && ${newWork?.retakeIds ?? []}::uuid[] as retakes,
        case when ${repeats} then '{}' else
          array(select done from unnest(s.completed_module_ids) done where done <> all (${removedIds(change)}::uuid[]))
            || ${Object.keys(add)}::uuid[] end as ids
      from assignments s where s.program_id = ${id} and ${where}
      ${lock ? sql`order by s.id for no key update` : sql``}),
    outcome as (
      select *, ${newWork ? nextDueDate(ctx, newWork) : sql`old_due`} as due from (
        select *, (${table.map(({ percent }) => percent)}::int[])[cardinality(ids) + 1] as percent,
          (${table.map(({ status }) => status)}::text[])[cardinality(ids) + 1] as status
        from affected) counted)`
}

const COMPLETES = sql`status = 'completed' and old_status <> 'completed'`
const REOPENS = sql`status <> 'completed' and old_status = 'completed'`

export function previewRecount(
  ctx: AgencyContext,
  program: ProgramInfo,
  change: Recount,
): Promise<ProgressEffect> {
  const assigned = ASSIGNMENT_TOTAL.where("s.programId", "=", program.id).where(COUNTED)
  return ctx.one(sql<ProgressEffect>`
    with ${outcomes(ctx, program, change, false)}
    select ${assigned} as assigned,
      count(*) filter (where ${COMPLETES}) as become_complete, count(*) filter (where ${REOPENS}) as reopened,
      count(*) filter (where (percent <> old_percent or retakes) and 'completed' not in (status, old_status)) as percent_changes
    from outcome where not left_out`)
}

/** Whether each affected agent has yet to finish the program, before the change and after it. */
export function previewUnfinished(
  ctx: AgencyContext,
  program: ProgramInfo,
  change: Recount,
): Promise<{ agentId: string; before: boolean; after: boolean }[]> {
  return ctx.rows(sql<{ agentId: string; before: boolean; after: boolean }>`
    with ${outcomes(ctx, program, change, false)}
    select agent_id, old_status <> 'completed' as before, status <> 'completed' as after from outcome`)
}

/** On `s`: when the agent completed the program with all of these very marks, if they ever did. */
const recordedAt = (marks: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`(select max(c.completed_at) from completions c
    where c.agent_id = s.agent_id and c.assignment_id = s.id and c.marks @> ${marks})`

/** A session may be recorded days after it was held, and a program is complete with its last module. */
const latestOf = (marks: RawBuilder<unknown>): RawBuilder<unknown> =>
  sql`(select max((value ->> 'completedAt')::timestamptz) from jsonb_each(${marks}))`

/**
 * The only writer of progress: marking, unmarking, editing and repeating all come here. It takes one
 * statement for any number of agents. The caller must have locked the program.
 */
export async function saveRecount(
  ctx: AgencyContext,
  program: ProgramInfo,
  change: Recount,
): Promise<Recounted[]> {
  const { add, newWork } = change
  const marks = sql`(s.marks - ${removedIds(change)}::text[] || ${jsonb(add ?? {})})`
  const now = ctx.now.toISOString()
  const backdated = Object.values(add ?? {}).some(({ completedAt }) => completedAt !== now)
  // Where an edit takes back new work, the earlier completion holds again and no other is recorded.
  const workedAt = add ? (backdated ? latestOf(marks) : sql`null`) : recordedAt(marks)
  const isNew = add ? sql`true` : sql`${recordedAt(sql`s.marks`)} is null`
  // The notice of new work gives its date, so a reminder that it is near would only repeat that.
  const warned = newWork
    ? sql`case when o.old_status <> 'completed' and o.due is not distinct from o.old_due then s.warned
        when o.due <= ${addDays(ctx.today, PERIODS.dueWarningDays)} then 'due_soon' end`
    : sql`s.warned`
  const rows = await ctx.rows(sql<Recounted>`
    with ${outcomes(ctx, program, change, true)},
    saved as (
      update assignments s set completed_module_ids = o.ids, percent = o.percent, status = o.status,
        due_date = o.due, warned = ${warned}, version = s.version + 1,
        marks = case cardinality(o.ids) when 0 then '{}' when o.old_count then s.marks else ${marks} end,
        completed_at = case when o.status = 'completed' then coalesce(s.completed_at, ${workedAt}, ${ctx.now}) end
      from outcome o
      where s.id = o.id and (o.percent <> o.old_percent or cardinality(o.ids) <> o.old_count)
      returning s.id, s.agent_id, s.marks, s.status, s.due_date, s.completed_at, o.old_status,
        o.repeats or o.retakes as again),
    judged as (select *, case when ${COMPLETES} then ${isNew} else false end as completes from saved s),
    proof as (
      insert into completions (agent_id, assignment_id, program_id, title, type, completed_at, module_ids, marks)
      select agent_id, id, ${program.id}, ${program.title}, ${program.type}, completed_at, ${program.modules.map(({ id }) => id)}, marks
      from judged where completes)
    select id, agent_id, due_date, completes, ${REOPENS} as reopens, again from judged`)
  publishProgress(ctx, program.id, rows)
  return rows
}

export const agentsOf = (rows: Recounted[]): string[] => rows.map(({ agentId }) => agentId)

/** `saveRecount` for a change that a person makes, which goes into each agent's history. */
export async function recount(
  ctx: RequestContext,
  program: ProgramInfo,
  change: Recount,
  logCause?: (agentIds: string[]) => Promise<void>,
): Promise<Recounted[]> {
  const changed = await saveRecount(ctx, program, change)
  const completed = agentsOf(changed.filter(({ completes }) => completes))
  const reopened = agentsOf(changed.filter(({ reopens, again }) => reopens || again))
  await logCause?.(agentsOf(changed))
  await addHistory(ctx, completed, "program.completed", { subject: program.title })
  await addHistory(ctx, reopened, "program.reopened", { subject: program.title })
  return changed
}

/** One event however many changed. Only an event about one assignment reaches its agent too. */
export function publishProgress(
  ctx: AgencyContext,
  programId: string,
  changed: { id: string; agentId: string }[],
): void {
  const [first] = changed
  if (!first) return
  const who = changed.length === 1 ? { assignmentId: first.id, agentId: first.agentId } : {}
  ctx.publish({ type: "program.progress", programId, ...who })
}
