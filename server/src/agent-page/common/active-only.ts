import { sql } from "kysely"

import type { Html } from "../../platform/http/html"
import { actorIsActive } from "../../shared/agent-filters"
import { messagePage, TO_DO } from "./layout"
import type { AgentPageRequest, PageResult } from "./page-router"
import { mainLink } from "./parts"
import type { PageContext } from "./reader"

function notYetPage(ctx: PageContext): Html {
  const { errors, layout } = ctx.words
  return messagePage(ctx, {
    icon: "locked",
    ...errors.notYet,
    action: mainLink(TO_DO, layout.toNext),
  })
}

/** Makes the handler of a page that opens only once the agent is approved. */
export const activeOnly =
  (
    mode: "read" | "write",
    show: (ctx: PageContext, call: AgentPageRequest) => Promise<PageResult>,
  ) =>
  (call: AgentPageRequest): Promise<PageResult> =>
    call[mode](async (ctx) => {
      if (await ctx.run(sql`select where ${actorIsActive(ctx)}`)) return show(ctx, call)
      call.reply.code(403)
      return notYetPage(ctx)
    })
