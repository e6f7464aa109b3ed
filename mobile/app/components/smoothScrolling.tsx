import { type ReactElement, startTransition, useRef } from "react"
import { Platform, type ScrollViewProps, View, type ViewProps } from "react-native"

import { Scroller } from "./browser/Scroller"

/** How far the list moves between updates. An update costs more than the rows in it. */
const STEP = 300
/** FlashList draws at least 0.6 times this beyond each edge, which must be well over a step. */
const DRAW_DISTANCE = 2.5 * STEP

/** Tells FlashList of the scroll at each step, and when it stops. */
function SteppedScroller({ onScroll, ...rest }: ScrollViewProps): ReactElement {
  const last = useRef({ seen: 0, reported: 0 })
  const report: ScrollViewProps["onScroll"] = (event) => {
    const { y } = event.nativeEvent.contentOffset
    const { seen, reported } = last.current
    // react-native-web repeats the last event once the scroll has stopped.
    const due = y === seen || Math.abs(y - reported) >= STEP
    last.current = { seen: y, reported: due ? y : reported }
    if (due) startTransition(() => onScroll?.(event))
  }
  return <Scroller {...rest} scrollEventThrottle={1} onScroll={report} />
}

/** Says which row it shows, so that Tab can take the rows in their order. */
const Cell = ({ index, ...rest }: ViewProps & { index: number }): ReactElement => (
  <View {...rest} {...{ dataSet: { row: index } }} />
)

/**
 * FlashList's props for a browser, where script and frames share a thread. Rows that are still out
 * of sight are drawn a few at a time, in slices that make way for each frame.
 */
export const smoothScrolling = Platform.select({
  web: {
    renderScrollComponent: SteppedScroller,
    CellRendererComponent: Cell,
    drawDistance: DRAW_DISTANCE,
  },
})
