import {
  PERIODS,
  type Day,
  type Gap,
  type Meeting,
  type TargetFields,
  type Task,
} from "@field-agency/core"

import { afterMinutes } from "#platform"
import { CATALOGUE, translateGap, translateReadyMade, type Words } from "#words"

type NoticeKind =
  "sign_in" | "membership" | "invitation" | "decision" | "assignment" | "reminder" | "meeting"

/** What a notice is about. `staleness.ts` says when each stops being true. */
export type Topic =
  | "meeting"
  | "program"
  | "target"
  | "returned_result"
  | "task"
  | "withdrawn_task"
  | "document"
  | "missing_documents"
  | "request"
  | "rejection"

/** A notice, in any language. It never contains a sign-in link: that is created when it is mailed. */
export interface Wording {
  kind: NoticeKind
  say: (words: Words) => { title: string; body: string }
  topic?: Topic
  topicId?: string
  /** When it is no longer worth mailing. */
  staleAt?: string
}

type Titled = { id: string; title: string }
type Labelled = { id: string; label: string }

/** As history, which managers read, writes it. */
export const formatQuantity = CATALOGUE.en.quantity

/** These go to managers, so they are in English alone. */
const toManagers = {
  signIn: (): Wording => ({
    kind: "sign_in",
    say: () => ({
      title: "Your sign-in link",
      body: `Use this link to sign in, or to choose a new password.\nIt works once, for ${PERIODS.signInLinkMinutes} minutes.\nIf you did not ask for it, ignore this message.`,
    }),
  }),
  confirmation: (): Wording => ({
    kind: "sign_in",
    say: () => ({
      title: "Confirm your e-mail address",
      body: `Open this link so that your agency can send e-mail.\nIt works once, for ${PERIODS.signInLinkMinutes} minutes.\nIf you did not register, ignore this message.`,
    }),
  }),
  membership: (agency: string, inviter: string): Wording => ({
    kind: "membership",
    say: () => ({
      title: `Join ${agency} as a manager`,
      body: `${inviter} invited you to manage ${agency}.\nThe link works once, for ${PERIODS.invitationDays} days.`,
    }),
  }),
}

const assignment = (topic: Topic, topicId: string, say: Wording["say"]): Wording => ({
  kind: "assignment",
  topic,
  topicId,
  say,
})

export const wording = {
  ...toManagers,
  invitation: (agency: string): Wording => ({
    kind: "invitation",
    say: ({ notices }) => notices.invitation(agency),
  }),
  newLink: (agency: string): Wording => ({
    kind: "invitation",
    say: ({ notices }) => notices.newLink(agency),
  }),
  documentsWanted: (agency: string): Wording => ({
    kind: "reminder",
    topic: "missing_documents",
    say: ({ notices }) => notices.documentsWanted(agency),
  }),
  requested: (agency: string, gaps: Gap[], note: string | null): Wording => ({
    kind: "decision",
    topic: "request",
    say: (words) =>
      words.notices.requested(agency, [
        ...gaps.map((gap) => translateGap(words, gap)),
        ...(note ? [note] : []),
      ]),
  }),
  sentBack: ({ id, label }: Labelled, reason: string): Wording => ({
    kind: "decision",
    topic: "document",
    topicId: id,
    say: (words) =>
      words.notices.sentBack(translateReadyMade(words, label), translateReadyMade(words, reason)),
  }),
  approved: (agency: string, inductions: { title: string; dueDate: Day | null }[]): Wording => ({
    kind: "decision",
    say: ({ notices }) => notices.approved(agency, inductions),
  }),
  rejected: (agency: string, reason: string): Wording => ({
    kind: "decision",
    topic: "rejection",
    say: (words) => words.notices.rejected(agency, translateReadyMade(words, reason)),
  }),
  expiring: ({ id, label }: Labelled, expiresOn: Day, today: Day): Wording => ({
    kind: "reminder",
    topic: "document",
    topicId: id,
    say: (words) =>
      words.notices.expiring(translateReadyMade(words, label), expiresOn, expiresOn < today),
  }),
  assigned: ({ id, title }: Titled, dueDate: Day | null): Wording =>
    assignment("program", id, ({ notices }) => notices.assigned(title, dueDate)),
  rescheduled: ({ id, title }: Titled, dueDate: Day | null): Wording =>
    assignment("program", id, ({ notices }) => notices.rescheduled(title, dueDate)),
  attemptGranted: ({ id, title }: Titled, module: string): Wording =>
    assignment("program", id, ({ notices }) => notices.attemptGranted(title, module)),
  newWork: (cause: "reopened" | "takeAgain", { id, title }: Titled, dueDate: Day | null): Wording =>
    assignment("program", id, ({ notices }) => notices[cause](title, dueDate)),
  meeting: (
    change: "new" | "changed" | "cancelled",
    meeting: Meeting,
    timeZone: string,
  ): Wording => ({
    kind: "meeting",
    topic: "meeting",
    topicId: meeting.id,
    staleAt: afterMinutes(new Date(meeting.startAt), meeting.durationMin).toISOString(),
    say: ({ notices, dateTime }) => {
      const start = dateTime(meeting.startAt, timeZone)
      return change === "cancelled"
        ? notices.meetingCancelled(meeting.title, start)
        : notices.meeting(meeting, start, change === "changed")
    },
  }),
  task: (
    { id, title, dueDate }: Pick<Task, "id" | "title" | "dueDate">,
    qty: number | null,
    cause: "task" | "taskRescheduled" = "task",
  ): Wording => assignment("task", id, ({ notices }) => notices[cause](title, qty, dueDate)),
  taskWithdrawn: ({ id, title }: Titled, credited = 0): Wording =>
    assignment("withdrawn_task", id, ({ notices }) => notices.taskWithdrawn(title, credited)),
  target: (change: "New" | "Changed", id: string, terms: TargetFields): Wording =>
    assignment("target", id, ({ notices }) => notices.target(terms, change === "Changed")),
  resultApproved: (product: string, achieved: number, unit: string): Wording => ({
    kind: "decision",
    say: ({ notices, quantity }) => notices.resultApproved(product, quantity(achieved, unit)),
  }),
  resultReturned: (targetId: string, product: string, note: string): Wording => ({
    kind: "decision",
    topic: "returned_result",
    topicId: targetId,
    say: (words) => words.notices.resultReturned(product, translateReadyMade(words, note)),
  }),
  unfinished: ({ id, title }: Titled, dueDate: Day | null, today: Day): Wording => ({
    kind: "reminder",
    topic: "program",
    topicId: id,
    say: ({ notices }) =>
      dueDate && dueDate < today
        ? notices.overdue(title, dueDate)
        : notices.unfinished(title, dueDate),
  }),
}
