-- Decks and workbooks in the toolkit get pages too, as their preview.
update files set pages_due_at = '-infinity'
where id in (select file_key from toolkit_items)
  and mime_type in (
    'application/vnd.openxmlformats-officedocument.presentationml.presentation',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
  );

-- An item that may have been renamed downloads under its title.
update files
set name = translate(item.title, '/\', '--') || substring(files.name from '\.[A-Za-z0-9]{3,4}$')
from toolkit_items as item
where item.file_key = files.id
  and item.version > 1
  and files.name ~ '\.[A-Za-z0-9]{3,4}$'
  and lower(right(item.title, 4)) <> lower(right(files.name, 4));
