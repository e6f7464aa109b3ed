import { type ReactElement, useState } from "react"

import type { Question } from "@/hooks/useDialogs"
import { describeFailure } from "@/services/api"

import { Chips } from "../Chips"
import { DateEntry } from "../fields/DateField"
import { TextEntry } from "../fields/TextField"
import { Dialog } from "./Dialog"
import { DialogChoices } from "./DialogChoices"

export function AskDialog(props: Question & { onAnswer(text: string | null): void }): ReactElement {
  const { title, message, label, schema, preset, suggestions, save, onAnswer } = props
  const [text, setText] = useState(props.initial ?? "")
  const [error, setError] = useState<string>()
  const [saving, setSaving] = useState(false)
  const cancel = (): void => onAnswer(null)

  function edit(next: string): void {
    setText(next)
    setError(undefined)
  }

  async function submit(): Promise<void> {
    const checked = schema.safeParse(text)
    if (!checked.success) return setError(checked.error.issues[0]?.message)
    setSaving(true)
    const result = await save?.(checked.data)
    setSaving(false)
    if (!result || result.ok) return onAnswer(checked.data)
    const fields = result.failure.kind === "refused" ? result.failure.fields : undefined
    setError(Object.values(fields ?? {})[0] ?? describeFailure(result.failure))
  }

  return (
    <Dialog
      title={title}
      message={message}
      onClose={cancel}
      hasInput
      unsaved={text !== (props.initial ?? "")}
    >
      {suggestions && (
        <Chips
          wrap
          label={title}
          options={suggestions.map((value) => ({ value, label: value }))}
          value={text}
          onChange={edit}
        />
      )}
      {preset === "date" ? (
        <DateEntry
          label={label}
          value={text || null}
          onChange={(day) => edit(day ?? "")}
          error={error}
        />
      ) : (
        <TextEntry
          label={label}
          preset={preset}
          value={text}
          onChange={edit}
          error={error}
          autoFocus={!suggestions}
          onSubmitEditing={submit}
        />
      )}
      <DialogChoices {...props} loading={saving} onConfirm={submit} onCancel={cancel} />
    </Dialog>
  )
}
