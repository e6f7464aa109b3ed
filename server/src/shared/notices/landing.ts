// A link opens what its notice is about. The place travels in the link as `to`, and is not stored.
import { sql, type Expression } from "kysely"

import type { Topic } from "./wording"

const DOCUMENTS = sql`'documents'`
const TARGET = sql`'targets/' || n.topic_id`

const PLACES: Record<Topic, Expression<unknown>> = {
  meeting: sql`(select 'meetings/' || r.meeting_id from meeting_invitees r
    where r.agency_id = n.agency_id and r.meeting_id = n.topic_id and r.agent_id = n.agent_id)`,
  program: sql`(select 'programs/' || r.id from assignments r
    where r.agency_id = n.agency_id and r.program_id = n.topic_id and r.agent_id = n.agent_id)`,
  target: TARGET,
  returned_result: TARGET,
  task: sql`'tasks/' || n.topic_id`,
  withdrawn_task: sql`null`,
  document: DOCUMENTS,
  missing_documents: DOCUMENTS,
  request: DOCUMENTS,
  rejection: DOCUMENTS,
}

/** For the notice `n`, an address under the agent's page. Null for its first page. */
export const LANDING = sql<string | null>`case n.topic ${sql.join(
  Object.entries(PLACES).map(([topic, place]) => sql`when ${sql.lit(topic)} then ${place}`),
  sql` `,
)} end`

/** Anyone can write a link, so only the forms above are followed. */
export const readLanding = (given: string | null): string | null =>
  given && /^(documents|(meetings|programs|targets|tasks)\/[\da-f-]{36})$/.test(given)
    ? given
    : null

export const agentLinkPath = (code: string, landing?: string | null): string =>
  `/agent?code=${code}${landing ? `&to=${landing}` : ""}`
