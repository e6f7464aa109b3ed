// Mail and rounds can wait for days, so each notice is checked against the records as it is about to go.
import { PERIODS } from "@field-agency/core"
import { sql, type Expression } from "kysely"

import { allOf, anyId, COUNT, db, expressionsOn, type Condition, type Queries } from "#database"
import { afterMinutes } from "#platform"
import type { Topic } from "./wording"

const eb = expressionsOn<{ n: "notices" }>()
const TOPIC_ID = eb.ref("n.topicId").$notNull()
const IS_REMINDER = eb("n.kind", "=", "reminder")
const AGENT = eb.selectFrom("agents as r").whereRef("r.id", "=", "n.agentId")
const SAME_AGENT = expressionsOn<{
  r: "assignments" | "target_assignments" | "task_shares" | "notices"
}>().and({ "r.agencyId": eb.ref("n.agencyId"), "r.agentId": eb.ref("n.agentId") })
const RESULT = eb
  .selectFrom("target_assignments as r")
  .where(SAME_AGENT)
  .where("r.targetId", "=", TOPIC_ID)
const LATER = eb
  .selectFrom("notices as r")
  .where(SAME_AGENT)
  .whereRef("r.position", ">", "n.position")
  .where("r.topicId", "is not distinct from", TOPIC_ID)

/** For each topic, the record `r` that must still exist for the notice `n` to be true. */
const requiredRecords = (now: Date, programIds?: string[]): Record<Topic, Expression<unknown>> => ({
  // Each change to a meeting makes a later notice, and its end is the notice's `staleAt`.
  meeting: sql`(select)`,
  program: eb
    .selectFrom("assignments as r")
    .innerJoin("programs as p", "p.id", "r.programId")
    .where(SAME_AGENT)
    .where("r.programId", "=", TOPIC_ID)
    .where("r.status", "<>", "completed")
    .where("p.status", "=", "published")
    .where((eb) => allOf(programIds && eb("p.id", "=", anyId(programIds)))),
  // Not if its period ended while the mail waited. A day is over everywhere 36 hours after it began in UTC.
  target: RESULT.innerJoin("targets as t", "t.id", "r.targetId")
    .where("r.status", "<>", "approved")
    .where(
      ({ ref }) => sql<boolean>`${ref("t.periodEnd")}::timestamp at time zone 'UTC'
        + interval '36 hours' not between ${ref("n.createdAt")} and ${now}`,
    ),
  returned_result: RESULT.where("r.status", "=", "assigned"),
  task: eb
    .selectFrom("task_shares as r")
    .where(SAME_AGENT)
    .where("r.taskId", "=", TOPIC_ID)
    .where("r.status", "<>", "done"),
  // Until the agent is given the task again.
  withdrawn_task: sql`(select where not ${eb.exists(LATER.where("r.topic", "=", "task"))})`,
  document: eb
    .selectFrom("agent_documents as r")
    .where("r.id", "=", TOPIC_ID)
    .where("r.replacedAt", "is", null)
    .where((eb) => eb("r.review", "=", "sent_back").or(IS_REMINDER)),
  missing_documents: AGENT.where("r.status", "=", "invited"),
  // An agent who has added something since has seen on their page what is lacking.
  request: AGENT.where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom("agent_documents as d")
          .whereRef("d.agencyId", "=", "r.agencyId")
          .whereRef("d.agentId", "=", "r.id")
          .whereRef("d.uploadedAt", ">", "n.createdAt")
          .where(({ ref }) => sql<boolean>`${ref("d.addedBy")} ->> 'kind' = 'agent'`),
      ),
    ),
  ),
  rejection: AGENT.where("r.status", "=", "rejected"),
})

/** A notice replaces earlier ones on its topic, but a reminder replaces only reminders. */
const REPLACEMENTS = LATER.whereRef("r.topic", "=", "n.topic").where((eb) =>
  eb("r.kind", "<>", "reminder").or(IS_REMINDER),
)

/** What is known of many notices at once. It changes no answer, but spares lookups for each. */
interface Survey {
  /** The programs that they are about, whose assignments can then be read in one pass. */
  programIds: string[]
  /** The agent of the notice `n` has more than one on some topic. */
  mayBeReplaced: Condition
}

/** `among` must match the notices that are to be checked, and any later ones on their topics. */
export async function surveyNotices(tx: Queries, among: Condition): Promise<Survey> {
  const notices = db.selectFrom("notices as n").where(among).where("topic", "is not", null)
  const programs = notices.where("topic", "=", "program").select(TOPIC_ID.as("id")).distinct()
  // `offset 0` has them read in the table's order, which is quicker than by agent.
  const repeats = db
    .selectFrom(notices.select(["agentId", "topicId"]).offset(sql.lit(0)).as("topics"))
    .select("agentId")
    .groupBy(["agentId", "topicId"])
    .having(COUNT, ">", sql.lit(1))
  // The array hides their number. Expecting very many, PostgreSQL would search them one by one.
  const mayBeReplaced = sql<boolean>`${eb.ref("n.agentId")} in (select unnest(array${repeats}))`
  return { programIds: await tx.ids(programs), mayBeReplaced }
}

/** The notice `n` is superseded or past. Null counts as false. */
export function isStale(now: Date, survey?: Survey): Condition {
  const untrue = Object.entries(requiredRecords(now, survey?.programIds)).map(
    ([topic, record]) => sql`when ${topic} then not exists ${record}`,
  )
  const recordIsGone = sql<boolean>`case ${eb.ref("n.topic")} ${sql.join(untrue, sql` `)} end`
  const isReplaced = allOf(survey?.mayBeReplaced, eb.exists(REPLACEMENTS))
  return eb.or([
    eb("n.staleAt", "<=", now.toISOString()),
    eb("n.kind", "=", "sign_in").and(
      "n.createdAt",
      "<=",
      afterMinutes(now, -PERIODS.signInLinkMinutes).toISOString(),
    ),
    eb("n.topic", "is not", null).and(eb.or([recordIsGone, isReplaced])),
  ])
}

/** Drops the mail of what is stale, and returns the rest. The notices stay in agents' lists. */
export async function dropStale(tx: Queries, now: Date, ids: string[]): Promise<string[]> {
  const drop = db.updateTable("notices as n").set({ dueAt: null }).where("id", "=", anyId(ids))
  const stale = new Set(await tx.ids(drop.where(isStale(now)).returning("id")))
  return ids.filter((id) => !stale.has(id))
}
