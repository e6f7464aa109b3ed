import { LIMITS, PERIODS, Problem } from "@field-agency/core"
import { sql } from "kysely"

import { db, expressionsOn } from "#database"
import { afterMinutes, type Services } from "#platform"

/**
 * Slows guessing. Failures are counted by e-mail address, since a whole office may share a network
 * address, and in the database, so that neither a restart nor another server gives more tries.
 */
export class PasswordAttempts {
  private readonly pending = new Map<string, Promise<boolean>>()

  constructor(private readonly services: Services) {}

  /** An address's attempts run one at a time, so that only those that failed count against the next. */
  attempt(email: string, isRight: () => Promise<boolean>): Promise<boolean> {
    const count = (): Promise<boolean> => this.count(email, isRight)
    const result = this.pending.get(email)?.then(count, count) ?? count()
    this.pending.set(email, result)
    return result.finally(() => this.pending.get(email) === result && this.pending.delete(email))
  }

  async reset(email: string): Promise<void> {
    await this.services.database.asOwner((tx) =>
      tx.run(db.deleteFrom("private.password_attempts").where("email", "=", email)),
    )
  }

  private async count(email: string, isRight: () => Promise<boolean>): Promise<boolean> {
    const now = this.services.clock()
    const forgetAt = afterMinutes(now, PERIODS.passwordPauseMinutes)
    const eb = expressionsOn<{ passwordAttempts: "private.password_attempts" }>()
    const failures = eb.ref("passwordAttempts.failures")
    const until = eb.ref("passwordAttempts.forgetAt")
    const expired = eb("passwordAttempts.forgetAt", "<=", now.toISOString())
    const next = {
      failures: sql<number>`case when ${expired} then 1 else ${failures} + 1 end`,
      forgetAt: eb.case().when(expired).then(forgetAt).else(until).end(),
    }
    const mayTry = expired.or(failures, "<", LIMITS.wrongPasswords)
    const upsert = db
      .insertInto("private.password_attempts")
      .values({ email, failures: 1, forgetAt })
      .onConflict((conflict) => conflict.column("email").doUpdateSet(next).where(mayTry))
    const allowed = await this.services.database.asOwner((tx) => tx.run(upsert))
    if (!allowed)
      throw new Problem(
        "too_many_attempts",
        `Too many wrong passwords. Wait ${PERIODS.passwordPauseMinutes} minutes, or sign in with an e-mailed link.`,
      )
    if (!(await isRight())) return false
    await this.reset(email)
    return true
  }
}
