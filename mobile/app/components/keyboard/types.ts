import type { ComponentType, PropsWithChildren } from "react"
import type { ScrollViewProps, ViewProps } from "react-native"

/** Keeps content clear of the on-screen keyboard. A browser does that by itself. */
export interface KeyboardViews {
  Provider: ComponentType<PropsWithChildren>
  /** Scrolls the focused field to `clearance` above the keyboard. */
  Scroll: ComponentType<ScrollViewProps & { clearance: number }>
  /** Rides on the keyboard. `below` is the height of what lies between it and the screen's edge. */
  Footer: ComponentType<ViewProps & { below: number }>
  /** Gives up the part of its height that the keyboard covers. It must start at the window's top. */
  Avoider: ComponentType<ViewProps>
  /** Scrolls inside an `Avoider`, and keeps the focused field in view as it shrinks. */
  Panel: ComponentType<ScrollViewProps>
}
