import type { LiveEvent } from "@field-agency/core"
import { hashKey, type QueryClient, type QueryKey } from "@tanstack/react-query"

import type { Area } from "./keys"

const AGENTS: Area[] = ["agents", "onboarding", "documents", "groups", "dashboard", "rounds"]
const PROGRESS: Area[] = [
  "programs",
  "assignments",
  "trainingRecord",
  "agents",
  "onboarding",
  "dashboard",
  "rounds",
]
const TARGETS: Area[] = ["targets", "targetAssignments", "agents", "dashboard", "rounds"]
const TOOLKIT: Area[] = ["dashboard", "folders", "toolkit", "programs", "faq", "chatbot"]

/** What else a change in an area can alter. Writes and live events both go by this table. */
const ALSO_CHANGES: Record<Area, Area[]> = {
  me: ["members"],
  agency: ["me", "members", "mail"],
  members: ["me", "mail"],
  mail: ["members", "agents", "onboarding", "server"],
  agents: [...AGENTS, ...PROGRESS, ...TARGETS, "payouts", "meetings", "tasks", "mail"],
  roster: [...AGENTS, "checklist", "mail"],
  invitations: [...AGENTS, "mail"],
  onboarding: AGENTS,
  documents: AGENTS,
  checklist: AGENTS,
  groups: [...AGENTS, ...PROGRESS, ...TARGETS, "tasks"],
  programs: [...PROGRESS, "toolkit"],
  assignments: PROGRESS,
  targets: TARGETS,
  targetAssignments: TARGETS,
  payouts: ["agents"],
  tasks: ["dashboard", "rounds"],
  meetings: ["rounds"],
  rounds: ["agents", "onboarding"],
  faq: ["chatbot", "toolkit"],
  folders: TOOLKIT,
  toolkit: TOOLKIT,
  audit: [],
  auth: [],
  chatbot: [],
  companion: [],
  dashboard: [],
  files: [],
  server: [],
  trainingRecord: [],
}

/** Null for an event that managers are never sent. */
export const AREA_OF_EVENT: Record<LiveEvent["type"], Area | null> = {
  "agent.documents_submitted": "agents",
  "agent.changed": "agents",
  "program.progress": "assignments",
  "program.changed": "programs",
  "target.submitted": "targets",
  "target.changed": "targets",
  "payout.changed": "payouts",
  "group.changed": "groups",
  "checklist.changed": "checklist",
  "toolkit.changed": "toolkit",
  "agency.changed": "agency",
  "mail.changed": "mail",
  "meeting.changed": "meetings",
  "task.changed": "tasks",
  "task.share_updated": "tasks",
  "faq.changed": "faq",
  notice: null,
}

/** Invalidates the queries of the changed areas and of those that depend on them. */
export function refreshAfter(
  client: QueryClient,
  changed: Iterable<Area>,
  except?: QueryKey,
): Promise<void> {
  const stale = new Set([...changed].flatMap((area) => [area, ...(ALSO_CHANGES[area] ?? [])]))
  const current = except && hashKey(except)
  return client.invalidateQueries({
    predicate: ({ queryKey, queryHash }) => stale.has(queryKey[0] as Area) && queryHash !== current,
  })
}
