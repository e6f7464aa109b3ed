import { AgentFilter } from "../schemas/agents"
import { RosterOptions, RosterReport } from "../schemas/roster"
import { ProblemSheet } from "../schemas/sheets"
import { manager, XLSX } from "./endpoint"

export const roster = {
  import: manager("POST /agents/import", "Add and update agents from a CSV or xlsx file", {
    query: RosterOptions,
    upload: true,
    answer: RosterReport,
  }),
  problems: manager(
    "POST /agents/import/problems",
    "The rows of a file that an import with these options refuses, as a workbook to fix",
    { query: RosterOptions, upload: true, answer: ProblemSheet, secret: true },
  ),
  template: manager(
    "GET /agents/import/template",
    "An empty roster, with the checklist's details",
    {
      download: XLSX,
    },
  ),
  export: manager("GET /agents/export", "The matching agents as CSV", {
    query: AgentFilter,
    download: "text/csv",
  }),
}
