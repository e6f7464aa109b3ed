import { randomUUID } from "node:crypto"
import { api } from "@field-agency/core"

import { db } from "../../platform/database/query-builder"
import { deleteRecord, lockRecord, updateRecord } from "../../platform/database/records"
import type { Router } from "../../platform/http/router"
import { finishEntry } from "./actions"
import { listEntries, readEntry, readKnowledge } from "./queries"

export function serveFaq(router: Router): void {
  router.serve(api.faq.list, (ctx, { query }) => listEntries(ctx, query))
  router.serve(api.faq.get, (ctx, { params }) => readEntry(ctx, params.id))
  router.serve(api.chatbot.knowledge, readKnowledge)

  router.serve(api.faq.create, async (ctx, { body }) => {
    const { id = randomUUID(), question, answer, keywords = [] } = body
    await ctx.run(db.insertInto("faq_entries").values({ id, question, answer, keywords }))
    return finishEntry(ctx, id, body.toolkitItemIds)
  })

  router.serve(api.faq.update, async (ctx, { params: { id }, body }) => {
    const { question, answer, keywords } = body
    await lockRecord(ctx, "faq_entries", id, body.version)
    await updateRecord(ctx, "faq_entries", id, { question, answer, keywords })
    return finishEntry(ctx, id, body.toolkitItemIds)
  })

  router.serve(api.faq.remove, async (ctx, { params: { id }, query }) => {
    await deleteRecord(ctx, "faq_entries", id, query.version)
    ctx.publish({ type: "faq.changed" })
  })
}
