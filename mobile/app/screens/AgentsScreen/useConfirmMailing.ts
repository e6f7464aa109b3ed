import { type Confirmation, useDialogs } from "@/components"
import { useMailsNothing, useWhyUnmailed } from "@/hooks"
import { t } from "@/i18n"

/** Asks before writing to many agents, and warns if the server will mail none of them. */
export function useConfirmMailing(): (confirmation: Confirmation) => Promise<boolean> {
  const dialogs = useDialogs()
  const mailsNothing = useMailsNothing()
  const unmailed = useWhyUnmailed()
  const warning = mailsNothing ? t("invitations.noMail") : unmailed
  return (confirmation) =>
    dialogs.confirm({ ...confirmation, message: warning || confirmation.message })
}
