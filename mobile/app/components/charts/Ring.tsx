import type { ReactElement } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { $centre, useColors } from "@/theme"
import { formatPercent } from "@/utils/format"

import { Text } from "../Text"

const SIZE = 64
const STROKE = 6
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE }
const AROUND = 2 * Math.PI * CIRCLE.r

/** A share of a whole, with its percent in the middle. */
export function Ring({ percent }: { percent: number }): ReactElement {
  const colors = useColors()
  return (
    <View style={$ring}>
      <View aria-hidden style={[StyleSheet.absoluteFill, $fromTop]}>
        <Svg width={SIZE} height={SIZE} fill="none">
          <Circle {...CIRCLE} stroke={colors.border} />
          <Circle
            {...CIRCLE}
            stroke={colors.text}
            strokeDasharray={[(percent / 100) * AROUND, AROUND]}
          />
        </Svg>
      </View>
      <Text preset="strong" maxFontSizeMultiplier={1.3}>
        {formatPercent(percent)}
      </Text>
    </View>
  )
}

const $ring: ViewStyle = { ...$centre, width: SIZE, height: SIZE }
const $fromTop: ViewStyle = { transform: [{ rotate: "-90deg" }] }
