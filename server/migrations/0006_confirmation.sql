-- Whether a member has shown that their address is theirs. Until then the agency's mail is held.
-- Agencies that could already mail go on doing so.
alter table agencies add confirmed boolean not null default true;
alter table agencies alter confirmed drop default;

-- By address, whether or not it has an account, so that the pause does not tell who has one.
create table private.password_attempts (
  email text primary key,
  failures int not null,
  forget_at timestamptz not null
);
