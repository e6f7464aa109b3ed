import { api, type FailedRecipient, type MailStatus } from "@field-agency/core"
import { sql } from "kysely"

import { invite } from "../agents/actions/invitations"
import { pageOfRows } from "../../platform/database/paging"
import { refuseForeign } from "../../platform/database/records"
import type { Router } from "../../platform/http/router"
import { AGENT_MAIL_FAILURE } from "../../shared/notices/failures"
import { readPause } from "../../shared/notices/pause"

const FAILED_RECIPIENTS = sql`(
  select id, 'agent' as kind, name, email, ${AGENT_MAIL_FAILURE} as failure from agents a
  where mail_failure is not null and status <> 'inactive'
  union all
  select id, 'member', name, email, mail_failure from members
  where mail_failure is not null and joined_at is null) recipient`

const INVITATION_GIVEN_UP = sql`
  mail_failure is not null and mail_failure ->> 'outcome' <> 'delayed' and invite_state = 'failed' and status <> 'inactive'`

export function serveMail(router: Router): void {
  const { services } = router

  router.serveDirectly(api.mail.status, async ({ transact }) => {
    const pause = (await readPause(services)) ?? null
    const { confirmed, ...figures } = await transact((ctx) =>
      ctx.one<Omit<MailStatus, "state" | "pause"> & { confirmed: boolean }>(sql`
        select count(*) as waiting, min(due_at) filter (where over_limit and due_at > ${ctx.now}) as "limitedUntil",
          (select confirmed from agencies), (select count(*) from ${FAILED_RECIPIENTS}) as failures,
          (select count(*) from agents where ${INVITATION_GIVEN_UP}) as "failedInvitations"
        from notices where due_at is not null`),
    )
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
    const { meetingId } = query
    if (meetingId) await refuseForeign(ctx, "meetings", [meetingId])
    return pageOfRows<FailedRecipient>(
      ctx,
      {
        columns: sql`id, kind, name, email, failure`,
        from: FAILED_RECIPIENTS,
        where: meetingId
          ? sql`id in (select agent_id from meeting_invitees where meeting_id = ${meetingId})`
          : undefined,
        order: ["name", "id"],
      },
      query,
    )
  })

  router.serve(api.mail.resendInvitations, async (ctx) => {
    const agents = await ctx.rows<{ id: string }>(
      sql`select id from agents where ${INVITATION_GIVEN_UP} order by id for no key update`,
    )
    await invite(
      ctx,
      agents.map(({ id }) => id),
    )
    return { sent: agents.length, skipped: 0 }
  })
}
