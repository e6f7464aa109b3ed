import type { Audience, Outreach, Stage } from "@field-agency/core"

import { anyId, expressionsOn } from "#database"
import { notifyAll, wording } from "#notices"
import type { RequestContext } from "#platform"
import {
  AGENTS,
  audienceWhere,
  notInLastDay,
  OPEN_INDUCTIONS,
  STAGE,
} from "../../../shared/agent-filters"
import { addHistory } from "../../../shared/history"
import { remind } from "../../programs/actions/reminders"
import { mailLinks } from "./invitations"
import { updateAgents } from "./status"

const eb = expressionsOn<{ a: "agents"; s: "assignments" }>()

/** Reminds each agent of their own next step: opening the invitation, sending documents, or induction. */
export async function nudge(ctx: RequestContext, audience: Audience): Promise<Outreach> {
  const canNudge = eb("inviteState", "<>", "revoked").and(notInLastDay(eb.ref("nudgedAt"), ctx.now))
  const picked = await ctx.rows(
    AGENTS.select(["id", STAGE.as("stage"), canNudge.as("reachable")])
      .where(await audienceWhere(ctx, audience))
      .orderBy("id")
      .forNoKeyUpdate(),
  )
  const at = (wanted: Stage): string[] =>
    picked.filter(({ stage, reachable }) => reachable && stage === wanted).map(({ id }) => id)

  const unopened = at("invited")
  await mailLinks(ctx, unopened)
  await notifyAll(ctx, at("opened"), wording.documentsWanted(ctx.agency.name))
  await addHistory(ctx, [...unopened, ...at("opened")], "agent.nudged")
  const inductions = AGENTS.crossJoinLateral(OPEN_INDUCTIONS.select("s.id").as("open"))
    .select("open.id")
    .where("a.id", "=", anyId(at("approved")))
  const reminded = await remind(ctx, eb("s.id", "in", inductions))

  const nudged = [...new Set([...unopened, ...at("opened"), ...reminded])]
  await updateAgents(ctx, nudged, { nudgedAt: ctx.now })
  return { sent: nudged.length, skipped: picked.length - nudged.length, at: ctx.now.toISOString() }
}
