import { api, Problem, type Colleague } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { edited } from "../../../platform/database/fragments"
import { pageOfRows } from "../../../platform/database/paging"
import {
  lockRecord,
  requireRow,
  deleteRecord,
  takeAdvisoryLock,
} from "../../../platform/database/records"
import type { Router } from "../../../platform/http/router"
import { notifyAddress } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"

const COLUMNS = sql`id, id as uid, agency_id as "agencyId", role, name, email, joined_at as "joinedAt",
  invite_state as "invitationState", version`

async function keepAnOwner(ctx: RequestContext): Promise<void> {
  if (await ctx.run(sql`select from members where role = 'owner' and joined_at is not null`)) return
  throw new Problem("wrong_state", "An agency needs an owner. Make someone else an owner first.")
}

export function serveMembers(router: Router): void {
  router.serve(api.members.list, (ctx, { query }) =>
    pageOfRows<Colleague>(
      ctx,
      { columns: COLUMNS, from: sql`members`, order: ["name", "id"] },
      query,
    ),
  )

  router.serve(api.members.get, (ctx, { params: { id } }) =>
    requireRow<Colleague>(ctx, "members", id, sql`select ${COLUMNS} from members where id = ${id}`),
  )

  router.serve(api.members.create, async (ctx, { body: { name, email } }) => {
    // Held like other mail, it would let in a stranger's friend once the address's real owner confirms.
    const { confirmed } = await ctx.one<{ confirmed: boolean }>(sql`select confirmed from agencies`)
    if (router.services.policy.confirmsAddresses && !confirmed) throw new Problem("unconfirmed")
    // Inviting again someone who has not yet joined sends them a new link.
    const invited = await ctx.find<Colleague>(sql`
      insert into members (id, role, name, email, invite_state)
      values (account_to_invite(${email}, ${name}), 'manager', ${name}, ${email}, 'queued')
      on conflict (agency_id, id) do update set name = excluded.name, invite_state = 'queued', mail_failure = null
        where members.joined_at is null
      returning ${COLUMNS}`)
    if (!invited) throw Problem.onField("email", "That person is already a member.", "duplicate")
    await ctx.run(sql`delete from notices where email = ${email} and due_at is not null`)
    await notifyAddress(ctx, ctx.now, email, wording.membership(ctx.agency.name, ctx.actor.name))
    ctx.afterCommit(({ wake }) => wake("notices"))
    ctx.publish({ type: "agency.changed" })
    return invited
  })

  router.serve(api.members.update, async (ctx, { params: { id }, body: { role, version } }) => {
    await takeAdvisoryLock(ctx, "members")
    await lockRecord(ctx, "members", id, version)
    const member = await ctx.one<Colleague>(
      sql`update members set ${edited({ role })} where id = ${id} returning ${COLUMNS}`,
    )
    await keepAnOwner(ctx)
    ctx.publish({ type: "agency.changed" })
    return member
  })

  router.serve(api.members.remove, async (ctx, { params: { id }, query }) => {
    await takeAdvisoryLock(ctx, "members")
    // A trigger ends their tokens, and any link or unsent invitation that would let them join.
    await deleteRecord(ctx, "members", id, query.version)
    await keepAnOwner(ctx)
    ctx.afterCommit(({ live }) => live.recheck(id))
    ctx.publish({ type: "agency.changed" })
  })
}
