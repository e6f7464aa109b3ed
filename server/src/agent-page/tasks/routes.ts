import { Problem, ShareProgress, type AgentTask } from "@field-agency/core"

import { reportProgress } from "../../areas/tasks/actions"
import { listAgentTasks } from "../../areas/tasks/queries"
import { TASKS } from "../common/layout"
import { linkRow, listPage, pageAsked } from "../common/list"
import { readNumber } from "../common/number-field"
import { refusalOf, type AgentPageRequest, type PageRouter } from "../common/page-router"
import type { PageContext } from "../common/reader"
import { TranslatedProblem } from "../common/refusals"
import { taskLink, taskPage, taskPath } from "./pages"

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
  pages.forAgent("GET", TASKS, ({ read, query }) =>
    read(async (ctx) =>
      listPage(ctx, {
        path: TASKS,
        texts: ctx.words.tasks,
        emptyIcon: "done",
        page: await listAgentTasks(ctx, ctx.actor.id, pageAsked(query)),
        row: (task) => linkRow(taskLink(ctx, task)),
      }),
    ),
  )

  pages.forAgent("GET", taskPath(":id"), (call) =>
    call.read(async (ctx) => taskPage(ctx, await ownShare(ctx, call))),
  )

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
