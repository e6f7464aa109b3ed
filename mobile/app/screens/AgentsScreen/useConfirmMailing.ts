import { type Confirmation, useDialogs } from "@/components"
import { useMailsNothing } from "@/hooks"
import { t } from "@/i18n"

/** Asks before writing to many agents, and warns if the server can mail none of them. */
export function useConfirmMailing(): (confirmation: Confirmation) => Promise<boolean> {
  const dialogs = useDialogs()
  const mailsNothing = useMailsNothing()
  return (confirmation) =>
    dialogs.confirm({ ...confirmation, ...(mailsNothing && { message: t("invitations.noMail") }) })
}
