import { api } from "@field-agency/core"

import type { Router } from "../../../platform/http/router"
import { submit } from "../../agents/actions/decisions"
import { addDocument } from "../../agents/actions/documents"
import { lockAgent } from "../../agents/queries/agents"
import { takeModule } from "../../programs/actions/marking"
import { readAssignment } from "../../programs/queries/assignments"
import { recordView } from "../../toolkit/actions"
import { listItems } from "../../toolkit/queries"
import { openAgentSession } from "../actions"
import { listOwnNotices, readOwnProfile } from "../queries/profile"

export function serveCompanion(router: Router): void {
  router.serveDirectly(api.companion.openSession, ({ body }) =>
    openAgentSession(router.services, body.code),
  )

  router.serve(api.companion.me, readOwnProfile)

  router.serve(api.companion.addDocument, async (ctx, { body }) => {
    const added = await addDocument(ctx, await lockAgent(ctx, ctx.actor.id), body)
    return (await readOwnProfile(ctx)).documents.find(({ id }) => id === added)!
  })

  router.serve(api.companion.submit, async (ctx) => {
    await submit(ctx, await lockAgent(ctx, ctx.actor.id))
    return readOwnProfile(ctx)
  })

  router.serve(api.companion.completeModule, async (ctx, { params: { id, moduleId }, body }) => {
    const grade = await takeModule(ctx, id, moduleId, body.answers)
    const { modules, ...assignment } = await readAssignment(ctx, id)
    return { ...assignment, grade }
  })

  router.serve(api.companion.toolkit, (ctx, { query }) => listItems(ctx, query))

  router.serve(api.companion.recordView, (ctx, { params }) => recordView(ctx, params.id))

  router.serve(api.companion.notices, (ctx, { query }) => listOwnNotices(ctx, query))
}
