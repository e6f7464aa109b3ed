import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import { maxFontScaleOf, type Tone, typography, useColors } from "@/theme"

export interface TextProps extends NativeTextProps {
  preset?: keyof typeof typography
  tone?: Tone
  centered?: boolean
  /** Takes the room that is left in a `Row`. */
  fill?: boolean
}

export function Text({
  preset = "body",
  tone = "text",
  centered,
  fill,
  style,
  ...rest
}: TextProps): ReactElement {
  const color = useColors()[tone]
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScaleOf(preset)}
      aria-level={rest.role === "heading" ? 1 : undefined}
      {...rest}
      style={[typography[preset], { color }, centered && $centered, fill && $fill, style]}
    />
  )
}

export const Caption = (props: TextProps): ReactElement => (
  <Text preset="caption" tone="dim" {...props} />
)

/** A caption that a screen reader announces when it changes. */
export const StatusText = (props: TextProps): ReactElement => (
  <Caption role="status" tone="secondary" {...props} />
)

/** A heading under the screen's title. */
export const Subheading = (props: TextProps): ReactElement => (
  <Text role="heading" aria-level={2} preset="subheading" {...props} />
)

const $centered = { textAlign: "center" } as const
const $fill = { flex: 1, minWidth: 0 } as const
