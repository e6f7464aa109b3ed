import type { MailFailure } from "@field-agency/core"
import { sql } from "kysely"

import { expressionsOn } from "../../platform/database/query-builder"

const eb = expressionsOn<{ a: "agents" }>()
const FAILURE = eb.ref("a.mailFailure")
const NOTICES = eb.selectFrom("notices").whereRef("agentId", "=", "a.id")

/** Why the last e-mail to the agent `a` did not go. One that was dropped while delayed is no longer being tried. */
export const AGENT_MAIL_FAILURE = sql<MailFailure | null>`
  case when ${FAILURE} ->> 'outcome' = 'delayed' and not exists ${NOTICES.where("dueAt", "is not", null)}
  then ${FAILURE} || '{"outcome": "refused"}' else ${FAILURE} end`
