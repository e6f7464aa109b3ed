import { Problem } from "@field-agency/core"
import type { FastifyRequest } from "fastify"
import sql from "sql-template-tag"

import type { Act } from "../act"
import { hashOf } from "../system/secrets"

const LONGEST_KEY = 255

/**
 * Does the work once for each Idempotency-Key. The key is claimed in the act's own transaction, so a
 * repeat that arrives meanwhile waits for the first answer, and a failure leaves no trace.
 */
export async function onceForKey<Result>(
  act: Act,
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
  const thisKey = sql`caller_id = ${act.actor.id} and key = ${key}`
  const claimed = await act.run(sql`
    insert into idempotency_keys (caller_id, key, request_hash, created_at)
    values (${act.actor.id}, ${key}, ${requestHash}, ${act.now}) on conflict do nothing`)
  if (!claimed) {
    const first = await act.find<{ answer: Result }>(
      sql`select answer from idempotency_keys where ${thisKey} and request_hash = ${requestHash}`,
    )
    if (!first) throw new Problem("key_reused")
    return first.answer
  }

  const answer = await work()
  await act.run(
    sql`update idempotency_keys set answer = ${JSON.stringify(answer)} where ${thisKey}`,
  )
  return answer
}
