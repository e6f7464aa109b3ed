import { type Confirmation, useDialogs } from "@/components"
import { useMailsNothing, useMe } from "@/hooks"
import { t } from "@/i18n"

/** Asks before writing to many agents, and warns if the server will mail none of them. */
export function useConfirmMailing(): (confirmation: Confirmation) => Promise<boolean> {
  const dialogs = useDialogs()
  const mailsNothing = useMailsNothing()
  const { mailHeld } = useMe()
  const warning = mailsNothing ? t("invitations.noMail") : mailHeld && t("invitations.held")
  return (confirmation) =>
    dialogs.confirm({ ...confirmation, message: warning || confirmation.message })
}
