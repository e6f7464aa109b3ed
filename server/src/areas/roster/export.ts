import {
  AGENT_FIELDS,
  AGENT_LABELS,
  isRequiredOfAgent,
  type AgentFilter,
  type Requirement,
} from "@field-agency/core"

import { daysIn, type AgencyContext, type CsvRows } from "#platform"
import { AGENTS, agentsWhere } from "../../shared/agent-filters"
import { STATUS_WORDS } from "../../shared/export-words"
import { WorkbookWriter } from "../../shared/workbook/writer"
import { GROUP_NAMES } from "../groups/queries"
import { typedDetails } from "./import/details"

const ROSTER = AGENTS.select([...AGENT_FIELDS, "status", "createdAt", "approvedAt"]).select(
  GROUP_NAMES,
)

// Optional fields stand last, so that a new one moves no column that a program reads by position.
const REQUIRED = AGENT_FIELDS.filter(isRequiredOfAgent)
const OPTIONAL = AGENT_FIELDS.filter((field) => !isRequiredOfAgent(field))
const labelsOf = (fields: typeof AGENT_FIELDS) => fields.map((field) => AGENT_LABELS[field])

/** The rows of the CSV export, headings first. */
export async function exportRows(ctx: AgencyContext, query: AgentFilter): Promise<CsvRows> {
  const where = await agentsWhere(ctx, query)
  const agents = await ctx.rows(ROSTER.where(where).orderBy("name").orderBy("id"))
  const day = daysIn(ctx.agency.timeZone)
  return [
    [...labelsOf(REQUIRED), "Status", "Groups", "Added", "Approved", ...labelsOf(OPTIONAL)],
    ...agents.map((one) => [
      ...REQUIRED.map((field) => one[field]),
      STATUS_WORDS.agent[one.status],
      one.groups.join(", "),
      day(one.createdAt),
      day(one.approvedAt),
      ...OPTIONAL.map((field) => one[field]),
    ]),
  ]
}

/** Its columns are formatted as text, so that a spreadsheet leaves 007 and long numbers as typed. */
export async function writeTemplate(checklist: Requirement[]): Promise<Uint8Array<ArrayBuffer>> {
  const columns = [
    ...[...Object.values(AGENT_LABELS), "Group"].map((label) => ({ label, type: "text" })),
    ...typedDetails(checklist),
  ]
  const writer = new WorkbookWriter()
  await writer.addSheet(
    "Agents",
    columns.map(({ label, type }) => ({
      heading: label,
      width: 26,
      format: type === "date" ? "day" : "text",
      value: () => null,
    })),
  )
  return writer.finish()
}
