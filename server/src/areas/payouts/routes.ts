import { api, type AgentPayout, type PayoutSummary, type PeriodTotals } from "@field-agency/core"
import { sql } from "kysely"

import { allOf } from "../../platform/database/fragments"
import { pageOfRows } from "../../platform/database/paging"
import { requireIds } from "../../platform/database/records"
import type { Router } from "../../platform/http/router"
import { createBatch, deleteBatch, editBatch, finaliseBatch, readBatch, SUMMARY } from "./actions"

const BY_PERIOD = ["b.period", "b.position"]

export function servePayouts(router: Router): void {
  router.serve(api.payouts.list, (ctx, { query }) =>
    pageOfRows<PayoutSummary>(
      ctx,
      {
        columns: SUMMARY,
        from: sql`payout_batches b`,
        where: allOf(
          query.period && sql`b.period = ${query.period}`,
          query.status && sql`b.status = ${query.status}`,
        ),
        order: BY_PERIOD,
        descending: true,
      },
      query,
    ),
  )

  router.serve(api.payouts.periods, async (ctx) => ({
    periods: await ctx.rows<PeriodTotals>(sql`
      select period, sum(amount_received)::text as received, sum(allocated)::text as allocated
      from payout_batches group by period order by period desc`),
  }))

  router.serve(api.payouts.get, (ctx, { params }) => readBatch(ctx, params.id))

  router.serve(api.payouts.create, (ctx, { body }) => createBatch(ctx, body))

  router.serve(api.payouts.update, (ctx, { params, body }) => editBatch(ctx, params.id, body))

  router.serve(api.payouts.remove, (ctx, { params, query }) =>
    deleteBatch(ctx, params.id, query.version),
  )

  router.serve(api.payouts.finalise, (ctx, { params, body }) =>
    finaliseBatch(ctx, params.id, body.version),
  )

  router.serve(api.payouts.ofAgent, async (ctx, { params: { id }, query }) => {
    await requireIds(ctx, "agents", [id])
    return pageOfRows<AgentPayout>(
      ctx,
      {
        columns: sql`
          b.id || '/' || l.position as id, b.id as "batchId", b.company_ref as "companyRef", b.period, b.status, l.amount, l.note`,
        from: sql`payout_lines l join payout_batches b on b.id = l.batch_id`,
        where: sql`l.agent_id = ${id}`,
        order: [...BY_PERIOD, "l.position"],
        descending: true,
      },
      query,
    )
  })
}
