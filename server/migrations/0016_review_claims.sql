-- Which manager has an agent of the review queue on show, or loaded ahead. It is a table of its own,
-- so that a claim moves no version. A manager has at most two rows, and a lapsed one counts as none.
create table review_claims (
  agency_id uuid not null,
  agent_id uuid not null,
  member_id uuid not null,
  is_next boolean not null,
  expires_at timestamptz not null,
  primary key (agency_id, agent_id),
  foreign key (agency_id, agent_id) references agents (agency_id, id) on delete cascade,
  foreign key (agency_id, member_id) references members (agency_id, id) on delete cascade
);

call private.wall_off('review_claims');
