import { frontForm } from "./focus"

const LINE = 40

const mayScroll = (element: Element): boolean =>
  /auto|scroll/.test(getComputedStyle(element).overflowY)

const scrolls = (element: Element): boolean =>
  mayScroll(element) && element.scrollHeight > element.clientHeight

/** This runs at each turn of the wheel, so it measures nothing, which would lay the page out. */
const isInScroller = (element: Element | null): boolean =>
  !!element && (mayScroll(element) || isInScroller(element.parentElement))

/** The page itself never scrolls, so what would scroll it goes to the front form's scroller. */
function scrollerFor({ target }: Event): Element | undefined {
  if (isInScroller(target as Element)) return undefined
  return [...(frontForm()?.querySelectorAll("div") ?? [])].find(scrolls)
}

export function onWheel(event: WheelEvent): void {
  if (event.ctrlKey) return
  const unit = event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : LINE
  scrollerFor(event)?.scrollBy(0, event.deltaY * unit)
}

const pageOf = ({ clientHeight }: Element): number => clientHeight - LINE

const STEPS: Record<string, (scroller: Element) => number> = {
  ArrowDown: () => LINE,
  ArrowUp: () => -LINE,
  PageDown: pageOf,
  PageUp: (scroller) => -pageOf(scroller),
  End: ({ scrollHeight }) => scrollHeight,
  Home: ({ scrollHeight }) => -scrollHeight,
}

export function scrollByKey(event: KeyboardEvent, key: string): void {
  const step = STEPS[key]
  const scroller = step && scrollerFor(event)
  scroller?.scrollBy(0, step!(scroller))
}
