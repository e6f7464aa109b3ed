alter table task_shares add version int not null default 1;

alter table payout_lines add id uuid not null default gen_random_uuid();
alter table payout_lines add unique (agency_id, batch_id, id);

-- Notes who moved a row's version, so that a stale write can be told. `app.change` holds
-- {kind, actorId, action, at} for the transaction, and is empty in the server's own jobs.
-- An indirect change is one to rows that depend on this one; `indirect_count` says how many of
-- the latest versions came from those.
create function private.note_change() returns trigger language plpgsql as $$
declare
  change jsonb := nullif(current_setting('app.change', true), '')::jsonb;
begin
  if new.indirect_count > old.indirect_count then
    new.last_indirect_change := change;
  else
    new.last_change := change;
    new.last_indirect_change := null;
    new.indirect_count := 0;
  end if;
  return new;
end $$;

create procedure private.track_changes(variadic tables regclass[]) language plpgsql as $$
declare
  tracked regclass;
begin
  foreach tracked in array tables loop
    execute format(
      'alter table %s add last_change jsonb, add last_indirect_change jsonb, add indirect_count int not null default 0',
      tracked);
    execute format(
      'create trigger note_change before update on %s for each row when (new.version <> old.version) execute function private.note_change()',
      tracked);
  end loop;
end $$;

call private.track_changes(
  'agencies', 'members', 'agents', 'document_requirements', 'groups', 'toolkit_folders',
  'toolkit_items', 'programs', 'assignments', 'targets', 'target_assignments', 'payout_batches',
  'meetings', 'tasks', 'task_shares', 'faq_entries'
);
