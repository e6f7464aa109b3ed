"use dom"

import { renderAsync } from "docx-preview"
import { type CSSProperties, type ReactElement, useEffect, useState } from "react"

import { download, failureOf } from "../download"
import type { FileViewProps } from "../types"

/** The frame runs no script and fetches nothing, whatever the file holds. */
const BLANK_PAGE = `<!doctype html>
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">
<style>
  body { margin: 0; font-family: sans-serif }
  section.docx { padding: 16px !important; overflow: visible !important }
  section.docx div:has(> img), section.docx img { max-width: 100%; height: auto !important }
</style>`

async function draw(page: Document, url: string, signal: AbortSignal): Promise<void> {
  const styles = page.head.appendChild(page.createElement("div"))
  // The text flows to the screen's width: a whole A4 line is too small to read on a phone.
  await renderAsync(await download(url, signal), page.body, styles, {
    inWrapper: false,
    ignoreWidth: true,
    ignoreHeight: true,
    useBase64URL: true,
    renderAltChunks: false,
  })
  for (const link of Array.from(page.links)) link.removeAttribute("href")
}

/** A Word file, drawn inside a sandboxed frame. */
export default function WordPages(props: FileViewProps): ReactElement {
  const { url, name, zoom } = props
  const [{ onOpen, onFail }] = useState(props)
  const [page, setPage] = useState<Document | null>(null)

  useEffect(() => {
    if (!page) return
    const closer = new AbortController()
    draw(page, url, closer.signal).then(
      () => onOpen(0),
      (error) => closer.signal.aborted || onFail(failureOf(error)),
    )
    return () => closer.abort()
  }, [page, url, onOpen, onFail])

  useEffect(() => {
    page?.body.style.setProperty("zoom", String(zoom))
  }, [page, zoom])

  return (
    <iframe
      title={name}
      sandbox="allow-same-origin"
      srcDoc={BLANK_PAGE}
      onLoad={(event) => setPage(event.currentTarget.contentDocument)}
      style={$frame}
    />
  )
}

const $frame: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  border: 0,
  background: "white",
  colorScheme: "light",
}
