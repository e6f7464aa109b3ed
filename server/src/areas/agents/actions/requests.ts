import {
  approvalGaps,
  ASSIGNABLE_STATUSES,
  findByName,
  gapsToRequest,
  Problem,
  type Audience,
  type DocumentRequest,
  type Outreach,
} from "@field-agency/core"

import { NEXT_VERSION } from "#database"
import { notifyAgents, wording } from "#notices"
import type { RequestContext } from "#platform"
import { AGENTS, audienceWhere } from "../../../shared/agent-filters"
import { addHistoryEntries } from "../../../shared/history"
import { readReadiness } from "../../../shared/readiness"
import { readChecklist } from "../../../shared/submissions"
import type { LockedAgent } from "../queries"
import { withoutPrivateValues } from "./review"
import { publishChanged, refuseInactive, updateAgents } from "./status"

/** Returns how many lacked something, and were told. The agents are locked already. */
async function ask(
  ctx: RequestContext,
  agentIds: string[],
  { kinds, note }: DocumentRequest,
): Promise<number> {
  const wholeChecklist = await readChecklist(ctx)
  const wanted = kinds?.map((name) => {
    const entry = findByName(wholeChecklist, name)
    if (!entry) throw Problem.onField("kinds", "That entry is not on the checklist.")
    return entry.kind
  })
  const agents = await readReadiness(ctx, agentIds, wholeChecklist, { reveal: true })
  const asked = agents.flatMap(({ id, status, versions, answers, checklist }) => {
    const gaps = gapsToRequest(status, versions, checklist, ctx.today, wanted)
    if (gaps.length === 0) return []
    const isStuck =
      status === "documents_submitted" &&
      approvalGaps(status, versions, checklist, ctx.today).length > 0
    const lacking = checklist.filter(({ label }) => gaps.some((gap) => gap.label === label))
    return {
      agentId: id,
      gaps,
      kinds: lacking.map(({ kind }) => kind),
      isStuck,
      note: note ? withoutPrivateValues(note, answers) : null,
    }
  })

  // As when a document is sent back: they leave the review queue, and must submit again.
  const returned = asked.filter(({ isStuck }) => isStuck).map(({ agentId }) => agentId)
  await updateAgents(ctx, returned, {
    status: "invited",
    queuedAt: null,
    stageSince: ctx.now,
    version: NEXT_VERSION,
  })
  await addHistoryEntries(
    ctx,
    "document.requested",
    asked.map(({ gaps, ...entry }) => {
      const subject = gaps.map(({ label }) => label ?? "a document").join(", ")
      return { ...entry, subject }
    }),
  )
  await notifyAgents(
    ctx,
    asked.map(({ agentId, gaps, note }) => ({
      agentId,
      ...wording.requested(ctx.agency.name, gaps, note),
    })),
  )
  publishChanged(ctx, agentIds)
  return asked.length
}

export async function requestFromAgent(
  ctx: RequestContext,
  agent: LockedAgent,
  request: DocumentRequest,
): Promise<void> {
  refuseInactive(agent)
  if (agent.inviteState === "revoked")
    throw new Problem("wrong_state", `${agent.name}'s links were revoked. Invite them again first.`)
  if ((await ask(ctx, [agent.id], request)) === 0)
    throw new Problem("wrong_state", `There is nothing to ask ${agent.name} for.`)
}

/** Skips the rejected, the inactive and those whose links were revoked. */
export async function requestFromMany(
  ctx: RequestContext,
  request: Audience & DocumentRequest,
): Promise<Outreach> {
  const picked = await ctx.rows(
    AGENTS.select(["id", "status", "inviteState"])
      .where(await audienceWhere(ctx, request))
      .orderBy("id")
      .forNoKeyUpdate(),
  )
  const reachable = picked
    .filter(
      ({ status, inviteState }) =>
        ASSIGNABLE_STATUSES.includes(status) && inviteState !== "revoked",
    )
    .map(({ id }) => id)
  const sent = await ask(ctx, reachable, request)
  return { sent, skipped: picked.length - sent, at: ctx.now.toISOString() }
}
