alter table document_requirements
  add type text not null default 'file' check (type in ('file', 'text', 'date', 'agreement')),
  add hint text not null default '',
  add private boolean not null default false,
  add wording text not null default '',
  -- Empty means everyone.
  add group_ids uuid[] not null default '{}';

-- A row is one version of a document or of a typed answer. Its content never changes.
alter table agent_documents
  alter id set default time_ordered_uuid(),
  add type text not null default 'file' check (type in ('file', 'text', 'date', 'agreement')),
  alter file_key drop not null,
  -- The pages after the first.
  add more_file_keys uuid[] not null default '{}',
  -- For an agreement, the wording that was accepted.
  add value text,
  -- Once true it stays so, whatever becomes of the checklist entry.
  add private boolean not null default false,
  -- What its checklist entry was called when that was removed.
  add former_label text,
  add added_by jsonb,
  add reviewed_by jsonb,
  add reviewed_at timestamptz,
  add withdrawn_at timestamptz,
  -- An answer that a later one took over from. It does not count again if that one is sent back.
  add retired boolean not null default false,
  add check ((type = 'file') = (file_key is not null) and (type = 'file') = (value is null)),
  drop constraint agent_documents_review_check,
  add check (review in ('pending', 'accepted', 'sent_back', 'imported')),
  -- A version that adds a page or a date shares its files with the one before.
  drop constraint agent_documents_agency_id_file_key_key;
create index on agent_documents (agency_id, file_key) where file_key is not null;

-- For a request: the checklist entries that were asked for.
alter table history add kinds jsonb;

drop index agent_documents_agency_id_agent_id_kind_idx;

-- As `kindKey` in core, but in capitals.
create function private.kind_key(name text) returns text language sql immutable
  return upper(coalesce(
    nullif(regexp_replace(normalize(name, nfkc) collate "und-x-icu", '[[:space:][:punct:]\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]', '', 'g'), ''),
    name) collate "und-x-icu");

-- Adding a document wrote a history entry at the same instant, which has its label of that day.
-- Where two were added at one instant, it is not known which label is whose.
update agent_documents d set added_by = h.actor, former_label = nullif(h.subject, d.kind)
from (
  select agency_id, agent_id, at, (array_agg(actor))[1] as actor,
    case when count(*) = 1 then min(subject) end as subject
  from history where action = 'document.added' group by 1, 2, 3
) h
where h.agency_id = d.agency_id and h.agent_id = d.agent_id and h.at = d.uploaded_at;

-- The verdict is the last one that names the document while it was current.
update agent_documents d set (reviewed_by, reviewed_at) = (
  select h.actor, h.at from history h
  where h.agency_id = d.agency_id and h.agent_id = d.agent_id and h.action = 'document.' || d.review
    and h.at between d.uploaded_at and coalesce(d.replaced_at, 'infinity')
    and h.subject in (d.kind, d.former_label,
      (select label from document_requirements r where r.agency_id = d.agency_id and r.kind = d.kind))
  order by h.id desc limit 1)
where review <> 'pending';

-- Approve accepted all that was waiting, and named none of it.
update agent_documents d set (reviewed_by, reviewed_at) = (
  select h.actor, h.at from history h
  where h.agency_id = d.agency_id and h.agent_id = d.agent_id and h.action = 'agent.approved'
    and h.at between d.uploaded_at and coalesce(d.replaced_at, 'infinity')
  order by h.id limit 1)
where review = 'accepted' and reviewed_at is null;

update agent_documents d set former_label = null
where former_label is not null
  and exists (select from document_requirements r where r.agency_id = d.agency_id and r.kind = d.kind);

-- A document that is on the checklist under another spelling takes that entry's kind.
with stray as (
  select distinct agency_id, kind, former_label from agent_documents d
  where not exists (select from document_requirements r where r.agency_id = d.agency_id and r.kind = d.kind)
), adopted as (
  select distinct on (s.agency_id, s.kind) s.agency_id, s.kind, r.kind as listed
  from stray s join document_requirements r on r.agency_id = s.agency_id
    and array[private.kind_key(s.kind), private.kind_key(s.former_label)]
      && array[private.kind_key(r.kind), private.kind_key(r.label)]
  order by s.agency_id, s.kind, private.kind_key(s.kind) <> private.kind_key(r.label), r.position
)
update agent_documents d set kind = a.listed, former_label = null
from adopted a where a.agency_id = d.agency_id and a.kind = d.kind;

drop function private.kind_key;

-- An agent who had both spellings now has two versions of one document.
update agent_documents d set replaced_at = n.next_at
from (
  select id, lead(uploaded_at) over (partition by agency_id, agent_id, kind order by position) as next_at
  from agent_documents where replaced_at is null
) n
where n.id = d.id and n.next_at is not null;

update agents a set queued_at = null
where status = 'active' and queued_at is not null and not exists (
  select from agent_documents d
  where d.agency_id = a.agency_id and d.agent_id = a.id and d.review = 'pending' and d.replaced_at is null);

create unique index on agent_documents (agency_id, agent_id, kind, type) where replaced_at is null;
