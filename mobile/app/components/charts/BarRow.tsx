import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"
import Svg, { Rect } from "react-native-svg"

import { spacing, useColors } from "@/theme"

import { Row } from "../Layout"
import { Caption, Text } from "../Text"
import { $ringOutside, Touchable } from "../Touchable"

interface BarRowProps {
  label: string
  value: string
  detail?: string
  percent: number
  /** The percent that fills the width, from `scaleOf`. */
  scale: number
  onPress(): void
}

/** One outlier must not flatten the rest, so a bar past twice its goal just fills the width. */
export const scaleOf = (percents: number[]): number =>
  Math.min(
    200,
    percents.reduce((most, one) => Math.max(most, one), 105),
  )

/** A labelled bar with a mark at 100 %. One that falls short is dimmer. */
export function BarRow(props: BarRowProps): ReactElement {
  const { label, value, detail, percent, scale, onPress } = props
  const colors = useColors()
  const across = (part: number): string => `${Math.min(100, (part * 100) / scale)}%`
  return (
    <Touchable
      aria-label={`${label}: ${value}${detail ? `, ${detail}` : ""}`}
      onPress={() => onPress()}
      style={[$row, $ringOutside]}
    >
      <Row>
        <Text fill numberOfLines={2} tone="secondary">
          {label}
        </Text>
        <Text preset="strong" style={$value}>
          {value}
        </Text>
      </Row>
      <View aria-hidden>
        <Svg width="100%" height={12}>
          <Rect y={3} width="100%" height={6} fill={colors.border} />
          <Rect
            y={3}
            width={across(percent)}
            height={6}
            fill={percent < 100 ? colors.control : colors.text}
          />
          <Rect x={across(100)} width={2} height={12} fill={colors.dim} />
        </Svg>
      </View>
      {!!detail && <Caption>{detail}</Caption>}
    </Touchable>
  )
}

const $row: ViewStyle = { justifyContent: "center", paddingVertical: spacing.xxs }
const $value = { maxWidth: "60%", textAlign: "right" } as const
