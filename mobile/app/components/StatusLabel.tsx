import type { ReactElement } from "react"

import { t } from "@/i18n"
import { fonts, type IconName, type Tone } from "@/theme"

import { Icon } from "./Icon"
import { Row } from "./Layout"
import { Caption } from "./Text"

export interface StatusLabelProps {
  icon: IconName
  label: string
  tone?: Tone
  /** The manager should act on it. Give it a filled icon, and its row `attention` too. */
  attention?: boolean
}

/** A status is a word and an icon, never a colour alone. */
export function StatusLabel(props: StatusLabelProps): ReactElement {
  const { icon, label, attention, tone = attention ? "text" : "dim" } = props
  return (
    <Row gap="xxs">
      <Icon name={icon} size={14} tone={tone} />
      <Caption tone={tone} style={[$label, attention && $bold]}>
        {label}
      </Caption>
    </Row>
  )
}

const $label = { flexShrink: 1, minWidth: 0 }
const $bold = { fontFamily: fonts.bold }

export function NeedsConnection(): ReactElement {
  return <StatusLabel icon="cloud-offline-outline" label={t("common.needsConnection")} />
}
