import {
  isLocked,
  nextModule,
  type Assignment,
  type Lesson,
  type OwnAssignment,
  type Page,
} from "@field-agency/core"

import { dayIn } from "#platform"
import type { Words } from "#words"
import { html, type Content, type Html } from "../../platform/http/html"
import { agentPage, PROGRAMS } from "../common/layout"
import { moreLink, rows } from "../common/list"
import { bar, figure, icon, mainLink, state } from "../common/parts"
import type { PageContext } from "../common/reader"

export const programPath = (id: string): string => `${PROGRAMS}/${id}`
export const certificatePath = (id: string): string => `${programPath(id)}/certificate`
export const lessonPath = (id: string, moduleId: string): string =>
  `${programPath(id)}/modules/${moduleId}`

export function statusLine(
  ctx: PageContext,
  { status, completedAt, dueDate, overdue, programArchived }: Assignment,
): Html {
  const { words } = ctx
  if (completedAt)
    return state(
      "done",
      words.programs.completedOn(words.day(dayIn(ctx.agency.timeZone, completedAt))),
    )
  if (programArchived) return state("open", words.programs.notRequired)
  if (!dueDate)
    return state("open", words.programs.status[status === "assigned" ? "notStarted" : "inProgress"])
  const day = words.day(dueDate)
  return overdue
    ? state("alert", words.programs.overdue(day))
    : state("waiting", words.programs.due(day))
}

export const isToDo = ({ status, programArchived }: Assignment): boolean =>
  status !== "completed" && !programArchived

/** Programs to finish first, the soonest due at the top. */
const urgency = (one: Assignment): string => (isToDo(one) ? (one.dueDate ?? "y") : "z")

export function programsPage(ctx: PageContext, { items, nextCursor }: Page<Assignment>): Html {
  const { words } = ctx
  const left = items.filter(isToDo).length
  const title = left
    ? words.programs.toFinish(left)
    : items.length
      ? words.programs.allFinished
      : words.programs.none
  const links = items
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
    title: words.layout.programs,
    place: PROGRAMS,
    content: html`<h1>${title}</h1>
      ${rows(links) || html`<p>${words.programs.noneAdvice}</p>`}
      ${moreLink(PROGRAMS, words.programs.later, nextCursor)}`,
  })
}

function lessonRow(words: Words, assignment: OwnAssignment, lesson: Lesson, at: number): Html {
  const done = assignment.completedModuleIds.includes(lesson.id)
  const locked = isLocked(assignment, assignment.completedModuleIds, lesson.id)
  const is = words.programs.facts
  const facts = [
    words.programs.module(at + 1),
    lesson.quiz && is.quiz,
    done && is.done,
    locked && is.locked,
  ]
  const text = html`<div>${lesson.title}<small>${facts.filter(Boolean).join(" · ")}</small></div>`
  return locked
    ? html`<li><div class="row">${icon("locked")}${text}</div></li>`
    : html`<li>
        <a class="row" href="${lessonPath(assignment.id, lesson.id)}"
          >${icon(done ? "done" : "open")}${text}${icon("onward")}</a
        >
      </li>`
}

export function programPage(ctx: PageContext, assignment: OwnAssignment, banner: Content): Html {
  const { words } = ctx
  const { id, programTitle, modules, completedModuleIds, percent } = assignment
  const next = isToDo(assignment) && nextModule(modules, completedModuleIds)
  const progress = words.programs.progress(
    completedModuleIds.length,
    modules.length,
    assignment.sequential,
  )
  return agentPage(ctx, {
    title: programTitle,
    place: {
      back: PROGRAMS,
      heading: words.programs.type[assignment.programType],
    },
    content: html`${banner}
      <div>
        <h1>${programTitle}</h1>
        ${statusLine(ctx, assignment)}
      </div>
      ${figure(`${percent}%`, progress, bar(percent))}
      ${
        assignment.certifiedAt &&
        html`<a class="card" href="${certificatePath(id)}"
          >${icon("ribbon")}
          <div>${words.certificate.open}</div>
          ${icon("onward")}</a
        >`
      }
      <ol class="rows">
        ${modules.map((lesson, at) => lessonRow(words, assignment, lesson, at))}
      </ol>`,
    action: next
      ? mainLink(
          lessonPath(id, next.id),
          words.programs[completedModuleIds.length ? "continue" : "start"],
        )
      : mainLink(PROGRAMS, words.programs.backToList),
  })
}
