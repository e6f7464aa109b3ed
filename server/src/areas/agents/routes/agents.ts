import {
  agentFieldsIn,
  api,
  Problem,
  type AgentDetail,
  type AgentDocument,
} from "@field-agency/core"

import type { RequestContext } from "../../../platform/context"
import { db } from "../../../platform/database/query-builder"
import {
  lockRecord,
  lockRecords,
  requireIds,
  takeAdvisoryLock,
} from "../../../platform/database/records"
import { parse, type Router } from "../../../platform/http/router"
import { resolveAudience } from "../../../shared/agent-filters"
import { addHistory, listHistory } from "../../../shared/history"
import { releaseFromPayouts } from "../../payouts/actions/batches"
import { approve, deactivate, reactivate, reject, submit } from "../actions/decisions"
import { acceptRenewals, addDocument, reviewDocument } from "../actions/documents"
import { createLink, endAccess, invite } from "../actions/invitations"
import { nudge } from "../actions/nudge"
import { addAgents, deleteAgent, editAgent } from "../actions/roster"
import { countAgents, listAgents, lockAgent, readAgent, summariseStages } from "../queries/agents"
import { listCurrentDocuments } from "../queries/documents"
import { serveRosterExport } from "./export"
import { serveRosterImport } from "./import"

const schemasFor = (country: string | null) => {
  const whole = agentFieldsIn(country)
  return { whole, part: whole.partial() }
}
const schemas = new Map<string | null, ReturnType<typeof schemasFor>>()

/** Making and compiling a schema is slow, so each country's is kept. */
function schemasIn(country: string | null): ReturnType<typeof schemasFor> {
  if (!schemas.has(country)) schemas.set(country, schemasFor(country))
  return schemas.get(country)!
}

function serveRoster(router: Router): void {
  router.serve(api.agents.list, (ctx, { query }) => listAgents(ctx, query))
  router.serve(api.agents.counts, (ctx, { query }) => countAgents(ctx, query))
  router.serve(api.agents.get, (ctx, { params }) => readAgent(ctx, params.id))

  router.serve(api.agents.create, async (ctx, { body }) => {
    const fields = parse(schemasIn(ctx.agency.country).whole, body)
    // Files and history tell people apart by id alone.
    if (body.id && (await ctx.run(db.selectFrom("members").where("id", "=", body.id))))
      throw Problem.onField("id", "A member already has this id.", "duplicate")
    const [id] = await addAgents(ctx, [{ ...fields, id: body.id }], body.invite)
    return readAgent(ctx, id!)
  })

  router.serve(api.agents.update, async (ctx, { params: { id }, body }) => {
    const agent = await lockAgent(ctx, id, body.version)
    return editAgent(ctx, agent, parse(schemasIn(ctx.agency.country).part, body))
  })

  router.serve(api.agents.remove, async (ctx, { params, query }) => {
    // Payout writes take this lock before they lock agents. The same order here avoids a deadlock.
    await takeAdvisoryLock(ctx, "payout_batches")
    await lockRecord(ctx, "agents", params.id, query.version, "delete")
    const agent = await lockAgent(ctx, params.id)
    if (!(await releaseFromPayouts(ctx, agent.id))) {
      if (agent.status !== "inactive") await deactivate(ctx, agent)
      return { outcome: "deactivated" as const }
    }
    await deleteAgent(ctx, agent)
    return { outcome: "deleted" as const }
  })

  router.serve(api.agents.history, async (ctx, { params: { id }, query }) => {
    await requireIds(ctx, "agents", [id])
    return listHistory(ctx, id, query)
  })
}

function serveDecisions(router: Router): void {
  for (const [name, decide] of [
    ["submit", submit],
    ["approve", approve],
    ["acceptRenewals", acceptRenewals],
    ["deactivate", deactivate],
    ["reactivate", reactivate],
  ] as const) {
    router.serve(api.agents[name], async (ctx, { params: { id }, body }) => {
      await decide(ctx, await lockAgent(ctx, id, body.version))
      return readAgent(ctx, id)
    })
  }

  router.serve(api.agents.reject, async (ctx, { params: { id }, body }) => {
    await reject(ctx, await lockAgent(ctx, id, body.version), body.reason)
    return readAgent(ctx, id)
  })

  router.serve(api.onboarding.queue, (ctx, { query }) =>
    listAgents(ctx, { ...query, sort: "queued" }),
  )
  router.serve(api.onboarding.stages, async (ctx) => ({ stages: await summariseStages(ctx) }))
  router.serve(api.onboarding.nudge, (ctx, { body }) => nudge(ctx, body))
}

function serveInvitations(router: Router): void {
  router.serve(api.invitations.create, async (ctx, { params, body, request }) =>
    createLink(ctx, await lockAgent(ctx, params.id), body.send, router.services.originFor(request)),
  )

  router.serve(api.invitations.revoke, async (ctx, { params: { id } }) => {
    await lockAgent(ctx, id)
    await endAccess(ctx, id, "revoked")
    await addHistory(ctx, [id], "invitation.revoked")
  })

  router.serve(api.invitations.sendMany, async (ctx, { body }) => {
    const picked = await resolveAudience(ctx, body)
    const ids = picked.filter(({ status }) => status !== "inactive").map(({ id }) => id)
    await lockRecords(ctx, "agents", ids)
    await invite(ctx, ids)
    return { sent: ids.length, skipped: picked.length - ids.length }
  })
}

async function documentWithAgent(
  ctx: RequestContext,
  agentId: string,
  documentId: string,
): Promise<AgentDocument & { agent: AgentDetail }> {
  const agent = await readAgent(ctx, agentId)
  return { ...agent.documents.find(({ id }) => id === documentId)!, agent }
}

function serveDocuments(router: Router): void {
  router.serve(api.documents.list, async (ctx, { params: { id }, query }) => {
    await requireIds(ctx, "agents", [id])
    return listCurrentDocuments(ctx, id, query)
  })

  router.serve(api.documents.create, async (ctx, { params: { id }, body }) =>
    documentWithAgent(ctx, id, await addDocument(ctx, await lockAgent(ctx, id), body)),
  )

  router.serve(api.documents.review, async (ctx, { params: { id, documentId }, body }) => {
    await reviewDocument(ctx, await lockAgent(ctx, id, body.version), documentId, body)
    return documentWithAgent(ctx, id, documentId)
  })
}

export function serveAgents(router: Router): void {
  serveRoster(router)
  serveRosterImport(router)
  serveRosterExport(router)
  serveDecisions(router)
  serveInvitations(router)
  serveDocuments(router)
}
