import { ASSIGNABLE_STATUSES } from "@field-agency/core"
import { sql, type NotNull } from "kysely"

import { anyId, db, unnest, type Queries } from "#database"
import type { AgencyContext } from "#platform"
import { CATALOGUE, wordsIn, type Words } from "#words"
import type { Wording } from "./wording"

/** Lower goes first. */
export const PRIORITY = { account: 0, single: 1, bulk: 2 }
/** A mailing's priority drops after each run of this many, so that it cannot starve later ones. */
const NOTICES_PER_PRIORITY = 100

/** Looks up each of these agents' words: in their own language, or else their agency's. */
export async function readAgentsWords(
  ctx: AgencyContext,
  agentIds: string[],
): Promise<(agentId: string) => Words> {
  const agents = db.selectFrom("agents").select(["id", "language"])
  const choices = await ctx.rows(
    agents.where("id", "=", anyId(agentIds)).where("language", "is not", null),
  )
  const chosen = new Map(choices.map(({ id, language }) => [id, language]))
  return (agentId) => wordsIn(chosen.get(agentId), ctx.agency.language)
}

/**
 * Queues notices in the caller's transaction, to be delivered after it commits. Agents who cannot
 * be assigned work get no assignment notices.
 */
export async function notifyAgents(
  ctx: AgencyContext,
  notices: (Wording & { agentId: string })[],
): Promise<void> {
  if (notices.length === 0) return
  const wordsOf = await readAgentsWords(
    ctx,
    notices.map(({ agentId }) => agentId),
  )
  const said = notices.map((notice) => ({ ...notice, ...notice.say(wordsOf(notice.agentId)) }))
  const given = unnest("n", said, {
    agentId: "uuid",
    kind: "text",
    title: "text",
    body: "text",
    topic: "text",
    topicId: "uuid",
    staleAt: "timestamptz",
  })
  const copied = ["agentId", "kind", "title", "body", "topic", "topicId", "staleAt"] as const
  const now = sql`${ctx.now}::timestamptz`
  const priority = notices.length === 1 ? PRIORITY.single : PRIORITY.bulk
  const rows = db
    .selectFrom(given)
    .select(({ ref }) => [
      ...copied,
      now.as("createdAt"),
      now.as("dueAt"),
      sql`${priority}::int + ${ref("ordinality")} / ${NOTICES_PER_PRIORITY}::int`.as("priority"),
    ])
    .where((eb) => {
      const agent = eb.selectFrom("agents").whereRef("id", "=", "n.agentId")
      return eb("kind", "<>", "assignment").or(
        eb.exists(agent.where("status", "in", ASSIGNABLE_STATUSES)),
      )
    })
  const insert = db.insertInto("notices").columns([...copied, "createdAt", "dueAt", "priority"])
  const written = await ctx.rows(
    insert
      .expression(rows)
      .returning(["id", "agentId", "title", "body"])
      .$narrowType<{ agentId: NotNull }>(),
  )
  ctx.afterCommit(({ live, wake }) => {
    // The agent's WebSocket gets each notice at once, without waiting for the mail server.
    for (const notice of written) live.publish(ctx.agency.id, { type: "notice", ...notice })
    wake("agentNotices")
  })
}

export const notifyAll = (ctx: AgencyContext, agentIds: string[], notice: Wording): Promise<void> =>
  notifyAgents(
    ctx,
    agentIds.map((agentId) => ({ agentId, ...notice })),
  )

/** A notice to an account's address. The caller wakes the delivery job once it has committed. */
export async function notifyAddress(
  tx: Queries,
  now: Date,
  email: string,
  { kind, say }: Wording,
  agencyId?: string,
): Promise<void> {
  const notice = { email, agencyId, kind, ...say(CATALOGUE.en), createdAt: now, dueAt: now }
  await tx.run(db.insertInto("notices").values({ ...notice, priority: PRIORITY.account }))
}
