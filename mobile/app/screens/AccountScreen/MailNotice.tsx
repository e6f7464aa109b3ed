import type { ReactElement } from "react"

import { Banner } from "@/components"
import { useMailsNothing } from "@/hooks"
import { t } from "@/i18n"

/** Says where e-mail goes when the server has no mail server. */
export function MailNotice(): ReactElement | null {
  return useMailsNothing() ? (
    <Banner icon="folder-outline" message={t("account.mailFolder")} />
  ) : null
}
