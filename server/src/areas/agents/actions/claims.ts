import { PERIODS, type ClaimRequest, type ReviewClaim } from "@field-agency/core"

import { anyId, db } from "#database"
import { afterMinutes, type RequestContext } from "#platform"
import { refuseForeign, takeAdvisoryLock } from "#records"

/**
 * Replaces a manager's claims on the review queue, and gives their colleagues' claims. An agent whom a
 * colleague has open stays theirs. One whom a colleague only loaded ahead goes to whoever opens them.
 */
export async function claimForReview(
  ctx: RequestContext,
  { agentId, nextAgentId }: ClaimRequest,
): Promise<ReviewClaim[]> {
  const wanted = [agentId, nextAgentId].filter((id) => id !== undefined)
  await refuseForeign(ctx, "agents", wanted)
  await takeAdvisoryLock(ctx, "review_claims")
  await ctx.run(
    db
      .deleteFrom("review_claims")
      .where((eb) =>
        eb.or([
          eb("memberId", "=", ctx.actor.id),
          eb("expiresAt", "<=", ctx.now.toISOString()),
          eb("agentId", "=", agentId ?? null).and("isNext", "=", true),
        ]),
      ),
  )

  const expiresAt = afterMinutes(ctx.now, PERIODS.reviewClaimMinutes)
  await ctx.run(
    db
      .insertInto("review_claims")
      .columns(["agentId", "memberId", "isNext", "expiresAt"])
      .expression(
        db
          .selectFrom("agents")
          .select((eb) => [
            "id",
            eb.val(ctx.actor.id).as("memberId"),
            eb("id", "is distinct from", agentId ?? null).as("isNext"),
            eb.val(expiresAt).as("expiresAt"),
          ])
          .where("id", "=", anyId(wanted))
          .where("queuedAt", "is not", null),
      )
      .onConflict((conflict) => conflict.doNothing()),
  )

  return ctx.rows(
    db
      .selectFrom("review_claims as c")
      .innerJoin("members as m", "m.id", "c.memberId")
      .select(["c.agentId", "m.name as reviewer", "c.isNext"])
      .where("c.memberId", "<>", ctx.actor.id),
  )
}
