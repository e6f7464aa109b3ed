import type { TrainingRecord } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Scope } from "../act"
import { need } from "../database/records"
import type { Marks } from "./assignment-queries"

type Completion = Omit<TrainingRecord["completions"][number], "modules"> & {
  moduleIds: string[]
  marks: Marks
}

export async function readTrainingRecord(scope: Scope, agentId: string): Promise<TrainingRecord> {
  const [agent, completions] = await Promise.all([
    need<TrainingRecord["agent"]>(
      scope,
      "agents",
      agentId,
      sql`select id, name, email from agents where id = ${agentId}`,
    ),
    scope.rows<Completion>(sql`
      select program_id as "programId", title, type, completed_at as "completedAt", module_ids as "moduleIds", marks
      from completions where agent_id = ${agentId} order by id`),
  ])
  return {
    agencyName: scope.agency.name,
    timeZone: scope.agency.timeZone,
    agent,
    completions: completions.map(({ moduleIds, marks, ...completion }) => ({
      ...completion,
      modules: moduleIds.map((id) => ({ id, ...marks[id]! })),
    })),
  }
}
