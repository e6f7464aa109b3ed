import { PERIODS, type Day, type Meeting, type Task } from "@field-agency/core"

import { spellDay, spellMoment } from "../system/time"

type NoticeKind =
  "sign_in" | "membership" | "invitation" | "decision" | "assignment" | "reminder" | "meeting"

/** What a notice says. It never holds a sign-in link: that is minted when the notice is mailed. */
export interface Wording {
  kind: NoticeKind
  title: string
  body: string
}

const due = (dueDate: Day | null): string => (dueDate ? ` It is due on ${spellDay(dueDate)}.` : "")

const MEETING_NEWS = { new: "Meeting", changed: "Meeting changed", cancelled: "Meeting cancelled" }

export const wording = {
  signIn: (): Wording => ({
    kind: "sign_in",
    title: "Your sign-in link",
    body: `Use this link to sign in, or to choose a new password.\nIt works once, for ${PERIODS.signInLinkMinutes} minutes.\nIf you did not ask for it, ignore this message.`,
  }),
  confirmation: (): Wording => ({
    kind: "sign_in",
    title: "Confirm your e-mail address",
    body: `Open this link on the device where you registered, so that your agency can send e-mail.\nIt works once, for ${PERIODS.signInLinkMinutes} minutes.\nIf you did not register, ignore this message.`,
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
  documentsWanted: (agency: string): Wording => ({
    kind: "reminder",
    title: "Your documents are still needed",
    body: `${agency} is waiting for your documents. Add them and submit.`,
  }),
  sentBack: (label: string, reason: string): Wording => ({
    kind: "decision",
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
    title: "Your application was not approved",
    body: `${agency} gave this reason: ${reason}\nYou can submit again.`,
  }),
  expiring: (label: string, expiresOn: Day, today: Day): Wording => ({
    kind: "reminder",
    title: `Please renew ${label}`,
    body: `${label} ${expiresOn < today ? "expired" : "expires"} on ${spellDay(expiresOn)}. Send the new one.`,
  }),
  assigned: (title: string, dueDate: Day | null): Wording => ({
    kind: "assignment",
    title: `New program: ${title}`,
    body: `You have been assigned "${title}".${due(dueDate)}`,
  }),
  rescheduled: (title: string, dueDate: Day | null): Wording => ({
    kind: "assignment",
    title: `New due date: ${title}`,
    body: dueDate
      ? `"${title}" is now due on ${spellDay(dueDate)}.`
      : `"${title}" no longer has a due date.`,
  }),
  reopened: (title: string): Wording => ({
    kind: "assignment",
    title: `New material: ${title}`,
    body: `"${title}" has new material for you to complete.`,
  }),
  meeting(news: keyof typeof MEETING_NEWS, meeting: Meeting, timeZone: string): Wording {
    const { title, startAt, durationMin, joinUrl } = meeting
    const start = spellMoment(startAt, timeZone)
    return {
      kind: "meeting",
      title: `${MEETING_NEWS[news]}: ${title}`,
      body:
        news === "cancelled"
          ? `"${title}" on ${start} is cancelled. You need not attend.`
          : `"${title}" is on ${start}, for ${durationMin} min.\nJoin at ${joinUrl}`,
    }
  },
  task: ({ title, dueDate }: Pick<Task, "title" | "dueDate">, qty: number | null): Wording => ({
    kind: "assignment",
    title: `Task: ${title}`,
    body: `You have been given "${title}".${qty ? ` Your share is ${qty}.` : ""}${due(dueDate)}`,
  }),
  unfinished: (title: string, dueDate: Day | null, today: Day): Wording =>
    dueDate && dueDate < today
      ? {
          kind: "reminder",
          title: `Overdue: ${title}`,
          body: `"${title}" was due on ${spellDay(dueDate)}. Please finish it.`,
        }
      : {
          kind: "reminder",
          title: `Reminder: ${title}`,
          body: `You have not finished "${title}".${due(dueDate)}`,
        },
}
