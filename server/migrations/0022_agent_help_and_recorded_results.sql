-- Stored answers were written for managers, so none is shown to agents until it is marked.
alter table faq_entries add column for_agents boolean not null default false;

alter table target_assignments add column recorded_by jsonb;
