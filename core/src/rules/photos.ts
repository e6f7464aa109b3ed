export interface PhotoSize {
  width: number
  height: number
}

/** Photos are limited by area and not by side, so that a long screenshot stays legible. */
export const PHOTO_LIMITS = {
  /** What the agent's page and the app shrink a photo to before sending it. */
  sentPixels: 3_000_000,
  sentBytes: 350_000,
  /** JPEG qualities to try in turn, until the photo fits in `sentBytes`. The last is sent anyway. */
  sentQualities: [0.8, 0.65, 0.5, 0.35],
  /** The most that the server stores of a new photo, and that `preview=1` gives of an older one. */
  storedPixels: 5_000_000,
} as const

/** The largest size of the same shape within `maxPixels`. It never enlarges. */
export function fitPhoto({ width, height }: PhotoSize, maxPixels: number): PhotoSize {
  // Canvases and graphics chips take no longer side than this.
  const longestSide = 16_000
  const scale = Math.min(
    1,
    Math.sqrt(maxPixels / (width * height)),
    longestSide / Math.max(width, height),
  )
  return {
    width: Math.max(1, Math.floor(width * scale)),
    height: Math.max(1, Math.floor(height * scale)),
  }
}
