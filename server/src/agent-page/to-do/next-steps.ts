import { addDays, LIMITS, type OwnProfile } from "@field-agency/core"

import { dayIn } from "#platform"
import { listOwnMeetings } from "../../areas/meetings/queries"
import { listAssignments } from "../../areas/programs/queries/assignments"
import { listTargetAssignments } from "../../areas/targets/queries"
import { listAgentTasks } from "../../areas/tasks/queries"
import { DOCUMENTS } from "../common/layout"
import type { Link } from "../common/list"
import type { PageContext } from "../common/reader"
import { hasSomethingToSend, statusMessage } from "../documents/page"
import { meetingLink } from "../meetings"
import { isToDo, programPath, statusLine } from "../programs/pages"
import { targetLink } from "../targets"
import { taskLink } from "../tasks"

/** A result is often reported after its period, so a target is offered for this long afterwards. */
const LATE_RESULT_DAYS = 30

/** Steps sort as text, by their day or by one of these, which come before and after every day. */
const [DOCUMENTS_FIRST, MEETING_TODAY, INDUCTION, SENT_BACK, UNDATED] = ["0", "00", "01", "02", "z"]

export interface Step extends Link {
  kind: "documents" | "program" | "target" | "task" | "meeting"
  order: string
}

/** All that waits for the agent, the most pressing first. */
export async function listNextSteps(ctx: PageContext, profile: OwnProfile): Promise<Step[]> {
  const { words, today } = ctx
  const agentId = ctx.actor.id
  const limit = LIMITS.largestPage
  const [meetings, programs, targets, tasks] = [
    await listOwnMeetings(ctx, { limit, when: "upcoming", status: "scheduled" }),
    await listAssignments(ctx, { limit, agentId }),
    await listTargetAssignments(ctx, { limit, agentId, status: "assigned", to: today }),
    await listAgentTasks(ctx, agentId, { limit, unfinished: true }),
  ]
  const steps: Step[] = []

  if (hasSomethingToSend(profile)) {
    const title =
      profile.status === "active" ? words.toDo.documents : statusMessage(words, profile).title
    steps.push({
      kind: "documents",
      order: DOCUMENTS_FIRST,
      href: DOCUMENTS,
      title,
      detail: words.layout.documents,
    })
  }
  // They keep what was assigned, in case they are approved after all, but it is not theirs to do.
  if (profile.status === "rejected") return steps

  for (const meeting of meetings.items) {
    const day = dayIn(ctx.agency.timeZone, meeting.startAt)
    steps.push({
      kind: "meeting",
      order: day <= today ? MEETING_TODAY : day,
      ...meetingLink(ctx, meeting),
    })
  }
  for (const one of programs.items.filter(isToDo))
    steps.push({
      kind: "program",
      order: one.programType === "induction" ? INDUCTION : (one.dueDate ?? UNDATED),
      href: programPath(one.id),
      title: one.programTitle,
      detail: `${words.programs.type[one.programType]} · ${one.percent}%`,
      state: statusLine(ctx, one),
    })
  for (const target of targets.items) {
    const { reviewNote, periodEnd } = target
    if (reviewNote || periodEnd >= addDays(today, -LATE_RESULT_DAYS))
      steps.push({
        kind: "target",
        order: reviewNote ? SENT_BACK : periodEnd,
        ...targetLink(ctx, target),
      })
  }
  for (const task of tasks.items)
    steps.push({ kind: "task", order: task.dueDate ?? UNDATED, ...taskLink(ctx, task) })

  return steps.sort((one, other) => one.order.localeCompare(other.order))
}
