import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture"
import { Platform } from "react-native"

import type { BlockScreenCapture } from "./types"

const FULL_BLUR = 1
/** A screen is still in sight while it slides away, and the next may show a document too. */
const LINGER_MS = 600

let activeBlocks = 0

function release(): void {
  if (--activeBlocks > 0) return
  allowScreenCaptureAsync().catch(console.warn)
  if (Platform.OS === "ios") disableAppSwitcherProtectionAsync().catch(console.warn)
}

export const blockScreenCapture: BlockScreenCapture = () => {
  // On Android this blanks the app switcher's picture too. It does nothing if already in force.
  preventScreenCaptureAsync().catch(console.warn)
  if (activeBlocks++ === 0 && Platform.OS === "ios")
    enableAppSwitcherProtectionAsync(FULL_BLUR).catch(console.warn)
  return () => void setTimeout(release, LINGER_MS)
}
