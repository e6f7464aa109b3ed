import { Stage, type Audience, type Outreach, type StageSummary } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext, AgencyContext } from "../../../platform/context"
import { notifyAll } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { remind } from "../../programs/actions/reminders"
import { afterDays } from "../../../platform/system/time"
import { AT_STAGE, audienceWhere, OPEN_INDUCTIONS, STAGE } from "../../../shared/agent-filters"
import { addHistory } from "../../../shared/history"
import { invite } from "./invitations"
import { invitationState } from "../queries/agents"

const MOVE: Record<Stage, StageSummary["move"]> = {
  invited: "agent",
  opened: "agent",
  submitted: "manager",
  approved: "agent",
  inducted: null,
}

export async function summariseStages(ctx: AgencyContext): Promise<StageSummary[]> {
  const counted = await ctx.rows<Omit<StageSummary, "move">>(
    sql`select ${STAGE} as stage, count(*), min(a.stage_since) as "oldestSince",
      count(*) filter (where ${AT_STAGE.invited} and ${invitationState(ctx)} not in ('queued', 'sent', 'link_only')) as "withoutLink"
    from agents a group by 1`,
  )
  return Stage.options.map((stage) => ({
    stage,
    count: 0,
    oldestSince: null,
    withoutLink: 0,
    ...counted.find((row) => row.stage === stage),
    move: MOVE[stage],
  }))
}

/** Reminds each agent of their own next step: opening the invitation, sending documents, or induction. */
export async function nudge(ctx: RequestContext, audience: Audience): Promise<Outreach> {
  const picked = await ctx.rows<{ id: string; stage: Stage | null; reachable: boolean }>(sql`
    select a.id, ${STAGE} as stage,
      a.invite_state <> 'revoked' and coalesce(a.nudged_at <= ${afterDays(ctx.now, -1)}, true) as reachable
    from agents a where ${await audienceWhere(ctx, audience)} order by a.id for no key update`)
  const at = (wanted: Stage): string[] =>
    picked.filter(({ stage, reachable }) => reachable && stage === wanted).map(({ id }) => id)

  await invite(ctx, at("invited"))
  await notifyAll(ctx, at("opened"), wording.documentsWanted(ctx.agency.name))
  await addHistory(ctx, at("opened"), "agent.nudged")
  const reminded = await remind(
    ctx,
    sql`s.id in (
    select open.id from agents a, lateral (select s.id from ${OPEN_INDUCTIONS}) open where a.id = any(${at("approved")}::uuid[]))`,
  )

  const nudged = [...new Set([...at("invited"), ...at("opened"), ...reminded])]
  await ctx.run(sql`update agents set nudged_at = ${ctx.now} where id = any(${nudged}::uuid[])`)
  return { sent: nudged.length, skipped: picked.length - nudged.length }
}
