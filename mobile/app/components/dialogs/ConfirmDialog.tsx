import type { ReactElement } from "react"

import type { Confirmation } from "@/hooks/useDialogs"

import { Dialog } from "./Dialog"
import { DialogChoices } from "./DialogChoices"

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
        guardKey={title}
        {...choices}
        onConfirm={() => onAnswer(true)}
        onCancel={decline}
      />
    </Dialog>
  )
}
