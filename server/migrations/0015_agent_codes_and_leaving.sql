-- The collation lets lower() know letters beyond ASCII. An agency with no codes has an empty index.
alter table agents add code text collate "und-x-icu" not null default '';
create unique index agents_code_once on agents (agency_id, lower(code)) where code <> '';

-- Kept while an agent is inactive. The last is the place in the review queue that they return to.
alter table agents
  add leaving_reason text,
  add last_day date,
  add previous_queued_at timestamptz,
  add check (status = 'inactive' or num_nonnulls(leaving_reason, last_day, previous_queued_at) = 0);

-- Empty means everyone. A group that is named here cannot be deleted.
alter table programs add group_ids uuid[] not null default '{}';

-- Deactivating used to restart an agent's wait. For those who had submitted, history says when it began.
update agents a set previous_queued_at = submitted.at, stage_since = submitted.at
from (select agent_id, max(at) as at from history where action = 'agent.submitted' group by agent_id) submitted
where submitted.agent_id = a.id and a.previous_status = 'documents_submitted';

-- An induction that was assigned after approval has been waited for since then.
update agents a set stage_since = owed.since
from (
  select s.agent_id, min(s.assigned_at) as since from assignments s join programs p on p.id = s.program_id
  where p.type = 'induction' and p.status = 'published' and s.status <> 'completed' group by s.agent_id
) owed
where owed.agent_id = a.id and a.status = 'active' and owed.since > a.stage_since;
