import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Banner } from "@/components/basics"
import { useMe, useWrite } from "@/hooks"
import { t } from "@/i18n"

/** Says that the agency's e-mail waits for its owner to confirm their address. */
export function ConfirmEmailBanner(): ReactElement | null {
  const { mailHeld, member } = useMe()
  const { email } = member
  const send = useWrite(api.auth.sendLink, { saved: t("account.confirm.sent", { email }) })
  if (!mailHeld) return null
  return (
    <Banner
      icon="mail-outline"
      title={t("account.confirm.title")}
      message={t("account.confirm.message", { email })}
      action={{
        label: t("account.link.resend"),
        needsConnection: true,
        onPress: () => send.run({ body: { email } }),
      }}
    />
  )
}
