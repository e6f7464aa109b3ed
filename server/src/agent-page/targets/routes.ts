import { Problem, TargetSubmission, type TargetAssignment } from "@field-agency/core"

import { submitTarget } from "../../areas/targets/actions"
import { listTargetAssignments } from "../../areas/targets/queries"
import { TARGETS } from "../common/layout"
import { linkRow, listPage, pageAsked } from "../common/list"
import { readNumber } from "../common/number-field"
import { refusalOf, type AgentPageRequest, type PageRouter } from "../common/page-router"
import { readForm } from "../common/read-form"
import type { PageContext } from "../common/reader"
import { TranslatedProblem } from "../common/refusals"
import { targetLink, targetPage, targetPath } from "./pages"

async function ownTarget(
  ctx: PageContext,
  { params }: AgentPageRequest,
): Promise<TargetAssignment> {
  const own = { targetId: params.id, agentId: ctx.actor.id, limit: 1 }
  const [target] = (await listTargetAssignments(ctx, own)).items
  if (!target) throw new Problem("not_found")
  return target
}

export function serveTargets(pages: PageRouter): void {
  pages.forAgent("GET", TARGETS, ({ read, query }) =>
    read(async (ctx) =>
      listPage(ctx, {
        path: TARGETS,
        texts: ctx.words.targets,
        emptyIcon: "flag",
        page: await listTargetAssignments(ctx, { ...pageAsked(query), agentId: ctx.actor.id }),
        row: (target) => linkRow(targetLink(ctx, target)),
      }),
    ),
  )

  pages.forAgent("GET", targetPath(":id"), (call) =>
    call.read(async (ctx) => targetPage(ctx, await ownTarget(ctx, call))),
  )

  pages.forAgent("POST", targetPath(":id"), async (call) => {
    const [form] = await readForm(call)
    const { value: typed = "", fileKey, error: fileError } = form ?? {}
    const { targets } = call.words
    try {
      if (fileError) throw fileError
      const achievedValue = readNumber(typed)
      if (!TargetSubmission.safeParse({ achievedValue }).success)
        throw new TranslatedProblem("invalid", targets.notANumber)
      await call.write(async (ctx) => {
        const { id, status, evidenceKey } = await ownTarget(ctx, call)
        if (status === "approved")
          throw new TranslatedProblem("wrong_state", targets.alreadyApproved)
        await submitTarget(ctx, id, { achievedValue, evidenceKey: fileKey ?? evidenceKey })
      })
      return targetPath(call.params.id!)
    } catch (error) {
      const { message: cause } = refusalOf(error, call)
      const message = fileKey ? `${cause} ${targets.chooseAgain}` : cause
      return call.read(async (ctx) =>
        targetPage(ctx, await ownTarget(ctx, call), { typed, message }),
      )
    }
  })
}
