import { type ReactElement, useRef, useState } from "react"
import {
  ActivityIndicator,
  type GestureResponderEvent,
  View,
  type ViewProps,
  type ViewStyle,
} from "react-native"

import { t } from "@/i18n"
import { $centre, $fill, sizes, useColors } from "@/theme"

import { Icon } from "../Icon"
import { useRefresh } from "./useRefresh"

/** The gap that a full pull opens. It follows the finger at half its speed. */
const GAP = sizes.bar

/** A drag here would scroll back up, or move something such as a zoomed photo. */
const takesDrag = (element: Element | null): boolean =>
  !!element &&
  (element.scrollTop > 0 ||
    getComputedStyle(element).touchAction === "none" ||
    takesDrag(element.parentElement))

/** react-native-web's RefreshControl does nothing, and a browser cannot pull an inner scroller. */
export function PullToRefresh({ style, children }: ViewProps): ReactElement {
  const colors = useColors()
  const { refreshing, onRefresh } = useRefresh()
  const start = useRef<{ pageX: number; pageY: number }>(undefined)
  const [pulled, setPulled] = useState(0)

  function begin({ nativeEvent: { touches }, target }: GestureResponderEvent): void {
    const free = touches.length === 1 && !refreshing && !takesDrag(target as unknown as Element)
    start.current = free ? { pageX: touches[0]!.pageX, pageY: touches[0]!.pageY } : undefined
  }

  function move({ nativeEvent: { touches } }: GestureResponderEvent): void {
    if (!start.current) return
    const down = touches[0]!.pageY - start.current.pageY
    if (down < Math.abs(touches[0]!.pageX - start.current.pageX)) return drop()
    setPulled(Math.min(GAP, down / 2))
  }

  function drop(): void {
    start.current = undefined
    setPulled(0)
  }

  // Read from the touch, because the last move may not have been rendered yet.
  function release({ nativeEvent: { changedTouches } }: GestureResponderEvent): void {
    if (start.current && changedTouches[0]!.pageY - start.current.pageY >= 2 * GAP) void onRefresh()
    drop()
  }

  return (
    <View
      style={[$fill, style]}
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={drop}
    >
      <View style={[$gap, { height: refreshing ? GAP : pulled }]}>
        {refreshing && <ActivityIndicator aria-label={t("common.loading")} color={colors.dim} />}
        {pulled > 0 && <Icon name={pulled === GAP ? "refresh" : "arrow-down"} tone="dim" />}
      </View>
      {children}
    </View>
  )
}

const $gap: ViewStyle = { ...$centre, overflow: "hidden" }
