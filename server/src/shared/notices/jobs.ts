import { MINUTE_MS } from "@field-agency/core"
import { sql } from "kysely"

import type { Services } from "../../platform/services"
import type { Settings } from "../../platform/settings"
import { recurring, together, type Recurring } from "../../platform/system/recurring"
import type { Lane } from "./claims"
import { deliverNotices } from "./delivery"
import { releaseAllHeld } from "./holding"
import { mailFolder, sweepMailFolder } from "./mail-folder"
import { createNotifier } from "./notifier"

/** `notices` runs both lanes of mail, and `agentNotices` only that one. */
export type MailJobs = Record<"notices" | "agentNotices" | "heldMail" | "mailFiles", Recurring>

export function startMailJobs(services: Services, settings: Settings): MailJobs {
  const { database, clock, policy, wake, logError } = services
  const notifier = createNotifier(services, settings.mailFrom)
  const deliver = (lane: Lane): Recurring =>
    recurring(5000, (stopping) => deliverNotices(services, notifier, lane, stopping), logError)
  const agentNotices = deliver("agents")

  // What held mail back may have gone with a change of settings.
  let justStarted = true
  async function releaseMail(): Promise<void> {
    const released = await database.asOwner(async (tx) => {
      let count = policy.confirmsAddresses ? 0 : await releaseAllHeld(tx, clock())
      if (justStarted) {
        count += await tx.run(
          sql`update notices set due_at = ${clock()} where over_limit and due_at is not null`,
        )
        count += await tx.run(sql`update private.mail_pause set probe_at = ${clock()}`)
      }
      return count
    })
    justStarted = false
    if (released) wake("notices")
  }

  return {
    notices: together(deliver("accounts"), agentNotices),
    agentNotices,
    heldMail: recurring(MINUTE_MS, releaseMail, logError),
    mailFiles: recurring(
      MINUTE_MS,
      (stopping) => sweepMailFolder(services, mailFolder(settings), stopping),
      logError,
    ),
  }
}
