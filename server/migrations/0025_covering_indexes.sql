-- A group's training and results, and an agent's, are counted from these two alone.
alter table assignments drop constraint assignments_agency_id_agent_id_program_id_key,
  add constraint assignments_once unique (agency_id, agent_id, program_id) include (status, due_date, left_out);
alter table target_assignments drop constraint target_assignments_agency_id_agent_id_target_id_key,
  add constraint target_assignments_once unique (agency_id, agent_id, target_id) include (status, achieved_value);

-- Who has an induction to finish, and since when they have waited, from these two alone.
drop index assignments_unfinished, agents_agency_id_stage_since_id_idx;
create index assignments_unfinished on assignments (agency_id, program_id, agent_id) where status <> 'completed';
create index agents_by_wait on agents (agency_id, stage_since, id) include (status);

-- Row-level security keeps LIKE from using the trigram index, so this filters by agency itself.
-- The index cannot serve `like all`. Given a condition for each pattern, it starts from the rarest.
drop function agents_matching;
create function agents_matching(patterns text[]) returns setof uuid
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query execute 'select id from agents where agency_id = current_agency() and '
    || (select string_agg(format('search like %L', pattern), ' and ') from unnest(patterns) as pattern);
end $$;
