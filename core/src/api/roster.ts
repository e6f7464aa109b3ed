import * as s from "../schemas/agents"
import { manager } from "./endpoint"

export const roster = {
  import: manager("POST /agents/import", "Add agents from a CSV or xlsx file", {
    query: s.ImportOptions,
    upload: true,
    answer: s.ImportReport,
  }),
  export: manager("GET /agents/export", "The matching agents as CSV", {
    query: s.AgentFilter,
    download: "text/csv",
  }),
}
