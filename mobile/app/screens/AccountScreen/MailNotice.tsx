import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner } from "@/components/basics"
import { useRead } from "@/hooks"
import { t } from "@/i18n"

/** Says why a sign-in link will not come by e-mail. It needs no sign-in. */
export function MailNotice(): ReactElement | null {
  const health = useRead(api.server.health).data
  if (health?.mail === "folder")
    return <Banner icon="folder-outline" message={t("account.mailFolder")} />
  return health?.mailPaused ? (
    <Banner icon="pause-circle-outline" message={t("mail.linksPaused")} />
  ) : null
}
