// While the mail server is at fault, nothing is sent but one probe at a time. The pause is a row in
// the database, so that it applies to every server and survives a restart.
import type { MailPause } from "@field-agency/core"
import { sql } from "kysely"

import { db, expressionsOn } from "#database"
import { afterMinutes, type Services } from "#platform"
import { classifyRefusal, withoutAddresses, type Refusal } from "./refusals"

const FIRST_WAIT_SECONDS = 4
const MAX_WAIT_SECONDS = 30
/** If the server that is probing is killed, another takes over after this long. */
const PROBE_LEASE_MINUTES = 1

export async function readPause({ database }: Services): Promise<MailPause | undefined> {
  const pause = db.selectFrom("private.mail_pause").select(["cause", "reply", "since"])
  return (await database.lookUp(pause.$narrowType<Pick<MailPause, "cause">>()))[0]
}

async function publishToAllAgencies({ database, live }: Services): Promise<void> {
  const agencies = await database.lookUp(db.selectFrom("agencies").select("id"))
  for (const { id } of agencies) live.publish(id, { type: "mail.changed" })
}

/** Starts a pause, or after a failed probe doubles the wait for the next. */
export async function pauseMail(services: Services, { fault, reply }: Refusal): Promise<void> {
  const now = services.clock()
  const before = await readPause(services)
  // Every agency is shown the reply, and it may quote one agency's recipient.
  const reason = { cause: fault, reply: reply && withoutAddresses(reply) }
  const probes = expressionsOn<{ mailPause: "private.mail_pause" }>().ref("mailPause.probes")
  const wait = sql`least(${FIRST_WAIT_SECONDS}::int * 2 ^ least(${probes}, 10), ${MAX_WAIT_SECONDS}::int)`
  const probeAt = sql<Date>`${now}::timestamptz + interval '1 second' * ${wait}`
  const upsert = db
    .insertInto("private.mail_pause")
    .values({ ...reason, since: now, probeAt: afterMinutes(now, FIRST_WAIT_SECONDS / 60) })
    .onConflict((conflict) => conflict.column("onlyRow").doUpdateSet({ ...reason, probeAt }))
  await services.database.asOwner((tx) => tx.run(upsert))
  if (before?.cause !== fault) await publishToAllAgencies(services)
}

export async function resumeMail(services: Services): Promise<void> {
  if (!(await services.database.asOwner((tx) => tx.run(db.deleteFrom("private.mail_pause")))))
    return
  services.wake("notices")
  await publishToAllAgencies(services)
}

/** True for one caller among all servers, once a probe is due. */
export async function claimProbe({ database, clock }: Services): Promise<boolean> {
  const now = clock()
  const claim = db
    .updateTable("private.mail_pause")
    .set("probes", (eb) => eb("probes", "+", 1))
    .set("probeAt", afterMinutes(now, PROBE_LEASE_MINUTES))
    .where("probeAt", "<=", now.toISOString())
  return (await database.asOwner((tx) => tx.run(claim))) > 0
}

/** Connects and logs in without sending. If that fails, it pauses mail and gives the reason. */
export async function checkMailServer(
  services: Services,
): Promise<(Refusal & { detail: string }) | undefined> {
  try {
    await services.mailer.verify?.()
    return undefined
  } catch (error) {
    const refusal = classifyRefusal(error)
    await pauseMail(services, refusal)
    return { ...refusal, detail: refusal.reply ?? (error as Error).message }
  }
}

const FAULTS: Partial<Record<Refusal["fault"], string>> = {
  login: "The mail server refuses the login in SMTP_URL",
  tls: "The mail server in SMTP_URL gave no TLS connection that can be trusted",
  unreachable: "The mail server in SMTP_URL cannot be reached",
}

export async function describeMailFault(services: Services): Promise<string | undefined> {
  const refusal = await checkMailServer(services)
  return (
    refusal &&
    `${FAULTS[refusal.fault] ?? "The mail server in SMTP_URL is not taking mail"}, so e-mail waits (${refusal.detail}).`
  )
}
