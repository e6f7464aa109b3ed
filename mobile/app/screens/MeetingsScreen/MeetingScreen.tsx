import { api, type Meeting } from "@field-agency/core"
import { openURL } from "expo-linking"
import type { ReactElement } from "react"

import {
  Banner,
  Button,
  Column,
  editAction,
  Figure,
  ListRow,
  Loaded,
  RecordTitle,
  Screen,
  Section,
  StatusLabel,
  Text,
} from "@/components"
import { useConfirmedWrite, useExternalAction, useMailWarning, useRead } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { MailFailureLabel } from "@/screens/MailScreen/MailFailureNote"
import { RoundCard } from "@/screens/RoundScreen/RoundCard"
import { formatDay, formatTime } from "@/utils/format"

import { useHasEnded } from "./useHasEnded"

export function MeetingScreen({ navigation, route }: ScreenProps<"Meeting">): ReactElement {
  const { id, leftOut } = route.params
  const read = useRead(api.meetings.get, { params: { id } })
  // For the round's card, which would otherwise ask only once the meeting has come.
  useRead(api.rounds.summary, { query: { aboutId: id } })
  const ended = useHasEnded(read.data)
  const isOn = read.data?.status === "scheduled" && !ended
  const mailWarning = useMailWarning()
  const failures = useRead(api.mail.failures, { query: { meetingId: id } }).data
  const failureOf = new Map(failures?.items.map((one) => [one.id, one.failure]))
  const unreached = failures?.total ? t("meetings.unreached", { count: failures.total }) : undefined
  const mailNote = mailWarning
    ? t("meetings.wontBeMailed")
    : (unreached ?? t("meetings.willBeTold"))
  return (
    <Screen
      title={t("meetings.one")}
      refreshes
      actions={[
        isOn && editAction(t("meetings.edit"), () => navigation.navigate("EditMeeting", { id })),
      ]}
      footer={read.data && <Actions meeting={read.data} isOn={isOn} mailNote={mailNote} />}
    >
      {!!leftOut && <Banner message={t("agents.picker.leftOut", { count: leftOut })} />}
      <Loaded read={read}>
        {(meeting) => (
          <>
            <Heading meeting={meeting} ended={ended} />
            <RoundCard aboutId={id} />
            {!mailWarning && !!unreached && !ended && (
              <Banner icon="warning-outline" message={unreached} />
            )}
            <Section title={t("meetings.field.joinUrl")}>
              <Text selectable tone="secondary">
                {meeting.joinUrl}
              </Text>
            </Section>
            <Section title={t("meetings.invitees", { count: meeting.inviteeCount })} gap="none">
              {meeting.invitees.map(({ id, name, codeOrPhone }) => (
                <ListRow
                  key={id}
                  flush
                  title={name}
                  subtitle={codeOrPhone}
                  onPress={() => navigation.navigate("Agent", { id })}
                >
                  {failureOf.has(id) && <MailFailureLabel failure={failureOf.get(id)!} />}
                </ListRow>
              ))}
            </Section>
            {meeting.inviteeCount > meeting.invitees.length && (
              <Text tone="dim">
                {t("meetings.moreInvitees", {
                  count: meeting.inviteeCount - meeting.invitees.length,
                })}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}

function Heading({ meeting, ended }: { meeting: Meeting; ended: boolean }): ReactElement {
  const { title, startAt, purpose, durationMin: minutes, status } = meeting
  return (
    <Column gap="xxs" align="center">
      <RecordTitle
        title={title}
        detail={t("meetings.summary", { purpose: t(`meetings.purposes.${purpose}`), minutes })}
      />
      <Figure value={formatTime(startAt)} label={formatDay(startAt)} />
      {status === "cancelled" ? (
        <StatusLabel icon="close-circle-outline" label={t("meetings.cancelled")} />
      ) : (
        ended && <StatusLabel icon="time-outline" label={t("meetings.ended")} />
      )}
    </Column>
  )
}

interface ActionsProps {
  meeting: Meeting
  isOn: boolean
  mailNote: string
}

function Actions({ meeting, isOn, mailNote }: ActionsProps): ReactElement {
  const { id, version, joinUrl } = meeting
  const navigation = useAppNavigation()
  const external = useExternalAction()
  const cancel = useConfirmedWrite(api.meetings.cancel, {
    ...t("meetings.cancel"),
    message: mailNote,
    saved: t("meetings.cancelled"),
  })
  const remove = useConfirmedWrite(api.meetings.remove, {
    ...t("meetings.remove"),
    onDone: () => navigation.goBack(),
  })

  if (!isOn) return <Button preset="danger" {...remove.button({ params: { id }, seen: meeting })} />
  return (
    <>
      <Button
        preset="primary"
        icon="videocam-outline"
        label={t("meetings.join")}
        onPress={() => external.run(() => openURL(joinUrl))}
      />
      <Button preset="quiet" {...cancel.button({ params: { id }, body: { version } })} />
    </>
  )
}
