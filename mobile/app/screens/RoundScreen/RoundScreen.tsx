import { api, type RoundPerson } from "@field-agency/core"
import { observer } from "mobx-react-lite"
import { type ReactElement, useState } from "react"

import { Button, Caption, Column, ListControls, ListScreen, StatusText } from "@/components"
import { useDialogs, useOnline, usePages, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useDevice } from "@/models"
import type { ScreenProps } from "@/navigators"

import { ChannelChoice } from "./ChannelChoice"
import { LinkWarning } from "./LinkWarning"
import { RoundRow } from "./RoundRow"
import { ShareFailure } from "./ShareFailure"
import { useMessenger } from "./useMessenger"

/** The agents who have a new notice, to be messaged one after another from this device. */
export const RoundScreen = observer(function RoundScreen({
  navigation,
  route,
}: ScreenProps<"Round">): ReactElement {
  const filter = route.params ?? {}
  const { channel } = useDevice()
  const dialogs = useDialogs()
  const online = useOnline()
  const people = usePages(api.rounds.list, { query: filter })
  const summary = useRead(api.rounds.summary, { query: filter }).data
  const messenger = useMessenger(filter)
  const tick = useWrite(api.rounds.tick)
  const [last, setLast] = useState<RoundPerson>()

  // Next is the first untold row after the last tap. If there is none, the summary names one.
  const rows = people.data ?? []
  const later = last ? rows.slice(rows.findIndex(({ id }) => id === last.id) + 1) : []
  const first = rows.find(({ id }) => id === summary?.next?.id) ?? summary?.next
  const next = [...later, first].find(
    (one) => one && !one.told && !(one.id === last?.id && one.newsAt === last.newsAt),
  )
  const total = people.total ?? 0

  async function message(person: RoundPerson): Promise<void> {
    const recipient = { ...person, again: !!person.told, fromRound: true }
    if (await messenger.share(recipient, channel)) setLast(person)
  }

  function openMenu({ id, name, newsAt, told }: RoundPerson): void {
    const body = { kind: filter.kind, aboutId: filter.aboutId, via: "other", newsAt } as const
    void dialogs.menu({
      title: name,
      actions: [
        !told && {
          icon: "checkmark",
          label: t("rounds.markTold"),
          needsConnection: true,
          onPress: () => tick.run({ params: { id }, body }),
        },
        {
          icon: "person-outline",
          label: t("rounds.seeAgent"),
          onPress: () => navigation.navigate("Agent", { id }),
        },
      ],
    })
  }

  const footer = summary && total > 0 && (
    <>
      {messenger.failedShare && <ShareFailure {...messenger.failedShare} />}
      <StatusText centered>
        {t("rounds.progress", { done: Math.max(total - summary.untold, 0), total })}
      </StatusText>
      {next ? (
        <Button
          preset="primary"
          label={t(`rounds.next.${channel}`, { name: next.name })}
          loading={messenger.pending}
          guardKey={next.id}
          needsConnection
          onPress={() => message(next)}
        />
      ) : (
        <Button label={t("common.done")} onPress={navigation.goBack} />
      )}
    </>
  )

  return (
    <ListScreen
      title={t("rounds.title")}
      footer={footer}
      pages={people}
      empty={{ icon: "chatbubble-ellipses-outline", ...t("rounds.nobody") }}
      header={
        total > 0 && (
          <Column padded>
            <LinkWarning />
            <Caption>{t(`rounds.hint.${channel}`)}</Caption>
          </Column>
        )
      }
      renderItem={(person) => (
        <RoundRow
          person={person}
          disabled={messenger.pending || !online}
          onPress={() => message(person)}
          onMenu={() => openMenu(person)}
        />
      )}
    >
      {total > 0 && (
        <ListControls>
          <ChannelChoice />
        </ListControls>
      )}
    </ListScreen>
  )
})
