import { api, type Day, type Learners } from "@field-agency/core"

import { type MenuAction, useDialogs, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { formatDay } from "@/utils/format"

import { DueDateDialog } from "./DueDateDialog"

/** The menu's entry that gives one due date to the `behind` agents on show who have not finished. */
export function useNewDueDates(
  programId: string,
  learners: Learners,
): (behind: number) => MenuAction {
  const dialogs = useDialogs()
  const write = useWrite(api.programs.reschedule, {
    saved: ({ changed }) => t("progress.dueDates.changed", { count: changed }),
  })

  async function change(count: number): Promise<void> {
    const dueDate = await dialogs.show<Day | null | undefined>((answer) => (
      <DueDateDialog initial={null} onChoose={answer} onClose={() => answer(undefined)} />
    ))
    if (dueDate === undefined) return
    const confirmed = await dialogs.confirm({
      title: dueDate
        ? t("progress.dueDates.set", { day: formatDay(dueDate) })
        : t("progress.dueDates.remove"),
      message: t("progress.dueDates.message", { count }),
      confirm: t("progress.dueDates.confirm", { count }),
    })
    if (confirmed)
      await write.run({ params: { id: programId }, body: { ...learners, all: true, dueDate } })
  }

  return (behind) => ({
    icon: "calendar-outline",
    label: t("progress.dueDates.action"),
    needsConnection: true,
    onPress: () => change(behind),
  })
}
