import type { api } from "@field-agency/core"

import type { Tables } from "./schema.generated"

type VersionedTable = {
  [Name in keyof Tables]: "version" extends keyof Tables[Name] ? Name : never
}[keyof Tables]

/** The tables whose rows a caller can name by id. */
export type Table = VersionedTable | "agent_documents" | "files"

/** What an error message calls a row. */
export const NOUNS: Record<Table, string> = {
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
}

type Api = typeof api
type Operation = { [Area in keyof Api]: `${Area}.${keyof Api[Area] & string}` }[keyof Api]

/** The action of every write from the agent's web page, whose routes are not in the API's table. */
export const AGENT_PAGE = "agentPage"

const WORDS: Partial<Record<string, string>> = {
  "agents.submit": "submitted this agent's documents",
  "agents.approve": "approved this agent",
  "agents.acceptRenewals": "accepted this agent's new documents",
  "agents.reject": "rejected this agent",
  "agents.deactivate": "deactivated this agent",
  "agents.reactivate": "reactivated this agent",
  "agents.remove": "deleted one of its agents",
  "documents.create": "added a document",
  "documents.setExpiry": "gave a document's expiry date",
  "documents.answer": "filled in a detail",
  "documents.review": "reviewed a document",
  "documents.withdraw": "withdrew a document",
  "documents.request": "asked for more documents",
  "documents.requestMany": "asked for more documents",
  "programs.publish": "published this program",
  "programs.archive": "archived this program",
  "programs.update": "edited the program",
  "programs.retake": "asked everyone to take modules again",
  "programs.markMany": "marked a module done",
  "assignments.mark": "marked a module done",
  "assignments.unmark": "marked a module not done",
  "assignments.update": "changed the due date",
  "targets.update": "changed the target",
  "targetAssignments.record": "recorded a result",
  "targetAssignments.approve": "approved a result",
  "targetAssignments.reject": "sent a result back",
  "payouts.finalise": "finalised this batch",
  "toolkit.remove": "deleted a toolkit item that it used",
  "meetings.cancel": "cancelled this meeting",
  "tasks.report": "recorded progress",
  "tasks.reassign": "reassigned a share",
  "companion.addDocument": "sent a document",
  "companion.setExpiry": "gave a document's expiry date",
  "companion.answer": "filled in a detail",
  "companion.withdraw": "withdrew a document",
  "companion.submit": "submitted their documents",
  "companion.completeModule": "worked on a module",
  "companion.submitTarget": "submitted a result",
  "companion.reportTask": "reported progress",
} satisfies Partial<Record<Operation, string>>

/** Where an action means something else to one kind of record. */
const WORDS_BY_TABLE: Partial<Record<Table, Partial<Record<string, string>>>> = {
  agents: {
    [AGENT_PAGE]: "sent documents, took a module or submitted a result",
    "agents.remove": "deactivated this agent",
    "payouts.create": "put this agent in a payout",
    "payouts.update": "changed this agent's payout",
  },
  assignments: { [AGENT_PAGE]: "worked on a module" },
  target_assignments: { [AGENT_PAGE]: "submitted a result" },
  targets: { [AGENT_PAGE]: "submitted a result" },
  tasks: { [AGENT_PAGE]: "reported progress" },
  task_shares: { [AGENT_PAGE]: "reported progress" },
  toolkit_items: {
    "faq.create": "linked an answer to this item",
    "faq.update": "linked an answer to this item",
    "programs.create": "attached this item to a module",
    "programs.update": "attached this item to a module",
  },
}

/** What somebody did to a record, to follow their name. */
export const describeChange = (action: string, table: Table): string =>
  WORDS_BY_TABLE[table]?.[action] ?? WORDS[action] ?? `changed this ${NOUNS[table]}`
