import {
  agentFieldsIn,
  api,
  Problem,
  type AgentDetail,
  type AgentDocument,
} from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { holdAll, holdToDelete, needAll, takeTurn } from "../database/records"
import { parse, type Router } from "../http/router"
import { releaseFromPayouts } from "../payouts/batches"
import { approve, deactivate, reactivate, reject, submit } from "./decisions"
import { listCurrentDocuments } from "./document-queries"
import { acceptRenewals, addDocument, reviewDocument } from "./documents"
import { serveRosterExport } from "./export"
import { resolveAudience } from "./filters"
import { listHistory, record } from "./history"
import { serveRosterImport } from "./import/routes"
import { endAccess, invite, makeLink } from "./invitations"
import { countAgents, holdAgent, listAgents, listQueue, readAgent } from "./queries"
import { addAgents, deleteAgent, editAgent } from "./roster"
import { nudge, summariseStages } from "./stages"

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
  router.serve(api.agents.list, (act, { query }) => listAgents(act, query))

  router.serve(api.agents.counts, (act, { query }) => countAgents(act, query))

  router.serve(api.agents.get, (act, { params }) => readAgent(act, params.id))

  router.serve(api.agents.create, async (act, { body }) => {
    const fields = parse(schemasIn(act.agency.country).whole, body)
    // Files and history tell people apart by id alone.
    if (body.id && (await act.run(sql`select from members where id = ${body.id}`)))
      throw Problem.onField("id", "A member already has this id.", "duplicate")
    const [id] = await addAgents(act, [{ ...fields, id: body.id }], body.invite)
    return readAgent(act, id!)
  })

  router.serve(api.agents.update, async (act, { params: { id }, body }) => {
    const agent = await holdAgent(act, id, body.version)
    return editAgent(act, agent, parse(schemasIn(act.agency.country).part, body))
  })

  router.serve(api.agents.remove, async (act, { params, query }) => {
    // A payout write takes this turn before it holds its agents.
    await takeTurn(act, "payout_batches")
    await holdToDelete(act, "agents", params.id, query.version)
    const agent = await holdAgent(act, params.id)
    if (!(await releaseFromPayouts(act, agent.id))) {
      if (agent.status !== "inactive") await deactivate(act, agent)
      return { outcome: "deactivated" as const }
    }
    await deleteAgent(act, agent)
    return { outcome: "deleted" as const }
  })

  router.serve(api.agents.history, async (act, { params: { id }, query }) => {
    await needAll(act, "agents", [id])
    return listHistory(act, id, query)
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
    router.serve(api.agents[name], async (act, { params: { id }, body }) => {
      await decide(act, await holdAgent(act, id, body.version))
      return readAgent(act, id)
    })
  }

  router.serve(api.agents.reject, async (act, { params: { id }, body }) => {
    await reject(act, await holdAgent(act, id, body.version), body.reason)
    return readAgent(act, id)
  })

  router.serve(api.onboarding.queue, (act, { query }) => listQueue(act, query))
  router.serve(api.onboarding.stages, async (act) => ({ stages: await summariseStages(act) }))
  router.serve(api.onboarding.nudge, (act, { body }) => nudge(act, body))
}

function serveInvitations(router: Router): void {
  router.serve(api.invitations.create, async (act, { params, body, request }) =>
    makeLink(act, await holdAgent(act, params.id), body.send, router.services.originFor(request)),
  )

  router.serve(api.invitations.revoke, async (act, { params: { id } }) => {
    await holdAgent(act, id)
    await endAccess(act, id, "revoked")
    await record(act, [id], "invitation.revoked")
  })

  router.serve(api.invitations.sendMany, async (act, { body }) => {
    const picked = await resolveAudience(act, body)
    const ids = picked.filter(({ status }) => status !== "inactive").map(({ id }) => id)
    await holdAll(act, "agents", ids)
    await invite(act, ids)
    return { sent: ids.length, skipped: picked.length - ids.length }
  })
}

async function documentWithAgent(
  act: Act,
  agentId: string,
  documentId: string,
): Promise<AgentDocument & { agent: AgentDetail }> {
  const agent = await readAgent(act, agentId)
  return { ...agent.documents.find(({ id }) => id === documentId)!, agent }
}

function serveDocuments(router: Router): void {
  router.serve(api.documents.list, async (act, { params: { id }, query }) => {
    await needAll(act, "agents", [id])
    return listCurrentDocuments(act, id, query)
  })

  router.serve(api.documents.create, async (act, { params: { id }, body }) =>
    documentWithAgent(act, id, await addDocument(act, await holdAgent(act, id), body)),
  )

  router.serve(api.documents.review, async (act, { params: { id, documentId }, body }) => {
    await reviewDocument(act, await holdAgent(act, id, body.version), documentId, body)
    return documentWithAgent(act, id, documentId)
  })
}

export function serveAgents(router: Router): void {
  for (const serve of [
    serveRoster,
    serveRosterImport,
    serveRosterExport,
    serveDecisions,
    serveInvitations,
    serveDocuments,
  ])
    serve(router)
}
