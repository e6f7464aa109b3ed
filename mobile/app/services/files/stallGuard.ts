import { AppState } from "react-native"

import type { DeviceFiles } from "./types"

const TICK_MS = 5000
const STALL_TIMEOUT_MS = 60_000
/** Once it has every byte, the server may be storing a long video or importing a roster. */
const RESPONSE_TIMEOUT_MS = 180_000
/** Drawing each page of a long scan takes minutes on a busy server. */
const SLOW_RESPONSE_TIMEOUT_MS = 900_000

/**
 * Makes an upload fail once it stops moving: a browser and iOS's background session would both
 * wait in silence. Time in the background does not count, since no progress is reported there.
 */
export const withStallGuard =
  (send: DeviceFiles["send"]): DeviceFiles["send"] =>
  async (file, { signal, onProgress, ...request }) => {
    const responseMs = request.slow ? SLOW_RESPONSE_TIMEOUT_MS : RESPONSE_TIMEOUT_MS
    const attempt = new AbortController()
    signal?.addEventListener("abort", () => attempt.abort())
    let remainingMs = STALL_TIMEOUT_MS
    const timer = setInterval(() => {
      if (AppState.currentState === "background")
        remainingMs = Math.max(remainingMs, STALL_TIMEOUT_MS)
      else remainingMs -= TICK_MS
      if (remainingMs <= 0) attempt.abort()
    }, TICK_MS)
    try {
      return await send(file, {
        ...request,
        signal: attempt.signal,
        onProgress(fraction) {
          remainingMs = fraction < 1 ? STALL_TIMEOUT_MS : responseMs
          onProgress?.(fraction)
        },
      })
    } finally {
      clearInterval(timer)
    }
  }
