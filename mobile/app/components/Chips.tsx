import { type ReactElement, useEffect, useRef, useState } from "react"
import { ScrollView, View, type ViewStyle } from "react-native"

import { radius, spacing, useColors, useMargin } from "@/theme"
import { formatCount } from "@/utils/format"

import type { OptionsProps } from "./Segments"
import { Caption } from "./Text"
import { Touchable } from "./Touchable"

type ChipsProps<Value> = OptionsProps<Value, { count?: number }> & {
  /** Runs onto more lines. Otherwise the chips scroll sideways, out to the screen's edges. */
  wrap?: boolean
}

const FEW = 10

/** One choice among several, such as a list's filter. */
export function Chips<Value>({
  label,
  options,
  value,
  onChange,
  wrap,
}: ChipsProps<Value>): ReactElement {
  const colors = useColors()
  // A mouse cannot swipe, so in a wide window a few chips wrap and many get a scroll bar.
  const isWide = useMargin() > 0
  const wraps = wrap || (isWide && options.length <= FEW)
  const scroller = useRef<ScrollView>(null)
  // Scrolls to the chosen chip, which a deep link or newly loaded counts can put off screen.
  const [lefts, setLefts] = useState<Record<string, number>>({})
  const left = lefts[options.find((option) => option.value === value)?.label ?? ""]
  useEffect(() => {
    if (left !== undefined) scroller.current?.scrollTo({ x: Math.max(0, left - 2 * spacing.huge) })
  }, [left])

  const chips = (
    <View role="radiogroup" aria-label={label} style={[$chips, wraps ? $wrap : $inset]}>
      {options.map((option) => {
        const chosen = option.value === value
        const $colors = chosen
          ? { backgroundColor: colors.text, borderColor: colors.text }
          : { borderColor: colors.border }
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            filled
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setLefts((known) => ({ ...known, [option.label]: layout.x }))
            }
            style={$target}
          >
            <View style={[$chip, $colors]}>
              <Caption tone={chosen ? "inverse" : "secondary"}>
                {option.count === undefined
                  ? option.label
                  : `${option.label} ${formatCount(option.count)}`}
              </Caption>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
  if (wraps) return chips
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={isWide}
      keyboardShouldPersistTaps="handled"
      style={$bleed}
    >
      {chips}
    </ScrollView>
  )
}

const $chips: ViewStyle = { flexDirection: "row", columnGap: spacing.xs }
const $wrap: ViewStyle = { flexWrap: "wrap" }
const $inset: ViewStyle = { paddingHorizontal: spacing.md }
const $bleed: ViewStyle = { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md }
const $target: ViewStyle = {
  justifyContent: "center",
  maxWidth: "100%",
  borderRadius: radius.control,
}
const $chip: ViewStyle = {
  paddingHorizontal: spacing.sm,
  paddingVertical: spacing.xs,
  borderWidth: 1,
  borderRadius: radius.control,
}
