import type { ReactElement } from "react"

import { Dialog } from "./Dialog"
import { type Choices, DialogChoices } from "./DialogChoices"

export interface Confirmation extends Choices {
  title: string
  message?: string
}

export function ConfirmDialog({
  title,
  message,
  onAnswer,
  ...choices
}: Confirmation & { onAnswer(confirmed: boolean): void }): ReactElement {
  const decline = (): void => onAnswer(false)
  return (
    <Dialog title={title} message={message} onClose={decline}>
      <DialogChoices
        subject={title}
        {...choices}
        onConfirm={() => onAnswer(true)}
        onCancel={decline}
      />
    </Dialog>
  )
}
