import type { ComponentProps, ReactElement } from "react"

import { LoadingState } from "./Loaded"
import { Screen } from "./Screen"

/** Stands in for a screen that cannot be drawn until its record has come. */
export function LoadingScreen({
  title,
  read,
}: ComponentProps<typeof LoadingState> & { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <LoadingState read={read} />
    </Screen>
  )
}
