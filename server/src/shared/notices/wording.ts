import {
  describeGap,
  PERIODS,
  type Day,
  type Gap,
  type Meeting,
  type TargetFields,
  type Task,
} from "@field-agency/core"

import { afterMinutes, formatDateTime, formatDay } from "#platform"

type NoticeKind =
  "sign_in" | "membership" | "invitation" | "decision" | "assignment" | "reminder" | "meeting"

/** What a notice is about. `staleness.ts` says when each stops being true. */
export type Topic =
  | "meeting"
  | "program"
  | "target"
  | "returned_result"
  | "task"
  | "document"
  | "missing_documents"
  | "request"
  | "rejection"

/** What a notice says. It never contains a sign-in link: that is created when the notice is mailed. */
export interface Wording {
  kind: NoticeKind
  title: string
  body: string
  topic?: Topic
  topicId?: string
  /** When it is no longer worth mailing. */
  staleAt?: string
}

type Titled = { id: string; title: string }
type Labelled = { id: string; label: string }

const due = (dueDate: Day | null): string => (dueDate ? ` It is due on ${formatDay(dueDate)}.` : "")

export const formatQuantity = (value: number, unit: string): string =>
  `${value.toLocaleString("en", { maximumFractionDigits: 6 })} ${unit}`

const MEETING_TITLES = {
  new: "Meeting",
  changed: "Meeting changed",
  cancelled: "Meeting cancelled",
}

export const wording = {
  signIn: (): Wording => ({
    kind: "sign_in",
    title: "Your sign-in link",
    body: `Use this link to sign in, or to choose a new password.\nIt works once, for ${PERIODS.signInLinkMinutes} minutes.\nIf you did not ask for it, ignore this message.`,
  }),
  confirmation: (): Wording => ({
    kind: "sign_in",
    title: "Confirm your e-mail address",
    body: `Open this link so that your agency can send e-mail.\nIt works once, for ${PERIODS.signInLinkMinutes} minutes.\nIf you did not register, ignore this message.`,
  }),
  membership: (agency: string, inviter: string): Wording => ({
    kind: "membership",
    title: `Join ${agency} as a manager`,
    body: `${inviter} invited you to manage ${agency}.\nThe link works once, for ${PERIODS.invitationDays} days.`,
  }),
  invitation: (agency: string): Wording => ({
    kind: "invitation",
    title: `${agency} invited you`,
    body: `${agency} has added you as a field agent.\nSend your documents and take your training on your page.`,
  }),
  newLink: (agency: string): Wording => ({
    kind: "invitation",
    title: `Your link from ${agency}`,
    body: `${agency} has sent you a link to your page.\nIt shows where you stand, and anything that is yours to do.`,
  }),
  documentsWanted: (agency: string): Wording => ({
    kind: "reminder",
    topic: "missing_documents",
    title: "Your documents are still needed",
    body: `${agency} is waiting for your documents. Add them and submit.`,
  }),
  requested: (agency: string, gaps: Gap[], note: string | null): Wording => ({
    kind: "decision",
    topic: "request",
    title: `${agency} needs more from you`,
    body: [...gaps.map(describeGap), note, "Add what is needed on your page."]
      .filter(Boolean)
      .join("\n"),
  }),
  sentBack: ({ id, label }: Labelled, reason: string): Wording => ({
    kind: "decision",
    topic: "document",
    topicId: id,
    title: `Please send ${label} again`,
    body: `${label} was sent back: ${reason}`,
  }),
  approved: (agency: string, inductions: { title: string; dueDate: Day | null }[]): Wording => ({
    kind: "decision",
    title: "You are approved",
    body: [
      `Welcome to ${agency}.`,
      ...inductions.map(({ title, dueDate }) => `Your next step is "${title}".${due(dueDate)}`),
    ].join("\n"),
  }),
  rejected: (agency: string, reason: string): Wording => ({
    kind: "decision",
    topic: "rejection",
    title: "Your application was not approved",
    body: `${agency} gave this reason: ${reason}\nYou can submit again.`,
  }),
  expiring: ({ id, label }: Labelled, expiresOn: Day, today: Day): Wording => ({
    kind: "reminder",
    topic: "document",
    topicId: id,
    title: `Please renew ${label}`,
    body: `${label} ${expiresOn < today ? "expired" : "expires"} on ${formatDay(expiresOn)}. Send the new one.`,
  }),
  assigned: ({ id, title }: Titled, dueDate: Day | null): Wording => ({
    kind: "assignment",
    topic: "program",
    topicId: id,
    title: `New program: ${title}`,
    body: `You have been assigned "${title}".${due(dueDate)}`,
  }),
  rescheduled: ({ id, title }: Titled, dueDate: Day | null): Wording => ({
    kind: "assignment",
    topic: "program",
    topicId: id,
    title: `New due date: ${title}`,
    body: dueDate
      ? `"${title}" is now due on ${formatDay(dueDate)}.`
      : `"${title}" no longer has a due date.`,
  }),
  reopened: (title: string): Wording => ({
    kind: "assignment",
    title: `New material: ${title}`,
    body: `"${title}" has new material for you to complete.`,
  }),
  meeting(change: keyof typeof MEETING_TITLES, meeting: Meeting, timeZone: string): Wording {
    const { title, startAt, durationMin, joinUrl } = meeting
    const start = formatDateTime(startAt, timeZone)
    return {
      kind: "meeting",
      topic: "meeting",
      topicId: meeting.id,
      staleAt: afterMinutes(new Date(startAt), durationMin).toISOString(),
      title: `${MEETING_TITLES[change]}: ${title}`,
      body:
        change === "cancelled"
          ? `"${title}" on ${start} is cancelled. You need not attend.`
          : `"${title}" is on ${start}, for ${durationMin} min.\nJoin at ${joinUrl}`,
    }
  },
  task: (
    { id, title, dueDate }: Pick<Task, "id" | "title" | "dueDate">,
    qty: number | null,
  ): Wording => ({
    kind: "assignment",
    topic: "task",
    topicId: id,
    title: `Task: ${title}`,
    body: `You have been given "${title}".${qty ? ` Your share is ${qty}.` : ""}${due(dueDate)}`,
  }),
  target: (change: "New" | "Changed", id: string, terms: TargetFields): Wording => ({
    kind: "assignment",
    topic: "target",
    topicId: id,
    title: `${change} target: ${terms.product}`,
    body: `Your goal is ${formatQuantity(terms.goalValue, terms.unit)}, from ${formatDay(terms.periodStart)} to ${formatDay(terms.periodEnd)}.`,
  }),
  resultApproved: (product: string, achieved: string): Wording => ({
    kind: "decision",
    title: `Approved: ${product}`,
    body: `Your result of ${achieved} was approved.`,
  }),
  resultReturned: (targetId: string, product: string, note: string): Wording => ({
    kind: "decision",
    topic: "returned_result",
    topicId: targetId,
    title: `Returned: ${product}`,
    body: `Your result was returned: ${note}\nYou can submit again.`,
  }),
  unfinished({ id, title }: Titled, dueDate: Day | null, today: Day): Wording {
    const overdue = dueDate && dueDate < today
    return {
      kind: "reminder",
      topic: "program",
      topicId: id,
      title: `${overdue ? "Overdue" : "Reminder"}: ${title}`,
      body: overdue
        ? `"${title}" was due on ${formatDay(dueDate)}. Please finish it.`
        : `You have not finished "${title}".${due(dueDate)}`,
    }
  },
}
