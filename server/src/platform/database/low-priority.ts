import { setTimeout as sleep } from "node:timers/promises"
import PQueue from "p-queue"
import type { Pool } from "pg"

export type LowPriority = <Result>(transaction: () => Promise<Result>) => Promise<Result>

/** Long enough for a request whose token is being checked to ask for its own transaction. */
const PAUSE_MS = 10

/**
 * The embedded database has one connection, given out in order of arrival. Transactions of low
 * priority ask for it one at a time, so that any other request waits behind about one of them.
 */
export function lowPriorityOn(pool: Pool): LowPriority {
  if (pool.options.max > 1) return (transaction) => transaction()
  const queue = new PQueue({ concurrency: 1 })
  return (transaction) =>
    queue.add(async () => {
      if (pool.idleCount === 0) await sleep(PAUSE_MS)
      return transaction()
    })
}
