import { api, LIMITS, NewRequirement } from "@field-agency/core"
import { agentFieldsIn } from "@field-agency/core/phone"

import { memoize, parse, type RequestContext, type Router } from "#platform"
import { lockRecord, lockRecords, requireIds, takeAdvisoryLock } from "#records"
import { resolveAudience } from "../../shared/agent-filters"
import { addHistory, listHistory } from "../../shared/history"
import {
  listChecklist,
  listCurrentDocuments,
  readRequirement,
  readSubmissions,
} from "../../shared/submissions"
import { releaseFromPayouts } from "../payouts/actions"
import { addAnswer } from "./actions/answers"
import {
  addRequirement,
  addStarterSet,
  editRequirement,
  removeRequirement,
} from "./actions/checklist"
import { claimForReview } from "./actions/claims"
import { approve, deactivate, reactivate, reject, submit } from "./actions/decisions"
import { addDocument, setExpiry } from "./actions/documents"
import { addAgents, deleteAgent, editAgent, refuseMemberId } from "./actions/editing"
import { createLink, invite, revokeAccess } from "./actions/invitations"
import { nudge } from "./actions/nudge"
import { requestFromAgent, requestFromMany } from "./actions/requests"
import { acceptRenewals, review, withdraw } from "./actions/review"
import {
  countAgents,
  listAgents,
  lockAgent,
  othersWithPhone,
  readAgent,
  summariseStages,
} from "./queries"

/** Building a schema is slow, so each country's is cached. */
const newAgentIn = memoize(agentFieldsIn)
const agentChangeIn = memoize((country: string | null) => newAgentIn(country).partial())

