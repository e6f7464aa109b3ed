import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { t } from "@/i18n"
import { $column, sizes, spacing } from "@/theme"

import { IconButton, type IconButtonProps } from "./IconButton"
import { Row } from "./Layout"
import { Text } from "./Text"

export interface HeaderProps {
  title: string
  onBack?(): void
  /** Icon actions at the right. A false entry is left out. */
  actions?: (IconButtonProps | false | undefined)[]
}

export function Header({ title, onBack, actions = [] }: HeaderProps): ReactElement {
  const shown = actions.filter((action) => !!action)
  // Both sides are as wide as the wider one, which keeps the title centred until it needs room.
  const $side = { width: Math.max(1, shown.length) * sizes.touch }
  return (
    <Row gap="xxs" style={[$column, $header]}>
      <Row style={[$side, $yielding]}>
        {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
      </Row>
      <Text
        role="heading"
        preset="title"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        centered
        style={$title}
      >
        {title}
      </Text>
      <Row gap="none" style={$side}>
        {shown.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </Row>
    </Row>
  )
}

const $header: ViewStyle = { minHeight: sizes.bar, paddingHorizontal: spacing.xxs }
const $yielding: ViewStyle = { flexShrink: 1e6, minWidth: sizes.touch }
const $title = { flexGrow: 1, flexShrink: 1, minWidth: 0 }
