alter table agencies add language text not null default 'en';

-- The agent's own choice. Without one they get their agency's.
alter table agents add language text;
