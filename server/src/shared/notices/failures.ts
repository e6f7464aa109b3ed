import { sql } from "kysely"

/** Why the last e-mail to the agent `a` did not go. One that was dropped while delayed is no longer being tried. */
export const AGENT_MAIL_FAILURE = sql`
  case when a.mail_failure ->> 'outcome' = 'delayed'
    and not exists (select from notices where agent_id = a.id and due_at is not null)
  then a.mail_failure || '{"outcome": "refused"}' else a.mail_failure end`
