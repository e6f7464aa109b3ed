import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, FEW, ListRow, ShortList } from "@/components"
import { type PagesOf, usePages } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatMonth } from "@/utils/format"

import { PayoutStatusLabel, useMoney } from "./PayoutParts"

export const useAgentPayouts = (id: string): PagesOf<typeof api.payouts.ofAgent> =>
  usePages(api.payouts.ofAgent, { params: { id }, query: { limit: FEW } })

export function AgentPayouts({ agentId }: { agentId: string }): ReactElement {
  const navigation = useAppNavigation()
  const { money } = useMoney()
  return (
    <ShortList
      title={t("payouts.title")}
      pages={useAgentPayouts(agentId)}
      none={t("payouts.none")}
      more={t("payouts.more")}
      renderItem={({ batchId, companyRef, period, status, amount, note }) => (
        <ListRow
          flush
          title={formatMonth(period)}
          subtitle={companyRef}
          value={money(amount)}
          onPress={() => navigation.navigate("Payout", { id: batchId })}
        >
          {!!note && <Caption>{note}</Caption>}
          <PayoutStatusLabel status={status} />
        </ListRow>
      )}
    />
  )
}
