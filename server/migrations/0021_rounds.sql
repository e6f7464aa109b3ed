-- A round of messages is a view of the agents' notices. These say who passed one on, and how.
alter table notices
  add told_at timestamptz,
  add told_by text,
  add told_via text check (told_via in ('whatsapp', 'sms', 'copy', 'other', 'link'));
create index on notices (agency_id, created_at) where agent_id is not null;

-- Those who have been given a link need no inviting again.
update notices n set told_at = a.invite_at, told_via = case a.invite_state when 'opened' then 'link' else 'other' end
from agents a
where a.agency_id = n.agency_id and a.id = n.agent_id and n.kind = 'invitation'
  and a.invite_state in ('opened', 'link_only');
