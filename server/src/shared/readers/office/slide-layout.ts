// A slide's file lists its shapes from back to front, which need not be how they are read.
import type { Package } from "./package"
import { attribute, child, descendants, type Element } from "./tree"

/** Where it starts and ends, across and then down. */
export type Box = [[number, number], [number, number]]

interface Placed {
  shape: Element
  box: Box
}

/** Boxes are drawn larger than their words, so neighbours may overlap by this share. */
const SLACK = 0.1
/** More than this are a drawing's parts, and have no order. */
const MOST_SHAPES = 200

function ownBox(shape: Element | undefined): Box | undefined {
  const [frame] = descendants(shape, ["xfrm"])
  const [start, size] = [child(frame, "off"), child(frame, "ext")]
  const along = (axis: string): [number, number] => {
    const from = Number(attribute(start, axis))
    return [from, from + Number(attribute(size, `c${axis}`))]
  }
  const box: Box = [along("x"), along("y")]
  return box.flat().some(Number.isNaN) ? undefined : box
}

/** A placeholder that was never moved lies where the slide's layout has it, or else the master. */
export function boxOf(shape: Element, slide: string, file: Package): Box | undefined {
  const slotOf = (one: Element): Element | undefined => descendants(one, ["ph"])[0]
  const slot = slotOf(shape)
  if (!slot) return ownBox(shape)
  const [layout = ""] = file.related(slide, "slideLayout")
  const [master] = file.related(layout, "slideMaster")
  const inherited = (part: string | undefined, name: string, value = ""): Box | undefined =>
    ownBox(
      descendants(file.xml(part), ["sp"]).find((one) => attribute(slotOf(one), name) === value),
    )
  return (
    ownBox(shape) ??
    inherited(layout, "idx", attribute(slot, "idx")) ??
    inherited(master, "type", attribute(slot, "type") ?? "body")
  )
}

/** Whether it lies wholly beside the slide, where authors park what they do not want shown. */
export function isOffSlide(box: Box | undefined, slideSize: Element | undefined): boolean {
  const size = ["cx", "cy"].map((name) => Number(attribute(slideSize, name)))
  return !!box?.some(([from, to], axis) => to < 0 || from > size[axis]!)
}

/** Splits the shapes at the widest gap between them, since what is close together belongs together. */
function cut(all: Placed[]): Placed[] {
  if (all.length < 2) return all
  // Where all overlap, the one at the back is a background for the others.
  let widest = { gap: -Infinity, before: all.slice(0, 1) }
  for (const axis of [1, 0] as const) {
    const sorted = [...all].sort((one, other) => one.box[axis][0] - other.box[axis][0])
    let [end, firmEnd] = [-Infinity, -Infinity]
    sorted.forEach(({ box }, at) => {
      const [from, to] = box[axis]
      const slack = SLACK * (to - from)
      if (at > 0 && from + slack > firmEnd && from - end > widest.gap)
        widest = { gap: from - end, before: sorted.slice(0, at) }
      end = Math.max(end, to)
      firmEnd = Math.max(firmEnd, to - slack)
    })
  }
  const before = new Set(widest.before)
  return [true, false].flatMap((side) => cut(all.filter((one) => before.has(one) === side)))
}

/** Top to bottom, and column by column. Shapes whose place is not known keep their order. */
export function inReadingOrder(
  shapes: Element[],
  place: (one: Element) => Box | undefined,
): Element[] {
  const shown = new Set(
    shapes.filter((one) => descendants(one, ["t", "blipFill", "graphicData"]).length > 0),
  )
  if (shown.size > MOST_SHAPES) return shapes
  const placed = [...shown].flatMap((shape) => {
    const box = place(shape)
    return box ? { shape, box } : []
  })
  if (placed.length < shown.size) return shapes
  return [...shapes.filter((one) => !shown.has(one)), ...cut(placed).map(({ shape }) => shape)]
}
