import type { ReactElement } from "react"
import { RefreshControl, type ViewProps } from "react-native"

import { useColors } from "@/theme"

import { useRefresh } from "./useRefresh"

/** A scroller's `refreshControl`. Android's scroller hands it a style, and itself as the child. */
export function PullToRefresh(props: ViewProps): ReactElement {
  const colors = useColors()
  return (
    <RefreshControl
      {...props}
      {...useRefresh()}
      tintColor={colors.dim}
      colors={[colors.text]}
      progressBackgroundColor={colors.raised}
    />
  )
}
