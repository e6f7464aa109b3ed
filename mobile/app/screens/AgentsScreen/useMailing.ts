import { useConfirmedWrite, useMailWarning, useNoMailServer } from "@/hooks"
import { t } from "@/i18n"

/** A write that e-mails many agents. It asks first, and warns if no e-mail will go out. */
export const useMailing: typeof useConfirmedWrite = (endpoint, options) => {
  const mailWarning = useMailWarning()
  const message = useNoMailServer() ? t("invitations.noMail") : (mailWarning ?? options.message)
  return useConfirmedWrite(endpoint, { ...options, message, destructive: false })
}
