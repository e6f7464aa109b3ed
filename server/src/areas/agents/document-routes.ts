import { api, LIMITS, NewRequirement } from "@field-agency/core"

import type { RequestContext, Router } from "#platform"
import { requireIds } from "#records"
import {
  listChecklist,
  listCurrentDocuments,
  readRequirement,
  readSubmissions,
} from "../../shared/submissions"
import { addAnswer } from "./actions/answers"
import {
  addRequirement,
  addStarterSet,
  editRequirement,
  removeRequirement,
} from "./actions/checklist"
import { addDocument, setExpiry } from "./actions/documents"
import { requestFromAgent, requestFromMany } from "./actions/requests"
import { review, withdraw } from "./actions/review"
import { lockAgent, readAgent } from "./queries/agents"

const byId = <One extends { id: string }>(versions: One[], id: string): One =>
  versions.find((one) => one.id === id)!

async function documentWithAgent(ctx: RequestContext, agentId: string, documentId: string) {
  const agent = await readAgent(ctx, agentId)
  return { ...byId(agent.documents, documentId), agent }
}

export function serveDocuments(router: Router): void {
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

export function serveChecklist(router: Router): void {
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
