/** The tables whose rows a caller can name, with what a message calls one. */
export const NOUNS = {
  agencies: "agency",
  members: "member",
  agents: "agent",
  agent_documents: "document",
  document_requirements: "checklist entry",
  groups: "group",
  programs: "program",
  assignments: "assignment",
  targets: "target",
  target_assignments: "target",
  payout_batches: "payout batch",
  files: "file",
  toolkit_folders: "folder",
  toolkit_items: "toolkit item",
  meetings: "meeting",
  tasks: "task",
  task_shares: "share",
  faq_entries: "FAQ entry",
} as const

export type Table = keyof typeof NOUNS
