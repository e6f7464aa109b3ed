import type { AgentStatus, AssignmentStatus } from "@field-agency/core"

const agent: Record<AgentStatus, string> = {
  invited: "Invited",
  documents_submitted: "Documents submitted",
  active: "Active",
  rejected: "Rejected",
  inactive: "Inactive",
}

const assignment: Record<AssignmentStatus, string> = {
  assigned: "Not started",
  in_progress: "In progress",
  completed: "Completed",
}

/** What exports call each status. */
export const STATUS_WORDS = { agent, assignment }

export const PROGRAM_TYPE_WORDS = { training: "Training", induction: "Induction" }

export const yesOrNo = (value: boolean): string => (value ? "Yes" : "No")
