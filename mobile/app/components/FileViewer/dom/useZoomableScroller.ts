import { useEffect, useLayoutEffect, useRef, useState } from "react"

const spreadOf = ({ touches: [first, second] }: TouchEvent): number =>
  first && second ? Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY) : 0

/**
 * Reports pinches on a scrolling element, keeps its middle (or, unscrolled, its top) in place
 * when `zoom` changes, and returns its width. A pinch only stretches the content; it is drawn
 * again when the fingers lift.
 */
export function useZoomableScroller(
  scroller: HTMLElement | null,
  zoom: number,
  onPinch: (factor: number) => void,
): number {
  const [width, setWidth] = useState(0)
  const last = useRef({ zoom, left: 0, top: 0 })

  useLayoutEffect(() => {
    if (!scroller) return
    const { left, top } = last.current
    const growth = zoom / last.current.zoom
    const [x, y] = [scroller.clientWidth / 2, top && scroller.clientHeight / 2]
    last.current.zoom = zoom
    scroller.scrollTo((left + x) * growth - x, (top + y) * growth - y)
  }, [scroller, zoom])

  useEffect(() => {
    if (!scroller) return
    const { style } = scroller.firstElementChild as HTMLElement
    let start = 0
    let factor = 1
    const follow = (event: TouchEvent): void => {
      const spread = spreadOf(event)
      if (spread) {
        start ||= spread
        factor = spread / start
        const { scrollLeft, scrollTop, clientWidth, clientHeight } = scroller
        style.transformOrigin = `${scrollLeft + clientWidth / 2}px ${scrollTop && scrollTop + clientHeight / 2}px`
        style.transform = `scale(${factor})`
      } else if (start) {
        start = 0
        style.transform = ""
        onPinch(factor)
      }
    }
    // Zooming out shortens the content, and the browser moves the offsets before they can be read.
    const remember = (): void => {
      Object.assign(last.current, { left: scroller.scrollLeft, top: scroller.scrollTop })
    }
    const listening = new AbortController()
    const options = { passive: true, signal: listening.signal }
    for (const type of ["touchstart", "touchmove", "touchend", "touchcancel"] as const)
      scroller.addEventListener(type, follow, options)
    scroller.addEventListener("scroll", remember, options)
    const sizes = new ResizeObserver(() => setWidth((known) => scroller.clientWidth || known))
    sizes.observe(scroller)
    return () => {
      listening.abort()
      sizes.disconnect()
    }
  }, [scroller, onPinch])

  return width
}
