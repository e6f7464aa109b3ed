import { AGENT_FIELDS, AGENT_LABELS, type AgentFilter } from "@field-agency/core"
import { sql } from "kysely"

import { daysIn, type AgencyContext, type CsvRows } from "#platform"
import { AGENTS, agentsWhere } from "../../shared/agent-filters"
import { STATUS_WORDS } from "../../shared/status-words"

const ROSTER = AGENTS.select([...AGENT_FIELDS, "status", "createdAt", "approvedAt"]).select((eb) =>
  eb
    .selectFrom("group_members as m")
    .innerJoin("groups as g", "g.id", "m.groupId")
    .whereRef("m.agentId", "=", "a.id")
    .select(({ fn }) =>
      fn
        .agg<string>("string_agg", ["g.name", sql.lit(", ")])
        .orderBy("g.name")
        .as("names"),
    )
    .as("groups"),
)

/** The rows of the CSV export, headings first. */
export async function exportRows(ctx: AgencyContext, query: AgentFilter): Promise<CsvRows> {
  const where = await agentsWhere(ctx, query)
  const agents = await ctx.rows(ROSTER.where(where).orderBy("name").orderBy("id"))
  const day = daysIn(ctx.agency.timeZone)
  return [
    [...Object.values(AGENT_LABELS), "Status", "Groups", "Added", "Approved"],
    ...agents.map((one) => [
      ...AGENT_FIELDS.map((field) => one[field]),
      STATUS_WORDS.agent[one.status],
      one.groups,
      day(one.createdAt),
      day(one.approvedAt),
    ]),
  ]
}
