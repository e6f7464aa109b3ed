import { api, type PayoutSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { addAction, Caption, Column, ListRow, ListScreen, Subheading } from "@/components"
import { usePages, useRead } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { spacing } from "@/theme"
import { formatMonth } from "@/utils/format"

import { PayoutStatusLabel, useMoney } from "./PayoutParts"

export function PayoutsScreen({ navigation }: ScreenProps<"Payouts">): ReactElement {
  const { money, amountText } = useMoney()
  const batches = usePages(api.payouts.list)
  const periods = useRead(api.payouts.periods)

  function heading({ period }: PayoutSummary): ReactElement {
    const totals = periods.data?.periods.find((one) => one.period === period)
    return (
      <Column gap="none" padded style={$heading}>
        <Subheading preset="title">{formatMonth(period)}</Subheading>
        {totals && (
          <Caption>
            {t("payouts.allocatedOf", {
              allocated: money(totals.allocated),
              received: amountText(totals.received),
            })}
          </Caption>
        )}
      </Column>
    )
  }

  return (
    <ListScreen
      title={t("payouts.title")}
      mainAction={addAction(t("payouts.create"), () => navigation.navigate("NewPayout"))}
      pages={{ ...batches, refetch: () => Promise.all([batches.refetch(), periods.refetch()]) }}
      empty={{ icon: "cash-outline", ...t("payouts.empty") }}
      renderItem={(batch, at) => (
        <>
          {batch.period !== batches.data?.[at - 1]?.period && heading(batch)}
          <ListRow
            title={batch.companyRef}
            subtitle={t("payouts.lineCount", { count: batch.lineCount })}
            value={amountText(batch.amountReceived)}
            onPress={() => navigation.navigate("Payout", { id: batch.id })}
          >
            <PayoutStatusLabel status={batch.status} />
          </ListRow>
        </>
      )}
    />
  )
}

const $heading = { paddingTop: spacing.lg, paddingBottom: spacing.xxs }
