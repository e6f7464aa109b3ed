import type { Services } from "../../platform/services"
import { checkMailServer } from "./pause"
import type { Refusal } from "./refusals"

const FAULTS: Partial<Record<Refusal["fault"], string>> = {
  login: "The mail server refuses the login in SMTP_URL",
  tls: "The mail server in SMTP_URL gave no TLS connection that can be trusted",
  unreachable: "The mail server in SMTP_URL cannot be reached",
}

/** The start-up line for a mail server that will not take mail, if that is so. */
export async function describeMailFault(services: Services): Promise<string | undefined> {
  const refusal = await checkMailServer(services)
  return (
    refusal &&
    `${FAULTS[refusal.fault] ?? "The mail server in SMTP_URL is not taking mail"}, so e-mail waits (${refusal.detail}).`
  )
}
