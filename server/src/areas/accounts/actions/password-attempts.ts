import { LIMITS, PERIODS, Problem } from "@field-agency/core"
import { sql } from "kysely"

import type { Services } from "../../../platform/services"
import { afterMinutes } from "../../../platform/system/time"

/**
 * Slows guessing. Failures are counted by e-mail address, since a whole office may share a network
 * address, and in the database, so that neither a restart nor another server gives more tries.
 */
export class Guessing {
  private readonly lastTurns = new Map<string, Promise<boolean>>()

  constructor(private readonly services: Services) {}

  /** An address's attempts take turns, so that only those that failed count against the next. */
  attempt(email: string, isRight: () => Promise<boolean>): Promise<boolean> {
    const count = (): Promise<boolean> => this.count(email, isRight)
    const turn = this.lastTurns.get(email)?.then(count, count) ?? count()
    this.lastTurns.set(email, turn)
    return turn.finally(() => this.lastTurns.get(email) === turn && this.lastTurns.delete(email))
  }

  async forgive(email: string): Promise<void> {
    await this.services.database.asOwner((tx) =>
      tx.run(sql`delete from private.password_attempts where email = ${email}`),
    )
  }

  private async count(email: string, isRight: () => Promise<boolean>): Promise<boolean> {
    const now = this.services.clock()
    const allowed = await this.services.database.asOwner((tx) =>
      tx.run(sql`
        insert into private.password_attempts as a values (${email}, 1, ${afterMinutes(now, PERIODS.passwordPauseMinutes)})
        on conflict (email) do update set
          failures = case when a.forget_at > ${now} then a.failures + 1 else 1 end,
          forget_at = case when a.forget_at > ${now} then a.forget_at else excluded.forget_at end
        where a.failures < ${LIMITS.wrongPasswords} or a.forget_at <= ${now}`),
    )
    if (!allowed)
      throw new Problem(
        "too_many_attempts",
        `Too many wrong passwords. Wait ${PERIODS.passwordPauseMinutes} minutes, or sign in with an e-mailed link.`,
      )
    if (!(await isRight())) return false
    await this.forgive(email)
    return true
  }
}
