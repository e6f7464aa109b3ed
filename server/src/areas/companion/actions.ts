import { Problem, type Language, type OwnProfile } from "@field-agency/core"
import { sql } from "kysely"

import { db } from "#database"
import { afterMinutes, issueToken, withActor, type RequestContext, type Services } from "#platform"
import { invite, markOpened } from "../agents/actions/invitations"
import { lockAgent } from "../agents/queries"
import { findAgentLink } from "./queries/links"
import { readOwnProfile } from "./queries/profile"

/** A link may be used more than once, since people open it in a chat app first. */
export async function openAgentSession(
  services: Services,
  code: string,
  { chosen, guessed }: { chosen?: Language; guessed?: Language } = {},
): Promise<{ token: string; agent: OwnProfile }> {
  const now = services.clock()
  const { link, token } = await services.database.asOwner(async (tx) => {
    const link = await findAgentLink(tx, code, now)
    if (!link || link.expired) throw new Problem("link_invalid")
    return { link, token: await issueToken(tx, now, { agentId: link.actor.id }) }
  })
  const agent = await withActor(services, link, "write", async (ctx) => {
    const locked = await lockAgent(ctx, ctx.actor.id)
    // Revoked in the moment since the token was issued, which ended that token too.
    if (locked.inviteState === "revoked") throw new Problem("link_invalid")
    await markOpened(ctx, locked)
    const language = chosen ?? (link.language ? undefined : guessed)
    if (language) await setLanguage(ctx, language)
    return readOwnProfile(ctx)
  })
  return { token, agent }
}

const NEW_LINK_EVERY_MINUTES = 60

/** Says whether one was sent. Anyone may have an old link, so it must not be a way to flood an inbox. */
export async function mailNewLink(ctx: RequestContext): Promise<boolean> {
  const { id, inviteState } = await lockAgent(ctx, ctx.actor.id)
  if (inviteState === "revoked") throw new Problem("link_invalid")
  const since = afterMinutes(ctx.now, -NEW_LINK_EVERY_MINUTES).toISOString()
  const notices = db.selectFrom("notices").where("agentId", "=", id).where("createdAt", ">", since)
  const recent = await ctx.find(notices.select("id").where("kind", "=", sql.lit("invitation")))
  if (!recent) await invite(ctx, [id])
  return !recent
}

/** It moves no version, so that it cannot make a manager's decision about this agent stale. */
export async function setLanguage(ctx: RequestContext, language: Language): Promise<void> {
  await ctx.run(db.updateTable("agents").set({ language }).where("id", "=", ctx.actor.id))
}
