import { maskAnswer, Problem, type Endpoint } from "@field-agency/core"
import type { FastifyRequest } from "fastify"

import type { RequestContext } from "../context"
import { db } from "../database/query-builder"
import { hashOf } from "../system/secrets"

const MAX_KEY_LENGTH = 255

/** What a request's hash is made of. An account number could be found from its hash by trying them all. */
export const hashable = ({ privateValue }: Endpoint, body: unknown): unknown =>
  privateValue && body instanceof Object && "value" in body
    ? { ...body, value: maskAnswer(String(body.value)) }
    : body

/**
 * Does the work once for each Idempotency-Key. The key is claimed in the request's transaction, so a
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
  if (key.length > MAX_KEY_LENGTH) {
    throw new Problem("unreadable", `An Idempotency-Key has at most ${MAX_KEY_LENGTH} characters.`)
  }

  const requestHash = hashOf(JSON.stringify([request.method, request.url, checkedBody]))
  const thisKey = { callerId: ctx.actor.id, key: String(key) }
  const claimed = await ctx.run(
    db
      .insertInto("idempotency_keys")
      .values({ ...thisKey, requestHash, createdAt: ctx.now })
      .onConflict((conflict) => conflict.doNothing()),
  )
  if (!claimed) {
    const answers = db.selectFrom("idempotency_keys").select("answer")
    const first = await ctx.find(answers.where((eb) => eb.and({ ...thisKey, requestHash })))
    if (!first) throw new Problem("key_reused")
    return first.answer as Result
  }

  const answer = await work()
  const store = db.updateTable("idempotency_keys").set({ answer: JSON.stringify(answer) ?? null })
  await ctx.run(store.where((eb) => eb.and(thisKey)))
  return answer
}
