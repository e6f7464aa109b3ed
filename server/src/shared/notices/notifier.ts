import { PERIODS } from "@field-agency/core"

import type { Services } from "../../platform/services"
import type { Delivery } from "./addressing"

/** Mails one notice. It throws if the e-mail was not accepted. */
export type Notifier = (delivery: Delivery) => Promise<void>

export function createNotifier(
  { mailer, publicUrl }: Services,
  mailFrom: string | undefined,
): Notifier {
  return async ({ title, body, agencyName, agentId, name, email, replyTo, linkPath }) => {
    const paragraphs = [
      name ? `Hello ${name},` : "Hello,",
      body,
      linkPath && publicUrl() + linkPath,
      linkPath &&
        agentId &&
        `The link is yours alone, and works for ${PERIODS.invitationDays} days.`,
    ]
    const sender = agencyName ?? "Field Agency"
    const mail = {
      from: { name: sender, address: mailFrom ?? `no-reply@${new URL(publicUrl()).hostname}` },
      to: { name: name ?? "", address: email },
      replyTo: replyTo ? { name: sender, address: replyTo } : undefined,
      subject: title,
      text: `${paragraphs.filter(Boolean).join("\n\n")}\n`,
    }
    await mailer.send(mail, agentId)
  }
}
