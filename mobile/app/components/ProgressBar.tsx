import type { ReactElement } from "react"
import { View, type ViewStyle } from "react-native"

import { useColors } from "@/theme"

interface ProgressBarProps {
  percent: number
  /** What a screen reader says the bar measures. */
  label: string
}

export function ProgressBar({ percent, label }: ProgressBarProps): ReactElement {
  const colors = useColors()
  const shown = Math.min(100, Math.max(0, Math.round(percent)))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={shown}
      style={[$track, { backgroundColor: colors.border }]}
    >
      <View style={{ width: `${shown}%`, height: "100%", backgroundColor: colors.text }} />
    </View>
  )
}

const $track: ViewStyle = { height: 6, borderRadius: 3, overflow: "hidden" }
