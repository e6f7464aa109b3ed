import type { TrainingRecord } from "@field-agency/core"
import { sql } from "kysely"

import type { AgencyContext } from "../../../platform/context"
import { requireRow } from "../../../platform/database/records"
import type { Marks } from "./assignments"

type Completion = Omit<TrainingRecord["completions"][number], "modules"> & {
  moduleIds: string[]
  marks: Marks
}

export async function readTrainingRecord(
  ctx: AgencyContext,
  agentId: string,
): Promise<TrainingRecord> {
  const [agent, completions] = await Promise.all([
    requireRow<TrainingRecord["agent"]>(
      ctx,
      "agents",
      agentId,
      sql`select id, name, email from agents where id = ${agentId}`,
    ),
    ctx.rows<Completion>(sql`
      select program_id as "programId", title, type, completed_at as "completedAt", module_ids as "moduleIds", marks
      from completions where agent_id = ${agentId} order by id`),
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
