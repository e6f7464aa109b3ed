import { Stage, type Audience, type Outreach, type StageSummary } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act, Scope } from "../act"
import { notifyAll } from "../notices/outbox"
import { wording } from "../notices/wording"
import { remind } from "../programs/reminders"
import { afterDays } from "../system/time"
import { AT_STAGE, audienceWhere, OPEN_INDUCTIONS, STAGE } from "./filters"
import { record } from "./history"
import { invite } from "./invitations"
import { invitationState } from "./queries"

const MOVE: Record<Stage, StageSummary["move"]> = {
  invited: "agent",
  opened: "agent",
  submitted: "manager",
  approved: "agent",
  inducted: null,
}

export async function summariseStages(scope: Scope): Promise<StageSummary[]> {
  const counted = await scope.rows<Omit<StageSummary, "move">>(
    sql`select ${STAGE} as stage, count(*), min(a.stage_since) as "oldestSince",
      count(*) filter (where ${AT_STAGE.invited} and ${invitationState(scope)} not in ('queued', 'sent', 'link_only')) as "withoutLink"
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
export async function nudge(act: Act, audience: Audience): Promise<Outreach> {
  const picked = await act.rows<{ id: string; stage: Stage | null; reachable: boolean }>(sql`
    select a.id, ${STAGE} as stage,
      a.invite_state <> 'revoked' and coalesce(a.nudged_at <= ${afterDays(act.now, -1)}, true) as reachable
    from agents a where ${await audienceWhere(act, audience)} order by a.id for no key update`)
  const at = (wanted: Stage): string[] =>
    picked.filter(({ stage, reachable }) => reachable && stage === wanted).map(({ id }) => id)

  await invite(act, at("invited"))
  await notifyAll(act, at("opened"), wording.documentsWanted(act.agency.name))
  await record(act, at("opened"), "agent.nudged")
  const reminded = await remind(
    act,
    sql`s.id in (
    select open.id from agents a, lateral (select s.id from ${OPEN_INDUCTIONS}) open where a.id = any(${at("approved")}::uuid[]))`,
  )

  const nudged = [...new Set([...at("invited"), ...at("opened"), ...reminded])]
  await act.run(sql`update agents set nudged_at = ${act.now} where id = any(${nudged}::uuid[])`)
  return { sent: nudged.length, skipped: picked.length - nudged.length }
}
