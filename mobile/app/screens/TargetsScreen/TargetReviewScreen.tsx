import { api, type TargetAssignment, TargetRejection, TypedResult } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import {
  Banner,
  Button,
  Caption,
  Column,
  editAction,
  Figure,
  FileViewer,
  Loaded,
  moreAction,
  RecordTitle,
  Screen,
  Section,
  Text,
} from "@/components"
import { useDialogs, useMe, useRead, useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { DecisionBar } from "@/screens/AgentScreen/DecisionBar"
import { useAskReason } from "@/screens/AgentScreen/useAskReason"
import { formatPercent, formatPeriod } from "@/utils/format"

import { describeGoal, describeResult, TargetStatusLabel } from "./TargetRow"
import { useNextResult } from "./useNextResult"
import { useTargetRemovals } from "./useTargetRemovals"

export function TargetReviewScreen(props: ScreenProps<"TargetReview">): ReactElement {
  const { navigation, route } = props
  const dialogs = useDialogs()
  const askReason = useAskReason()
  const { today } = useMe()
  const toast = useToast()
  const params = { id: route.params.id }
  const read = useRead(api.targetAssignments.get, { params })
  const target = read.data
  const name = target?.agentName ?? ""
  const nextId = useNextResult(target, route.params.among)
  const [outcome, setOutcome] = useState<string>()

  const goOnWith = (message: string) => (): void => {
    if (!nextId) {
      toast(message)
      return navigation.goBack()
    }
    setOutcome(message)
    navigation.setParams({ id: nextId })
  }
  const approve = useWrite(api.targetAssignments.approve, {
    onDone: goOnWith(t("targets.approved", { name })),
  })
  const reject = useWrite(api.targetAssignments.reject, {
    quiet: true,
    onDone: goOnWith(t("targets.returned", { name })),
  })
  const record = useWrite(api.targetAssignments.record, { quiet: true })
  const removals = useTargetRemovals()

  const sendBack = ({ id, version }: TargetAssignment): unknown =>
    askReason({
      ...t("targets.reject"),
      schema: TargetRejection.shape.note,
      guardKey: id,
      save: (note) => reject.run({ params, body: { note, version } }),
    })

  const askResult = ({
    id,
    unit,
    achievedValue,
    evidenceKey,
    version,
  }: TargetAssignment): unknown =>
    dialogs.ask({
      title: t("targets.record.title", { name }),
      message: t("targets.record.message"),
      label: t("targets.record.label", { unit }),
      confirm: t("common.save"),
      preset: "decimal",
      initial: achievedValue?.toString(),
      schema: TypedResult.transform(String),
      needsConnection: true,
      save: (typed) =>
        record.run({
          params: { id },
          body: { achievedValue: Number(typed), evidenceKey, version },
        }),
    })

  function openMenu(shown: TargetAssignment): unknown {
    const { product, agentId, targetId } = shown
    return dialogs.menu({
      title: product,
      actions: [
        shown.status === "submitted" && {
          icon: "calculator-outline",
          label: t("targets.record.change"),
          needsConnection: true,
          onPress: () => askResult(shown),
        },
        {
          icon: "person-outline",
          label: t("targets.openAgent", { name }),
          onPress: () => navigation.navigate("Agent", { id: agentId }),
        },
        editAction(t("targets.edit"), () => navigation.navigate("EditTarget", { targetId })),
        ...removals(shown),
      ],
    })
  }

  return (
    <Screen
      title={name || t("targets.one")}
      refreshes
      actions={[target && moreAction(t("common.moreActions"), () => openMenu(target))]}
      footer={
        target?.status === "submitted" ? (
          <DecisionBar
            note={outcome}
            gaps={[]}
            guardKey={`${target.id} ${target.version}`}
            approving={approve.pending}
            onApprove={() => approve.run({ params, body: { version: target.version } })}
            onReject={() => sendBack(target)}
          />
        ) : target && nextId ? (
          <Button
            preset="primary"
            label={t("targets.next")}
            onPress={() => navigation.setParams({ id: nextId })}
          />
        ) : (
          target?.status === "assigned" &&
          target.periodStart <= today && (
            <Button
              preset="primary"
              label={t("targets.record.action")}
              needsConnection
              onPress={() => askResult(target)}
            />
          )
        )
      }
    >
      <Loaded read={read}>{(one) => <Submission key={one.id} target={one} />}</Loaded>
    </Screen>
  )
}

function Submission({ target }: { target: TargetAssignment }): ReactElement {
  const navigation = useAppNavigation()
  const { product, percent, evidenceKey: fileKey, reviewNote, recordedBy } = target
  const title = t("targets.evidence")
  return (
    <>
      <Column gap="none" align="center">
        <RecordTitle title={product} detail={formatPeriod(target.periodStart, target.periodEnd)} />
        {percent === null ? (
          <Figure value={describeGoal(target)} label={t("targets.goal")} />
        ) : (
          <Figure value={formatPercent(percent)} label={describeResult(target)} />
        )}
        <TargetStatusLabel target={target} />
        {!!recordedBy && <Caption>{t("targets.record.by", { name: recordedBy.name })}</Caption>}
      </Column>
      {!!reviewNote && <Banner title={t("targets.reject.label")} message={reviewNote} />}
      {percent !== null && (
        <Section title={title}>
          {fileKey ? (
            <View style={$evidence}>
              <FileViewer
                fileKey={fileKey}
                onExpand={() => navigation.navigate("File", { fileKey, title })}
              />
            </View>
          ) : (
            <Text tone="dim">{t("targets.noEvidence")}</Text>
          )}
        </Section>
      )}
    </>
  )
}

const $evidence = { height: 340 }
