import { api, LIMITS, Problem } from "@field-agency/core"

import {
  csvDownload,
  nameDownload,
  withCaller,
  type Call,
  type Router,
  type Services,
} from "#platform"
import { takeAdvisoryLock } from "#records"
import { readSmallFile } from "../../shared/files/receive"
import type { ProblemSheetInput } from "../../shared/sheets/problem-sheet"
import { readChecklist } from "../../shared/submissions"
import { checkAgentLimit } from "../agents/actions/editing"
import { applyPlan, refuseChangedChecklist } from "./actions"
import { exportRows, writeTemplate } from "./export"
import { planImport } from "./import/plan"
import type { Roster, RosterInput } from "./import/roster"
import { readKnown, readRosterContext } from "./queries"

/** The slow part of an import, which is done in a worker before its transaction opens. */
async function readUpload(
  services: Services,
  { caller, query: options, request }: Call<typeof api.roster.import>,
) {
  const bytes = await readSmallFile(request, LIMITS.importBytes)
  const context = await withCaller(services, caller, "read", readRosterContext)
  const input: RosterInput = { ...context, bytes, options }
  return { ...input, roster: await services.runWorker<Roster>("roster", input) }
}

export function serveRoster(router: Router): void {
  const { services } = router

  router.serveDirectly(api.roster.import, async (call) => {
    const { roster, checklist, options } = await readUpload(services, call)
    const { dryRun, update, seen } = options
    return call.transact(async (ctx) => {
      if (!dryRun) await takeAdvisoryLock(ctx, "agents")
      const known = await readKnown(ctx, roster, update && !dryRun)
      const plan = planImport(roster, known, update)
      if (dryRun) {
        await checkAgentLimit(ctx, plan.additions.length)
        return plan.report
      }
      if (update && seen !== undefined && seen !== plan.report.fingerprint)
        throw new Problem(
          "stale",
          "Some of these agents have changed since the preview. Look at it again.",
        )
      if (roster.details.length) await refuseChangedChecklist(ctx, checklist)
      await applyPlan(ctx, plan, options)
      return { ...plan.report, at: ctx.now.toISOString() }
    })
  })

  router.serveDirectly(api.roster.problems, async (call) => {
    const { roster, bytes } = await readUpload(services, call)
    const known = await call.transact((ctx) => readKnown(ctx, roster, false))
    const { sheets, errors } = planImport(roster, known, false).report
    const input: ProblemSheetInput = { bytes, sheets, errors }
    const workbook = await services.runWorker<Uint8Array>("problem-sheet", input)
    return { fileName: "rows-to-fix.xlsx", base64: Buffer.from(workbook).toString("base64") }
  })

  router.serve(api.roster.template, async (ctx, { reply }) => {
    nameDownload(reply, "roster-template.xlsx")
    return writeTemplate(await readChecklist(ctx))
  })

  router.serve(api.roster.export, async (ctx, { query, reply }) =>
    csvDownload(reply, `agents-${ctx.today}.csv`, await exportRows(ctx, query)),
  )
}
