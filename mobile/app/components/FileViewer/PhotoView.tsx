import { Image } from "expo-image"
import { type ReactElement, useEffect, useState } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"

import { $centre } from "@/theme"

import { diagnose } from "./download"
import type { FileViewProps } from "./types"
import { clampZoom, maxZoomOf } from "./zoom"

const DOUBLE_TAP_ZOOM = 2.5

/** A photo that can be pinched, double-tapped and dragged. It is never written to the disk. */
export default function PhotoView(props: FileViewProps): ReactElement {
  const { url, name, zoom, rotation, onOpen, onFail, onPinch } = props
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const [aspect, setAspect] = useState(1)
  const scale = useSharedValue(zoom)
  const offset = useSharedValue({ x: 0, y: 0 })
  useEffect(() => scale.set(withTiming(zoom)), [scale, zoom])

  const isSideways = rotation % 180 !== 0
  const shownAspect = isSideways ? 1 / aspect : aspect
  const width = Math.min(frame.width, frame.height * shownAspect)
  const height = width / shownAspect

  /** Keeps the photo's edges from being dragged inside the frame. */
  const clampOffset = (x: number, y: number): { x: number; y: number } => {
    "worklet"
    const slackX = Math.max(0, width * scale.get() - frame.width) / 2
    const slackY = Math.max(0, height * scale.get() - frame.height) / 2
    return { x: clamp(x, -slackX, slackX), y: clamp(y, -slackY, slackY) }
  }

  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onUpdate((pinch) => scale.set(clampZoom(zoom * pinch.scale, maxZoomOf(aspect))))
      .onEnd((pinch) => onPinch(pinch.scale)),
    Gesture.Pan()
      .enabled(zoom > 1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .runOnJS(true)
      .onEnd(({ x, y }) => {
        if (zoom > 1) return onPinch(1 / zoom)
        // A long screenshot starts as a thin strip, and is read at the frame's width.
        const factor = Math.max(DOUBLE_TAP_ZOOM, frame.width / width)
        const shift = 1 - factor
        offset.set({ x: (x - frame.width / 2) * shift, y: (y - frame.height / 2) * shift })
        onPinch(factor)
      }),
  )

  const $moved = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y)
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] }
  })

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures} touchAction={zoom > 1 ? "none" : "pan-y"}>
        <View style={$frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          <Animated.View style={[$photo, $moved]}>
            <Image
              source={{ uri: url }}
              accessible
              accessibilityLabel={name}
              cachePolicy="memory"
              loading="eager"
              contentFit="contain"
              // Shrunk to the frame, the small print of an ID would blur when zoomed. This is safe
              // only because `url` is the server's preview, whose size is bounded.
              allowDownscaling={false}
              onLoad={({ source }) => {
                const loaded = source.width / source.height || 1
                setAspect(loaded)
                onOpen(0, loaded)
              }}
              onError={() => diagnose(url).then(onFail)}
              style={{
                width: isSideways ? height : width,
                height: isSideways ? width : height,
                transform: [{ rotate: `${rotation}deg` }],
              }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  )
}

const $frame: ViewStyle = { ...$centre, flex: 1, overflow: "hidden" }
const $photo: ViewStyle = { pointerEvents: "none" }
