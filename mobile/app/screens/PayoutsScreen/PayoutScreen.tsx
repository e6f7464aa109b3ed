import { api, type PayoutBatch } from "@field-agency/core"
import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useState } from "react"

import {
  AwaitingScreen,
  Column,
  Figure,
  ListRow,
  PullToRefresh,
  Screen,
  smoothScrolling,
  StatusLabel,
  Text,
} from "@/components"
import { useRead } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { formatDay, formatMonth } from "@/utils/format"

import { DraftEditor } from "./DraftEditor"
import { useMoney } from "./PayoutParts"

export const NewPayoutScreen = (): ReactElement => <DraftEditor />

export function PayoutScreen({ route }: ScreenProps<"Payout">): ReactElement {
  const read = useRead(api.payouts.get, { params: { id: route.params.id } })
  if (read.data) return <Batch key={read.data.id} latest={read.data} />
  return <AwaitingScreen title={t("payouts.batch")} read={read} />
}

/** The editor keeps the version that it opened until it asks for the latest, so nothing typed is lost. */
function Batch({ latest }: { latest: PayoutBatch }): ReactElement {
  const [opened, setOpened] = useState(latest)
  if (opened.status === "finalised") return <Finalised batch={latest} />
  return (
    <DraftEditor key={opened.version} {...{ opened, latest }} onReopen={() => setOpened(latest)} />
  )
}

function Finalised({ batch }: { batch: PayoutBatch }): ReactElement {
  const navigation = useAppNavigation()
  const { currency, bare } = useMoney()
  const { amountReceived, allocated, finalisedAt } = batch
  return (
    <Screen preset="fixed" title={t("payouts.batch")}>
      <FlashList
        {...smoothScrolling}
        data={batch.lines}
        refreshControl={<PullToRefresh />}
        ListHeaderComponent={
          <Column gap="xxs" align="center" padded>
            <Text preset="title" centered>
              {batch.companyRef}
            </Text>
            <Text preset="caption" tone="dim">
              {formatMonth(batch.period)}
            </Text>
            <Figure value={bare(allocated)} label={t("payouts.allocated", { currency })} />
            <Text preset="caption" tone="dim" centered>
              {t("payouts.received", {
                received: bare(amountReceived),
                left: bare(amountReceived - allocated),
              })}
            </Text>
            <StatusLabel
              icon="lock-closed-outline"
              label={t("payouts.locked", { day: formatDay(finalisedAt!) })}
            />
          </Column>
        }
        renderItem={({ item: { agentId, agentName, amount, note } }) => (
          <ListRow
            title={agentName}
            value={bare(amount)}
            onPress={() => navigation.navigate("Agent", { id: agentId })}
          >
            {!!note && (
              <Text preset="caption" tone="dim">
                {note}
              </Text>
            )}
          </ListRow>
        )}
      />
    </Screen>
  )
}
