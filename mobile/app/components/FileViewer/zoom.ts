const MAX_ZOOM = 6
export const ZOOM_STEP = 1.5

/** A long screenshot fits its frame as a thin strip, so it must zoom further to be read. */
export const maxZoomOf = (aspect = 1): number =>
  MAX_ZOOM * Math.max(1, Math.max(aspect, 1 / aspect) / 2)

/** Zoom runs from 1, where the file fits its frame. Nearly 1 counts as 1. */
export const clampZoom = (zoom: number, most: number): number =>
  zoom < 1.05 ? 1 : Math.min(zoom, most)
