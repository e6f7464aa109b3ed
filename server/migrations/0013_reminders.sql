-- When a manager last sent a reminder of an assignment. As a column of assignments, it made
-- reminding everyone rewrite all of that table's indexes.
create table reminders (
  agency_id uuid not null,
  assignment_id uuid not null,
  at timestamptz not null,
  primary key (agency_id, assignment_id),
  foreign key (agency_id, assignment_id) references assignments (agency_id, id) on delete cascade
);
insert into reminders select agency_id, id, reminded_at from assignments where reminded_at is not null;
alter table assignments drop reminded_at;

call private.wall_off('reminders');
