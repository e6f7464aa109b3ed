import { useIsFocused } from "@react-navigation/native"
import { useEventListener } from "expo"
import { useVideoPlayer, VideoView as Player } from "expo-video"
import { type ReactElement, useEffect } from "react"

import { diagnose } from "./download"
import type { FileViewProps } from "./types"

export default function VideoView({ url, name, onOpen, onFail }: FileViewProps): ReactElement {
  const player = useVideoPlayer(url)
  const isFocused = useIsFocused()

  // The player has a spinner of its own, and iOS browsers load nothing until Play is tapped.
  useEffect(() => onOpen(0), [onOpen])
  useEffect(() => {
    if (!isFocused) player.pause()
  }, [player, isFocused])
  useEventListener(player, "statusChange", ({ status }) => {
    if (status === "error") void diagnose(url).then(onFail)
  })

  return <Player player={player} aria-label={name} contentFit="contain" playsInline style={$fill} />
}

const $fill = { position: "absolute", width: "100%", height: "100%" } as const
