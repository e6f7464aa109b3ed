import { Problem } from "@field-agency/core"
import type { FastifyRequest } from "fastify"
import { sql } from "kysely"

import type { RequestContext } from "../context"
import { hashOf } from "../system/secrets"

const LONGEST_KEY = 255

/**
 * Does the work once for each Idempotency-Key. The key is claimed in the act's own transaction, so a
 * repeat that arrives meanwhile waits for the first answer, and a failure leaves no trace.
 */
export async function withIdempotencyKey<Result>(
  ctx: RequestContext,
  request: FastifyRequest,
  checkedBody: unknown,
  work: () => Promise<Result>,
): Promise<Result> {
  const key = request.headers["idempotency-key"]
  if (!key) return work()
  if (key.length > LONGEST_KEY) {
    throw new Problem("unreadable", `An Idempotency-Key has at most ${LONGEST_KEY} characters.`)
  }

  const requestHash = hashOf(JSON.stringify([request.method, request.url, checkedBody]))
  const thisKey = sql`caller_id = ${ctx.actor.id} and key = ${key}`
  const claimed = await ctx.run(sql`
    insert into idempotency_keys (caller_id, key, request_hash, created_at)
    values (${ctx.actor.id}, ${key}, ${requestHash}, ${ctx.now}) on conflict do nothing`)
  if (!claimed) {
    const first = await ctx.find<{ answer: Result }>(
      sql`select answer from idempotency_keys where ${thisKey} and request_hash = ${requestHash}`,
    )
    if (!first) throw new Problem("key_reused")
    return first.answer
  }

  const answer = await work()
  await ctx.run(
    sql`update idempotency_keys set answer = ${JSON.stringify(answer)} where ${thisKey}`,
  )
  return answer
}
