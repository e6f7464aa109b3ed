import type { ReactElement } from "react"
import { View, type ViewProps, type ViewStyle } from "react-native"

import { radius, type Space, spacing, useColors } from "@/theme"

interface LayoutProps extends ViewProps {
  gap?: Space
  align?: ViewStyle["alignItems"]
  justify?: ViewStyle["justifyContent"]
  /** Takes the room that is left in its parent. */
  fill?: boolean
  /** Adds the screen's gutters, for content of a `fixed` screen or a list's header. */
  padded?: boolean
}

export function Column({
  gap = "md",
  align,
  justify,
  fill,
  padded,
  style,
  ...rest
}: LayoutProps): ReactElement {
  const $layout = { gap: spacing[gap], alignItems: align, justifyContent: justify }
  return <View {...rest} style={[$layout, fill && $fill, padded && $padded, style]} />
}

export function Row({ wrap, style, ...rest }: LayoutProps & { wrap?: boolean }): ReactElement {
  return <Column gap="xs" align="center" {...rest} style={[$row, wrap && $wrap, style]} />
}

export function useCardStyle(): ViewStyle {
  const colors = useColors()
  return { ...$card, backgroundColor: colors.surface, borderColor: colors.border }
}

export function Card({ style, ...rest }: LayoutProps): ReactElement {
  return <Column gap="sm" {...rest} style={[useCardStyle(), style]} />
}

const $fill: ViewStyle = { flex: 1, minWidth: 0 }
const $padded: ViewStyle = { padding: spacing.md }
const $row: ViewStyle = { flexDirection: "row" }
const $wrap: ViewStyle = { flexWrap: "wrap" }
const $card: ViewStyle = { padding: spacing.md, borderWidth: 1, borderRadius: radius.card }
