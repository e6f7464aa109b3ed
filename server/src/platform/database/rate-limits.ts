import { LIMITS } from "@field-agency/core"
import { RateLimiterPostgres } from "rate-limiter-flexible"

import type { Database } from "./database"

const HOUR_SECONDS = 60 * 60
const DAY_SECONDS = 24 * HOUR_SECONDS

/** Each call takes a database connection of its own, so never make one inside a transaction. */
interface RateLimit {
  /** Grants as much of `count` as is left for `key`. */
  take(key: string, count: number): Promise<{ granted: number; resetsInMs: number }>
  giveBack(key: string, count: number): Promise<void>
}

export type RateLimits = Record<
  "newAccounts" | "newAgencies" | "signInLinks" | "newAgencyMail",
  RateLimit
>

/** The counts are in the database, so that neither a restart nor another server gives more. */
export function createRateLimits(database: Database): RateLimits {
  function limit(keyPrefix: string, points: number, duration: number): RateLimit {
    const limiter = new RateLimiterPostgres({
      storeClient: database,
      storeType: "pool",
      schemaName: "private",
      tableName: "rate_limits",
      tableCreated: true,
      keyPrefix,
      points,
      duration,
    })
    return {
      async take(key, count) {
        // A flood of refused requests then costs only reads.
        const before = await limiter.get(key)
        if (before?.remainingPoints === 0) return { granted: 0, resetsInMs: before.msBeforeNext }
        const { consumedPoints, msBeforeNext } = await limiter.penalty(key, count)
        const refused = Math.min(count, Math.max(0, consumedPoints - points))
        if (refused) await limiter.reward(key, refused)
        return { granted: count - refused, resetsInMs: msBeforeNext }
      },
      giveBack: async (key, count) => void (await limiter.reward(key, count)),
    }
  }

  return {
    newAccounts: limit("accounts", LIMITS.newAccountsPerHour, HOUR_SECONDS),
    newAgencies: limit("agencies", LIMITS.newAgenciesPerDay, DAY_SECONDS),
    signInLinks: limit("links", LIMITS.signInLinksPerHour, HOUR_SECONDS),
    newAgencyMail: limit("mail", LIMITS.newAgencyMailsPerDay, DAY_SECONDS),
  }
}
