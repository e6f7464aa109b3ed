import { type CSSProperties, Fragment, type ReactElement, useRef } from "react"

import type { DragViews, HandleProps } from "./types"

function Handle({ children, onDrag, onDrop }: HandleProps): ReactElement {
  const startY = useRef<number>(undefined)

  function end(atY?: number): void {
    if (startY.current !== undefined) onDrop(atY === undefined ? null : atY - startY.current)
    startY.current = undefined
  }

  return (
    <div
      style={$handle}
      onPointerDown={({ button, currentTarget, pointerId, clientY }) => {
        if (button !== 0) return
        currentTarget.setPointerCapture(pointerId)
        startY.current = clientY
      }}
      onPointerMove={({ clientY }) =>
        startY.current !== undefined && onDrag(clientY - startY.current)
      }
      onPointerUp={({ clientY }) => end(clientY)}
      onPointerCancel={() => end()}
    >
      {children}
    </div>
  )
}

export const Drag: DragViews = { Area: Fragment, Handle }

const $handle: CSSProperties = {
  display: "flex",
  cursor: "grab",
  touchAction: "none",
  userSelect: "none",
}
