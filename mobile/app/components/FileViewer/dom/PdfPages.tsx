"use dom"

import type { PDFDocumentProxy } from "pdfjs-dist/legacy/build/pdf.mjs"
import { type CSSProperties, type ReactElement, useCallback, useEffect, useState } from "react"

import { failureOf } from "../download"
import type { FileViewProps } from "../types"
import { openPdf } from "./openPdf"
import { PdfPage } from "./PdfPage"
import { useZoomableScroller } from "./useZoomableScroller"

/** A PDF as one scrolling column of pages. Android's WebView has no viewer of its own. */
export default function PdfPages(props: FileViewProps): ReactElement {
  const { url, name, zoom, rotation, password, mapsUrl } = props
  // On a phone, the bridge makes new callbacks whenever any prop changes.
  const [{ onOpen, onFail, onPinch }] = useState(props)
  const [scroller, setScroller] = useState<HTMLDivElement | null>(null)
  const [pdf, setPdf] = useState<PDFDocumentProxy>()
  const width = useZoomableScroller(scroller, zoom, onPinch) * zoom
  const fail = useCallback((error: unknown) => onFail(failureOf(error)), [onFail])

  useEffect(() => {
    const closer = new AbortController()
    openPdf({ url, password, mapsUrl }, closer.signal).then(
      (opened) => {
        setPdf(opened)
        onOpen(opened.numPages)
      },
      (error) => closer.signal.aborted || fail(error),
    )
    return () => closer.abort()
  }, [url, password, mapsUrl, onOpen, fail])

  return (
    <div ref={setScroller} role="document" aria-label={name} tabIndex={0} style={$scroller}>
      <div style={{ width }}>
        {pdf &&
          scroller &&
          width > 0 &&
          Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfPage
              key={index}
              number={index + 1}
              label={`${index + 1} / ${pdf.numPages}`}
              onError={fail}
              {...{ pdf, width, rotation, scroller }}
            />
          ))}
      </div>
    </div>
  )
}

const $scroller: CSSProperties = {
  position: "absolute",
  inset: 0,
  overflowX: "auto",
  overflowY: "scroll",
  overflowAnchor: "none",
  touchAction: "pan-x pan-y",
}
