import type { Day } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { DateEntry, Dialog, DialogChoices } from "@/components"
import { t } from "@/i18n"
import { describeFailure, type Result } from "@/services/api"

interface DayDialogProps {
  title: string
  message: string
  label: string
  /** A failure keeps the dialog open. Use a `quiet` write. */
  save(day: Day): Promise<Result<unknown>>
  onClose(): void
}

/** Asks for one day, and saves it. */
export function DayDialog({ label, save, onClose, ...heading }: DayDialogProps): ReactElement {
  const [day, setDay] = useState<Day | null>(null)
  const [error, setError] = useState<string>()
  const [saving, setSaving] = useState(false)

  async function submit(): Promise<void> {
    if (!day) return setError(t("answers.needsDay"))
    setSaving(true)
    const result = await save(day)
    setSaving(false)
    if (result.ok) onClose()
    else setError(describeFailure(result.failure))
  }

  return (
    <Dialog {...heading} onClose={onClose} hasInput unsaved={!!day}>
      <DateEntry label={label} value={day} onChange={setDay} error={error} />
      <DialogChoices
        confirm={t("common.save")}
        loading={saving}
        needsConnection
        onConfirm={submit}
        onCancel={onClose}
      />
    </Dialog>
  )
}
