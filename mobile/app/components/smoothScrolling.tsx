import { type ReactElement, startTransition } from "react"
import { Platform, ScrollView, type ScrollViewProps } from "react-native"

const Yielding = ({ onScroll, ...rest }: ScrollViewProps): ReactElement => (
  <ScrollView {...rest} onScroll={(event) => startTransition(() => onScroll?.(event))} />
)

/**
 * FlashList's props for a browser, where script and frames share a thread. Rows that are still out
 * of sight are drawn a few at a time, in slices that make way for each frame.
 */
export const smoothScrolling = Platform.select({
  web: { renderScrollComponent: Yielding, scrollEventThrottle: 100 },
})
