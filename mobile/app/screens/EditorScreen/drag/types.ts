import type { ComponentType, PropsWithChildren, ReactElement } from "react"

export interface HandleProps {
  children: ReactElement
  /** How far down the finger has moved. */
  onDrag(distance: number): void
  /** Null if the drag was cut short. */
  onDrop(distance: number | null): void
}

/** A browser has pointer capture, which spares its bundle the gesture library. */
export interface DragViews {
  /** Goes around the scrolling screen, so that a drag wins over its scrolling. */
  Area: ComponentType<PropsWithChildren>
  Handle: ComponentType<HandleProps>
}
