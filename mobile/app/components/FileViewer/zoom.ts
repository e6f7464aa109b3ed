export const MOST_ZOOM = 6
export const ZOOM_STEP = 1.5

/** Zoom runs from 1, where the file fits its frame. Nearly 1 counts as 1. */
export function clampZoom(zoom: number): number {
  "worklet"
  return zoom < 1.05 ? 1 : Math.min(zoom, MOST_ZOOM)
}
