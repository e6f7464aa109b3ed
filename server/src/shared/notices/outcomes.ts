import { PERIODS, type MailFailure } from "@field-agency/core"
import { sql } from "kysely"

import type { Queries } from "../../platform/database/database"
import { jsonb } from "../../platform/database/fragments"
import { lockRecords } from "../../platform/database/records"
import { afterDays, afterMinutes } from "../../platform/system/time"
import { withdrawLinks, type Delivery } from "./addressing"
import { stopsAllMail, type Refusal } from "./refusals"

/** Waits double from five seconds up to a quarter of an hour, which keeps trying for about four days. */
const MOST_ATTEMPTS = 400
/** For a permanent refusal that blames the sender, while mail to other people is taken. */
const MOST_ATTEMPTS_IF_SINGLED_OUT = 5
/** Under a limit on the rate, one message may well be the first to be refused more than once. */
const MOST_PAUSES_FOR_QUOTA = 5

export interface Attempt {
  delivery: Delivery
  /** `paused`: the mail server was at fault. `untried`: another message had just shown that it is. */
  outcome: "taken" | "paused" | "untried" | MailFailure["outcome"]
  refusal?: Refusal
  /** However long a pause lasts, its probes use up none of a message's attempts. */
  uncounted?: boolean
}

/**
 * A reply such as 5.7.1 may be meant for every message or for one recipient. The first time, it
 * pauses all mail. If the message meets it again after others were taken, the fault is its own.
 */
export function outcomeOf(
  { fault, permanent, afterRecipient }: Refusal,
  attempts: number,
  probing: boolean,
): Attempt["outcome"] {
  if (stopsAllMail(fault)) {
    if (probing || !afterRecipient || attempts <= (fault === "quota" ? MOST_PAUSES_FOR_QUOTA : 1))
      return "paused"
    const most = permanent && fault !== "quota" ? MOST_ATTEMPTS_IF_SINGLED_OUT : MOST_ATTEMPTS
    return attempts < most ? "delayed" : "refused"
  }
  if (!permanent && attempts < MOST_ATTEMPTS) return "delayed"
  return fault === "address" ? "bounced" : "refused"
}

/**
 * Shows managers what became of each person's mail, unless their address has changed meanwhile.
 * Returns the ids of the notices that changed the list of failures.
 */
async function recordOnRecipients(
  tx: Queries,
  now: Date,
  attempts: Attempt[],
  stateIfTaken: string,
): Promise<string[]> {
  const results = attempts
    .filter(({ outcome, delivery }) => outcome !== "untried" && delivery.agencyId)
    .map(({ delivery: { id, agencyId, agentId, email, kind, title }, outcome, refusal }) => ({
      id,
      agency_id: agencyId,
      agent_id: agentId,
      email,
      invites: kind === "invitation",
      state: outcome === "taken" ? stateIfTaken : "failed",
      judged: outcome !== "paused",
      failure:
        outcome === "taken" || outcome === "paused"
          ? null
          : { outcome, reply: refusal?.reply ?? null, subject: title, at: now },
    }))
  if (results.length === 0) return []
  const result = sql`jsonb_to_recordset(${jsonb(results)}) as r (
    id uuid, agency_id uuid, agent_id uuid, email text, invites boolean, state text, judged boolean, failure jsonb)`

  await lockRecords(
    tx,
    "agents",
    results.flatMap((one) => one.agent_id ?? []),
  )
  if (results.some(({ invites }) => invites))
    await tx.run(sql`
      update agents a set invite_state = r.state, invite_at = ${now}, invite_expires_at = ${afterDays(now, PERIODS.invitationDays)}
      from ${result} where a.id = r.agent_id and a.email = r.email and r.invites and a.invite_state in ('queued', 'failed')`)
  if (results.some((one) => !one.agent_id))
    await tx.run(sql`
      update members m set invite_state = r.state, mail_failure = r.failure
      from ${result} where r.agent_id is null and m.agency_id = r.agency_id and m.email = r.email and r.judged`)
  const changed = await tx.rows<{ id: string }>(sql`
    update agents a set mail_failure = r.failure
    from ${result} where a.id = r.agent_id and a.email = r.email and r.judged and a.mail_failure is distinct from r.failure
    returning r.id`)
  return changed.map(({ id }) => id)
}

function nextDue(now: Date, { outcome, uncounted, delivery: { attempts } }: Attempt): Date | null {
  const afterWait = (mostMinutes: number): Date =>
    afterMinutes(now, Math.min(2 ** (attempts - 1) / 12, mostMinutes))
  if (uncounted) return now
  // A message that keeps pausing the rest stands back, so that they can go meanwhile.
  if (outcome === "paused") return attempts === 1 ? now : afterWait(1)
  return outcome === "delayed" ? afterWait(15) : null
}

/**
 * Ends the claim on `ids`: each is done with, or due again. Returns the ids of the notices that
 * changed the list of failures.
 */
export async function recordOutcomes(
  tx: Queries,
  now: Date,
  ids: string[],
  attempts: Attempt[],
  stateIfTaken: "sent" | "not_mailed",
): Promise<string[]> {
  const changed = await recordOnRecipients(tx, now, attempts, stateIfTaken)
  const unsent = attempts.filter(({ outcome }) => outcome !== "taken")
  await withdrawLinks(
    tx,
    unsent.map(({ delivery }) => delivery),
  )

  const next = ids.map((id) => {
    const attempt = unsent.find(({ delivery }) => delivery.id === id)
    if (!attempt) return { id }
    const { outcome, refusal, uncounted } = attempt
    return { id, due_at: nextDue(now, attempt), refused_at: refusal && now, uncounted }
  })
  await tx.run(sql`
    update notices n set due_at = r.due_at, refused_at = coalesce(r.refused_at, n.refused_at),
      attempts = n.attempts - (r.uncounted is true)::int
    from jsonb_to_recordset(${jsonb(next)}) as r (id uuid, due_at timestamptz, refused_at timestamptz, uncounted boolean)
    where n.id = any(${ids}::uuid[]) and n.id = r.id and n.due_at is not null`)
  return changed
}
