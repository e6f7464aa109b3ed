import { api, LIMITS, type AgentDetail, type AgentDocument } from "@field-agency/core"

import type { RequestContext, Router } from "#platform"
import { deleteRecord, requireIds } from "#records"
import { addRequirement, addStarterSet, editRequirement } from "./actions/checklist"
import { addDocument, reviewDocument } from "./actions/documents"
import { lockAgent, readAgent } from "./queries/agents"
import { listChecklist, listCurrentDocuments, readRequirement } from "./queries/documents"

async function documentWithAgent(
  ctx: RequestContext,
  agentId: string,
  documentId: string,
): Promise<AgentDocument & { agent: AgentDetail }> {
  const agent = await readAgent(ctx, agentId)
  return { ...agent.documents.find(({ id }) => id === documentId)!, agent }
}

export function serveDocuments(router: Router): void {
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

export function serveChecklist(router: Router): void {
  router.serve(api.checklist.list, (ctx, { query }) => listChecklist(ctx, query))
  router.serve(api.checklist.get, (ctx, { params }) => readRequirement(ctx, params.id))
  router.serve(api.checklist.create, async (ctx, { body }) =>
    readRequirement(ctx, await addRequirement(ctx, body)),
  )

  router.serve(api.checklist.addStarter, async (ctx) => {
    await addStarterSet(ctx)
    return listChecklist(ctx, { limit: LIMITS.documentKinds })
  })

  router.serve(api.checklist.update, async (ctx, { params: { id }, body }) => {
    await editRequirement(ctx, id, body)
    return readRequirement(ctx, id)
  })

  router.serve(api.checklist.remove, async (ctx, { params: { id }, query }) => {
    await deleteRecord(ctx, "document_requirements", id, query.version)
    ctx.publish({ type: "checklist.changed" })
  })
}
