import { sql } from "kysely"

/** Gives a row for each running total that differs from a count of the records. */
export const RECOUNT = sql`
  with gone as (select id from agents where status in ('inactive', 'rejected')),
  recount as (
    select agency_id, 'agents' as kind, agency_id as subject, status as part, timestamp 'infinity' as at, 1 as amount from agents
    union all select agency_id, case when agent_id in (table gone) then 'left_out' else 'assignments' end, program_id, status,
      case when status = 'completed' or due_date is null then 'infinity' else due_date::timestamp end, 1 from assignments
    union all select agency_id, 'modules', program_id, unnest(completed_module_ids)::text, 'infinity', 1 from assignments
      where agent_id not in (table gone)
    union all select agency_id, 'results', target_id, status, 'infinity', 1 from target_assignments
    union all select agency_id, 'achieved', target_id, status, 'infinity', achieved_value from target_assignments where status = 'approved'
    union all select agency_id, 'views', agency_id, '', to_timestamp(floor(extract(epoch from viewed_at) / 900) * 900) at time zone 'UTC', 1 from toolkit_views
    union all select agency_id, kind, subject, part, at, -amount from totals),
  means as (
    select s.agent_id, a.name, trunc(avg(s.achieved_value * 100 / t.goal_value) + 1e-13, 2)::float8
    from target_assignments s join targets t on t.id = s.target_id join agents a on a.id = s.agent_id
    where s.status = 'approved' group by 1, 2),
  kept as (select agent_id, agent_name, percent from mean_achievements)
  select kind from recount group by agency_id, kind, subject, part, at having sum(amount) <> 0
  union all select 'mean' from ((table means except table kept) union all (table kept except table means)) differences`
