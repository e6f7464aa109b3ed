alter table files
  drop constraint files_purpose_check,
  add constraint files_purpose_check check (purpose in ('document', 'toolkit', 'picture')),
  -- A picture's, so that a page keeps room for it before it loads.
  add width int,
  add height int,
  -- What a picture was made from, and is removed with: a PDF for its page, a picture for its light copy.
  add source_key uuid,
  -- Until when an unsaved draft needs a picture, even if no saved program does.
  add kept_until timestamptz,
  -- For a PDF that a module attaches: its pages as a lesson's Markdown, and when to try making them.
  add pages text,
  add pages_due_at timestamptz;
create index on files (source_key) where source_key is not null;
create index on files (pages_due_at) where pages_due_at is not null;

-- The pictures that its modules show.
alter table programs add picture_keys uuid[] not null default '{}';

update files set pages_due_at = '-infinity'
where id in (
  select file_key
  from programs, jsonb_array_elements(outline) as module, toolkit_items as item
  where item.id = (module ->> 'toolkitItemId')::uuid and item.kind = 'pdf'
);
