import { addDays, CalendarDay, type Day } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Chips, DateEntry, Dialog, DialogChoices } from "@/components"
import { useMe } from "@/hooks"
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
    const message = dueDateError(day)
    setError(message)
    if (!message) props.onChoose(day)
  }

  return (
    <Dialog title={t("progress.due.set")} onClose={props.onClose}>
      <DueDateEntry today={today} value={day} error={error ?? props.failure} onChange={setDay} />
      <DialogChoices
        confirm={t("common.done")}
        loading={props.loading}
        onConfirm={choose}
        onCancel={props.onClose}
      />
    </Dialog>
  )
}
