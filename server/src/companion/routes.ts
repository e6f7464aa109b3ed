import { api, type Notice } from "@field-agency/core"
import sql from "sql-template-tag"

import { submit } from "../agents/decisions"
import { addDocument } from "../agents/documents"
import { holdAgent } from "../agents/queries"
import { pageOfRows } from "../database/paging"
import type { Router } from "../http/router"
import { readAssignment } from "../programs/assignment-queries"
import { takeModule } from "../programs/marking"
import { listItems, recordView } from "../toolkit/items"
import { readOwnProfile } from "./profile"
import { openAgentSession } from "./session"

export function serveCompanion(router: Router): void {
  router.serveDirectly(api.companion.openSession, ({ body }) =>
    openAgentSession(router.services, body.code),
  )

  router.serve(api.companion.me, readOwnProfile)

  router.serve(api.companion.addDocument, async (act, { body }) => {
    const added = await addDocument(act, await holdAgent(act, act.actor.id), body)
    return (await readOwnProfile(act)).documents.find(({ id }) => id === added)!
  })

  router.serve(api.companion.submit, async (act) => {
    await submit(act, await holdAgent(act, act.actor.id))
    return readOwnProfile(act)
  })

  router.serve(api.companion.completeModule, async (act, { params: { id, moduleId }, body }) => {
    const grade = await takeModule(act, id, moduleId, body.answers)
    const { modules, ...assignment } = await readAssignment(act, id)
    return { ...assignment, grade }
  })

  router.serve(api.companion.toolkit, (act, { query }) => listItems(act, query))

  router.serve(api.companion.recordView, (act, { params }) => recordView(act, params.id))

  router.serve(api.companion.notices, (act, { query }) =>
    pageOfRows<Notice>(
      act,
      {
        columns: sql`id, title, body, created_at as at`,
        from: sql`notices`,
        where: sql`agent_id = ${act.actor.id}`,
        order: ["position"],
        descending: true,
      },
      query,
    ),
  )
}
