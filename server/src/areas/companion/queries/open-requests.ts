// What managers have asked an agent for. It is read from history, so nothing has to close a request.
import {
  entryGap,
  hasDocument,
  isSameKind,
  type Day,
  type Requirement,
  type Submission,
} from "@field-agency/core"
import { jsonBuildObject } from "kysely/helpers/postgres"

import { db, isoText, jsonArray } from "#database"

interface Request {
  at: string
  /** Empty where any document would do. */
  kinds: string[] | null
  note: string | null
}

/** Every request that was made of an agent, oldest first. */
export const requestsOf = (agentId: string) =>
  jsonArray(
    db
      .selectFrom("history")
      .select(({ ref }) =>
        jsonBuildObject({ at: isoText(ref("at")), kinds: ref("kinds"), note: ref("note") }).as(
          "request",
        ),
      )
      .where((eb) => eb.and({ agentId, action: "document.requested" }))
      .orderBy("id"),
  ).as("requests")

/** The entries that are still awaited, and the note of the latest request for each. */
export function openRequests(
  requests: Request[],
  versions: Submission[],
  checklist: Requirement[],
  today: Day,
): { kinds: string[]; notes: string[] } {
  const open = new Set<Request>()
  const awaited = checklist.filter((entry) => {
    const request = requests.findLast(({ kinds }) => kinds?.includes(entry.kind))
    if (!request || !entryGap(versions, entry, today)) return false
    // A gap that came after the request was met, such as an expiry, is not what was asked about.
    const isMet = versions.some(
      (one) => isSameKind(one, entry) && one.uploadedAt > request.at && !one.withdrawnAt,
    )
    if (!isMet) open.add(request)
    return !isMet
  })
  const forAny = requests.findLast(({ kinds }) => !kinds?.length)
  if (forAny && !hasDocument(versions)) open.add(forAny)
  return {
    kinds: awaited.map(({ kind }) => kind),
    notes: [...new Set([...open].flatMap(({ note }) => note ?? []))],
  }
}
