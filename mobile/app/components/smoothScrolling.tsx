import { type ReactElement, startTransition } from "react"
import { Platform, type ScrollViewProps, View, type ViewProps } from "react-native"

import { Scroller } from "./browser/Scroller"

const Yielding = ({ onScroll, ...rest }: ScrollViewProps): ReactElement => (
  <Scroller {...rest} onScroll={(event) => startTransition(() => onScroll?.(event))} />
)

/** Says which row it shows, so that Tab can take the rows in their order. */
const Cell = ({ index, ...rest }: ViewProps & { index: number }): ReactElement => (
  <View {...rest} {...{ dataSet: { row: index } }} />
)

/**
 * FlashList's props for a browser, where script and frames share a thread. Rows that are still out
 * of sight are drawn a few at a time, in slices that make way for each frame.
 */
export const smoothScrolling = Platform.select({
  web: { renderScrollComponent: Yielding, CellRendererComponent: Cell, scrollEventThrottle: 100 },
})
