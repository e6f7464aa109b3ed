import type { AnswerOf, api } from "@field-agency/core"

import type { Area } from "@/services/cache/keys"

type EditableArea = {
  [Name in Area]: (typeof api)[Name] extends Record<"create" | "update" | "remove", unknown>
    ? Name
    : never
}[Area]

/** Edits wait offline in every area whose routes create, update and remove, unless it is named here. */
export type QueuedArea = Exclude<EditableArea, "members">

interface AreaSettings<Row> {
  /** Names a record in the list of unsent changes. */
  titleField: keyof Row
  /** For each list in the record, the field that holds its length. */
  counts: { [List in keyof Row]?: keyof Row }
  /** What the server would fill in on a new record, so that an unsent one can be shown and filtered. */
  defaults: Partial<Row> & Record<string, unknown>
}

export const QUEUED_AREAS: {
  [Name in QueuedArea]: AreaSettings<AnswerOf<(typeof api)[Name]["get"]>>
} = {
  agents: {
    titleField: "name",
    counts: {},
    defaults: {
      code: "",
      status: "invited",
      stage: "invited",
      previousStatus: null,
      rejectReason: null,
      approvedAt: null,
      approvedBy: null,
      queuedAt: null,
      invitation: { state: "none", at: null, expiresAt: null },
      groupIds: [],
      groups: [],
      documents: [],
      answers: [],
      approvalGaps: [{ cause: "not_submitted", label: null }],
      readinessGaps: [{ cause: "not_active", label: null }],
      training: { assigned: 0, completed: 0, overdue: 0 },
      targetCount: 0,
      payoutLines: { draft: 0, finalised: 0 },
    },
  },
  groups: {
    titleField: "name",
    counts: { agentIds: "agentCount" },
    defaults: { agentCount: 0, agentIds: [] },
  },
  checklist: {
    titleField: "label",
    counts: {},
    defaults: { type: "file", hint: "", private: false, wording: "", groupIds: [] },
  },
  programs: {
    titleField: "title",
    counts: { modules: "moduleCount" },
    defaults: {
      status: "draft",
      archived: false,
      groupIds: [],
      modules: [],
      figures: {
        assigned: 0,
        notStarted: 0,
        inProgress: 0,
        completed: 0,
        overdue: 0,
        leftOut: 0,
        percent: 0,
      },
    },
  },
  assignments: { titleField: "agentName", counts: {}, defaults: {} },
  folders: { titleField: "name", counts: {}, defaults: { parentId: null } },
  toolkit: {
    titleField: "title",
    counts: {},
    defaults: {
      folderId: null,
      fileKey: null,
      sizeBytes: null,
      viewCount: 0,
      usedIn: [],
      usedInFaq: [],
    },
  },
  targets: { titleField: "product", counts: {}, defaults: {} },
  payouts: {
    titleField: "companyRef",
    counts: { lines: "lineCount" },
    defaults: { status: "draft", finalisedAt: null, lines: [] },
  },
  meetings: {
    titleField: "title",
    counts: { inviteeAgentIds: "inviteeCount" },
    defaults: { status: "scheduled", when: "upcoming", inviteeAgentIds: [], invitees: [] },
  },
  tasks: {
    titleField: "title",
    counts: { shares: "shareCount" },
    defaults: {
      status: "open",
      description: "",
      dueDate: null,
      totalQty: null,
      unfinished: true,
      overdue: false,
      doneQty: 0,
      doneShareCount: 0,
      unassignedCount: 0,
    },
  },
  faq: {
    titleField: "question",
    counts: {},
    defaults: { keywords: [], forAgents: false, toolkitItemIds: [], toolkitItems: [] },
  },
}
