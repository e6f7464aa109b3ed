import { type ReactElement, useMemo } from "react"
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"

import { useLatest } from "@/hooks"

import type { DragViews, HandleProps } from "./types"

function Handle(props: HandleProps): ReactElement {
  const latest = useLatest(props)
  const pan = useMemo(() => {
    // The worklets plugin copies a plain variable into each handler, even one that runs on JS.
    const start = { y: 0 }
    // The handle moves with the finger, so distance is measured against the window.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onBegin(({ absoluteY }) => (start.y = absoluteY))
      .onUpdate(({ absoluteY }) => latest().onDrag(absoluteY - start.y))
      .onEnd(({ absoluteY }, finished) => latest().onDrop(finished ? absoluteY - start.y : null))
  }, [latest])
  return <GestureDetector gesture={pan}>{props.children}</GestureDetector>
}

export const Drag: DragViews = { Area: GestureHandlerRootView, Handle }
