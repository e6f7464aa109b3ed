import type { ReactElement } from "react"

import { t } from "@/i18n"

import { Icon } from "./Icon"
import { Row } from "./Layout"
import { Text } from "./Text"

export function NeedsConnection(): ReactElement {
  return (
    <Row gap="xxs">
      <Icon name="cloud-offline-outline" size={14} tone="secondary" />
      <Text preset="caption" tone="secondary" style={$words}>
        {t("common.needsConnection")}
      </Text>
    </Row>
  )
}

const $words = { flexShrink: 1 }
