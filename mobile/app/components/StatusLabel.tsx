import type { ReactElement } from "react"

import { t } from "@/i18n"
import type { IconName, Tone } from "@/theme"

import { Icon } from "./Icon"
import { Row } from "./Layout"
import { Caption } from "./Text"

export interface StatusLabelProps {
  icon: IconName
  label: string
  tone?: Tone
}

/** A status is a word and an icon, never a colour alone. */
export function StatusLabel({ icon, label, tone = "secondary" }: StatusLabelProps): ReactElement {
  return (
    <Row gap="xxs">
      <Icon name={icon} size={14} tone={tone} />
      <Caption tone={tone} style={$label}>
        {label}
      </Caption>
    </Row>
  )
}

const $label = { flexShrink: 1, minWidth: 0 }

export function NeedsConnection(): ReactElement {
  return <StatusLabel icon="cloud-offline-outline" label={t("common.needsConnection")} />
}
