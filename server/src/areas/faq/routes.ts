import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { deleteRecord } from "#records"
import { createEntry, editEntry } from "./actions"
import { listEntries, listHelp, readEntry, readKnowledge } from "./queries"

export function serveFaq(router: Router): void {
  router.serve(api.faq.list, (ctx, { query }) => listEntries(ctx, query))
  router.serve(api.faq.get, (ctx, { params }) => readEntry(ctx, params.id))
  router.serve(api.chatbot.knowledge, readKnowledge)
  router.serve(api.companion.help, (ctx, { query }) => listHelp(ctx, query))

  router.serve(api.faq.create, (ctx, { body }) => createEntry(ctx, body))
  router.serve(api.faq.update, (ctx, { params, body }) => editEntry(ctx, params.id, body))

  router.serve(api.faq.remove, async (ctx, { params: { id }, query }) => {
    await deleteRecord(ctx, "faq_entries", id, query.version)
    ctx.publish({ type: "faq.changed" })
  })
}
