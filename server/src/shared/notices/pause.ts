// While the mail server is at fault, nothing is sent but one probe at a time. The pause is a row in
// the database, so that it holds for every server and through a restart.
import type { MailPause } from "@field-agency/core"
import { sql } from "kysely"

import type { Services } from "../../platform/services"
import { afterMinutes } from "../../platform/system/time"
import { judgeRefusal, withoutAddresses, type Refusal } from "./refusals"

const FIRST_WAIT_SECONDS = 4
const LONGEST_WAIT_SECONDS = 30
/** If the server that is probing is killed, another takes over after this long. */
const PROBE_LEASE_MINUTES = 1

export async function readPause({ database }: Services): Promise<MailPause | undefined> {
  return (
    await database.lookUp<MailPause>(sql`select cause, reply, since from private.mail_pause`)
  )[0]
}

async function announceToAll({ database, live }: Services): Promise<void> {
  const agencies = await database.lookUp<{ id: string }>(sql`select id from agencies`)
  for (const { id } of agencies) live.publish(id, { type: "mail.changed" })
}

/** Starts a pause, or after a failed probe doubles the wait for the next. */
export async function pauseMail(services: Services, { fault, reply }: Refusal): Promise<void> {
  const now = services.clock()
  const before = await readPause(services)
  // Every agency is shown the reply, and it may quote one agency's recipient.
  await services.database.asOwner((tx) =>
    tx.run(sql`
      insert into private.mail_pause as pause (cause, reply, since, probe_at)
      values (${fault}, ${reply && withoutAddresses(reply)}, ${now}, ${afterMinutes(now, FIRST_WAIT_SECONDS / 60)})
      on conflict (only_row) do update set cause = excluded.cause, reply = excluded.reply,
        probe_at = excluded.since + interval '1 second'
          * least(${FIRST_WAIT_SECONDS}::int * 2 ^ least(pause.probes, 10), ${LONGEST_WAIT_SECONDS}::int)`),
  )
  if (before?.cause !== fault) await announceToAll(services)
}

export async function resumeMail(services: Services): Promise<void> {
  if (!(await services.database.asOwner((tx) => tx.run(sql`delete from private.mail_pause`))))
    return
  services.wake("notices")
  await announceToAll(services)
}

/** True for one caller among all servers, once a probe is due. */
export async function claimProbe({ database, clock }: Services): Promise<boolean> {
  const now = clock()
  const claimed = await database.asOwner((tx) =>
    tx.run(sql`
      update private.mail_pause set probes = probes + 1, probe_at = ${afterMinutes(now, PROBE_LEASE_MINUTES)}
      where probe_at <= ${now}`),
  )
  return claimed > 0
}

/** Connects and logs in without sending. If that fails, it pauses mail and gives the reason. */
export async function checkMailServer(
  services: Services,
): Promise<(Refusal & { detail: string }) | undefined> {
  try {
    await services.mailer.verify?.()
    return undefined
  } catch (error) {
    const refusal = judgeRefusal(error)
    await pauseMail(services, refusal)
    return { ...refusal, detail: refusal.reply ?? (error as Error).message }
  }
}
