import { api, type Assignment, type Learners } from "@field-agency/core"
import { type ReactElement, useCallback, useState } from "react"

import {
  Banner,
  Column,
  editAction,
  Figure,
  ListControls,
  ListScreen,
  LoadingScreen,
  moreAction,
  RecordTitle,
  SearchField,
} from "@/components"
import {
  type Pages,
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
import { GroupChips } from "@/screens/GroupsScreen/GroupChips"
import { describeProgram } from "@/screens/ProgramsScreen/ProgramRow"
import { useProgramActions } from "@/screens/ProgramsScreen/useProgramActions"
import { spacing } from "@/theme"
import { formatPercent } from "@/utils/format"

import { UnsentRows } from "../OutboxScreen/EditRow"
import { AssignmentRow } from "./AssignmentRow"
import { MissedQuestions } from "./MissedQuestions"
import { ModuleBars } from "./ModuleBars"
import { ProgressFooter } from "./ProgressFooter"
import { countBehind, learnersWith, type LearnerStatus, StatusChips } from "./StatusChips"
import { useNewDueDates } from "./useNewDueDates"

/** The figures ignore a search, so its matches are counted once all are loaded. */
const countUnfinished = ({ data = [], hasMore }: Pages<Assignment>): number =>
  hasMore ? 0 : data.filter(({ status, leftOut }) => status !== "completed" && !leftOut).length

export function ProgressScreen({ route }: ScreenProps<"ProgramProgress">): ReactElement {
  // One program's filters and figures must not carry over to another's.
  return <Progress key={route.params.programId} programId={route.params.programId} />
}

function Progress({ programId }: { programId: string }): ReactElement {
  const navigation = useAppNavigation()
  const { today } = useMe()
  const dialogs = useDialogs()
  const [groupId, setGroupId] = useState<string>()
  const [learnerStatus, setLearnerStatus] = useState<LearnerStatus>()
  const [q, setQ] = useState("")
  const learners: Learners = { ...learnersWith(learnerStatus), groupId, q: q || undefined }
  const query = { ...learners, programId }
  const scope = { params: { id: programId }, query: { groupId } }
  const read = useRead(api.programs.progress, scope, { keepPrevious: true })
  const missed = useRead(api.programs.missedQuestions, scope, { keepPrevious: true }).data
  const assignments = usePages(api.assignments.list, { query }, { keepPrevious: true })
  // A row does not say whether it is out of attempts, so those that are load beside the list.
  const anyBlocked = !!read.data?.outOfAttempts
  const blocked = usePages(
    api.assignments.list,
    { query: { ...query, outOfAttempts: true } },
    { enabled: anyBlocked },
  )
  const renderLearner = useCallback(
    (one: Assignment) => (
      <AssignmentRow
        assignment={one}
        title={one.agentName}
        subtitle={one.agentCodeOrPhone}
        outOfAttempts={anyBlocked && blocked.data?.some(({ id }) => id === one.id)}
      />
    ),
    [anyBlocked, blocked.data],
  )
  // Prefetches for the chips and the footer, which render only after the figures have loaded.
  useAllGroups()
  useMailStatus()
  const csv = useDownload(api.assignments.export)
  const newDueDates = useNewDueDates(programId, learners)
  const programActions = useProgramActions(read.data?.program)

  if (!read.data) {
    const onBack = groupId ? () => setGroupId(undefined) : undefined
    return <LoadingScreen title={t("progress.title")} onBack={onBack} read={read} />
  }
  const { program, figures } = read.data
  const isAssigned = program.figures.assigned > 0 || program.figures.leftOut > 0
  const behind = q ? countUnfinished(assignments) : countBehind(read.data, learnerStatus)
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
          {!q && (
            <Figure
              value={formatPercent(figures.percent)}
              label={t("progress.completedOf", figures)}
            />
          )}
          <GroupChips value={groupId} onChange={setGroupId} />
          {!q && (
            <Column gap="lg" style={$sections}>
              <ModuleBars
                progress={read.data}
                onOpen={(moduleId) =>
                  navigation.navigate("MarkModule", { programId, moduleId, groupId })
                }
              />
              {!!missed?.questions.length && (
                <MissedQuestions programId={programId} questions={missed.questions} />
              )}
            </Column>
          )}
          <StatusChips
            progress={read.data}
            counted={!q}
            value={learnerStatus}
            onChange={setLearnerStatus}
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
          dialogs.menu({
            title: program.title,
            actions: [
              program.status === "published" && behind > 0 && newDueDates(behind),
              exportCsv,
              ...programActions.menu,
            ],
          }),
        ),
      ]}
      footer={
        program.status === "published" && (
          <ProgressFooter program={program} learners={learners} behind={behind} />
        )
      }
      pages={{
        ...assignments,
        refetch: () => Promise.all([read.refetch(), assignments.refetch()]),
        loadMore() {
          assignments.loadMore()
          if (anyBlocked) blocked.loadMore()
        },
      }}
      header={
        <>
          {header}
          <UnsentRows area="assignments" programId={programId} />
        </>
      }
      empty={{ icon: "people-outline", ...t(isAssigned ? "progress.noMatch" : emptyReason) }}
      renderItem={renderLearner}
      listKey={q && "search"}
    >
      {isAssigned && (
        <ListControls>
          <SearchField label={t("agents.search")} onSearch={setQ} />
        </ListControls>
      )}
    </ListScreen>
  )
}

const $sections = { paddingTop: spacing.xs }
