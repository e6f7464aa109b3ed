-- Set on an agency that a stranger may have made, whose mail and storage are then limited.
alter table agencies add limited boolean not null default false;

-- The lock lasts until the commit, so only one of two agencies created at once is the first.
create function is_first_agency() returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform pg_advisory_xact_lock(hashtext('field-agency first agency'));
  return not exists (select from agencies);
end $$;

-- The columns are those that rate-limiter-flexible expects, in its order.
create table private.rate_limits (
  key varchar(255) primary key,
  points int not null default 0,
  expire bigint
);

-- A removed manager's tokens open nothing. They are kept so that each device can be told why.
create table private.removed_tokens (
  hash bytea primary key,
  expires_at timestamptz not null
);

-- The name of the agency that last removed this account.
alter table private.accounts add removed_from text;

create function private.remember_removal() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update private.accounts c set removed_from = g.name from agencies g
  where c.id = old.id and g.id = old.agency_id;
  -- If the agency itself is being deleted, its owner is leaving it, and nobody removed them.
  if found then
    insert into private.removed_tokens
    select hash, expires_at from private.tokens where account_id = old.id;
  end if;
  return old;
end $$;
create trigger remember_removal before delete on members
  for each row when (old.joined_at is not null) execute function private.remember_removal();

create index members_invited on members (id) where joined_at is null;
