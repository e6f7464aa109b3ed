import { addDays, CalendarDay, type Day } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Chips, DateEntry, Dialog, DialogChoices } from "@/components"
import { useMe } from "@/hooks"
import { t } from "@/i18n"

const SHORTCUTS = [7, 14, 30]

interface DueDateDialogProps {
  initial: Day | null
  loading?: boolean
  /** Why the last choice was not saved. */
  failure?: string
  onChoose(day: Day | null): void
  onClose(): void
}

export function DueDateDialog(props: DueDateDialogProps): ReactElement {
  const { today } = useMe()
  const [day, setDay] = useState(props.initial)
  const [error, setError] = useState<string>()

  function choose(): void {
    const message = CalendarDay.nullable().safeParse(day).error?.issues[0]?.message
    setError(message)
    if (!message) props.onChoose(day)
  }

  return (
    <Dialog title={t("progress.due.set")} onClose={props.onClose}>
      <Chips
        wrap
        label={t("progress.due.shortcuts")}
        options={[
          { value: null, label: t("progress.due.none") },
          ...SHORTCUTS.map((count) => ({
            value: addDays(today, count),
            label: t("progress.due.inDays", { count }),
          })),
        ]}
        value={day}
        onChange={setDay}
      />
      <DateEntry
        label={t("progress.due.label")}
        value={day}
        onChange={setDay}
        hint={day && day < today ? t("progress.due.past") : undefined}
        error={error ?? props.failure}
      />
      <DialogChoices
        confirm={t("common.done")}
        loading={props.loading}
        onConfirm={choose}
        onCancel={props.onClose}
      />
    </Dialog>
  )
}
