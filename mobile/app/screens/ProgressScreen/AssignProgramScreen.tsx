import { api, type AssignmentOutcome, type Audience, type Day } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Button, ListControls, Loaded, Row, Screen, StatusText, Text } from "@/components"
import { useLeaveGuard, useMe, useRead, useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { type ScreenProps, useAppNavigation } from "@/navigators"
import { isNobody } from "@/screens/AgentsScreen/audience"
import { AudiencePicker } from "@/screens/AgentsScreen/AudiencePicker"
import { ProgramPicker } from "@/screens/ProgramsScreen/ProgramPicker"
import { RoundCard } from "@/screens/RoundScreen/RoundCard"
import { formatDay, joinParts } from "@/utils/format"

import { AssignOutcome } from "./AssignOutcome"
import { DueDateDialog } from "./DueDateDialog"

export function AssignProgramScreen({ route }: ScreenProps<"AssignProgram">): ReactElement {
  const [chosenId, setChosenId] = useState<string>()
  const programId = route.params?.programId ?? chosenId
  if (!programId) {
    return (
      <ProgramPicker title={t("progress.assign.choose")} status="published" onPick={setChosenId} />
    )
  }
  return (
    <AssignForm
      programId={programId}
      given={route.params?.audience}
      onBack={chosenId ? () => setChosenId(undefined) : undefined}
    />
  )
}

function actionLabel(nobody: boolean, counted: AssignmentOutcome | undefined): string {
  if (nobody) return t("progress.assign.pick")
  if (!counted) return t("progress.assign.title")
  const count = counted.created
  return count > 0 ? t("progress.assign.count", { count }) : t("progress.assign.nobodyNew")
}

interface AssignFormProps {
  programId: string
  /** People who were picked on another screen. */
  given?: Audience
  onBack?(): void
}

function AssignForm({ programId, given, onBack }: AssignFormProps): ReactElement {
  const navigation = useAppNavigation()
  const toast = useToast()
  const { today } = useMe()
  const [audience, setAudience] = useState<Audience>(given ?? {})
  const [dueDate, setDueDate] = useState<Day | null>(null)
  const [editingDue, setEditingDue] = useState(false)
  const [outcome, setOutcome] = useState<AssignmentOutcome>()
  const nobody = isNobody(audience)
  const body = { ...audience, programId }
  const program = useRead(api.programs.progress, { params: { id: programId } }).data?.program
  const preview = useRead(
    api.assignments.preview,
    { body },
    { enabled: !nobody && !outcome, keepPrevious: true },
  )
  const assign = useWrite(api.assignments.create, {
    onDone(answer) {
      if (answer) return setOutcome(answer)
      toast(t("outbox.queued"), { icon: "time-outline" })
      allowLeaving()
      navigation.goBack()
    },
  })
  const allowLeaving = useLeaveGuard(!given && !nobody && !outcome, {
    typed: () => audience,
    restore: setAudience,
  })

  const heading = (
    <Text preset="strong" numberOfLines={2} centered>
      {program?.title ?? " "}
    </Text>
  )

  if (outcome) {
    const leave = given
      ? { label: t("common.done"), onPress: () => navigation.goBack() }
      : {
          label: t("progress.assign.seeProgress"),
          onPress: () => navigation.popTo("ProgramProgress", { programId }),
        }
    return (
      <Screen title={t("progress.assign.title")} mainAction={leave}>
        {heading}
        <AssignOutcome outcome={outcome} label={t("progress.assign.created")}>
          <RoundCard kind="assignment" aboutId={programId} since={outcome.at} />
        </AssignOutcome>
      </Screen>
    )
  }

  const counted = nobody ? undefined : preview.data
  const others = [
    counted?.alreadyAssigned && t("progress.assign.already", { count: counted.alreadyAssigned }),
    counted?.leftOut && t("progress.assign.leftOut", { count: counted.leftOut }),
  ]
  const footer = (
    <>
      <Row>
        <Button
          compact
          icon="calendar-outline"
          label={
            dueDate ? t("progress.due.on", { day: formatDay(dueDate) }) : t("progress.due.set")
          }
          onPress={() => setEditingDue(true)}
        />
        <StatusText tone="dim" fill style={$others}>
          {!given && joinParts(others, "\n")}
        </StatusText>
      </Row>
      <Button
        preset="primary"
        label={actionLabel(nobody, counted)}
        disabled={nobody || counted?.created === 0}
        {...assign.button({ body: { ...body, dueDate } })}
      />
    </>
  )

  return (
    <Screen
      preset={given ? "scroll" : "fixed"}
      title={t("progress.assign.title")}
      onBack={onBack}
      footer={footer}
    >
      <ListControls>{heading}</ListControls>
      {given ? (
        <Loaded read={preview}>
          {(planned) => <AssignOutcome outcome={planned} label={t("progress.assign.willGet")} />}
        </Loaded>
      ) : (
        <AudiencePicker value={audience} onChange={setAudience} />
      )}
      {editingDue && (
        <DueDateDialog
          today={today}
          initial={dueDate}
          onClose={() => setEditingDue(false)}
          onChoose={(day) => {
            setDueDate(day)
            setEditingDue(false)
          }}
        />
      )}
    </Screen>
  )
}

const $others = { textAlign: "right" } as const
