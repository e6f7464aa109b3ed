import type { ReactElement } from "react"

import { t } from "@/i18n"

import { Button } from "../Button"
import { Column } from "../Layout"
import { Dialog } from "./Dialog"

export interface Confirmation {
  title: string
  message?: string
  /** The verb on the confirming button. */
  confirm: string
  cancel?: string
  destructive?: boolean
}

interface ChoicesProps extends Pick<Confirmation, "confirm" | "cancel" | "destructive"> {
  loading?: boolean
  onConfirm(): void
  onCancel(): void
}

export function DialogChoices(props: ChoicesProps): ReactElement {
  return (
    <Column gap="xs">
      <Button
        preset={props.destructive ? "danger" : "primary"}
        label={props.confirm}
        loading={props.loading}
        onPress={props.onConfirm}
      />
      <Button preset="quiet" label={props.cancel ?? t("common.cancel")} onPress={props.onCancel} />
    </Column>
  )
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
      <DialogChoices {...choices} onConfirm={() => onAnswer(true)} onCancel={decline} />
    </Dialog>
  )
}
