// Generated from the migrations by `npm run schema`. Do not edit.
import type { ChoiceColumns, HasDefault, Instant, JsonColumns, Numeric } from "./column-types"

export interface Tables {
  "agencies": {
    id: string
    name: string
    currency: string
    country: string | null
    timeZone: string
    createdAt: Instant
    version: HasDefault<number>
    confirmed: boolean
    limited: HasDefault<boolean>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
    language: HasDefault<string>
  }
  "agent_documents": {
    id: HasDefault<string>
    agencyId: HasDefault<string>
    position: HasDefault<number>
    agentId: string
    kind: string
    fileKey: string | null
    expiresOn: string | null
    review: HasDefault<"pending" | "accepted" | "sent_back" | "imported">
    reason: string | null
    uploadedAt: Instant
    replacedAt: Instant | null
    remindedAt: Instant | null
    type: HasDefault<"file" | "text" | "date" | "agreement">
    moreFileKeys: HasDefault<string[]>
    value: string | null
    private: HasDefault<boolean>
    formerLabel: string | null
    addedBy: JsonColumns["addedBy"] | null
    reviewedBy: JsonColumns["reviewedBy"] | null
    reviewedAt: Instant | null
    withdrawnAt: Instant | null
    retired: HasDefault<boolean>
  }
  "agents": {
    id: string
    agencyId: HasDefault<string>
    name: string
    email: string
    phone: string
    search: string
    status: HasDefault<"invited" | "documents_submitted" | "active" | "rejected" | "inactive">
    previousStatus: "invited" | "documents_submitted" | "active" | "rejected" | null
    rejectReason: string | null
    approvedAt: Instant | null
    approvedBy: string | null
    inviteState: HasDefault<ChoiceColumns["agents.invite_state"]>
    inviteAt: Instant | null
    inviteExpiresAt: Instant | null
    openedAt: Instant | null
    nudgedAt: Instant | null
    queuedAt: Instant | null
    stageSince: Instant
    createdAt: Instant
    version: HasDefault<number>
    mailFailure: JsonColumns["mailFailure"] | null
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
    code: HasDefault<string>
    leavingReason: string | null
    lastDay: string | null
    previousQueuedAt: Instant | null
    language: string | null
  }
  "assignments": {
    id: HasDefault<string>
    agencyId: HasDefault<string>
    programId: string
    agentId: string
    agentName: string
    dueDate: string | null
    completedModuleIds: HasDefault<string[]>
    marks: HasDefault<JsonColumns["marks"]>
    percent: HasDefault<number>
    status: HasDefault<"assigned" | "in_progress" | "completed">
    assignedAt: Instant
    completedAt: Instant | null
    warned: "due_soon" | "overdue" | null
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
    leftOut: HasDefault<boolean>
  }
  "completions": {
    agencyId: HasDefault<string>
    agentId: string
    id: HasDefault<number>
    assignmentId: string
    programId: string
    title: string
    type: ChoiceColumns["completions.type"]
    completedAt: Instant
    moduleIds: string[]
    marks: JsonColumns["marks"]
  }
  "document_requirements": {
    id: string
    agencyId: HasDefault<string>
    position: HasDefault<number>
    kind: string
    label: string
    required: boolean
    expires: boolean
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
    type: HasDefault<"file" | "text" | "date" | "agreement">
    hint: HasDefault<string>
    private: HasDefault<boolean>
    wording: HasDefault<string>
    groupIds: HasDefault<string[]>
  }
  "faq_entries": {
    id: string
    agencyId: HasDefault<string>
    question: string
    answer: string
    keywords: string[]
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
    forAgents: HasDefault<boolean>
  }
  "faq_links": {
    agencyId: HasDefault<string>
    entryId: string
    itemId: string
    position: number
  }
  "files": {
    id: string
    agencyId: HasDefault<string>
    purpose: "document" | "toolkit" | "picture"
    name: string
    mimeType: string
    sizeBytes: number
    uploadedBy: string
    discardAt: Instant | null
    width: number | null
    height: number | null
    sourceKey: string | null
    keptUntil: Instant | null
    pages: string | null
    pagesDueAt: Instant | null
  }
  "group_members": {
    agencyId: HasDefault<string>
    groupId: string
    agentId: string
  }
  "groups": {
    id: string
    agencyId: HasDefault<string>
    name: string
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "history": {
    agencyId: HasDefault<string>
    agentId: string
    id: HasDefault<number>
    at: Instant
    action: ChoiceColumns["history.action"]
    actor: JsonColumns["actor"]
    subject: string | null
    note: string | null
    kinds: JsonColumns["kinds"] | null
  }
  "idempotency_keys": {
    agencyId: HasDefault<string>
    callerId: string
    key: string
    requestHash: Buffer
    answer: JsonColumns["answer"] | null
    createdAt: Instant
    unchecked: HasDefault<boolean>
  }
  "mean_achievements": {
    agencyId: HasDefault<string>
    agentId: string
    agentName: string
    percent: number | null
    place: HasDefault<number | null>
  }
  "meeting_invitees": {
    agencyId: HasDefault<string>
    meetingId: string
    agentId: string
  }
  "meetings": {
    id: string
    agencyId: HasDefault<string>
    title: string
    purpose: "briefing" | "check-in" | "training" | "other"
    startAt: Instant
    durationMin: number
    joinUrl: string
    status: HasDefault<"scheduled" | "cancelled">
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "members": {
    agencyId: HasDefault<string>
    id: string
    role: "owner" | "manager"
    name: string
    email: string
    joinedAt: Instant | null
    version: HasDefault<number>
    inviteState: ChoiceColumns["members.invite_state"] | null
    mailFailure: JsonColumns["mailFailure"] | null
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "notices": {
    id: HasDefault<string>
    agencyId: HasDefault<string | null>
    position: HasDefault<number>
    agentId: string | null
    email: string | null
    kind: string
    title: string
    body: string
    createdAt: Instant
    dueAt: Instant | null
    priority: number
    attempts: HasDefault<number>
    topic: string | null
    topicId: string | null
    staleAt: Instant | null
    refusedAt: Instant | null
    overLimit: HasDefault<boolean>
    toldAt: Instant | null
    toldBy: string | null
    toldVia: "whatsapp" | "sms" | "copy" | "other" | "link" | null
  }
  "payout_batches": {
    id: string
    agencyId: HasDefault<string>
    position: HasDefault<number>
    companyRef: string
    amountReceived: number
    period: string
    status: HasDefault<"draft" | "finalised">
    finalisedAt: Instant | null
    allocated: number
    lineCount: number
    smallestLine: number
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "payout_lines": {
    agencyId: HasDefault<string>
    batchId: string
    position: number
    agentId: string
    amount: number
    note: string
    id: HasDefault<string>
  }
  "private.accounts": {
    id: HasDefault<string>
    email: string
    name: string
    passwordHash: string | null
    confirmedAt: Instant | null
    removedFrom: string | null
  }
  "private.agent_links": {
    hash: Buffer
    agentId: string
    expiresAt: Instant
  }
  "private.mail_pause": {
    onlyRow: HasDefault<boolean>
    cause: string
    reply: string | null
    since: Instant
    probes: HasDefault<number>
    probeAt: Instant
  }
  "private.password_attempts": {
    email: string
    failures: number
    forgetAt: Instant
  }
  "private.rate_limits": {
    key: string
    points: HasDefault<number>
    expire: number | null
  }
  "private.removed_tokens": {
    hash: Buffer
    expiresAt: Instant
  }
  "private.secrets": {
    name: string
    value: Buffer
  }
  "private.sign_in_links": {
    hash: Buffer
    email: string
    agencyId: string | null
    expiresAt: Instant
  }
  "private.tokens": {
    hash: Buffer
    accountId: string | null
    agentId: string | null
    expiresAt: Instant
    mayResetUntil: Instant | null
  }
  "programs": {
    id: string
    agencyId: HasDefault<string>
    type: "training" | "induction"
    title: string
    status: HasDefault<"draft" | "published" | "archived">
    modules: JsonColumns["modules"]
    moduleCount: HasDefault<number>
    sequential: boolean
    assignOnApproval: boolean
    dueInDays: number | null
    publishedAt: Instant | null
    updatedAt: Instant
    version: HasDefault<number>
    moduleBytes: HasDefault<number>
    outline: HasDefault<JsonColumns["outline"]>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
    groupIds: HasDefault<string[]>
    pictureKeys: HasDefault<string[]>
    quizSalt: HasDefault<string>
    repeatMonths: number | null
  }
  "quiz_attempts": {
    agencyId: HasDefault<string>
    assignmentId: string
    id: HasDefault<number>
    moduleId: string
    at: Instant
    score: number
    passed: boolean
    counted: HasDefault<boolean>
    missed: HasDefault<string[]>
    firstAsked: HasDefault<string[]>
  }
  "reminders": {
    agencyId: HasDefault<string>
    assignmentId: string
    at: Instant
  }
  "review_claims": {
    agencyId: HasDefault<string>
    agentId: string
    memberId: string
    isNext: boolean
    expiresAt: Instant
  }
  "target_assignments": {
    id: HasDefault<string>
    agencyId: HasDefault<string>
    targetId: string
    agentId: string
    achievedValue: Numeric | null
    evidenceKey: string | null
    status: HasDefault<"assigned" | "submitted" | "approved">
    submittedAt: Instant | null
    reviewNote: string | null
    reviewedBy: string | null
    reviewedAt: Instant | null
    version: HasDefault<number>
    agentName: string
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
    recordedBy: JsonColumns["recordedBy"] | null
  }
  "targets": {
    id: string
    agencyId: HasDefault<string>
    product: string
    unit: string
    goalValue: Numeric
    periodStart: string
    periodEnd: string
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "task_shares": {
    id: string
    agencyId: HasDefault<string>
    taskId: string
    agentId: string | null
    position: number
    qty: number | null
    doneQty: number
    status: "open" | "in_progress" | "done"
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "tasks": {
    id: string
    agencyId: HasDefault<string>
    title: string
    description: string
    dueDate: string | null
    dueOrder: HasDefault<string>
    totalQty: number | null
    status: HasDefault<"open" | "in_progress" | "done">
    createdAt: Instant
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "toolkit_folders": {
    id: string
    agencyId: HasDefault<string>
    name: string
    parentId: string | null
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "toolkit_items": {
    id: string
    agencyId: HasDefault<string>
    folderId: string | null
    title: string
    search: string
    kind: "pdf" | "video" | "document" | "link"
    fileKey: string | null
    url: string | null
    sizeBytes: number | null
    viewCount: HasDefault<number>
    version: HasDefault<number>
    lastChange: JsonColumns["lastChange"] | null
    lastIndirectChange: JsonColumns["lastIndirectChange"] | null
    indirectCount: HasDefault<number>
  }
  "toolkit_views": {
    id: HasDefault<string>
    agencyId: HasDefault<string>
    itemId: string
    agentId: string
    viewedAt: Instant
  }
  "totals": {
    id: HasDefault<number>
    agencyId: HasDefault<string>
    kind: string
    subject: string
    part: string
    at: Date
    amount: Numeric
  }
}
