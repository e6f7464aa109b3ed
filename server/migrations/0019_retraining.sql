alter table programs add repeat_months int check (repeat_months > 0);
create index on programs (agency_id, id) where status = 'archived';

-- The agent is inactive or rejected, and so is in no training figure.
alter table assignments add left_out boolean not null default false;

create function private.leave_out() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update assignments set left_out = new.status in ('inactive', 'rejected')
  where agency_id = new.agency_id and agent_id = new.id;
  return null;
end $$;
create trigger leave_out after update of status on agents for each row
  when ((old.status in ('inactive', 'rejected')) <> (new.status in ('inactive', 'rejected')))
  execute function private.leave_out();

-- The triggers that keep the running totals, written out in place of the generated ones.
drop procedure private.keep_totals, private.follow;
drop function private.total_agents, private.total_assignments, private.total_target_assignments,
  private.total_toolkit_views, private.average_results cascade;

create type private.total as (
  agency_id uuid, kind text, subject uuid, part text, at timestamp, amount numeric);

-- An update both adds and removes rows. Only the totals that it leaves different are written.
create function private.move_totals(gained private.total[], lost private.total[]) returns void
language plpgsql as $$
begin
  perform private.add_to_total(agency_id, kind, subject, part, at, sum(sign * amount))
  from (select 1 as sign, * from unnest(gained) union all select -1, * from unnest(lost)) changes
  group by agency_id, kind, subject, part, at having sum(sign * amount) <> 0;
end $$;

-- Agents by status.
create function private.total_agents() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  gained private.total[];
  lost private.total[];
begin
  if tg_op <> 'DELETE' then
    gained = array(
      select (agency_id, 'agents', agency_id, status, 'infinity', count(*))::private.total
      from added group by agency_id, status);
  end if;
  if tg_op <> 'INSERT' then
    lost = array(
      select (agency_id, 'agents', agency_id, status, 'infinity', count(*))::private.total
      from removed group by agency_id, status);
  end if;
  perform private.move_totals(gained, lost);
  return null;
end $$;
create trigger total_added after insert on agents referencing new table as added
  for each statement execute function private.total_agents();
create trigger total_removed after delete on agents referencing old table as removed
  for each statement execute function private.total_agents();
create trigger total_changed after update on agents referencing new table as added old table as removed
  for each statement execute function private.total_agents();

-- What `people` assignments that are alike add to their program's totals: one by status and, while
-- unfinished, due date; and one for each module done. Those left out have a kind of their own.
create function private.assignment_totals(
  agency uuid, program uuid, left_out boolean, status text, due date, modules uuid[], people bigint
) returns setof private.total language sql stable as $$
  select agency, case when left_out then 'left_out' else 'assignments' end, program, status,
    case when status = 'completed' or due is null then 'infinity' else due::timestamp end, people::numeric
  union all
  select agency, 'modules', program, module::text, 'infinity', people
  from unnest(modules) as module where not left_out
$$;

create function private.total_assignments() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  gained private.total[];
  lost private.total[];
begin
  if tg_op <> 'DELETE' then
    gained = array(
      select private.assignment_totals(agency_id, program_id, left_out, status, due_date, completed_module_ids, count(*))
      from added group by agency_id, program_id, left_out, status, due_date, completed_module_ids);
  end if;
  if tg_op <> 'INSERT' then
    lost = array(
      select private.assignment_totals(agency_id, program_id, left_out, status, due_date, completed_module_ids, count(*))
      from removed group by agency_id, program_id, left_out, status, due_date, completed_module_ids);
  end if;
  perform private.move_totals(gained, lost);
  return null;
end $$;
create trigger total_added after insert on assignments referencing new table as added
  for each statement execute function private.total_assignments();
create trigger total_removed after delete on assignments referencing old table as removed
  for each statement execute function private.total_assignments();
create trigger total_changed after update on assignments referencing new table as added old table as removed
  for each statement execute function private.total_assignments();

