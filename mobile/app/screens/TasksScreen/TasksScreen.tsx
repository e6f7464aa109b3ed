import { api, TaskStatus, type TaskSummary } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import { useWindowDimensions } from "react-native"

import {
  addAction,
  Column,
  ListControls,
  ListRow,
  PagedList,
  ProgressBar,
  Row,
  Screen,
  Segments,
  Subheading,
} from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { FilterNote } from "@/screens/HomeScreen/FilterNote"
import { sizes, spacing } from "@/theme"

import { DueLabel, progressOfTask, STATUS_ICONS, UnassignedLabel } from "./TaskParts"

export function TasksScreen({ navigation, route }: ScreenProps<"Tasks">): ReactElement {
  const { groupId, unfinished } = route.params ?? {}
  return (
    <Screen
      preset="fixed"
      title={t("tasks.title")}
      mainAction={addAction(t("tasks.create"), () => navigation.navigate("NewTask"))}
    >
      <FilterNote more={{ unfinished: unfinished && t("tasks.unfinished") }} />
      {unfinished ? <UnfinishedTasks groupId={groupId} /> : <Board groupId={groupId} />}
    </Screen>
  )
}

/** What Home counts as open, in one list. */
function UnfinishedTasks({ groupId }: { groupId?: string }): ReactElement {
  return (
    <PagedList
      pages={usePages(api.tasks.list, { query: { groupId, unfinished: true } })}
      empty={{ icon: STATUS_ICONS.open, ...t("tasks.empty.open") }}
      renderItem={(task) => <TaskRow task={task} />}
    />
  )
}

/** Three columns side by side when wide. A phone shows one at a time, under all three counts. */
function Board({ groupId }: { groupId?: string }): ReactElement {
  const [chosen, setChosen] = useState<TaskStatus>("open")
  const wide = useWindowDimensions().width >= sizes.column
  const columns = {
    open: usePages(api.tasks.list, { query: { groupId, status: "open" } }),
    in_progress: usePages(api.tasks.list, { query: { groupId, status: "in_progress" } }),
    done: usePages(api.tasks.list, { query: { groupId, status: "done" } }),
  }
  function headingOf(status: TaskStatus): string {
    const [label, count] = [t(`tasks.status.${status}`), columns[status].total]
    if (count === undefined) return label
    return t(wide ? "agents.picker.withCount" : "tasks.column", { label, count })
  }
  const headings = TaskStatus.options.map((value) => ({ value, label: headingOf(value) }))

  return (
    <>
      {!wide && (
        <ListControls>
          <Segments
            label={t("tasks.title")}
            options={headings}
            value={chosen}
            onChange={setChosen}
          />
        </ListControls>
      )}
      <Row fill align="stretch">
        {headings
          .filter(({ value }) => wide || value === chosen)
          .map(({ value: status, label }) => (
            <Column key={status} fill gap="xs">
              {wide && (
                <Subheading preset="overline" tone="dim" style={$heading}>
                  {label}
                </Subheading>
              )}
              <PagedList
                pages={columns[status]}
                empty={{ icon: STATUS_ICONS[status], ...t(`tasks.empty.${status}`) }}
                renderItem={(task) => <TaskRow task={task} />}
              />
            </Column>
          ))}
      </Row>
    </>
  )
}

function TaskRow({ task }: { task: TaskSummary }): ReactElement {
  const navigation = useAppNavigation()
  const { text, unit, percent } = progressOfTask(task)
  return (
    <ListRow
      title={task.title}
      attention={task.overdue || task.unassignedCount > 0}
      subtitle={`${text} ${unit}`}
      onPress={() => navigation.navigate("Task", { id: task.id })}
    >
      <Column gap="xxs">
        {task.status === "in_progress" && <ProgressBar percent={percent} label={task.title} />}
        <DueLabel {...task} />
        <UnassignedLabel count={task.unassignedCount} />
      </Column>
    </ListRow>
  )
}

const $heading = { paddingHorizontal: spacing.md }
