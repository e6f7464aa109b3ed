import type { ReactElement } from "react"

import { MenuCard } from "@/components/basics"
import { useMailStatus } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

/** Leads to the e-mail screen while mail is stopped or someone's has bounced. */
export function MailAlert(): ReactElement | null {
  const navigation = useAppNavigation()
  const { state, pause, failures = 0, waiting = 0 } = useMailStatus() ?? {}
  const open = (): void => navigation.navigate("Mail")
  if (state === "paused" || state === "limited")
    return (
      <MenuCard
        icon="pause-circle-outline"
        label={t(`mail.state.${state}`)}
        detail={pause ? t(`mail.cause.${pause.cause}`) : t("mail.waiting", { count: waiting })}
        onPress={open}
      />
    )
  if (failures === 0) return null
  return (
    <MenuCard
      icon="warning-outline"
      label={t("mail.failures", { count: failures })}
      detail={t("mail.failuresHint")}
      onPress={open}
    />
  )
}
