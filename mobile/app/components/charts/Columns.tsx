import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Rect } from "react-native-svg"

import { useColors } from "@/theme"

const HEIGHT = 72

/** Counts side by side, with a stub for each zero. Its parent says what they are. */
export function Columns({ counts }: { counts: number[] }): ReactElement {
  const colors = useColors()
  const peak = Math.max(1, ...counts)
  const slot = 100 / counts.length
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        {counts.map((count, at) => {
          const height = Math.max(2, (count / peak) * HEIGHT)
          return (
            <Rect
              key={at}
              x={`${(at + 0.15) * slot}%`}
              y={HEIGHT - height}
              width={`${0.7 * slot}%`}
              height={height}
              fill={count ? colors.text : colors.border}
            />
          )
        })}
      </Svg>
    </View>
  )
}
