import type { ReactElement } from "react"

import { t } from "@/i18n"

import { Button } from "../Button"
import { Column } from "../Layout"
import type { ConnectionProps } from "../NeedsConnection"

export interface Choices extends ConnectionProps {
  /** The verb on the confirming button. */
  confirm: string
  cancel?: string
  destructive?: boolean
  /** The confirming `Button`'s. */
  subject?: string
}

interface ChoicesProps extends Choices {
  loading?: boolean
  onConfirm(): void
  onCancel(): void
}

export function DialogChoices(props: ChoicesProps): ReactElement {
  return (
    <Column gap="xs">
      <Button
        submits
        preset={props.destructive ? "danger" : "primary"}
        label={props.confirm}
        subject={props.subject}
        loading={props.loading}
        needsConnection={props.needsConnection}
        onPress={props.onConfirm}
      />
      <Button preset="quiet" label={props.cancel ?? t("common.cancel")} onPress={props.onCancel} />
    </Column>
  )
}
