import { sql } from "kysely"

import { actorIsActive } from "../../shared/agent-filters"
import { messagePage, TO_DO } from "./layout"
import type { PageHandler } from "./page-router"
import { mainLink } from "./parts"

/** Wraps a page that opens only once the agent is approved. */
export const activeOnly =
  (page: PageHandler): PageHandler =>
  async (ctx, call) => {
    if (await ctx.run(sql`select where ${actorIsActive(ctx)}`)) return page(ctx, call)
    const { errors, layout } = ctx.words
    call.reply.code(403)
    return messagePage(ctx, {
      icon: "locked",
      ...errors.notYet,
      action: mainLink(TO_DO, layout.toNext),
    })
  }
