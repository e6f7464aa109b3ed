import type { TrainingRecord } from "@field-agency/core"

import type { AgencyContext } from "../../../platform/context"
import { db } from "../../../platform/database/query-builder"
import { requireRow } from "../../../platform/database/records"

const AGENTS = db.selectFrom("agents").select(["id", "name", "email"])
const COMPLETIONS = db
  .selectFrom("completions")
  .select(["programId", "title", "type", "completedAt", "moduleIds", "marks"])

export async function readTrainingRecord(
  ctx: AgencyContext,
  agentId: string,
): Promise<TrainingRecord> {
  const [agent, completions] = await Promise.all([
    requireRow(ctx, "agents", agentId, AGENTS.where("id", "=", agentId)),
    ctx.rows(COMPLETIONS.where("agentId", "=", agentId).orderBy("id")),
  ])
  return {
    agencyName: ctx.agency.name,
    timeZone: ctx.agency.timeZone,
    agent,
    completions: completions.map(({ moduleIds, marks, ...completion }) => ({
      ...completion,
      modules: moduleIds.map((id) => ({ id, ...marks[id]! })),
    })),
  }
}
