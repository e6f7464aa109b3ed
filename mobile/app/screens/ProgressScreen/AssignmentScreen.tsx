import { api, type Assignment, type AssignmentDetail } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Caption,
  Column,
  Figure,
  Loaded,
  moreAction,
  RecordTitle,
  Screen,
  Section,
} from "@/components"
import { useConfirmedWrite, useDialogs, useMe, useRead, useWrite } from "@/hooks"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"
import { describeFailure } from "@/services/api"
import { formatPercent } from "@/utils/format"

import { AssignmentStatusLabel } from "./AssignmentRow"
import { DueDateDialog } from "./DueDateDialog"
import { ModuleResultRow } from "./ModuleResultRow"
import { OutOfAttempts } from "./OutOfAttempts"

export function AssignmentScreen({ navigation, route }: ScreenProps<"Assignment">): ReactElement {
  const params = { id: route.params.assignmentId }
  const dialogs = useDialogs()
  const { today } = useMe()
  /** The assignment as it was when its due date's dialog opened. */
  const [editingDue, setEditingDue] = useState<Assignment>()
  const read = useRead(api.assignments.get, { params })
  const assignment = read.data
  const mark = useWrite(api.assignments.mark)
  const unmark = useConfirmedWrite(api.assignments.unmark, t("progress.unmark"))
  const update = useWrite(api.assignments.update, {
    quiet: true,
    onDone: () => setEditingDue(undefined),
  })
  const remove = useConfirmedWrite(api.assignments.remove, {
    ...t("progress.unassign"),
    saved: t("progress.unassigned"),
    onDone: () => navigation.goBack(),
  })

  async function toggle({
    id: moduleId,
    completedAt,
    hasQuiz,
  }: AssignmentDetail["modules"][number]): Promise<void> {
    const input = { params: { ...params, moduleId } }
    if (completedAt) await unmark.run({ ...input, seen: assignment })
    else if (!hasQuiz || (await dialogs.confirm(t("progress.skipQuiz")))) await mark.run(input)
  }

  const openMenu = (seen: Assignment): Promise<void> =>
    dialogs.menu({
      title: seen.agentName,
      actions: [
        {
          icon: "person-outline",
          label: t("progress.openAgent"),
          onPress: () => navigation.navigate("Agent", { id: seen.agentId }),
        },
        {
          icon: "calendar-outline",
          label: t("progress.due.change"),
          onPress: () => setEditingDue(seen),
        },
        {
          icon: "ribbon-outline",
          label: t("progress.record.title"),
          onPress: () => navigation.navigate("TrainingRecord", { agentId: seen.agentId }),
        },
        {
          icon: "person-remove-outline",
          label: remove.label,
          destructive: true,
          onPress: () => remove.run({ params, seen }),
        },
      ],
    })

  return (
    <Screen
      title={assignment?.agentName ?? t("progress.title")}
      refreshes
      actions={[assignment && moreAction(t("common.moreActions"), () => openMenu(assignment))]}
    >
      <Loaded read={read}>
        {(one) => (
          <>
            <Column gap="none" align="center">
              <RecordTitle title={one.programTitle} />
              <Figure
                value={formatPercent(one.percent)}
                label={t("progress.modulesDone", {
                  done: one.completedModuleIds.length,
                  count: one.moduleCount,
                })}
              />
              <AssignmentStatusLabel assignment={one} />
            </Column>
            {one.modules.map(
              (module) =>
                module.attemptsLeft === 0 && (
                  <OutOfAttempts key={module.id} assignmentId={one.id} module={module} />
                ),
            )}
            <Section title={t("editor.modules")} gap="none">
              <Caption>{t("progress.module.hint")}</Caption>
              {one.modules.map((module) => (
                <ModuleResultRow
                  key={module.id}
                  module={module}
                  roomFor={2}
                  selected={!!module.completedAt}
                  onPress={() => toggle(module)}
                />
              ))}
            </Section>
            {editingDue && (
              <DueDateDialog
                today={today}
                initial={editingDue.dueDate}
                loading={update.pending}
                failure={update.failure ? describeFailure(update.failure) : undefined}
                onChoose={(dueDate) => update.run({ params, body: { dueDate }, seen: editingDue })}
                onClose={() => setEditingDue(undefined)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
