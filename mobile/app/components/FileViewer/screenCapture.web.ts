import type { BlockScreenCapture } from "./types"

/** A browser gives a page no say over screenshots. */
export const blockScreenCapture: BlockScreenCapture = () => undefined
