import { AGENT_FIELDS, type AgentFields } from "@field-agency/core"
import { sql } from "kysely"

/** Each field's column in `agents` has the field's name. */
export const FIELD_COLUMNS = sql.raw(AGENT_FIELDS.map((field) => `"${field}"`).join(", "))

/** What each field is called in a roster, and in an agent's history. */
export const FIELD_LABELS: Record<keyof AgentFields, string> = {
  name: "Name",
  email: "E-mail",
  phone: "Phone",
}
