import type { ReactElement } from "react"

import { useOnline } from "@/hooks/useOnline"
import { t } from "@/i18n"
import { spacing, useColors } from "@/theme"

import { Icon } from "./Icon"
import { Row } from "./Layout"
import { Text } from "./Text"

export function OfflineBanner(): ReactElement | null {
  const colors = useColors()
  if (useOnline()) return null
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      style={{ backgroundColor: colors.raised, padding: spacing.xs }}
    >
      <Icon name="cloud-offline-outline" size={16} tone="secondary" />
      <Text preset="caption" tone="secondary">
        {t("common.offline")}
      </Text>
    </Row>
  )
}
