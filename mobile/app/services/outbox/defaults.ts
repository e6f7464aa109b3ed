import type { AnswerOf, api } from "@field-agency/core"

import type { Fields, QueuedArea } from "./edits"

/** What a screen needs to draw an unsent new record, and the values that its list asks for. */
export const NEW_RECORD_DEFAULTS: {
  [Area in QueuedArea]: Partial<AnswerOf<(typeof api)[Area]["get"]>> & Fields
} = {
  agents: {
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
    approvalGaps: [{ cause: "not_submitted", label: null }],
    readinessGaps: [{ cause: "not_active", label: null }],
    training: { assigned: 0, completed: 0, overdue: 0 },
    targetCount: 0,
    payoutLines: { draft: 0, finalised: 0 },
  },
  groups: { agentCount: 0, agentIds: [] },
  checklist: {},
  programs: {
    status: "draft",
    archived: false,
    modules: [],
    figures: { assigned: 0, notStarted: 0, inProgress: 0, completed: 0, overdue: 0, percent: 0 },
  },
  assignments: {},
  folders: { parentId: null },
  toolkit: {
    folderId: null,
    fileKey: null,
    sizeBytes: null,
    viewCount: 0,
    usedIn: [],
    usedInFaq: [],
  },
  targets: {},
  payouts: { status: "draft", finalisedAt: null, lines: [] },
  meetings: { status: "scheduled", when: "upcoming", inviteeAgentIds: [], invitees: [] },
  tasks: {
    status: "open",
    description: "",
    dueDate: null,
    totalQty: null,
    overdue: false,
    doneQty: 0,
    doneShareCount: 0,
    unassignedCount: 0,
  },
  faq: { keywords: [], toolkitItemIds: [], toolkitItems: [] },
}
