import { addDays, CalendarDay, type Day } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Chips, DateEntry, Dialog, DialogChoices } from "@/components"
import { t } from "@/i18n"

const SHORTCUTS = [7, 14, 30]

export const dueDateError = (day: Day | null): string | undefined =>
  CalendarDay.nullable().safeParse(day).error?.issues[0]?.message

interface DueDateEntryProps {
  today: Day
  value: Day | null
  error?: string
  onChange(day: Day | null): void
}

export function DueDateEntry({ today, value, error, onChange }: DueDateEntryProps): ReactElement {
  return (
    <>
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
        value={value}
        onChange={onChange}
      />
      <DateEntry
        label={t("progress.due.label")}
        value={value}
        onChange={onChange}
        hint={value && value < today ? t("progress.due.past") : undefined}
        error={error}
      />
    </>
  )
}

interface DueDateDialogProps {
  today: Day
  initial: Day | null
  title?: string
  message?: string
  confirm?: string
  loading?: boolean
  /** Why the last choice was not saved. */
  failure?: string
  onChoose(day: Day | null): void
  onClose(): void
}

export function DueDateDialog(props: DueDateDialogProps): ReactElement {
  const { today, title = t("progress.due.set"), message, confirm = t("common.done") } = props
  const [day, setDay] = useState(props.initial)
  const [error, setError] = useState<string>()

  function choose(): void {
    const error = dueDateError(day)
    setError(error)
    if (!error) props.onChoose(day)
  }

  return (
    <Dialog title={title} message={message} onClose={props.onClose}>
      <DueDateEntry today={today} value={day} error={error ?? props.failure} onChange={setDay} />
      <DialogChoices
        confirm={confirm}
        loading={props.loading}
        onConfirm={choose}
        onCancel={props.onClose}
      />
    </Dialog>
  )
}
