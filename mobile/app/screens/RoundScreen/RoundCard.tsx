import { api, type RoundFilter } from "@field-agency/core"
import type { ReactElement } from "react"

import { MenuCard } from "@/components/basics"
import { useHasMailServer, useRead } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

/** Leads to a round for as long as anyone is left in it. */
export function RoundCard(filter: RoundFilter): ReactElement | null {
  const navigation = useAppNavigation()
  const count = useRead(api.rounds.summary, { query: filter }).data?.untold
  // With a mail server, they may well have read their e-mail.
  const words = useHasMailServer() === false ? "untold" : "offer"
  if (!count) return null
  return (
    <MenuCard
      icon="chatbubble-ellipses-outline"
      label={filter.agentId ? t(`rounds.${words}Agent`) : t(`rounds.${words}`, { count })}
      detail={t(words === "untold" ? "rounds.detail" : "rounds.offerDetail")}
      onPress={() => navigation.navigate("Round", filter)}
    />
  )
}
