import { api, type MailStatus } from "@field-agency/core"

import type { Router } from "#platform"
import { refuseForeign } from "#records"
import { reachOf } from "../../platform/system/network"
import { readPause } from "../../shared/notices/pause"
import { resendInvitations } from "./actions"
import { listFailures, readMailCounts } from "./queries"

export function serveMail(router: Router): void {
  const { services } = router

  router.serveDirectly(api.mail.status, async ({ request, transact }) => {
    const pause = (await readPause(services)) ?? null
    const { confirmed, ...counts } = await transact(readMailCounts)
    const state = (): MailStatus["state"] => {
      if (services.mailer.kind === "folder") return "no_server"
      // Before the confirmation, whose link cannot arrive during a pause.
      if (pause) return "paused"
      if (services.policy.confirmsAddresses && !confirmed) return "unconfirmed"
      return counts.limitedUntil ? "limited" : "sending"
    }
    // With no PUBLIC_URL, a link in an e-mail and one passed on by hand may differ in their address.
    const mailed = services.mailer.kind === "smtp"
    const origin = URL.parse(mailed ? services.publicUrl() : services.originFor(request))
    return { state: state(), linksOpen: reachOf(origin?.hostname ?? ""), pause, ...counts }
  })

  router.serve(api.mail.failures, async (ctx, { query }) => {
    if (query.meetingId) await refuseForeign(ctx, "meetings", [query.meetingId])
    return listFailures(ctx, query)
  })

  router.serve(api.mail.resendInvitations, resendInvitations)
}
