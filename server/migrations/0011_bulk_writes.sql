-- Writes for a whole agency hold up everyone on the embedded database. These make them cheaper.

-- A version 7 UUID. Ids that are made together lie together in an index, where random ones touch
-- every page of it. gen_random_uuid() also opens a file for each id in the embedded database.
create function time_ordered_uuid() returns uuid language sql volatile
  return (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0')
    || to_hex(x'7000'::int + floor(random() * 4096)::int)
    || to_hex(x'080000000'::bigint + floor(random() * 1073741824)::bigint)
    || lpad(to_hex(floor(random() * 4294967296)::bigint), 8, '0'))::uuid;

alter table assignments alter id set default time_ordered_uuid();
alter table target_assignments alter id set default time_ordered_uuid();
alter table notices alter id set default time_ordered_uuid();

-- With room on its page for each row's next version, inviting everyone changes no index.
alter table agents set (fillfactor = 45);
cluster agents using agents_agency_id_id_key;
alter table agents set without cluster;

-- A group's views are then counted from the index alone.
drop index toolkit_views_agency_id_agent_id_idx;
create index on toolkit_views (agency_id, agent_id, viewed_at);
