import { api, type Assignment, type Learners, type ProgressFigures } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Banner,
  Chips,
  Column,
  editAction,
  Figure,
  ListScreen,
  LoadingScreen,
  moreAction,
  RecordTitle,
} from "@/components"
import {
  useAllGroups,
  useDialogs,
  useDownload,
  useMe,
  useMailStatus,
  usePages,
  useRead,
} from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { describeProgram } from "@/screens/ProgramsScreen/ProgramRow"
import { useProgramActions } from "@/screens/ProgramsScreen/useProgramActions"
import { formatPercent } from "@/utils/format"

import { UnsentRows } from "../OutboxScreen/EditRow"
import { AssignmentRow, type DisplayStatus } from "./AssignmentRow"
import { GroupChips } from "./GroupChips"
import { ModuleBars } from "./ModuleBars"
import { ProgressFooter } from "./ProgressFooter"

const FIGURE_OF = {
  overdue: "overdue",
  assigned: "notStarted",
  in_progress: "inProgress",
  completed: "completed",
} satisfies Record<DisplayStatus, keyof ProgressFigures>

function countBehind(figures: ProgressFigures, displayStatus: DisplayStatus | undefined): number {
  if (!displayStatus) return figures.assigned - figures.completed
  return displayStatus === "completed" ? 0 : figures[FIGURE_OF[displayStatus]]
}

const renderLearner = (one: Assignment): ReactElement => (
  <AssignmentRow assignment={one} title={one.agentName} subtitle={one.agentCodeOrPhone} />
)

export function ProgressScreen({ route }: ScreenProps<"ProgramProgress">): ReactElement {
  // One program's filters and figures must not carry over to another's.
  return <Progress key={route.params.programId} programId={route.params.programId} />
}

function Progress({ programId }: { programId: string }): ReactElement {
  const navigation = useAppNavigation()
  const { today } = useMe()
  const dialogs = useDialogs()
  const [groupId, setGroupId] = useState<string>()
  const [displayStatus, setDisplayStatus] = useState<DisplayStatus>()
  const learners: Learners =
    displayStatus === "overdue" ? { groupId, overdue: true } : { groupId, status: displayStatus }
  const query = { ...learners, programId }
  const read = useRead(
    api.programs.progress,
    { params: { id: programId }, query: { groupId } },
    { keepPrevious: true },
  )
  const assignments = usePages(api.assignments.list, { query }, { keepPrevious: true })
  // Prefetches for the chips and the footer, which render only after the figures have loaded.
  useAllGroups()
  useMailStatus()
  const csv = useDownload(api.assignments.export)
  const programActions = useProgramActions(read.data?.program)

  if (!read.data) {
    const onBack = groupId ? () => setGroupId(undefined) : undefined
    return <LoadingScreen title={t("progress.title")} onBack={onBack} read={read} />
  }
  const { program, figures } = read.data
  const isAssigned = program.figures.assigned > 0
  const exportCsv = isAssigned && {
    icon: "download-outline" as const,
    label: t("progress.export"),
    onPress: () => csv.save(`progress-${today}.csv`, { query }),
  }

  const header = (
    <Column padded gap="xs">
      <RecordTitle title={program.title} detail={describeProgram(program)} />
      {program.status === "archived" && (
        <Banner
          icon="archive-outline"
          message={t("programs.archivedNotice")}
          action={programActions.restore}
        />
      )}
      {isAssigned && (
        <>
          <Figure
            value={formatPercent(figures.percent)}
            label={t("progress.completedOf", figures)}
          />
          <GroupChips value={groupId} onChange={setGroupId} />
          <ModuleBars
            progress={read.data}
            onOpen={(moduleId) =>
              navigation.navigate("MarkModule", { programId, moduleId, groupId })
            }
          />
          <Chips<DisplayStatus | undefined>
            label={t("progress.statusFilter")}
            options={[
              { value: undefined, label: t("common.all"), count: figures.assigned },
              ...(Object.keys(FIGURE_OF) as DisplayStatus[]).map((value) => ({
                value,
                label: t(`progress.status.${value}`),
                count: figures[FIGURE_OF[value]],
              })),
            ]}
            value={displayStatus}
            onChange={setDisplayStatus}
          />
        </>
      )}
    </Column>
  )

  const onApproval = program.groupIds?.length
    ? "progress.onApprovalInGroups"
    : "progress.onApproval"
  const unassigned = program.assignOnApproval ? onApproval : "progress.nobody"
  const emptyReason = program.status === "published" ? unassigned : "progress.unpublished"

  return (
    <ListScreen
      title={t("progress.title")}
      actions={[
        editAction(t("programs.edit"), () => navigation.navigate("ProgramEditor", { programId })),
        moreAction(t("common.moreActions"), () =>
          dialogs.menu({ title: program.title, actions: [exportCsv, ...programActions.menu] }),
        ),
      ]}
      footer={
        program.status === "published" && (
          <ProgressFooter
            program={program}
            learners={learners}
            behind={countBehind(figures, displayStatus)}
          />
        )
      }
      pages={{
        ...assignments,
        refetch: () => Promise.all([read.refetch(), assignments.refetch()]),
      }}
      header={
        <>
          {header}
          <UnsentRows area="assignments" programId={programId} />
        </>
      }
      empty={{ icon: "people-outline", ...t(isAssigned ? "progress.noMatch" : emptyReason) }}
      renderItem={renderLearner}
    />
  )
}
