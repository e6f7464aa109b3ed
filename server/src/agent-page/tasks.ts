import { Problem, ShareProgress, type AgentTask } from "@field-agency/core"

import { reportProgress } from "../areas/tasks/actions"
import { listAgentTasks } from "../areas/tasks/queries"
import { html, type Content, type Html } from "../platform/http/html"
import { actionOf, agentPage, TASKS, TO_DO } from "./common/layout"
import { linkRow, listPage, pageAsked, type Link } from "./common/list"
import { numberField, readNumber, type Refused } from "./common/number-field"
import { refusalOf, type AgentPageRequest, type PageRouter } from "./common/page-router"
import { announcement, bar, figure, hiddenField, mainForm, mainLink, state } from "./common/parts"
import type { PageContext } from "./common/reader"
import { TranslatedProblem } from "./common/refusals"

/** By the task's own id, so that one address serves all who share it. */
const taskPath = (taskId: string): string => `${TASKS}/${taskId}`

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

function taskPage(ctx: PageContext, task: AgentTask, refused?: Refused): Html {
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

async function ownShare(ctx: PageContext, { params }: AgentPageRequest): Promise<AgentTask> {
  const [share] = (await listAgentTasks(ctx, ctx.actor.id, { taskId: params.id, limit: 1 })).items
  if (!share) throw new Problem("not_found")
  return share
}

function readProgress({ form, words }: AgentPageRequest, { qty }: AgentTask): ShareProgress {
  const { data } = ShareProgress.safeParse(
    qty ? { doneQty: readNumber(form.get("value") ?? "") } : { status: form.get("status") },
  )
  if (data && (data.doneQty ?? 0) <= (qty ?? 0)) return data
  throw new TranslatedProblem(
    "invalid",
    qty ? words.tasks.notInRange(words.number(qty)) : words.tasks.changed,
  )
}

export function serveTasks(pages: PageRouter): void {
  pages.show(TASKS, async (ctx, { query }) =>
    listPage(ctx, {
      path: TASKS,
      texts: ctx.words.tasks,
      emptyIcon: "done",
      page: await listAgentTasks(ctx, ctx.actor.id, pageAsked(query)),
      row: (task) => linkRow(taskLink(ctx, task)),
    }),
  )

  pages.show(taskPath(":id"), async (ctx, call) => taskPage(ctx, await ownShare(ctx, call)))

  pages.forAgent("POST", taskPath(":id"), async (call) => {
    try {
      await call.write(async (ctx) => {
        const share = await ownShare(ctx, call)
        await reportProgress(ctx, share.id, readProgress(call, share))
      })
      return taskPath(call.params.id!)
    } catch (error) {
      const refused = {
        typed: call.form.get("value") ?? "",
        message: refusalOf(error, call).message,
      }
      return call.read(async (ctx) => taskPage(ctx, await ownShare(ctx, call), refused))
    }
  })
}
