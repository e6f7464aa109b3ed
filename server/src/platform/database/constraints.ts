import { Problem } from "@field-agency/core"
import pg from "pg"

const DUPLICATES: Record<string, [field: string, message: string]> = {
  agents_email_once: ["email", "Another agent already has this e-mail address."],
  groups_name_once: ["name", "Another group already has this name."],
  requirements_kind_once: ["kind", "The checklist already has this document."],
  members_one_agency: ["name", "You already belong to an agency."],
}

export const takenId = (): Problem =>
  Problem.onField("id", "A record with this id already exists.", "duplicate")

/** A refusal by the database, in the API's words. Anything else is a fault of the server. */
export function problemOfConstraint(error: unknown): Problem | undefined {
  if (!(error instanceof pg.DatabaseError)) return undefined
  if (error.code === "23505") {
    const known = DUPLICATES[error.constraint ?? ""]
    return known ? Problem.onField(...known, "duplicate") : takenId()
  }
  if (error.code?.startsWith("22"))
    return new Problem("invalid", "A value in the request is out of range or malformed.")
  return undefined
}
