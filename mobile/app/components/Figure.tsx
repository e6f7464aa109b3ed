import type { ReactElement } from "react"
import type { ViewStyle } from "react-native"

import { spacing, type Tone, typography } from "@/theme"

import { Column, useCardStyle } from "./Layout"
import { Caption, Text } from "./Text"
import { Touchable } from "./Touchable"

interface FigureProps {
  value: string
  label: string
  tone?: Tone
}

interface LiveProps {
  /** It changes as the user types, so it is announced, and is compact to fit over the keyboard. */
  live?: boolean
}

const FITS_A_PHONE = 14

/** The one large number that heads a screen. */
export function Figure({ value, label, tone, live }: FigureProps & LiveProps): ReactElement {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      aria-live={live ? "polite" : undefined}
      gap={live ? "none" : "xxs"}
      style={live ? $live : $figure}
    >
      <Text
        preset={value.length > FITS_A_PHONE ? "heading" : "figure"}
        tone={tone}
        centered
        style={$steady}
      >
        {value}
      </Text>
      <Text tone="dim" centered>
        {label}
      </Text>
    </Column>
  )
}

/** The name of a screen's record, over its `Figure`. */
export function RecordTitle({ title, detail }: { title: string; detail?: string }): ReactElement {
  return (
    <>
      <Text preset="title" centered style={$stretch}>
        {title}
      </Text>
      {!!detail && <Caption centered>{detail}</Caption>}
    </>
  )
}

/** A smaller number in a card. Tiles share a wrapping `Row`, two to a line on a phone. */
export function Tile(props: Omit<FigureProps, "tone"> & { onPress(): void }): ReactElement {
  const { value, label, onPress } = props
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => onPress()}
      style={[useCardStyle(), $tile]}
    >
      <Text preset="heading">{value}</Text>
      <Caption>{label}</Caption>
    </Touchable>
  )
}

const $stretch = { alignSelf: "stretch" } as const
const $figure: ViewStyle = { paddingVertical: spacing.md }
// A value that grows too long changes its size, and must not move what is under it.
const $steady = { lineHeight: typography.figure.lineHeight }
const $live: ViewStyle = { paddingBottom: spacing.xs }
const $tile: ViewStyle = {
  flexGrow: 1,
  flexBasis: "30%",
  minWidth: 140,
  alignSelf: "stretch",
  paddingVertical: spacing.sm,
}
