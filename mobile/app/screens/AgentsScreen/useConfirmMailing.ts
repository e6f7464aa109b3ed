import { type Confirmation, useDialogs, useMailWarning, useNoMailServer } from "@/hooks"
import { t } from "@/i18n"

/** Asks before writing to many agents, and warns if the server will mail none of them. */
export function useConfirmMailing(): (confirmation: Confirmation) => Promise<boolean> {
  const dialogs = useDialogs()
  const noMailServer = useNoMailServer()
  const mailWarning = useMailWarning()
  const warning = noMailServer ? t("invitations.noMail") : mailWarning
  return (confirmation) =>
    dialogs.confirm({ ...confirmation, message: warning || confirmation.message })
}
