-- Tables in `public` hold agencies' records, each behind row-level security.
-- Tables in `private` are for signing in, and the request role cannot reach them.

create function current_agency() returns uuid language sql stable
  return nullif(current_setting('app.agency_id', true), '')::uuid;

create procedure private.wall_off(variadic tables regclass[]) language plpgsql as $$
declare
  walled regclass;
begin
  foreach walled in array tables loop
    execute format('alter table %s enable row level security', walled);
    execute format('alter table %s alter agency_id set default current_agency()', walled);
    execute format('create policy own_agency on %s using (agency_id = current_agency())', walled);
  end loop;
end $$;

-- Asked after a miss, to tell another agency's record (403) from no record (404).
create function exists_elsewhere(walled regclass, ids uuid[]) returns boolean
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  found_there boolean;
begin
  execute format(
    'select exists (select from %s where id = any($1) and agency_id <> current_agency())', walled
  ) into found_there using ids;
  return found_there;
end $$;

create table private.secrets (
  name text primary key,
  value bytea not null
);

create table agencies (
  id uuid primary key,
  name text not null,
  currency text not null,
  country text,
  time_zone text not null,
  created_at timestamptz not null,
  version int not null default 1
);
alter table agencies enable row level security;
create policy own_agency on agencies using (id = current_agency());

create table private.accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  password_hash text,
  confirmed_at timestamptz
);

create table members (
  agency_id uuid not null references agencies on delete cascade,
  id uuid not null references private.accounts,
  role text not null check (role in ('owner', 'manager')),
  name text collate "und-x-icu" not null,
  email text not null,
  joined_at timestamptz,
  version int not null default 1,
  primary key (agency_id, id)
);
create unique index members_one_agency on members (id) where joined_at is not null;

create table private.tokens (
  hash bytea primary key,
  account_id uuid references private.accounts on delete cascade,
  agent_id uuid,
  expires_at timestamptz not null,
  -- Set on a token that came from an e-mailed link, until it is used to set a password.
  may_reset_until timestamptz,
  check (num_nonnulls(account_id, agent_id) = 1)
);
create index on private.tokens (account_id) where account_id is not null;
create index on private.tokens (agent_id) where agent_id is not null;

create table private.sign_in_links (
  hash bytea primary key,
  email text not null,
  -- The agency that following the link joins.
  agency_id uuid references agencies on delete cascade,
  expires_at timestamptz not null
);

create function account_to_invite(address text, invited_name text) returns uuid
language sql security definer set search_path = public, pg_temp as $$
  insert into private.accounts (email, name) values (address, invited_name)
  on conflict (email) do update set email = excluded.email
  returning id
$$;

create function private.end_member_access() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from private.tokens where account_id = old.id and old.joined_at is not null;
  delete from private.sign_in_links where email = old.email and agency_id = old.agency_id;
  delete from notices where email = old.email and agency_id = old.agency_id;
  return null;
end $$;
create trigger end_access after delete on members
  for each row execute function private.end_member_access();

create table idempotency_keys (
  agency_id uuid not null,
  caller_id uuid not null,
  key text not null,
  request_hash bytea not null,
  answer json,
  created_at timestamptz not null,
  primary key (caller_id, key)
);
create index on idempotency_keys (created_at);

call private.wall_off('members', 'idempotency_keys');
