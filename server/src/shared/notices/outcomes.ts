import { PERIODS, type MailFailure } from "@field-agency/core"
import { sql } from "kysely"

import { anyId, db, expressionsOn, unnest, type Queries } from "#database"
import { afterDays, afterMinutes } from "#platform"
import { lockRecords } from "#records"
import { deleteLinks, type Delivery } from "./messages"
import { stopsAllMail, type Refusal } from "./refusals"

/** Waits double from five seconds up to a quarter of an hour, which keeps trying for about four days. */
const MAX_ATTEMPTS = 400
/** For a permanent refusal that blames the sender, while mail to other people is accepted. */
const MAX_ATTEMPTS_IF_SINGLED_OUT = 5
/** Under a limit on the rate, one message may well be the first to be refused more than once. */
const MAX_PAUSES_FOR_QUOTA = 5

export interface Attempt {
  delivery: Delivery
  /** `paused`: the mail server was at fault. `untried`: another message had just shown that it is. */
  outcome: "accepted" | "paused" | "untried" | MailFailure["outcome"]
  refusal?: Refusal
  /** However long a pause lasts, its probes use up none of a message's attempts. */
  uncounted?: boolean
}

/**
 * A reply such as 5.7.1 may be meant for every message or for one recipient. The first time, it
 * pauses all mail. If the message meets it again after others were accepted, the fault is its own.
 */
export function outcomeOf(
  { fault, permanent, afterRecipient }: Refusal,
  attempts: number,
  probing: boolean,
): Attempt["outcome"] {
  if (stopsAllMail(fault)) {
    if (probing || !afterRecipient || attempts <= (fault === "quota" ? MAX_PAUSES_FOR_QUOTA : 1))
      return "paused"
    const most = permanent && fault !== "quota" ? MAX_ATTEMPTS_IF_SINGLED_OUT : MAX_ATTEMPTS
    return attempts < most ? "delayed" : "refused"
  }
  if (!permanent && attempts < MAX_ATTEMPTS) return "delayed"
  return fault === "address" ? "bounced" : "refused"
}

/**
 * Shows managers what became of each person's mail, unless their address has changed meanwhile.
 * Returns the ids of the notices that changed the list of failures.
 */
async function updateRecipients(
  tx: Queries,
  now: Date,
  attempts: Attempt[],
  stateIfAccepted: "sent" | "not_mailed",
): Promise<string[]> {
  const results = attempts.flatMap(({ delivery, outcome, refusal }) => {
    const { id, agencyId, agentId, email, kind, title } = delivery
    if (outcome === "untried" || !agencyId) return []
    return {
      id,
      agencyId,
      agentId,
      email,
      invites: kind === "invitation",
      state: outcome === "accepted" ? stateIfAccepted : ("failed" as const),
      paused: outcome === "paused",
      failure:
        outcome === "accepted" || outcome === "paused"
          ? null
          : { outcome, reply: refusal?.reply ?? null, subject: title, at: now.toISOString() },
    }
  })
  if (results.length === 0) return []
  const resultRows = unnest("r", results, {
    id: "uuid",
    agencyId: "uuid",
    agentId: "uuid",
    email: "text",
    invites: "boolean",
    state: "text",
    paused: "boolean",
    failure: "jsonb",
  })
  const agents = db
    .updateTable("agents as a")
    .from(resultRows)
    .whereRef("a.id", "=", "r.agentId")
    .whereRef("a.email", "=", "r.email")
  const agentIds = results.flatMap(({ agentId }) => agentId ?? [])

  await lockRecords(tx, "agents", agentIds)
  if (results.some(({ invites }) => invites))
    await tx.run(
      agents
        .set({ inviteAt: now, inviteExpiresAt: afterDays(now, PERIODS.invitationDays) })
        .set(({ ref }) => ({ inviteState: ref("r.state") }))
        .where("r.invites", "=", true)
        // A link that a manager passed on still works if this e-mail did not go.
        .where((eb) =>
          eb("a.inviteState", "in", ["queued", "failed"]).or(
            eb.and({ "a.inviteState": "link_only", "r.state": "sent" }),
          ),
        ),
    )
  if (agentIds.length < results.length)
    await tx.run(
      db
        .updateTable("members as m")
        .from(resultRows)
        .set(({ ref }) => ({ inviteState: ref("r.state"), mailFailure: ref("r.failure") }))
        .where((eb) => eb.and({ "r.agentId": null, "r.paused": false }))
        .whereRef("m.agencyId", "=", "r.agencyId")
        .whereRef("m.email", "=", "r.email"),
    )
  const setFailures = agents
    .set(({ ref }) => ({ mailFailure: ref("r.failure") }))
    .where("r.paused", "=", false)
    .whereRef("a.mailFailure", "is distinct from", "r.failure")
  return tx.ids(setFailures.returning("r.id"))
}

function nextDue(now: Date, { outcome, uncounted, delivery: { attempts } }: Attempt): Date | null {
  const afterWait = (mostMinutes: number): Date =>
    afterMinutes(now, Math.min(2 ** (attempts - 1) / 12, mostMinutes))
  if (uncounted) return now
  // A message that keeps causing a pause waits longer, so that the others can go meanwhile.
  if (outcome === "paused") return attempts === 1 ? now : afterWait(1)
  return outcome === "delayed" ? afterWait(15) : null
}

/**
 * Ends the claim on `ids`: each is done with, or due again. Returns the ids of the notices that
 * changed the list of failures.
 */
export async function saveOutcomes(
  tx: Queries,
  now: Date,
  ids: string[],
  attempts: Attempt[],
  stateIfAccepted: "sent" | "not_mailed",
): Promise<string[]> {
  const changed = await updateRecipients(tx, now, attempts, stateIfAccepted)
  const unsent = attempts.filter(({ outcome }) => outcome !== "accepted")
  const unusedLinks = unsent.map(({ delivery }) => delivery.linkHash)
  await deleteLinks(tx, unusedLinks)

  const next = ids.map((id) => {
    const attempt = unsent.find(({ delivery }) => delivery.id === id)
    const dueAt = attempt && nextDue(now, attempt)
    return {
      id,
      dueAt: dueAt ?? null,
      refusedAt: attempt?.refusal ? now : null,
      refund: attempt?.uncounted ? 1 : 0,
    }
  })
  const nextRows = unnest("r", next, {
    id: "uuid",
    dueAt: "timestamptz",
    refusedAt: "timestamptz",
    refund: "int",
  })
  const reschedule = db
    .updateTable("notices as n")
    .from(nextRows)
    .set((eb) => ({
      dueAt: eb.ref("r.dueAt"),
      refusedAt: eb.fn.coalesce("r.refusedAt", "n.refusedAt"),
      attempts: eb("n.attempts", "-", eb.ref("r.refund")),
    }))
    .whereRef("n.id", "=", "r.id")
  await tx.run(reschedule.where("n.id", "=", anyId(ids)).where("n.dueAt", "is not", null))
  return changed
}

const eb = expressionsOn<{ a: "agents" }>()
const FAILURE = eb.ref("a.mailFailure")
const NOTICES = eb.selectFrom("notices").whereRef("agentId", "=", "a.id")

/** Why the last e-mail to the agent `a` did not go. One that was dropped while delayed is no longer being tried. */
export const AGENT_MAIL_FAILURE = sql<MailFailure | null>`
  case when ${FAILURE} ->> 'outcome' = 'delayed' and not exists ${NOTICES.where("dueAt", "is not", null)}
  then ${FAILURE} || '{"outcome": "refused"}' else ${FAILURE} end`