function serveRecords(router: Router): void {
  router.serve(api.agents.list, (ctx, { query }) => listAgents(ctx, query))
  router.serve(api.agents.counts, (ctx, { query }) => countAgents(ctx, query))
  router.serve(api.agents.get, (ctx, { params }) => readAgent(ctx, params.id))

  router.serve(api.agents.create, async (ctx, { body }) => {
    const fields = parse(newAgentIn(ctx.agency.country), body)
    if (body.id) await refuseMemberId(ctx, body.id)
    const [id] = await addAgents(ctx, [{ ...fields, id: body.id }], body)
    const agent = await readAgent(ctx, id!)
    return { ...agent, samePhone: await othersWithPhone(ctx, agent) }
  })

  router.serve(api.agents.update, async (ctx, { params: { id }, body }) => {
    const agent = await lockAgent(ctx, id, body.version)
    return editAgent(ctx, agent, parse(agentChangeIn(ctx.agency.country), body))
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
  for (const [endpoint, decide] of [
    [api.agents.submit, submit],
    [api.agents.approve, approve],
    [api.agents.acceptRenewals, acceptRenewals],
    [api.agents.reactivate, reactivate],
  ] as const) {
    router.serve(endpoint, async (ctx, { params: { id }, body }) => {
      await decide(ctx, await lockAgent(ctx, id, body.version))
      return readAgent(ctx, id)
    })
  }

  router.serve(api.agents.deactivate, async (ctx, { params: { id }, body }) => {
    await deactivate(ctx, await lockAgent(ctx, id, body.version), body)
    return readAgent(ctx, id)
  })

  router.serve(api.agents.reject, async (ctx, { params: { id }, body }) => {
    await reject(ctx, await lockAgent(ctx, id, body.version), body.reason)
    return readAgent(ctx, id)
  })

  router.serve(api.onboarding.queue, (ctx, { query }) =>
    listAgents(ctx, { ...query, sort: "queued" }),
  )
  router.serve(api.onboarding.claim, async (ctx, { body }) => ({
    colleagues: await claimForReview(ctx, body),
  }))
  router.serve(api.onboarding.stages, async (ctx) => ({ stages: await summariseStages(ctx) }))
  router.serve(api.onboarding.nudge, (ctx, { body }) => nudge(ctx, body))
}

function serveInvitations(router: Router): void {
  router.serve(api.invitations.create, async (ctx, { params, body, request }) =>
    createLink(ctx, await lockAgent(ctx, params.id), body.send, router.services.originFor(request)),
  )

  router.serve(api.invitations.revoke, async (ctx, { params: { id } }) => {
    await lockAgent(ctx, id)
    await revokeAccess(ctx, [id], "revoked")
    await addHistory(ctx, [id], "invitation.revoked")
  })

  router.serve(api.invitations.sendMany, async (ctx, { body }) => {
    const picked = await resolveAudience(ctx, body)
    const ids = picked.filter(({ status }) => status !== "inactive").map(({ id }) => id)
    await lockRecords(ctx, "agents", ids)
    await invite(ctx, ids)
    return { sent: ids.length, skipped: picked.length - ids.length, at: ctx.now.toISOString() }
  })
}

const byId = <One extends { id: string }>(versions: One[], id: string): One =>
  versions.find((one) => one.id === id)!

async function documentWithAgent(ctx: RequestContext, agentId: string, documentId: string) {
  const agent = await readAgent(ctx, agentId)
  return { ...byId(agent.documents, documentId), agent }
}

function serveDocuments(router: Router): void {
  router.serve(api.documents.list, async (ctx, { params: { id }, query }) => {
    await requireIds(ctx, "agents", [id])
    return listCurrentDocuments(ctx, id, query)
  })

  router.serve(api.documents.create, async (ctx, { params: { id }, body }) =>
    documentWithAgent(ctx, id, await addDocument(ctx, await lockAgent(ctx, id), body)),
  )

  router.serve(api.documents.setExpiry, async (ctx, { params: { id, documentId }, body }) => {
    const agent = await lockAgent(ctx, id, body.version)
    return documentWithAgent(ctx, id, await setExpiry(ctx, agent, documentId, body.expiresOn))
  })

  router.serve(api.documents.answer, async (ctx, { params: { id }, body }) => {
    const added = await addAnswer(ctx, await lockAgent(ctx, id, body.version), body)
    const agent = await readAgent(ctx, id)
    return { ...byId(agent.answers, added), agent }
  })

  router.serve(api.documents.reveal, async (ctx, { params: { id } }) => {
    await requireIds(ctx, "agents", [id])
    const { answers } = await readSubmissions(ctx, id, { reveal: true })
    return { answers }
  })

  router.serve(api.documents.review, async (ctx, { params: { id, documentId }, body }) => {
    await review(ctx, await lockAgent(ctx, id, body.version), documentId, body)
    const agent = await readAgent(ctx, id)
    return { ...byId([...agent.documents, ...agent.answers], documentId), agent }
  })

  router.serve(api.documents.withdraw, async (ctx, { params: { id, documentId }, body }) => {
    await withdraw(ctx, await lockAgent(ctx, id, body.version), documentId)
    return readAgent(ctx, id)
  })

  router.serve(api.documents.request, async (ctx, { params: { id }, body }) => {
    await requestFromAgent(ctx, await lockAgent(ctx, id, body.version), body)
    return readAgent(ctx, id)
  })
  router.serve(api.documents.requestMany, (ctx, { body }) => requestFromMany(ctx, body))
}

function serveChecklist(router: Router): void {
  router.serve(api.checklist.list, (ctx, { query }) => listChecklist(ctx, query))
  router.serve(api.checklist.get, (ctx, { params }) => readRequirement(ctx, params.id))
  router.serve(api.checklist.create, async (ctx, { body }) =>
    readRequirement(ctx, await addRequirement(ctx, NewRequirement.parse(body))),
  )

  router.serve(api.checklist.addStarter, async (ctx) => {
    await addStarterSet(ctx)
    return listChecklist(ctx, { limit: LIMITS.documentKinds })
  })

  router.serve(api.checklist.update, async (ctx, { params: { id }, body }) => {
    await editRequirement(ctx, id, body)
    return readRequirement(ctx, id)
  })

  router.serve(api.checklist.remove, (ctx, { params, query }) =>
    removeRequirement(ctx, params.id, query.version),
  )
}

export function serveAgents(router: Router): void {
  serveRecords(router)
  serveDecisions(router)
  serveInvitations(router)
  serveDocuments(router)
  serveChecklist(router)
}
