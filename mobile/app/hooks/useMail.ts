import { api, type MailStatus } from "@field-agency/core"

import { t } from "@/i18n"

import { useRead } from "./useRead"

/** Whether the agency's e-mail is going out. Every screen that speaks of e-mail asks here. */
export const useMailStatus = (): MailStatus | undefined => useRead(api.mail.status).data

/** True when the server has no mail server, and writes each e-mail to a file. */
export const useNoMailServer = (): boolean => useMailStatus()?.state === "no_server"

/** Why e-mail is not going out, if it is not. */
export function useMailWarning(): string | undefined {
  const state = useMailStatus()?.state
  return state && state !== "sending" ? t(`mail.why.${state}`) : undefined
}
