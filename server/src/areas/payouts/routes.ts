import { api } from "@field-agency/core"

import type { Router } from "#platform"
import { createBatch, deleteBatch, editBatch, finaliseBatch } from "./actions"
import { listAgentPayouts, listBatches, readBatch, readPeriodTotals } from "./queries"

export function servePayouts(router: Router): void {
  router.serve(api.payouts.list, (ctx, { query }) => listBatches(ctx, query))
  router.serve(api.payouts.periods, async (ctx) => ({ periods: await readPeriodTotals(ctx) }))
  router.serve(api.payouts.get, (ctx, { params }) => readBatch(ctx, params.id))
  router.serve(api.payouts.create, (ctx, { body }) => createBatch(ctx, body))
  router.serve(api.payouts.update, (ctx, { params, body }) => editBatch(ctx, params.id, body))
  router.serve(api.payouts.remove, (ctx, { params, query }) =>
    deleteBatch(ctx, params.id, query.version),
  )
  router.serve(api.payouts.finalise, (ctx, { params, body }) =>
    finaliseBatch(ctx, params.id, body.version),
  )
  router.serve(api.payouts.ofAgent, (ctx, { params, query }) =>
    listAgentPayouts(ctx, params.id, query),
  )
}
