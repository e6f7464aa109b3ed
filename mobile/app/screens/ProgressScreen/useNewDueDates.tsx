import { addDays, api, type Day, type Learners } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Dialog, DialogChoices } from "@/components"
import { type MenuAction, useDialogs, useMe, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { DueDateEntry, dueDateError } from "./DueDateDialog"

interface NewDueDatesDialogProps {
  count: number
  today: Day
  /** Undefined if cancelled. */
  onAnswer(day: Day | null | undefined): void
}

function NewDueDatesDialog({ count, today, onAnswer }: NewDueDatesDialogProps): ReactElement {
  const [day, setDay] = useState<Day | null>(addDays(today, 7))
  const [error, setError] = useState<string>()
  const cancel = (): void => onAnswer(undefined)

  function confirm(): void {
    const message = dueDateError(day)
    setError(message)
    if (!message) onAnswer(day)
  }

  return (
    <Dialog
      title={t("progress.dueDates.action")}
      message={t("progress.dueDates.message", { count })}
      onClose={cancel}
    >
      <DueDateEntry today={today} value={day} error={error} onChange={setDay} />
      <DialogChoices
        confirm={t("progress.dueDates.confirm", { count })}
        onConfirm={confirm}
        onCancel={cancel}
      />
    </Dialog>
  )
}

/** The menu's entry that gives one due date to the `behind` agents on show who have not finished. */
export function useNewDueDates(
  programId: string,
  learners: Learners,
): (behind: number) => MenuAction {
  const dialogs = useDialogs()
  const { today } = useMe()
  const write = useWrite(api.programs.reschedule, {
    saved: ({ changed }) => t("progress.dueDates.changed", { count: changed }),
  })

  async function change(count: number): Promise<void> {
    const dueDate = await dialogs.show<Day | null | undefined>((onAnswer) => (
      <NewDueDatesDialog count={count} today={today} onAnswer={onAnswer} />
    ))
    if (dueDate !== undefined)
      await write.run({ params: { id: programId }, body: { ...learners, all: true, dueDate } })
  }

  return (behind) => ({
    icon: "calendar-outline",
    label: t("progress.dueDates.action"),
    needsConnection: true,
    onPress: () => change(behind),
  })
}
