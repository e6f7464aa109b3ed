import { api, type MailStatus } from "@field-agency/core"

import { refuseForeign } from "../../platform/database/records"
import type { Router } from "../../platform/http/router"
import { readPause } from "../../shared/notices/pause"
import { invite } from "../agents/actions/invitations"
import { FAILED_INVITATIONS, listFailures, selectMailFigures } from "./queries"

export function serveMail(router: Router): void {
  const { services } = router

  router.serveDirectly(api.mail.status, async ({ transact }) => {
    const pause = (await readPause(services)) ?? null
    const { confirmed, ...figures } = await transact((ctx) => ctx.one(selectMailFigures(ctx.now)))
    const state = (): MailStatus["state"] => {
      if (services.mailer.kind === "folder") return "no_server"
      // Before the confirmation, whose link cannot arrive during a pause.
      if (pause) return "paused"
      if (services.policy.confirmsAddresses && !confirmed) return "unconfirmed"
      return figures.limitedUntil ? "limited" : "sending"
    }
    return { state: state(), pause, ...figures }
  })

  router.serve(api.mail.failures, async (ctx, { query }) => {
    if (query.meetingId) await refuseForeign(ctx, "meetings", [query.meetingId])
    return listFailures(ctx, query)
  })

  router.serve(api.mail.resendInvitations, async (ctx) => {
    const agents = await ctx.rows(FAILED_INVITATIONS.select("id").orderBy("id").forNoKeyUpdate())
    const ids = agents.map(({ id }) => id)
    await invite(ctx, ids)
    return { sent: agents.length, skipped: 0 }
  })
}
