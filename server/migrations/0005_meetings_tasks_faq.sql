create table meetings (
  id uuid primary key,
  agency_id uuid not null references agencies,
  title text not null,
  purpose text not null check (purpose in ('briefing', 'check-in', 'training', 'other')),
  start_at timestamptz not null,
  duration_min int not null check (duration_min > 0),
  join_url text not null check (join_url ilike 'https://%'),
  status text not null default 'scheduled' check (status in ('scheduled', 'cancelled')),
  version int not null default 1,
  unique (agency_id, id)
);
create index on meetings (agency_id, start_at, id);

create table meeting_invitees (
  agency_id uuid not null,
  meeting_id uuid not null,
  agent_id uuid not null,
  primary key (agency_id, meeting_id, agent_id),
  foreign key (agency_id, meeting_id) references meetings (agency_id, id) on delete cascade,
  foreign key (agency_id, agent_id) references agents (agency_id, id) on delete cascade
);
create index on meeting_invitees (agency_id, agent_id);

create table tasks (
  id uuid primary key,
  agency_id uuid not null references agencies,
  title text not null,
  description text not null,
  due_date date,
  -- Puts tasks with no due date last, in a key that a cursor can hold.
  due_order date not null generated always as (coalesce(due_date, date '9999-12-31')) stored,
  total_qty int check (total_qty > 0),
  status text not null default 'open' check (status in ('open', 'in_progress', 'done')),
  created_at timestamptz not null,
  version int not null default 1,
  unique (agency_id, id)
);
create index on tasks (agency_id, status, due_order, created_at, id);

create table task_shares (
  id uuid primary key,
  agency_id uuid not null,
  task_id uuid not null,
  agent_id uuid,
  position int not null,
  qty int check (qty > 0),
  done_qty int not null check (done_qty >= 0 and done_qty <= qty),
  status text not null check (status in ('open', 'in_progress', 'done')),
  unique (agency_id, id),
  unique (agency_id, agent_id, task_id),
  foreign key (agency_id, task_id) references tasks (agency_id, id) on delete cascade,
  -- A share outlives its agent, so that the split still adds up.
  foreign key (agency_id, agent_id) references agents (agency_id, id) on delete set null (agent_id),
  check ((status = 'done') = (done_qty = qty))
);
create index on task_shares (agency_id, task_id, status);

create table faq_entries (
  id uuid primary key,
  agency_id uuid not null references agencies,
  question text collate "und-x-icu" not null,
  answer text not null,
  keywords text[] not null,
  version int not null default 1,
  unique (agency_id, id)
);
create index on faq_entries (agency_id, question, id);

create table faq_links (
  agency_id uuid not null,
  entry_id uuid not null,
  item_id uuid not null,
  position int not null,
  primary key (agency_id, entry_id, item_id),
  foreign key (agency_id, entry_id) references faq_entries (agency_id, id) on delete cascade,
  foreign key (agency_id, item_id) references toolkit_items (agency_id, id) on delete cascade
);
create index on faq_links (agency_id, item_id);

call private.wall_off('meetings', 'meeting_invitees', 'tasks', 'task_shares', 'faq_entries', 'faq_links');
