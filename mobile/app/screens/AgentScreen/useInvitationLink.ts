import { type Agent, api, type InvitationLink } from "@field-agency/core"
import { useEffect, useState } from "react"

import { useMe, useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useServices } from "@/services"
import { formatDay } from "@/utils/format"

export interface LinkActions {
  share(): void
  copy(): void
  /** A link that could not be shared or copied, to be shown for copying by hand. */
  unshared: string | undefined
  pending: boolean
}

/** Makes an invitation link and passes it on. The server keeps no link, so each is a new one. */
export function useInvitationLink({ id, name, email, status, invitation }: Agent): LinkActions {
  const { agency } = useMe()
  const { sharing } = useServices()
  const toast = useToast()
  const create = useWrite(api.invitations.create)
  // Safari allows sharing and copying only straight after a tap, so the second try makes no request.
  const [unshared, setUnshared] = useState<InvitationLink>()
  // Revoking, or a new e-mail, ends that link.
  const revoked = invitation.state === "revoked"
  useEffect(() => setUnshared(undefined), [email])
  useEffect(() => setUnshared((link) => (revoked ? undefined : link)), [revoked])

  async function withLink(task: (link: InvitationLink) => Promise<void>): Promise<void> {
    let link = unshared
    if (!link) {
      const made = await create.run({ params: { id }, body: { send: false } })
      if (!made.ok) return
      link = made.data
    }
    await task(link).then(
      () => setUnshared(undefined),
      () => setUnshared(link),
    )
  }

  return {
    unshared: unshared?.url,
    pending: create.pending,
    copy: () =>
      withLink(async ({ url }) => {
        await sharing.copy(url)
        toast(t("invitations.copied"))
      }),
    share: () =>
      withLink(async ({ url, expiresAt }) => {
        const words = { name, url, agency: agency.name, day: formatDay(expiresAt) }
        const message = status === "invited" ? "invitations.message" : "invitations.linkMessage"
        const outcome = await sharing.share(t(message, words))
        if (outcome === "copied") toast(t("invitations.messageCopied"))
      }),
  }
}
