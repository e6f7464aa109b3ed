import type { ReactElement } from "react"

import { Column, Text } from "@/components/basics"
import { t } from "@/i18n"
import { spacing } from "@/theme"

/** Heads the screens that come before the tabs. */
export function AuthHeader({
  title = t("common.appName"),
  message,
}: {
  title?: string
  message: string
}): ReactElement {
  return (
    <Column gap="xs" style={$header}>
      <Text aria-hidden preset="figure" tone="dim">
        {">_"}
      </Text>
      <Text role="heading" preset="heading">
        {title}
      </Text>
      <Text tone="dim">{message}</Text>
    </Column>
  )
}

const $header = { paddingTop: spacing.xl }
