import type { ReactElement } from "react"

import type { Choices } from "@/hooks/useDialogs"
import { t } from "@/i18n"

import { Button } from "../Button"
import { Column } from "../Layout"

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
        guardKey={props.guardKey}
        loading={props.loading}
        needsConnection={props.needsConnection}
        onPress={props.onConfirm}
      />
      <Button preset="quiet" label={props.cancel ?? t("common.cancel")} onPress={props.onCancel} />
    </Column>
  )
}
