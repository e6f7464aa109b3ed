import { Id } from "@field-agency/core"
import { sql } from "kysely"

import { expressionsOn } from "#database"

const eb = expressionsOn<{ d: "agent_documents" }>()

/** On `agent_documents d`: the checklist's label, or null for a kind that is not on it. */
export const LISTED_LABEL = eb
  .selectFrom("document_requirements as r")
  .select("r.label")
  .whereRef("r.kind", "=", "d.kind")
  .whereRef("r.type", "=", "d.type")

/** On `agent_documents d`: null if it was never on the checklist, and then `kindLabel` names it. */
export const LABEL = sql<string | null>`coalesce(${LISTED_LABEL}, ${eb.ref("d.formerLabel")})`

/** A label for a kind that is not on the checklist, such as `tax_id` from an API client. */
export function kindLabel(kind: string): string {
  if (Id.safeParse(kind).success) return "Document"
  if (!/^[a-z\d]+(_[a-z\d]+)*$/.test(kind)) return kind
  const words = kind.replaceAll("_", " ").replace(/\bid\b/g, "ID")
  return words.charAt(0).toUpperCase() + words.slice(1)
}
