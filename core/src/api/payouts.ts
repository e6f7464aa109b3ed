import * as z from "zod"

import { Versioned } from "../schemas/common"
import * as s from "../schemas/payouts"
import { creation, deletion, manager, paged } from "./endpoint"

export const payouts = {
  list: manager(
    "GET /payouts",
    "List batches, the latest period first",
    paged(s.PayoutSummary, s.PayoutQuery),
  ),
  periods: manager("GET /payouts/periods", "What was received and allocated in each period", {
    answer: z.object({ periods: z.array(s.PeriodTotals) }),
  }),
  get: manager("GET /payouts/:id", "One batch, with its lines", { answer: s.PayoutBatch }),
  create: manager("POST /payouts", "Save a batch as a draft", creation(s.NewPayout, s.PayoutBatch)),
  update: manager("PATCH /payouts/:id", "Edit a draft; `lines` replaces the list", {
    body: s.PayoutChange,
    list: "lines",
    answer: s.PayoutBatch,
  }),
  remove: manager("DELETE /payouts/:id", "Delete a draft", deletion),
  finalise: manager("POST /payouts/:id/finalise", "Lock a batch for good", {
    body: Versioned,
    answer: s.PayoutBatch,
  }),
  import: manager("POST /payouts/import", "Read lines from a CSV or xlsx file; nothing is saved", {
    query: s.StatementOptions,
    upload: true,
    answer: s.StatementReport,
  }),
  export: manager("GET /payouts/:id/export", "A batch as CSV, recorded in each agent's history", {
    query: s.PayoutExportQuery,
    download: "text/csv",
  }),
  ofAgent: manager(
    "GET /agents/:id/payouts",
    "An agent's lines, the latest period first",
    paged(s.AgentPayout),
  ),
}
