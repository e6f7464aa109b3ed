import type { AgentPayout, Page, PageQuery, PayoutSummary, PeriodTotals } from "@field-agency/core"
import { sql } from "kysely"
import { jsonBuildObject } from "kysely/helpers/postgres"

import { db, expressionsOn, jsonArray, selectPage } from "#database"
import type { AgencyContext } from "#platform"
import { readerOf, requireIds } from "#records"
import { namesOf } from "../../shared/code-or-phone"

const eb = expressionsOn<{ b: "payout_batches" }>()
const BY_PERIOD = ["b.period", "b.position"] as const

const SUMMARIES = db
  .selectFrom("payout_batches as b")
  .select(["id", "agencyId", "companyRef", "amountReceived", "period", "status", "allocated"])
  .select(["lineCount", "finalisedAt", "version"])

const LINES = eb
  .selectFrom("payout_lines as l")
  .crossJoinLateral(({ ref }) => namesOf(ref("l.agentId")).as("agent"))
  .whereRef("l.batchId", "=", "b.id")
  .select(({ ref }) =>
    jsonBuildObject({
      id: ref("l.id"),
      agentId: ref("l.agentId"),
      amount: ref("l.amount"),
      note: ref("l.note"),
      agentName: ref("agent.agentName"),
      agentCodeOrPhone: ref("agent.agentCodeOrPhone"),
    }).as("line"),
  )

const BATCHES = SUMMARIES.select(jsonArray(LINES.orderBy("l.position")).as("lines"))

const AGENT_PAYOUTS = db
  .selectFrom("payout_lines as l")
  .innerJoin("payout_batches as b", "b.id", "l.batchId")
  .select(({ ref }) => sql<string>`${ref("b.id")} || '/' || ${ref("l.position")}`.as("id"))
  .select(["b.id as batchId", "b.companyRef", "b.period", "b.status", "l.amount", "l.note"])

// The sums are read as text, because they can be too large for a number.
const PERIOD_TOTALS = db
  .selectFrom("payout_batches as b")
  .select(["period", eb.fn.sum<string>("amountReceived").as("received")])
  .select(eb.fn.sum<string>("allocated").as("allocated"))
  .groupBy("period")

export const CURRENCY = db.selectFrom("agencies").select("currency")

export const PAYEES = db
  .selectFrom("agents")
  .select(["id", "name", "code", "phone", "email", "status"])

export function listBatches(
  ctx: AgencyContext,
  query: PageQuery & Partial<Pick<PayoutSummary, "period" | "status">>,
): Promise<Page<PayoutSummary>> {
  const batches = SUMMARIES.where(eb.and({ period: query.period, status: query.status }))
  return selectPage(ctx, batches, query, { order: BY_PERIOD, descending: true })
}

export const readBatch = readerOf("payout_batches", BATCHES)

export const readPeriodTotals = (ctx: AgencyContext): Promise<PeriodTotals[]> =>
  ctx.rows(PERIOD_TOTALS.orderBy("period", "desc"))

export async function listAgentPayouts(
  ctx: AgencyContext,
  agentId: string,
  page: PageQuery,
): Promise<Page<AgentPayout>> {
  await requireIds(ctx, "agents", [agentId])
  const lines = AGENT_PAYOUTS.where("l.agentId", "=", agentId)
  return selectPage(ctx, lines, page, { order: [...BY_PERIOD, "l.position"], descending: true })
}
