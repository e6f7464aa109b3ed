import type { PDFDocumentProxy, PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs"
import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from "react"

/** A cheap phone cannot spare more for one page: this is 24 MB. */
const MAX_PIXELS = 6_000_000
const A4 = 210 / 297

interface PdfPageProps {
  pdf: PDFDocumentProxy
  number: number
  label: string
  width: number
  rotation: number
  scroller: HTMLElement
  onError: (error: unknown) => void
}

/** Always takes up its space, but has a canvas only while it is near the screen. */
export function PdfPage(props: PdfPageProps): ReactElement {
  const { pdf, number, label, width, rotation, scroller, onError } = props
  const sheet = useRef<HTMLDivElement>(null)
  const [isNear, setNear] = useState(false)
  const [page, setPage] = useState<PDFPageProxy>()

  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => entries.forEach((entry) => setNear(entry.isIntersecting)),
      { root: scroller, rootMargin: "100%" },
    )
    observer.observe(sheet.current!)
    return () => observer.disconnect()
  }, [scroller])

  useEffect(() => {
    if (isNear) pdf.getPage(number).then(setPage, onError)
  }, [isNear, pdf, number, onError])

  useEffect(() => {
    const holder = sheet.current!
    if (!page || !isNear) {
      holder.replaceChildren()
      page?.cleanup()
      return
    }
    const natural = viewportOf(page, rotation)
    const scale = Math.min(
      (width * devicePixelRatio) / natural.width,
      Math.sqrt(MAX_PIXELS / (natural.width * natural.height)),
    )
    const viewport = natural.clone({ scale })
    const canvas = document.createElement("canvas")
    canvas.width = viewport.width
    canvas.height = viewport.height
    canvas.style.cssText = "position:absolute;width:100%;height:100%"
    // The earlier drawing stays, stretched, until this one is ready, so zooming never flashes.
    const task = page.render({ canvas, viewport })
    task.promise.then(
      () => holder.replaceChildren(canvas),
      (error: Error) => error.name === "RenderingCancelledException" || onError(error),
    )
    return () => task.cancel()
  }, [page, isNear, width, rotation, onError])

  const shape = page && viewportOf(page, rotation)
  const height = width / (shape ? shape.width / shape.height : A4)
  return <div ref={sheet} role="img" aria-label={label} style={{ ...$sheet, width, height }} />
}

const viewportOf = (page: PDFPageProxy, rotation: number) =>
  page.getViewport({ scale: 1, rotation: page.rotate + rotation })

const $sheet: CSSProperties = { position: "relative", marginBottom: 8, background: "white" }
