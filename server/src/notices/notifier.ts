import { PERIODS } from "@field-agency/core"

import type { Services } from "../services"
import type { Delivery } from "./addressing"

/** Hands one notice to its reader. It throws if the e-mail was not taken, and is then tried again. */
export type Notifier = (delivery: Delivery) => Promise<void>

/** Our push is the agent's own socket; there is no push vendor. */
export function createNotifier(
  { live, mailer, publicUrl }: Services,
  mailFrom: string | undefined,
): Notifier {
  return async ({
    id,
    title,
    body,
    attempts,
    agencyId,
    agencyName,
    agentId,
    name,
    email,
    linkPath,
  }) => {
    if (agencyId && agentId && attempts === 1)
      live.publish(agencyId, { type: "notice", agentId, id, title, body })

    const paragraphs = [
      name ? `Hello ${name},` : "Hello,",
      body,
      linkPath && publicUrl() + linkPath,
      linkPath &&
        agentId &&
        `The link is yours alone, and works for ${PERIODS.invitationDays} days.`,
    ]
    await mailer.send({
      from: {
        name: agencyName ?? "Field Agency",
        address: mailFrom ?? `no-reply@${new URL(publicUrl()).hostname}`,
      },
      to: { name: name ?? "", address: email },
      subject: title,
      text: `${paragraphs.filter(Boolean).join("\n\n")}\n`,
    })
  }
}
