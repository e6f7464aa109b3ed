import { Id } from "@field-agency/core"
import { sql } from "kysely"

/** On `agent_documents d`: the checklist's label, or null for a kind that is not on it. */
export const LISTED_LABEL = sql`(select label from document_requirements where kind = d.kind)`

/** What people read for a kind that is not on the checklist, which may be a program's word. */
export function spellKind(kind: string): string {
  if (Id.safeParse(kind).success) return "Document"
  if (!/^[a-z\d]+(_[a-z\d]+)*$/.test(kind)) return kind
  const words = kind.replaceAll("_", " ").replace(/\bid\b/g, "ID")
  return words.charAt(0).toUpperCase() + words.slice(1)
}
