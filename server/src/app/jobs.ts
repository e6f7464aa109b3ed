import { MINUTE_MS, PERIODS } from "@field-agency/core"
import { sql } from "kysely"

import { AGENCY_INFO, type AgencyInfo } from "../platform/callers"
import { withAgency } from "../platform/context"
import { eraseFromEarlierAnswers } from "../areas/agents/actions/erasure"
import { remindOfExpiry } from "../areas/agents/actions/expiry"
import { sweepFiles } from "../shared/files/sweep"
import { startMailJobs, type MailJobs } from "../shared/notices/jobs"
import { remindOfDueDates } from "../areas/programs/actions/reminders"
import type { Services } from "../platform/services"
import type { Settings } from "../platform/settings"
import { recurring, type Pausable, type Recurring } from "../platform/system/recurring"
import { afterDays } from "../platform/system/time"

export type Jobs = MailJobs &
  Record<"erasure" | "reminders" | "expiry", Recurring> & { sweep: Pausable }

/** An expired invitation is kept this long, so that its page can offer to mail a new one. */
const EXPIRED_LINK_DAYS = 180
/** To a transaction, since the embedded database serves nobody else while one is open. */
const REMINDERS_AT_ONCE = 1000

async function sendReminders(services: Services, stopping: AbortSignal): Promise<void> {
  const agencies = await services.database.asOwner((tx) =>
    tx.rows<{ agency: AgencyInfo }>(sql`select ${AGENCY_INFO} as agency from agencies g`),
  )
  for (const { agency } of agencies) {
    while (!stopping.aborted) {
      const more = await withAgency(services, agency, "write", async (ctx) => {
        const ofExpiry = await remindOfExpiry(ctx, REMINDERS_AT_ONCE)
        const ofDueDates = await remindOfDueDates(ctx, REMINDERS_AT_ONCE)
        return Math.max(ofExpiry, ofDueDates) === REMINDERS_AT_ONCE
      }).catch(services.logError)
      if (!more) break
    }
  }
}

async function forgetExpired({ database, clock }: Services): Promise<void> {
  const now = clock()
  await database.asOwner(async (tx) => {
    await tx.run(sql`delete from private.tokens where expires_at < ${now}`)
    await tx.run(sql`delete from private.removed_tokens where expires_at < ${now}`)
    await tx.run(sql`delete from private.password_attempts where forget_at < ${now}`)
    await tx.run(
      sql`delete from totals where id in (select id from totals where amount = 0 for update skip locked)`,
    )
    await tx.run(sql`delete from private.sign_in_links where expires_at < ${now}`)
    await tx.run(
      sql`delete from private.agent_links where expires_at < ${afterDays(now, -EXPIRED_LINK_DAYS)}`,
    )
    await tx.run(
      sql`delete from notices where email is not null and due_at is null and created_at < ${afterDays(now, -1)}`,
    )
    await tx.run(
      sql`delete from idempotency_keys where created_at < ${afterDays(now, -PERIODS.idempotencyKeyDays)}`,
    )
  })
}

/** The server's own work. Each job keeps its state in the database, so a restart repeats nothing. */
export function startJobs(services: Services, settings: Settings): Jobs {
  const { logError } = services
  return {
    ...startMailJobs(services, settings),
    erasure: recurring(
      60 * MINUTE_MS,
      (stopping) => eraseFromEarlierAnswers(services, stopping),
      logError,
    ),
    reminders: recurring(10 * MINUTE_MS, (stopping) => sendReminders(services, stopping), logError),
    sweep: recurring(10 * MINUTE_MS, () => sweepFiles(services), logError),
    expiry: recurring(60 * MINUTE_MS, () => forgetExpired(services), logError),
  }
}
