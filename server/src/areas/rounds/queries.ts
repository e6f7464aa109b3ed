// A round keeps no list of its own. It is the agents' recent notices that are still true, by person.
import {
  PERIODS,
  type ChatMessageRequest,
  type NewsKind,
  type Page,
  type PageQuery,
  type RoundFilter,
  type RoundPerson,
  type RoundSummary,
} from "@field-agency/core"
import { sql } from "kysely"

import { allOf, db, expressionsOn, isoText, selectPage, varies, type Condition } from "#database"
import { afterDays, type AgencyContext } from "#platform"
import { refuseForeign } from "#records"
import { AT_STAGE } from "../../shared/agent-filters"
import { LANDING } from "../../shared/notices/landing"
import { isStale, surveyNotices } from "../../shared/notices/staleness"

const eb = expressionsOn<{ n: "notices"; a: "agents" }>()

/** A rejected agent keeps their assignments and meetings, but is not to be chased about them. */
const MAY_BE_TOLD = eb.and([
  eb("a.status", "<>", "inactive"),
  eb("a.inviteState", "<>", "revoked"),
  eb("a.status", "<>", "rejected").or("n.kind", "in", ["invitation", "decision"]),
])

export const NOTICES = db
  .selectFrom("notices as n")
  .innerJoin("agents as a", (join) =>
    join.onRef("a.agencyId", "=", "n.agencyId").onRef("a.id", "=", "n.agentId"),
  )

/** On `NOTICES`: those of one round. */
export async function inRound(
  ctx: AgencyContext,
  { kind, aboutId, stage, agentId, since }: RoundFilter,
): Promise<Condition> {
  if (agentId) await refuseForeign(ctx, "agents", [agentId])
  if (aboutId)
    for (const table of ["programs", "meetings", "tasks", "targets"] as const)
      await refuseForeign(ctx, table, [aboutId])
  const recent = allOf(
    eb("n.agentId", "is not", null),
    varies(eb("n.createdAt", ">", afterDays(ctx.now, -PERIODS.roundDays).toISOString())),
    aboutId && eb("n.topicId", "=", aboutId),
  )
  const survey = agentId ? undefined : await surveyNotices(ctx, recent)
  return allOf(
    recent,
    since && eb("n.createdAt", ">=", since),
    kind && eb("n.kind", "=", kind),
    agentId && eb("n.agentId", "=", agentId),
    stage && AT_STAGE[stage],
    // `case` makes staleness a condition of the join. Checked before it, its estimated cost is so
    // large that a join which compares every pair of rows seems no worse than any other.
    sql`case when ${MAY_BE_TOLD} then ${isStale(ctx.now, survey)} is not true end`,
  )
}

export const UNTOLD = eb("n.toldAt", "is", null)

const TOLD = sql`json_build_object('via', n.told_via, 'by', n.told_by, 'at', ${isoText(eb.ref("n.toldAt"))})`

const BY_AGENT = NOTICES.groupBy("a.id").select([
  "a.id",
  "a.name",
  "a.phone",
  sql`array_agg(n.kind) filter (where ${UNTOLD})`.as("untoldKinds"),
  sql<string>`max(n.created_at)`.as("newsAt"),
  sql<RoundPerson["told"]>`case when not bool_or(${UNTOLD})
    then (array_agg(${TOLD} order by n.told_at desc) filter (where not ${UNTOLD}))[1] end`.as(
    "told",
  ),
])

/** Outside the aggregate, it is worked out only for the rows that are sent. */
const KINDS = sql<NewsKind[]>`array(select distinct unnest(untold_kinds) order by 1)`.as("kinds")

const peopleWith = (notices: Condition) =>
  db
    .selectFrom(BY_AGENT.where(notices).as("person"))
    .select(["id", "name", "phone", KINDS, "newsAt", "told"])

/** Those whom the manager has just invited or reminded come first. A tick moves no row. */
const ORDER = [sql`(-extract(epoch from news_at))`, sql`name`, sql`id`]

export async function listRound(
  ctx: AgencyContext,
  query: RoundFilter & PageQuery,
): Promise<Page<RoundPerson>> {
  const people = peopleWith(await inRound(ctx, query))
  return selectPage(ctx, people, query, { order: ORDER, readsAll: true })
}

export async function summariseRound(
  ctx: AgencyContext,
  filter: RoundFilter,
): Promise<RoundSummary> {
  const first = await ctx.find(
    peopleWith(allOf(UNTOLD, await inRound(ctx, filter)))
      .select(({ fn }) => fn.countAll<number>().over().as("untold"))
      .orderBy(sql.join(ORDER))
      .limit(sql.lit(1)),
  )
  if (!first) return { untold: 0, next: null }
  const { untold, ...next } = first
  return { untold, next }
}

/** What one message is to say, oldest first. A reminder stands in for earlier news of its subject. */
export async function readNews(
  ctx: AgencyContext,
  agentId: string,
  { again, ...filter }: ChatMessageRequest,
) {
  const notices = await ctx.rows(
    NOTICES.where(await inRound(ctx, { ...filter, agentId }))
      .select(["n.id", "n.kind", "n.title", "n.body", "n.topicId", "n.toldAt"])
      .select(LANDING.as("landing"))
      .orderBy("n.position"),
  )
  const times = notices.map(({ toldAt }) => toldAt)
  const wanted = again && !times.includes(null) ? times.sort().at(-1) : null
  const news = notices.filter(({ toldAt }) => toldAt === wanted)
  return [...new Map(news.map((notice) => [notice.topicId ?? notice.id, notice])).values()]
}
