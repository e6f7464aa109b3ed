-- What a list of an agent's programs needs, kept beside the lessons so that it need not read them.
create function outline_of(modules jsonb) returns jsonb language sql immutable
return (
  select coalesce(
    jsonb_agg((module - 'body' - 'quiz') || jsonb_build_object('hasQuiz', module -> 'quiz' <> 'null') order by place),
    '[]')
  from jsonb_array_elements(modules) with ordinality as listed (module, place)
);

alter table programs
  add module_bytes int not null generated always as (octet_length(modules::text)) stored,
  add outline jsonb not null generated always as (outline_of(modules)) stored;
