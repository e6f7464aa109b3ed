import type { PayoutBatch } from "@field-agency/core"
import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useState } from "react"

import {
  Caption,
  Column,
  Figure,
  ListRow,
  PullToRefresh,
  RecordTitle,
  Screen,
  smoothScrolling,
  StatusLabel,
} from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { formatDay, formatMonth } from "@/utils/format"

import { ExportDialog } from "./ExportDialog"
import { useMoney } from "./PayoutParts"

export function FinalisedBatch({ batch }: { batch: PayoutBatch }): ReactElement {
  const navigation = useAppNavigation()
  const { currency, amountText } = useMoney()
  const { amountReceived, allocated, finalisedAt } = batch
  const [exporting, setExporting] = useState(false)
  return (
    <Screen
      preset="fixed"
      title={t("payouts.batch")}
      mainAction={{
        icon: "download-outline",
        label: t("payouts.export.open"),
        needsConnection: true,
        onPress: () => setExporting(true),
      }}
    >
      {exporting && <ExportDialog batch={batch} onClose={() => setExporting(false)} />}
      <FlashList
        {...smoothScrolling}
        data={batch.lines}
        refreshControl={<PullToRefresh />}
        ListHeaderComponent={
          <Column gap="xxs" align="center" padded>
            <RecordTitle title={batch.companyRef} detail={formatMonth(batch.period)} />
            <Figure value={amountText(allocated)} label={t("payouts.allocated", { currency })} />
            <Caption centered>
              {t("payouts.received", {
                received: amountText(amountReceived),
                left: amountText(amountReceived - allocated),
              })}
            </Caption>
            <StatusLabel
              icon="lock-closed-outline"
              label={t("payouts.locked", { day: formatDay(finalisedAt!) })}
            />
          </Column>
        }
        renderItem={({ item: { agentId, agentName, agentCodeOrPhone, amount, note } }) => (
          <ListRow
            title={agentName}
            subtitle={agentCodeOrPhone}
            value={amountText(amount)}
            onPress={() => navigation.navigate("Agent", { id: agentId })}
          >
            {!!note && <Caption>{note}</Caption>}
          </ListRow>
        )}
      />
    </Screen>
  )
}