-- By target: results by status, and the sum of the approved values.
create function private.total_results() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  gained private.total[];
  lost private.total[];
begin
  if tg_op <> 'DELETE' then
    gained = array(
      select (agency_id, 'results', target_id, status, 'infinity', count(*))::private.total
      from added group by agency_id, target_id, status
      union all
      select (agency_id, 'achieved', target_id, 'approved', 'infinity', sum(achieved_value))::private.total
      from added where status = 'approved' group by agency_id, target_id);
  end if;
  if tg_op <> 'INSERT' then
    lost = array(
      select (agency_id, 'results', target_id, status, 'infinity', count(*))::private.total
      from removed group by agency_id, target_id, status
      union all
      select (agency_id, 'achieved', target_id, 'approved', 'infinity', sum(achieved_value))::private.total
      from removed where status = 'approved' group by agency_id, target_id);
  end if;
  perform private.move_totals(gained, lost);
  return null;
end $$;
create trigger total_added after insert on target_assignments referencing new table as added
  for each statement execute function private.total_results();
create trigger total_removed after delete on target_assignments referencing old table as removed
  for each statement execute function private.total_results();
create trigger total_changed after update on target_assignments referencing new table as added old table as removed
  for each statement execute function private.total_results();

-- Views by quarter of an hour in UTC, since every time zone's day begins on one.
create function private.total_views() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  gained private.total[];
  lost private.total[];
begin
  if tg_op <> 'DELETE' then
    gained = array(
      select (agency_id, 'views', agency_id, '', quarter, count(*))::private.total
      from added, date_bin('15 minutes', viewed_at at time zone 'UTC', '2000-01-01') as quarter
      group by agency_id, quarter);
  end if;
  if tg_op <> 'INSERT' then
    lost = array(
      select (agency_id, 'views', agency_id, '', quarter, count(*))::private.total
      from removed, date_bin('15 minutes', viewed_at at time zone 'UTC', '2000-01-01') as quarter
      group by agency_id, quarter);
  end if;
  perform private.move_totals(gained, lost);
  return null;
end $$;
create trigger total_added after insert on toolkit_views referencing new table as added
  for each statement execute function private.total_views();
create trigger total_removed after delete on toolkit_views referencing old table as removed
  for each statement execute function private.total_views();
create trigger total_changed after update on toolkit_views referencing new table as added old table as removed
  for each statement execute function private.total_views();

-- The means of the agents who gained or lost an approved result.
create function private.average_results() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  case tg_op
  when 'INSERT' then
    perform private.average_again(agency_id, array_agg(agent_id))
    from added where status = 'approved' group by agency_id;
  when 'DELETE' then
    perform private.average_again(agency_id, array_agg(agent_id))
    from removed where status = 'approved' group by agency_id;
  else
    perform private.average_again(agency_id, array_agg(agent_id)) from (
      select agency_id, agent_id
      from (select 1 as sign, * from added union all select -1, * from removed) changes
      where status = 'approved'
      group by agency_id, agent_id, target_id, achieved_value having sum(sign) <> 0) moved
    group by agency_id;
  end case;
  return null;
end $$;
create trigger average_added after insert on target_assignments referencing new table as added
  for each statement execute function private.average_results();
create trigger average_removed after delete on target_assignments referencing old table as removed
  for each statement execute function private.average_results();
create trigger average_changed after update on target_assignments referencing new table as added old table as removed
  for each statement execute function private.average_results();

-- Figures are counted from these two alone.
drop index assignments_agency_id_assigned_at_program_id_status_due_dat_idx,
  assignments_agency_id_agent_id_program_id_status_due_date_idx;
create index assignments_by_day on assignments (agency_id, assigned_at)
  include (program_id, status, due_date, left_out);
create index assignments_unfinished on assignments (agency_id, agent_id, program_id)
  include (status, due_date, left_out) where status <> 'completed';

update assignments s set left_out = true
from agents a where a.id = s.agent_id and a.status in ('inactive', 'rejected');
