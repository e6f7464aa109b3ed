import {
  PERIODS,
  Problem,
  type ChatMessage,
  type ChatMessageRequest,
  type Telling,
} from "@field-agency/core"

import { anyOf, db } from "#database"
import { readAgentsWords, wording } from "#notices"
import type { RequestContext } from "#platform"
import { addHistory } from "../../shared/history"
import { agentLinkPath } from "../../shared/notices/landing"
import { createLink } from "../agents/actions/invitations"
import { publishChanged, updateAgents } from "../agents/actions/status"
import type { LockedAgent } from "../agents/queries"
import { inRound, NOTICES, readNews, UNTOLD } from "./queries"

/** More would not be read in a chat, and their page has the rest. */
const NOTICES_PER_MESSAGE = 3

/** Stores nothing but the link's hash. Whether it was passed on is for `markTold` to say. */
export async function writeMessage(
  ctx: RequestContext,
  agent: LockedAgent,
  request: ChatMessageRequest,
  origin: string,
): Promise<ChatMessage> {
  const notices = await readNews(ctx, agent.id, request)
  // A colleague has just told them, or has revoked their links, which a new one would undo.
  if (request.fromRound && notices.length === 0)
    throw new Problem(
      "wrong_state",
      `${agent.name} has just been told, or is no longer in this round.`,
    )
  const { code } = await createLink(ctx, agent, false, origin)
  const words = (await readAgentsWords(ctx, [agent.id]))(agent.id)
  const news = notices.filter(({ kind }) => kind !== "invitation")
  // The latest, but a decision such as an approval is not crowded out by the work that follows it.
  const ranked = news.toSorted(
    (a, b) => Number(a.kind === "decision") - Number(b.kind === "decision"),
  )
  const kept = ranked.slice(-NOTICES_PER_MESSAGE)
  const shown = news.filter((notice) => kept.includes(notice))

  // Worded now, since they may have submitted or been approved after they were invited.
  const invites = agent.status === "invited" && (news.length === 0 || news.length < notices.length)
  const opening = invites ? wording.invitation : news.length === 0 && wording.newLink
  const places = new Set(news.map(({ landing }) => landing))
  const landing = places.size === 1 && !invites ? news[0]?.landing : null
  const paragraphs = [
    words.mail.greeting(agent.name),
    opening && opening(ctx.agency.name).say(words).body,
    ...shown.map(({ title, body }) => `${title}\n${body}`),
    news.length > shown.length && words.chat.more(news.length - shown.length),
    origin + agentLinkPath(code, landing),
    `${words.mail.yourLink(PERIODS.invitationDays)}\n${ctx.agency.name}`,
  ]
  const text = paragraphs.filter(Boolean).join("\n\n")
  return { phone: agent.phone, text, newsAt: ctx.now.toISOString() }
}

export async function markTold(
  ctx: RequestContext,
  agent: LockedAgent,
  { via, newsAt = ctx.now.toISOString(), ...filter }: Telling,
): Promise<void> {
  const seen = NOTICES.select("n.id")
    .where(await inRound(ctx, { ...filter, agentId: agent.id }))
    .where(UNTOLD)
    .where("n.createdAt", "<=", newsAt)
  const told = await ctx.rows(
    db
      .updateTable("notices")
      .set({ toldAt: ctx.now, toldBy: ctx.actor.name, toldVia: via })
      .where("id", "=", anyOf(seen))
      .returning(["kind", "title"]),
  )
  const titles = new Set(told.flatMap(({ kind, title }) => (kind === "invitation" ? [] : title)))
  await addHistory(ctx, [agent.id], `message.${via}`, { note: [...titles].join("\n") || null })
  // Otherwise an e-mail that is still queued would end as "nothing was mailed", and hide this link.
  if (via !== "other" && ["queued", "not_mailed"].includes(agent.inviteState))
    await updateAgents(ctx, [agent.id], { inviteState: "link_only", inviteAt: ctx.now })
  publishChanged(ctx, [agent.id])
}
