import { MINUTE_MS } from "@field-agency/core"

import { db } from "#database"
import { recurring, together, type Recurring, type Services, type Settings } from "#platform"
import { UPDATE_UNSENT, type MailQueue } from "./claims"
import { deliverNotices } from "./delivery"
import { mailFolder, sweepMailFolder } from "./mail-folder"
import { releaseUnconfirmed } from "./unconfirmed"

/** `notices` runs both queues of mail, and `agentNotices` only the agents'. */
export type MailJobs = Record<"notices" | "agentNotices" | "deferredMail" | "mailFiles", Recurring>

export function startMailJobs(services: Services, settings: Settings): MailJobs {
  const { database, clock, policy, wake, logError } = services
  const deliver = (queue: MailQueue): Recurring =>
    recurring(5000, (stopping) => deliverNotices(services, queue, stopping), logError)
  const agentNotices = deliver("agents")

  // A restart may have changed the settings that made mail wait.
  let justStarted = true
  async function releaseMail(): Promise<void> {
    const released = await database.asOwner(async (tx) => {
      let count = policy.confirmsAddresses ? 0 : await releaseUnconfirmed(tx, clock())
      if (justStarted) {
        count += await tx.run(UPDATE_UNSENT.set({ dueAt: clock() }).where("overLimit", "=", true))
        count += await tx.run(db.updateTable("private.mail_pause").set({ probeAt: clock() }))
      }
      return count
    })
    justStarted = false
    if (released) wake("notices")
  }

  return {
    notices: together(deliver("accounts"), agentNotices),
    agentNotices,
    deferredMail: recurring(MINUTE_MS, releaseMail, logError),
    mailFiles: recurring(
      MINUTE_MS,
      (stopping) => sweepMailFolder(services, mailFolder(settings), stopping),
      logError,
    ),
  }
}
