import { Problem, type Colleague, type Me, type Role } from "@field-agency/core"
import { sql } from "kysely"

import { db, NEXT_VERSION } from "#database"
import { notifyAddress, wording } from "#notices"
import type { Policy, RequestContext, Services } from "#platform"
import { deleteRecord, lockRecord, takeAdvisoryLock } from "#records"
import { describeAccount, MEMBER_COLUMNS, MEMBERS } from "../queries"

async function requireAnOwner(ctx: RequestContext): Promise<void> {
  if (await ctx.run(MEMBERS.where("role", "=", "owner").where("joinedAt", "is not", null))) return
  throw new Problem("wrong_state", "An agency needs an owner. Make someone else an owner first.")
}

/** Inviting again someone who has not yet joined sends them a new link. */
export async function inviteMember(
  ctx: RequestContext,
  policy: Policy,
  { name, email }: Pick<Colleague, "name" | "email">,
): Promise<Colleague> {
  // If this only waited, someone who registered another's address could get in once its owner confirms.
  const { confirmed } = await ctx.one(db.selectFrom("agencies").select("confirmed"))
  if (policy.confirmsAddresses && !confirmed) throw new Problem("unconfirmed")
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

export async function editMember(
  ctx: RequestContext,
  id: string,
  { role, version }: { role?: Role; version?: number },
): Promise<Colleague> {
  await takeAdvisoryLock(ctx, "members")
  await lockRecord(ctx, "members", id, version)
  const update = db.updateTable("members").set({ role, version: NEXT_VERSION })
  const member = await ctx.one(update.where("id", "=", id).returning(MEMBER_COLUMNS))
  await requireAnOwner(ctx)
  ctx.publish({ type: "agency.changed" })
  return member
}

export async function removeMember(
  ctx: RequestContext,
  id: string,
  version?: number,
): Promise<void> {
  await takeAdvisoryLock(ctx, "members")
  // A trigger ends their tokens, and any link or unsent invitation that would let them join.
  await deleteRecord(ctx, "members", id, version)
  await requireAnOwner(ctx)
  ctx.afterCommit(({ live }) => live.recheck(id))
  ctx.publish({ type: "agency.changed" })
}

export const renameAccount = (services: Services, id: string, name: string): Promise<Me> =>
  services.database.asOwner(async (tx) => {
    await tx.run(db.updateTable("private.accounts").set({ name }).where("id", "=", id))
    const members = db.updateTable("members").where("joinedAt", "is not", null)
    await tx.run(members.set({ name }).where("id", "=", id))
    return describeAccount(tx, services, id)
  })
