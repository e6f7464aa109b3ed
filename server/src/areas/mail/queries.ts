import type { FailedRecipient, Page, PageQuery } from "@field-agency/core"
import { sql, type NotNull } from "kysely"

import { COUNT, db, scalar, selectPage } from "#database"
import type { AgencyContext } from "#platform"
import { AGENT_MAIL_FAILURE } from "../../shared/notices/outcomes"

const FAILED_AGENTS = db
  .selectFrom("agents as a")
  .where("mailFailure", "is not", null)
  .where("status", "<>", sql.lit("inactive"))

const kind = (value: FailedRecipient["kind"]) => sql.lit(value).as("kind")

const FAILED_MEMBERS = db
  .selectFrom("members")
  .select(["id", kind("member"), "name", "email", "mailFailure as failure"])
  .where("mailFailure", "is not", null)
  .where("joinedAt", "is", null)

const FAILED_RECIPIENTS = db.selectFrom(
  FAILED_AGENTS.select(["id", kind("agent"), "name", "email", AGENT_MAIL_FAILURE.as("failure")])
    .unionAll(FAILED_MEMBERS)
    .as("recipient"),
)

/** Agents whose invitation failed and is no longer being retried. */
export const FAILED_INVITATIONS = FAILED_AGENTS.where("inviteState", "=", sql.lit("failed")).where(
  ({ ref }) => sql<boolean>`${ref("mailFailure")} ->> 'outcome' <> 'delayed'`,
)

const COUNTS = db
  .selectFrom("notices")
  .where("dueAt", "is not", null)
  .select([
    COUNT.as("waiting"),
    db.selectFrom("agencies").select("confirmed").as("confirmed"),
    scalar(FAILED_RECIPIENTS.select(COUNT.as("count"))).as("failures"),
    scalar(FAILED_INVITATIONS.select(COUNT.as("count"))).as("failedInvitations"),
  ])

export function readMailCounts(ctx: AgencyContext) {
  const nextDue = db.fn.min<string | null>("dueAt").filterWhere("dueAt", ">", ctx.now.toISOString())
  return ctx.one(COUNTS.select(nextDue.filterWhere("overLimit", "is", true).as("limitedUntil")))
}

export function listFailures(
  ctx: AgencyContext,
  query: PageQuery & { meetingId?: string },
): Promise<Page<FailedRecipient>> {
  let failures = FAILED_RECIPIENTS.selectAll().$narrowType<{ failure: NotNull }>()
  if (query.meetingId) {
    const invitees = db.selectFrom("meeting_invitees").where("meetingId", "=", query.meetingId)
    failures = failures.where("id", "in", invitees.select("agentId"))
  }
  return selectPage(ctx, failures, query, { order: ["name", "id"] })
}
