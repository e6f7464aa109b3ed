import { api } from "@field-agency/core"

import { t } from "@/i18n"

import { useMe } from "./useMe"
import { useRead } from "./useRead"

/** True when the server has no mail server, and writes each e-mail to a file. */
export function useMailsNothing(): boolean {
  return useRead(api.server.health).data?.mail === "folder"
}

/** Why e-mail that was just asked for has not gone out, if it has not. */
export function useWhyUnmailed(): string | undefined {
  const { mailHeld } = useMe()
  const mailsNothing = useMailsNothing()
  if (mailsNothing) return t("invitations.notMailed")
  return mailHeld ? t("invitations.held") : undefined
}
