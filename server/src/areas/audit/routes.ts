import { api } from "@field-agency/core"

import { inBatches, nameDownload, stopIfCancelled, type Router } from "#platform"
import { readChecklist } from "../../shared/submissions"
import { addExportHistory } from "./actions"
import { aboutRows } from "./export/about"
import { startWorkbook } from "./export/workbook"
import { readAgentIds, readAuditedAgents, readGroupName, type AuditedAgent } from "./queries/agents"

// The embedded database runs one transaction at a time, so the work is cut into short ones.
const READ_AT_ONCE = 100
const RECORDED_AT_ONCE = 2000

export function serveAudit(router: Router): void {
  router.serveDirectly(api.audit.workbook, async ({ caller, body, reply, transact }) => {
    const { groupId, includePrivate } = body
    // The agents are fixed first, so that one who is renamed meanwhile is neither repeated nor missed.
    const { ids, checklist, about, today } = await transact(async (ctx) => {
      const ids = await readAgentIds(ctx, { groupId })
      const groupName = groupId && (await readGroupName(ctx, groupId))
      const about = aboutRows(ctx, groupName, includePrivate)
      return { ids, checklist: await readChecklist(ctx), about, today: ctx.today }
    })

    const workbook = await startWorkbook(about, caller.agency.timeZone, includePrivate)
    let agents: AuditedAgent[] = []
    for (const batch of inBatches(ids, READ_AT_ONCE)) {
      stopIfCancelled(reply)
      const previous = agents
      let writing: Promise<void> | undefined
      agents = await transact(async (ctx) => {
        const reading = readAuditedAgents(ctx, batch, checklist, { reveal: includePrivate })
        // The batch before is written while the database works, and only once if this is retried.
        writing ??= workbook.add(previous)
        const [found] = await Promise.all([reading, writing])
        return found
      })
    }
    await workbook.add(agents)
    const bytes = await workbook.finish()

    for (const batch of inBatches(ids, RECORDED_AT_ONCE))
      await transact((ctx) => addExportHistory(ctx, batch, includePrivate))
    nameDownload(reply, `audit-${today}.xlsx`)
    return bytes
  })
}
