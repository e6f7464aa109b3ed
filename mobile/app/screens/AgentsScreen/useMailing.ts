import { useConfirmedWrite, useMailStatus, useMailWarning } from "@/hooks"
import { t } from "@/i18n"

/**
 * A write that e-mails many agents. It asks first, and warns if no e-mail will go out, so its button
 * waits until that is known.
 */
export const useMailing: typeof useConfirmedWrite = (endpoint, options) => {
  const mail = useMailStatus()
  const warning = useMailWarning()
  const message =
    mail?.state === "no_server" ? t("invitations.noMail") : (warning ?? options.message)
  const write = useConfirmedWrite(endpoint, { ...options, message, destructive: false })
  return {
    ...write,
    button: (...args) => ({ ...write.button(...args), ...(!mail && { disabled: true }) }),
  }
}
