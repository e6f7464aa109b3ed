-- Agents are given a hash of each quiz. Without this secret, they could work out its key from that.
alter table programs add quiz_salt uuid not null default gen_random_uuid();

alter table quiz_attempts
  -- Whether it uses up the limit. Completing the module, a retake and a manager's grant end that.
  add counted boolean not null default false,
  -- Questions are named by a hash of their content, so one that is corrected starts afresh.
  add missed text[] not null default '{}',
  -- The questions that the agent had not met in an earlier attempt.
  add first_asked text[] not null default '{}';
create index on quiz_attempts (agency_id, module_id, assignment_id) where counted;
