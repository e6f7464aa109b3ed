import { type ReactElement, startTransition } from "react"
import { Platform, type ScrollViewProps, View, type ViewProps } from "react-native"

import { Scroller } from "./desk/Scroller"

const Yielding = ({ onScroll, ...rest }: ScrollViewProps): ReactElement => (
  <Scroller {...rest} onScroll={(event) => startTransition(() => onScroll?.(event))} />
)

/** Marked, so that the keyboard can be given the rows in their order. */
const Cell = (props: ViewProps): ReactElement => <View {...props} testID="row" />

/**
 * FlashList's props for a browser, where script and frames share a thread. Rows that are still out
 * of sight are drawn a few at a time, in slices that make way for each frame.
 */
export const smoothScrolling = Platform.select({
  web: { renderScrollComponent: Yielding, CellRendererComponent: Cell, scrollEventThrottle: 100 },
})
