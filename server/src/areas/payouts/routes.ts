import { api, LIMITS, type StatementReport } from "@field-agency/core"

import { csvDownload, withCaller, type Router } from "#platform"
import { readSmallFile } from "../../shared/files/receive"
import { createBatch, deleteBatch, editBatch, finaliseBatch } from "./actions"
import { exportBatch } from "./export"
import type { StatementInput } from "./import/statement"
import {
  CURRENCY,
  listAgentPayouts,
  listBatches,
  PAYEES,
  readBatch,
  readPeriodTotals,
} from "./queries"

export function servePayouts(router: Router): void {
  const { services } = router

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

  router.serveDirectly(api.payouts.import, async ({ caller, query: options, request }) => {
    const bytes = await readSmallFile(request, LIMITS.importBytes)
    const input: StatementInput = await withCaller(services, caller, "read", async (ctx) => ({
      bytes,
      options,
      country: ctx.agency.country,
      currency: (await ctx.one(CURRENCY)).currency,
      agents: await ctx.rows(PAYEES),
    }))
    return services.runWorker<StatementReport>("statement", input)
  })

  router.serveDirectly(api.payouts.export, ({ caller, params, query, reply }) =>
    withCaller(services, caller, "write", async (ctx) => {
      const batch = await readBatch(ctx, params.id)
      const rows = await exportBatch(ctx, batch, query.details ?? [])
      return csvDownload(reply, `payout-${batch.period}.csv`, rows)
    }),
  )
}
