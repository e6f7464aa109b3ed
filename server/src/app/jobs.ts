import { MINUTE_MS, PERIODS } from "@field-agency/core"

import { db } from "#database"
import {
  afterDays,
  AGENCY_INFO,
  recurring,
  withAgency,
  type Pausable,
  type Recurring,
  type Services,
  type Settings,
} from "#platform"
import { remindOfExpiry } from "../areas/agents/actions/documents"
import { eraseFromOldResponses } from "../areas/agents/actions/erasure"
import { remindOfDueDates } from "../areas/programs/actions/reminders"
import { repeatPrograms } from "../areas/programs/actions/repeating"
import { sweepFiles } from "../shared/files/attachments"
import { makeDuePages } from "../shared/files/pages"
import { startMailJobs, type MailJobs } from "../shared/notices/jobs"

export type Jobs = MailJobs &
  Record<"erasure" | "reminders" | "expiry" | "filePages", Recurring> & { sweep: Pausable }

/** An expired invitation is kept this long, so that its page can offer to mail a new one. */
const EXPIRED_LINK_DAYS = 180
/** Per transaction, because the embedded database serves nobody else while one is open. */
const REMINDERS_AT_ONCE = 1000

async function sendReminders(services: Services, stopping: AbortSignal): Promise<void> {
  const agencies = await services.database.asOwner((tx) =>
    tx.rows(db.selectFrom("agencies as g").select(AGENCY_INFO.as("agency"))),
  )
  for (const { agency } of agencies) {
    while (!stopping.aborted) {
      const more = await withAgency(services, agency, "write", async (ctx) => {
        const ofExpiry = await remindOfExpiry(ctx, REMINDERS_AT_ONCE)
        const ofRepeats = await repeatPrograms(ctx, REMINDERS_AT_ONCE)
        const ofDueDates = await remindOfDueDates(ctx, REMINDERS_AT_ONCE)
        return Math.max(ofExpiry, ofRepeats, ofDueDates) === REMINDERS_AT_ONCE
      }).catch(services.logError)
      if (!more) break
    }
  }
}

async function deleteExpired({ database, clock }: Services): Promise<void> {
  const daysAgo = (days: number): string => afterDays(clock(), -days).toISOString()
  const zeros = db
    .selectFrom("totals")
    .select("id")
    .where("amount", "=", "0")
    .forUpdate()
    .skipLocked()
  const sentToAddresses = db
    .deleteFrom("notices")
    .where("email", "is not", null)
    .where("dueAt", "is", null)
  const deletions = [
    db.deleteFrom("private.tokens").where("expiresAt", "<", daysAgo(0)),
    db.deleteFrom("private.removed_tokens").where("expiresAt", "<", daysAgo(0)),
    db.deleteFrom("private.password_attempts").where("forgetAt", "<", daysAgo(0)),
    db.deleteFrom("totals").where("id", "in", zeros),
    db.deleteFrom("private.sign_in_links").where("expiresAt", "<", daysAgo(0)),
    db.deleteFrom("private.agent_links").where("expiresAt", "<", daysAgo(EXPIRED_LINK_DAYS)),
    sentToAddresses.where("createdAt", "<", daysAgo(1)),
    db.deleteFrom("idempotency_keys").where("createdAt", "<", daysAgo(PERIODS.idempotencyKeyDays)),
  ]
  await database.asOwner(async (tx) => {
    for (const deletion of deletions) await tx.run(deletion)
  })
}

/** Each background job keeps its state in the database, so a restart repeats nothing. */
export function startJobs(services: Services, settings: Settings): Jobs {
  const { logError } = services
  return {
    ...startMailJobs(services, settings),
    erasure: recurring(
      60 * MINUTE_MS,
      (stopping) => eraseFromOldResponses(services, stopping),
      logError,
    ),
    reminders: recurring(10 * MINUTE_MS, (stopping) => sendReminders(services, stopping), logError),
    sweep: recurring(10 * MINUTE_MS, () => sweepFiles(services), logError),
    filePages: recurring(10 * MINUTE_MS, (stopping) => makeDuePages(services, stopping), logError),
    expiry: recurring(60 * MINUTE_MS, () => deleteExpired(services), logError),
  }
}
