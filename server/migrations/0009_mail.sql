-- One row while the mail server is at fault. All servers then send nothing but one probe at a time.
create table private.mail_pause (
  only_row boolean primary key default true check (only_row),
  cause text not null,
  reply text,
  since timestamptz not null,
  probes int not null default 0,
  probe_at timestamptz not null
);

alter table notices
  -- What the notice is about, by which its mail is dropped once it is no longer true.
  add topic text,
  add topic_id uuid,
  add stale_at timestamptz,
  -- When the mail server last failed to take it, so that probes take turns.
  add refused_at timestamptz,
  -- It waits until due_at because its agency has used up its allowance of mail.
  add over_limit boolean not null default false;
create index on notices (agency_id, agent_id, position) where due_at is not null;

-- Mail that is waiting at the upgrade names its meeting or program only by title.
update notices n set topic = 'meeting', topic_id = m.id, stale_at = m.start_at + m.duration_min * interval '1 minute'
from (select *, count(*) over (partition by agency_id, title) as namesakes from meetings) m
where n.due_at is not null and n.kind = 'meeting' and m.namesakes = 1
  and m.agency_id = n.agency_id and m.title = substring(n.title from '^[^:]+: (.*)$');

update notices n set topic = 'program', topic_id = p.id
from (select id, agency_id, title, count(*) over (partition by agency_id, title) as namesakes from programs) p
where n.due_at is not null and p.namesakes = 1 and p.agency_id = n.agency_id
  and p.title = substring(n.title from '^(?:New program|New due date|New material|Overdue|Reminder): (.*)$');

-- Why the last e-mail to this person did not go: {outcome, reply, subject, at}. Null if it went.
alter table agents add mail_failure jsonb;
create index on agents (agency_id, name, id) where mail_failure is not null;

-- Null for an invitation whose fate was not recorded.
alter table members add invite_state text, add mail_failure jsonb;

update members m set invite_state = 'queued'
where joined_at is null
  and exists (select from notices n where n.agency_id = m.agency_id and n.email = m.email and n.due_at is not null);

-- Invitations that were given up before the upgrade are listed too, so that they can be sent again.
update agents a set mail_failure = jsonb_build_object(
  'outcome', 'refused', 'reply', null, 'subject', g.name || ' invited you',
  'at', to_char(a.invite_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
from agencies g
where g.id = a.agency_id and a.invite_state = 'failed' and not exists (
  select from notices n where n.agency_id = a.agency_id and n.agent_id = a.id and n.due_at is not null);

-- Answers stored before the upgrade may hold agents who were deleted before it. A job goes through them once.
alter table idempotency_keys add unchecked boolean not null default true;
alter table idempotency_keys alter unchecked set default false;
create index on idempotency_keys (created_at) where unchecked;
