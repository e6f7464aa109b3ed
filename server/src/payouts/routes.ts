import { api, type AgentPayout, type PayoutSummary, type PeriodTotals } from "@field-agency/core"
import sql from "sql-template-tag"

import { allOf } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { needAll } from "../database/records"
import type { Router } from "../http/router"
import { createBatch, deleteBatch, editBatch, finaliseBatch, readBatch, SUMMARY } from "./batches"

const BY_PERIOD = ["b.period", "b.position"]

export function servePayouts(router: Router): void {
  router.serve(api.payouts.list, (act, { query }) =>
    pageOfRows<PayoutSummary>(
      act,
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

  router.serve(api.payouts.periods, async (act) => ({
    periods: await act.rows<PeriodTotals>(sql`
      select period, sum(amount_received)::text as received, sum(allocated)::text as allocated
      from payout_batches group by period order by period desc`),
  }))

  router.serve(api.payouts.get, (act, { params }) => readBatch(act, params.id))

  router.serve(api.payouts.create, (act, { body }) => createBatch(act, body))

  router.serve(api.payouts.update, (act, { params, body }) => editBatch(act, params.id, body))

  router.serve(api.payouts.remove, (act, { params, query }) =>
    deleteBatch(act, params.id, query.version),
  )

  router.serve(api.payouts.finalise, (act, { params, body }) =>
    finaliseBatch(act, params.id, body.version),
  )

  router.serve(api.payouts.ofAgent, async (act, { params: { id }, query }) => {
    await needAll(act, "agents", [id])
    return pageOfRows<AgentPayout>(
      act,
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
