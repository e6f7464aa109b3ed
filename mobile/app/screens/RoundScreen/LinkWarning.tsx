import type { ReactElement } from "react"

import { Caption, Column, Icon, Row, Text } from "@/components/basics"
import { useMailStatus } from "@/hooks"
import { t } from "@/i18n"
import { spacing } from "@/theme"

/** Warns, before a link is sent, that other phones cannot reach the server's address. */
export function LinkWarning(): ReactElement | null {
  const reach = useMailStatus()?.linksOpen
  if (!reach || reach === "anywhere") return null
  return (
    <Row gap="sm" align="flex-start" style={$warning}>
      <Icon name="warning-outline" tone="danger" />
      <Column gap="xxs" fill>
        <Text preset="strong">{t(`home.linksOpen.${reach}`)}</Text>
        <Caption tone="secondary">{t("home.linksOpen.remedy")}</Caption>
      </Column>
    </Row>
  )
}

const $warning = { paddingVertical: spacing.xs }
