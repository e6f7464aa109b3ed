import type { ReactElement } from "react"

import type { IconName, Tone } from "@/theme"

import { Icon } from "./Icon"
import { Row } from "./Layout"
import { Text } from "./Text"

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
      <Text preset="caption" tone={tone} style={$label}>
        {label}
      </Text>
    </Row>
  )
}

const $label = { flexShrink: 1 }
