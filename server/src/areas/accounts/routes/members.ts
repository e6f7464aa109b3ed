import { api, Problem } from "@field-agency/core"

import { NEXT_VERSION } from "../../../platform/database/fragments"
import { selectPage } from "../../../platform/database/paging"
import { db } from "../../../platform/database/query-builder"
import {
  lockRecord,
  requireRow,
  deleteRecord,
  takeAdvisoryLock,
} from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"
import { inviteMember, requireAnOwner } from "../actions/members"
import { MEMBER_COLUMNS, MEMBERS } from "../queries"

export function serveMembers(router: Router): void {
  router.serve(api.members.list, (ctx, { query }) =>
    selectPage(ctx, MEMBERS, query, { order: ["name", "id"] }),
  )

  router.serve(api.members.get, (ctx, { params: { id } }) =>
    requireRow(ctx, "members", id, MEMBERS.where("id", "=", id)),
  )

  router.serve(api.members.create, async (ctx, { body: { name, email } }) => {
    // Refused, not deferred: it would let in a stranger's friend once the address's real owner confirms.
    const { confirmed } = await ctx.one(db.selectFrom("agencies").select("confirmed"))
    if (router.services.policy.confirmsAddresses && !confirmed) throw new Problem("unconfirmed")
    return inviteMember(ctx, name, email)
  })

  router.serve(api.members.update, async (ctx, { params: { id }, body: { role, version } }) => {
    await takeAdvisoryLock(ctx, "members")
    await lockRecord(ctx, "members", id, version)
    const update = db.updateTable("members").set({ role, version: NEXT_VERSION })
    const member = await ctx.one(update.where("id", "=", id).returning(MEMBER_COLUMNS))
    await requireAnOwner(ctx)
    ctx.publish({ type: "agency.changed" })
    return member
  })

  router.serve(api.members.remove, async (ctx, { params: { id }, query }) => {
    await takeAdvisoryLock(ctx, "members")
    // A trigger ends their tokens, and any link or unsent invitation that would let them join.
    await deleteRecord(ctx, "members", id, query.version)
    await requireAnOwner(ctx)
    ctx.afterCommit(({ live }) => live.recheck(id))
    ctx.publish({ type: "agency.changed" })
  })
}
