import type { ReactElement } from "react"

import { LoadingState, type ReadState } from "./Loaded"
import { Screen, type ScreenProps } from "./Screen"

/** Stands in for a screen that cannot be drawn until its record has come. */
export function LoadingScreen({
  read,
  ...screen
}: ScreenProps & { read: ReadState }): ReactElement {
  return (
    <Screen {...screen}>
      <LoadingState read={read} />
    </Screen>
  )
}
