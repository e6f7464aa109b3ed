import { Problem, type Colleague } from "@field-agency/core"
import { sql } from "kysely"

import type { RequestContext } from "../../../platform/context"
import { db } from "../../../platform/database/query-builder"
import { notifyAddress } from "../../../shared/notices/outbox"
import { wording } from "../../../shared/notices/wording"
import { MEMBER_COLUMNS, MEMBERS } from "../queries"

export async function requireAnOwner(ctx: RequestContext): Promise<void> {
  if (await ctx.run(MEMBERS.where("role", "=", "owner").where("joinedAt", "is not", null))) return
  throw new Problem("wrong_state", "An agency needs an owner. Make someone else an owner first.")
}

/** Inviting again someone who has not yet joined sends them a new link. */
export async function inviteMember(
  ctx: RequestContext,
  name: string,
  email: string,
): Promise<Colleague> {
  const id = sql<string>`account_to_invite(${email}, ${name})`
  const queued = { name, inviteState: "queued", mailFailure: null } as const
  const upsert = db
    .insertInto("members")
    .values({ id, role: "manager", email, ...queued })
    .onConflict((conflict) =>
      conflict
        .columns(["agencyId", "id"])
        .doUpdateSet(queued)
        .where("members.joinedAt", "is", null),
    )
  const invited = await ctx.find(upsert.returning(MEMBER_COLUMNS))
  if (!invited) throw Problem.onField("email", "That person is already a member.", "duplicate")
  await ctx.run(db.deleteFrom("notices").where("email", "=", email).where("dueAt", "is not", null))
  await notifyAddress(ctx, ctx.now, email, wording.membership(ctx.agency.name, ctx.actor.name))
  ctx.afterCommit(({ wake }) => wake("notices"))
  ctx.publish({ type: "agency.changed" })
  return invited
}
