import {
  isLocked,
  nextModule,
  type Assignment,
  type Lesson,
  type OwnAssignment,
  type Page,
} from "@field-agency/core"

import { dayIn, formatDay, type RequestContext } from "#platform"
import { readOwnProfile } from "../areas/companion/profile"
import { html, type Content, type Html } from "../platform/http/html"
import { agentPage, PROGRAMS } from "./layout"
import { bar, icon, mainLink, note, state } from "./parts"

export const programPath = (id: string): string => `${PROGRAMS}/${id}`
export const lessonPath = (id: string, moduleId: string): string =>
  `${programPath(id)}/modules/${moduleId}`

function statusLine(
  ctx: RequestContext,
  { status, completedAt, dueDate, overdue }: Assignment,
): Html {
  if (completedAt)
    return state(
      "done",
      `Completed on ${formatDay(dayIn(ctx.agency.timeZone, new Date(completedAt)))}`,
    )
  if (!dueDate) return state("open", status === "assigned" ? "Not started" : "In progress")
  const day = formatDay(dueDate)
  return overdue ? state("alert", `Overdue · was due ${day}`) : state("waiting", `Due ${day}`)
}

/** Unfinished programs first, the soonest due at the top. */
const urgency = ({ status, dueDate }: Assignment): string =>
  status === "completed" ? "z" : (dueDate ?? "y")

export async function programsPage(
  ctx: RequestContext,
  { items, nextCursor }: Page<Assignment>,
): Promise<Html> {
  // An approved agent lands here, so the decision is shown until they have begun.
  const isNew = items.every(({ status }) => status === "assigned")
  const approved = isNew && (await readOwnProfile(ctx)).status === "active"
  const left = items.filter(({ status }) => status !== "completed").length
  const title = left
    ? `${left} ${left === 1 ? "program" : "programs"} to finish`
    : items.length
      ? "You are up to date"
      : "No programs yet"
  const rows = items
    .toSorted((one, other) => urgency(one).localeCompare(urgency(other)))
    .map(
      (one) =>
        html`<li>
          <a class="row" href="${programPath(one.id)}">
            <div><b>${one.programTitle}</b>${statusLine(ctx, one)}${bar(one.percent)}</div>
            <b>${one.percent}%</b></a
          >
        </li>`,
    )
  return agentPage(ctx, {
    title: "Programs",
    place: PROGRAMS,
    content: html`${approved && note("done", `You are approved. Welcome to ${ctx.agency.name}.`)}
      <h1>${title}</h1>
      ${
        rows.length
          ? html`<ul class="rows">
              ${rows}
            </ul>`
          : html`<p>When your manager assigns you training, it will show here.</p>`
      }
      ${nextCursor && html`<a class="button" href="${PROGRAMS}?cursor=${encodeURIComponent(nextCursor)}">Later programs</a>`}`,
  })
}

function lessonRow(assignment: OwnAssignment, lesson: Lesson, at: number): Html {
  const done = assignment.completedModuleIds.includes(lesson.id)
  const locked = isLocked(assignment, assignment.completedModuleIds, lesson.id)
  const facts = [`Module ${at + 1}`, lesson.quiz && "quiz", done && "done", locked && "locked"]
  const text = html`<div>${lesson.title}<small>${facts.filter(Boolean).join(" · ")}</small></div>`
  return locked
    ? html`<li><div class="row">${icon("locked")}${text}</div></li>`
    : html`<li>
        <a class="row" href="${lessonPath(assignment.id, lesson.id)}"
          >${icon(done ? "done" : "open")}${text}${icon("onward")}</a
        >
      </li>`
}

export function programPage(ctx: RequestContext, assignment: OwnAssignment, banner: Content): Html {
  const { id, programTitle, modules, completedModuleIds, percent } = assignment
  const next = nextModule(modules, completedModuleIds)
  return agentPage(ctx, {
    title: programTitle,
    place: {
      back: PROGRAMS,
      heading: assignment.programType === "induction" ? "Induction" : "Training",
    },
    content: html`${banner}
      <div>
        <h1>${programTitle}</h1>
        ${statusLine(ctx, assignment)}
      </div>
      <div>
        <b class="figure">${percent}%</b>
        <small
          >${completedModuleIds.length} of ${modules.length}
          done${assignment.sequential && ", taken in order"}</small
        >
        ${bar(percent)}
      </div>
      <ol class="rows">
        ${modules.map((lesson, at) => lessonRow(assignment, lesson, at))}
      </ol>`,
    action: next
      ? mainLink(lessonPath(id, next.id), completedModuleIds.length ? "Continue" : "Start")
      : mainLink(PROGRAMS, "Back to your programs"),
  })
}
