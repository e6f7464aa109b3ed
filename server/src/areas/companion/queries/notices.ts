import type { Notice, Page, PageQuery } from "@field-agency/core"

import { db, selectPage } from "#database"
import type { RequestContext } from "#platform"

const NOTICES = db.selectFrom("notices").select(["id", "title", "body", "createdAt as at"])

export function listOwnNotices(ctx: RequestContext, page: PageQuery): Promise<Page<Notice>> {
  const own = NOTICES.where("agentId", "=", ctx.actor.id)
  return selectPage(ctx, own, page, { order: ["position"], descending: true })
}
