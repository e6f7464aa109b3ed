import type { ComponentProps, ReactElement } from "react"

import { Awaiting } from "./Loaded"
import { Screen } from "./Screen"

/** Stands in for a screen that cannot be drawn until its record has come. */
export function AwaitingScreen({
  title,
  read,
}: ComponentProps<typeof Awaiting> & { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <Awaiting read={read} />
    </Screen>
  )
}
