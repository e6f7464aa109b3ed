import { type ReactElement, type ReactNode, useRef, useState } from "react"
import { Animated, View, type ViewStyle } from "react-native"

import { Icon } from "@/components"
import { $centre, $fill, sizes, spacing, useColors } from "@/theme"

import { Drag } from "./drag/Drag"

/** Where a row lands: past every neighbour whose middle it has been dragged beyond. */
function dropIndex(heights: number[], from: number, distance: number): number {
  const step = Math.sign(distance)
  let to = from
  for (let left = Math.abs(distance); left > (heights[to + step] ?? Infinity) / 2;) {
    to += step
    left -= heights[to]!
  }
  return to
}

interface SortableProps<Item> {
  items: readonly Item[]
  renderItem(item: Item, index: number): ReactNode
  onMove(from: number, to: number): void
}

/** Rows that are reordered by dragging the handle at their left. Screen readers need buttons. */
export function Sortable<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: SortableProps<Item>): ReactElement {
  const colors = useColors()
  const measured = useRef(new Map<string, number>()).current
  const [lift] = useState(() => new Animated.Value(0))
  const [drag, setDrag] = useState<{ from: number; to: number }>()
  const heights = (): number[] => items.map(({ id }) => measured.get(id) ?? sizes.bar)

  function shiftOf(at: number): number {
    if (!drag) return 0
    const room = measured.get(items[drag.from]?.id ?? "") ?? 0
    if (at > drag.from && at <= drag.to) return -room
    return at < drag.from && at >= drag.to ? room : 0
  }

  return (
    <View style={$list}>
      {items.map((item, at) => (
        <Animated.View
          key={item.id}
          onLayout={({ nativeEvent }) => measured.set(item.id, nativeEvent.layout.height)}
          style={[
            $row,
            at === drag?.from
              ? { zIndex: 1, backgroundColor: colors.raised, transform: [{ translateY: lift }] }
              : { transform: [{ translateY: shiftOf(at) }] },
          ]}
        >
          <Drag.Handle
            onDrag={(distance) => {
              const to = dropIndex(heights(), at, distance)
              lift.setValue(distance)
              setDrag((now) => (now?.from === at && now.to === to ? now : { from: at, to }))
            }}
            onDrop={(distance) => {
              setDrag(undefined)
              if (distance !== null) onMove(at, dropIndex(heights(), at, distance))
            }}
          >
            <View aria-hidden collapsable={false} testID="drag-handle" style={$handle}>
              <Icon name="reorder-two-outline" size={22} tone="dim" />
            </View>
          </Drag.Handle>
          <View style={$fill}>{renderItem(item, at)}</View>
        </Animated.View>
      ))}
    </View>
  )
}

const $list: ViewStyle = { marginLeft: -spacing.sm }
const $row: ViewStyle = { flexDirection: "row" }

const $handle: ViewStyle = { ...$centre, width: sizes.touch }
