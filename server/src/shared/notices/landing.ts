// A link opens what its notice is about. The place travels in the link as `to`, and is not stored.
import { sql, type Expression } from "kysely"

import { expressionsOn } from "#database"
import type { Topic } from "./wording"

const eb = expressionsOn<{ n: "notices" }>()
const TOPIC_ID = eb.ref("n.topicId").$notNull()
const SAME_AGENT = expressionsOn<{ r: "meeting_invitees" | "assignments" }>().and({
  "r.agencyId": eb.ref("n.agencyId").$notNull(),
  "r.agentId": eb.ref("n.agentId").$notNull(),
})
const INVITEE = eb.selectFrom("meeting_invitees as r").where(SAME_AGENT)
const ASSIGNMENT = eb.selectFrom("assignments as r").where(SAME_AGENT)

const DOCUMENTS = sql`'documents'`
const TARGET = sql`'targets/' || ${TOPIC_ID}`

const PLACES: Record<Topic, Expression<unknown>> = {
  meeting: sql`'meetings/' || ${INVITEE.select("r.meetingId").where("r.meetingId", "=", TOPIC_ID)}`,
  program: sql`'programs/' || ${ASSIGNMENT.select("r.id").where("r.programId", "=", TOPIC_ID)}`,
  target: TARGET,
  returned_result: TARGET,
  task: sql`'tasks/' || ${TOPIC_ID}`,
  withdrawn_task: sql`null`,
  document: DOCUMENTS,
  missing_documents: DOCUMENTS,
  request: DOCUMENTS,
  rejection: DOCUMENTS,
}

/** For the notice `n`, an address under the agent's page. Null for its first page. */
export const LANDING = sql<string | null>`case ${eb.ref("n.topic")} ${sql.join(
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
