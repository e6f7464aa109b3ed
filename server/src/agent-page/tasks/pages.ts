import type { AgentTask } from "@field-agency/core"

import { html, type Content, type Html } from "../../platform/http/html"
import { actionOf, agentPage, TASKS, TO_DO } from "../common/layout"
import type { Link } from "../common/list"
import { numberField, type Refused } from "../common/number-field"
import { announcement, bar, figure, hiddenField, mainForm, mainLink, state } from "../common/parts"
import type { PageContext } from "../common/reader"

/** By the task's own id, so that one address serves all who share it. */
export const taskPath = (taskId: string): string => `${TASKS}/${taskId}`

function taskState({ words }: PageContext, { status, dueDate, overdue }: AgentTask): Html {
  const { programs } = words
  if (status === "done") return state("done", words.tasks.done)
  const begun = programs.status[status === "open" ? "notStarted" : "inProgress"]
  if (!dueDate) return state("open", begun)
  return overdue
    ? state("alert", programs.overdue(words.day(dueDate)))
    : state("waiting", `${begun} · ${programs.due(words.day(dueDate))}`)
}

export function taskLink(ctx: PageContext, task: AgentTask): Link {
  const { tasks, number } = ctx.words
  const { taskId, title, qty, doneQty } = task
  return {
    href: taskPath(taskId),
    title,
    detail: qty ? tasks.progress(number(doneQty), number(qty)) : tasks.one,
    state: taskState(ctx, task),
  }
}

interface Controls {
  controls: Content
  action: Html
}

const otherForm = (action: string, label: string, field: Html): Html =>
  html`<form method="post" action="${action}">
    ${field}<button class="button">${label}</button>
  </form>`

function byCount(ctx: PageContext, task: AgentTask, qty: number, refused?: Refused): Controls {
  const { tasks, number, entry, layout } = ctx.words
  const { doneQty } = task
  const action = actionOf(ctx, taskPath(task.taskId))
  const isDone = task.status === "done"
  const save = html`<button class="button ${!isDone && "main"}" form="progress">
    ${entry.save}
  </button>`
  return {
    controls: html`${figure(number(doneQty), tasks.ofShare(number(qty)), bar((100 * doneQty) / qty))}
      <form id="progress" class="stack" method="post" action="${action}">
        ${numberField({ label: tasks.soFar, keypad: "numeric", value: doneQty || null, refused })}
      </form>
      ${
        // It posts the number that was on show, so a share that has since grown stays unfinished.
        isDone
          ? save
          : otherForm(action, tasks.allDone(number(qty)), hiddenField("value", String(qty)))
      }`,
    action: isDone ? mainLink(TO_DO, layout.toNext) : save,
  }
}

function byStatus(ctx: PageContext, { taskId, status }: AgentTask, refused?: Refused): Controls {
  const { tasks, layout } = ctx.words
  const action = actionOf(ctx, taskPath(taskId))
  const other = {
    open: otherForm(action, tasks.started, hiddenField("status", "in_progress")),
    in_progress: otherForm(action, tasks.notStarted, hiddenField("status", "open")),
    done: otherForm(action, tasks.notDone, hiddenField("status", "in_progress")),
  }
  return {
    controls: [refused && announcement("alert", refused.message), other[status]],
    action:
      status === "done"
        ? mainLink(TO_DO, layout.toNext)
        : mainForm(action, tasks.markDone, hiddenField("status", "done")),
  }
}

export function taskPage(ctx: PageContext, task: AgentTask, refused?: Refused): Html {
  const { title, description, qty } = task
  const { controls, action } = qty ? byCount(ctx, task, qty, refused) : byStatus(ctx, task, refused)
  return agentPage(ctx, {
    title,
    place: { back: TASKS, heading: ctx.words.tasks.one },
    content: html`<div>
        <h1 dir="auto">${title}</h1>
        ${taskState(ctx, task)}
      </div>
      ${description && html`<article class="typed" dir="auto">${description}</article>`} ${controls}`,
    action,
  })
}
