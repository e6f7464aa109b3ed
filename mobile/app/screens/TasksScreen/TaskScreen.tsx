import { api, LIMITS, type Task, type TaskShare, withShares } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  Column,
  deleteAction,
  editAction,
  Figure,
  ListRow,
  Loaded,
  moreAction,
  ProgressBar,
  RecordTitle,
  Row,
  Screen,
  Section,
  Text,
} from "@/components"
import { useConfirmedWrite, useRead } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { RoundCard } from "@/screens/RoundScreen/RoundCard"
import { useRoundOffer } from "@/screens/RoundScreen/useRoundOffer"

import { ReassignDialog } from "./ReassignDialog"
import {
  DueLabel,
  progressOfShare,
  progressOfTask,
  TaskStatusLabel,
  UnassignedLabel,
} from "./TaskParts"
import { useShareMenu } from "./useShareMenu"

export function TaskScreen({ navigation, route }: ScreenProps<"Task">): ReactElement {
  const params = { id: route.params.id }
  const read = useRead(api.tasks.get, { params })
  // For the round's card, which would otherwise ask only once the task has come.
  useRead(api.rounds.summary, { query: { aboutId: params.id } })
  const round = useRoundOffer()
  const remove = useConfirmedWrite(api.tasks.remove, {
    ...t("tasks.remove"),
    onDone(_, aboutId) {
      navigation.goBack()
      if (read.data?.shares.some(({ agentId, status }) => agentId && status !== "done"))
        round.offer(t("tasks.deleted"), { aboutId })
    },
  })
  return (
    <Screen
      title={t("tasks.one")}
      refreshes
      actions={[
        read.data && editAction(t("tasks.edit"), () => navigation.navigate("EditTask", params)),
        read.data && deleteAction(remove.label, () => remove.run({ params, seen: read.data })),
      ]}
    >
      <Loaded read={read}>
        {(task) => (
          <>
            <Heading task={task} />
            <RoundCard aboutId={task.id} />
            <Shares task={task} />
          </>
        )}
      </Loaded>
    </Screen>
  )
}

function Heading({ task }: { task: Task }): ReactElement {
  // The figure adds up the rows below it, which may hold an unsent report.
  const { text, unit, percent } = progressOfTask({ ...task, ...withShares(task.shares) })
  return (
    <>
      <Column gap="none">
        <RecordTitle title={task.title} />
        <Figure value={text} label={unit} />
        <ProgressBar percent={percent} label={task.title} />
      </Column>
      <Column gap="xs">
        <Row wrap gap="sm">
          <TaskStatusLabel status={task.status} />
          <DueLabel {...task} />
          <UnassignedLabel count={task.unassignedCount} />
        </Row>
        {!!task.description && <Text tone="secondary">{task.description}</Text>}
      </Column>
    </>
  )
}

function Shares({ task: { shares, version } }: { task: Task }): ReactElement {
  const navigation = useAppNavigation()
  const [shown, setShown] = useState<number>(LIMITS.pageSize)
  const [reassigning, setReassigning] = useState<{ share: TaskShare; version: number }>()
  const openMenu = useShareMenu((share) => setReassigning({ share, version }))
  const unassignedFirst = [...shares].sort((a, b) => Number(!b.agentId) - Number(!a.agentId))
  return (
    <Section title={t("tasks.shares")} gap="none">
      {unassignedFirst.slice(0, shown).map((share) => {
        const { agentId } = share
        const name = share.agentName ?? t("tasks.unassigned")
        return (
          <ListRow
            key={share.id}
            flush
            title={name}
            attention={!agentId && share.status !== "done"}
            subtitle={share.agentCodeOrPhone ?? undefined}
            value={progressOfShare(share)}
            onPress={agentId ? () => navigation.navigate("Agent", { id: agentId }) : undefined}
            action={moreAction(t("common.actionsFor", { name }), () => openMenu(share, name))}
          >
            <TaskStatusLabel status={share.status} />
          </ListRow>
        )
      })}
      {shown < shares.length && (
        <Button preset="quiet" label={t("tasks.more")} onPress={() => setShown(shown * 2)} />
      )}
      {reassigning && <ReassignDialog {...reassigning} onClose={() => setReassigning(undefined)} />}
    </Section>
  )
}
