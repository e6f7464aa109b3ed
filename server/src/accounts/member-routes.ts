import { api, Problem, type Colleague } from "@field-agency/core"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { edited } from "../database/fragments"
import { pageOfRows } from "../database/paging"
import { hold, need, remove, takeTurn } from "../database/records"
import type { Router } from "../http/router"
import { notifyAddress } from "../notices/outbox"
import { wording } from "../notices/wording"

const COLUMNS = sql`id, id as uid, agency_id as "agencyId", role, name, email, joined_at as "joinedAt",
  invite_state as "invitationState", version`

async function keepAnOwner(act: Act): Promise<void> {
  if (await act.run(sql`select from members where role = 'owner' and joined_at is not null`)) return
  throw new Problem("wrong_state", "An agency needs an owner. Make someone else an owner first.")
}

export function serveMembers(router: Router): void {
  router.serve(api.members.list, (act, { query }) =>
    pageOfRows<Colleague>(
      act,
      { columns: COLUMNS, from: sql`members`, order: ["name", "id"] },
      query,
    ),
  )

  router.serve(api.members.get, (act, { params: { id } }) =>
    need<Colleague>(act, "members", id, sql`select ${COLUMNS} from members where id = ${id}`),
  )

  router.serve(api.members.create, async (act, { body: { name, email } }) => {
    // Held like other mail, it would let in a stranger's friend once the address's real owner confirms.
    const { confirmed } = await act.one<{ confirmed: boolean }>(sql`select confirmed from agencies`)
    if (router.services.policy.confirmsAddresses && !confirmed) throw new Problem("unconfirmed")
    // Inviting again someone who has not yet joined sends them a new link.
    const invited = await act.find<Colleague>(sql`
      insert into members (id, role, name, email, invite_state)
      values (account_to_invite(${email}, ${name}), 'manager', ${name}, ${email}, 'queued')
      on conflict (agency_id, id) do update set name = excluded.name, invite_state = 'queued', mail_failure = null
        where members.joined_at is null
      returning ${COLUMNS}`)
    if (!invited) throw Problem.onField("email", "That person is already a member.", "duplicate")
    await act.run(sql`delete from notices where email = ${email} and due_at is not null`)
    await notifyAddress(act, act.now, email, wording.membership(act.agency.name, act.actor.name))
    act.afterCommit(({ wake }) => wake("notices"))
    act.announce({ type: "agency.changed" })
    return invited
  })

  router.serve(api.members.update, async (act, { params: { id }, body: { role, version } }) => {
    await takeTurn(act, "members")
    await hold(act, "members", id, version)
    const member = await act.one<Colleague>(
      sql`update members set ${edited({ role })} where id = ${id} returning ${COLUMNS}`,
    )
    await keepAnOwner(act)
    act.announce({ type: "agency.changed" })
    return member
  })

  router.serve(api.members.remove, async (act, { params: { id }, query }) => {
    await takeTurn(act, "members")
    // A trigger ends their tokens, and any link or unsent invitation that would let them join.
    await remove(act, "members", id, query.version)
    await keepAnOwner(act)
    act.afterCommit(({ live }) => live.recheck(id))
    act.announce({ type: "agency.changed" })
  })
}
