import { addDays, api, type Day, type Learners } from "@field-agency/core"

import { type MenuAction, useDialogs, useMe, useWrite } from "@/hooks"
import { t } from "@/i18n"

import { DueDateDialog } from "./DueDateDialog"

/** The menu's entry that gives one due date to the `behind` agents on screen who have not finished. */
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
      <DueDateDialog
        today={today}
        initial={addDays(today, 7)}
        title={t("progress.dueDates.action")}
        message={t("progress.dueDates.message", { count })}
        confirm={t("progress.dueDates.confirm", { count })}
        onChoose={onAnswer}
        onClose={() => onAnswer(undefined)}
      />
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
