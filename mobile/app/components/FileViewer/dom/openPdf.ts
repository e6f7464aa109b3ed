import { getDocument, type PDFDocumentProxy, PDFWorker } from "pdfjs-dist/legacy/build/pdf.mjs"
import workerSource from "pdfjs-dist/legacy/build/pdf.worker.min.mjs"
import dingbats from "pdfjs-dist/standard_fonts/FoxitDingbats.pfb"
import symbols from "pdfjs-dist/standard_fonts/FoxitSymbol.pfb"
import faxDecoder from "pdfjs-dist/wasm/jbig2.wasm"
import jpxDecoder from "pdfjs-dist/wasm/openjpeg.wasm"

import { download } from "../download"
import type { FileViewProps } from "../types"

/** Scanners write JBIG2, CCITT and JPEG 2000. The system supplies the other standard fonts. */
const BUNDLED: Record<string, string> = {
  "jbig2.wasm": faxDecoder,
  "openjpeg.wasm": jpxDecoder,
  "FoxitDingbats.pfb": dingbats,
  "FoxitSymbol.pfb": symbols,
}

/** Gives pdf.js its data on demand: a character map from our server, or a bundled file. */
class PdfData {
  private readonly mapsUrl: string

  constructor({ cMapUrl }: { cMapUrl: string }) {
    this.mapsUrl = cMapUrl
  }

  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    if (/^[\w-]+\.bcmap$/.test(filename))
      return new Uint8Array(await download(this.mapsUrl + filename))
    const base64 = BUNDLED[filename]
    if (!base64) throw new Error(`${filename} is not bundled.`)
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
  }
}

const workerUrl = URL.createObjectURL(new Blob([workerSource], { type: "text/javascript" }))

/** Opens a PDF in a worker of its own. Aborting `signal` closes it and frees all that it held. */
export async function openPdf(
  { url, password, mapsUrl }: Pick<FileViewProps, "url" | "password" | "mapsUrl">,
  signal: AbortSignal,
): Promise<PDFDocumentProxy> {
  const port = new Worker(workerUrl)
  signal.addEventListener("abort", () => port.terminate())
  const task = getDocument({
    data: await download(url, signal),
    password,
    worker: PDFWorker.create({ port }),
    cMapUrl: mapsUrl,
    BinaryDataFactory: PdfData,
    isEvalSupported: false,
  })
  signal.addEventListener("abort", () => void task.destroy())
  return task.promise
}
