import { getDocument, type PDFDocumentProxy, PDFWorker } from "pdfjs-dist/legacy/build/pdf.mjs"
import workerSource from "pdfjs-dist/legacy/build/pdf.worker.min.mjs"
import dingbats from "pdfjs-dist/standard_fonts/FoxitDingbats.pfb"
import symbols from "pdfjs-dist/standard_fonts/FoxitSymbol.pfb"
import faxDecoder from "pdfjs-dist/wasm/jbig2.wasm"
import jpxDecoder from "pdfjs-dist/wasm/openjpeg.wasm"

import { download } from "../download"

/** Scanners write JBIG2, CCITT and JPEG 2000. The system supplies the other standard fonts. */
const BUNDLED: Record<string, string> = {
  "jbig2.wasm": faxDecoder,
  "openjpeg.wasm": jpxDecoder,
  "FoxitDingbats.pfb": dingbats,
  "FoxitSymbol.pfb": symbols,
}

class BundledData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const base64 = BUNDLED[filename]
    if (!base64) throw new Error(`${filename} is not bundled.`)
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))
  }
}

const workerUrl = URL.createObjectURL(new Blob([workerSource], { type: "text/javascript" }))

/** Opens a PDF in a worker of its own. Aborting `signal` closes it and frees all that it held. */
export async function openPdf(
  url: string,
  password: string | undefined,
  signal: AbortSignal,
): Promise<PDFDocumentProxy> {
  const port = new Worker(workerUrl)
  signal.addEventListener("abort", () => port.terminate())
  const task = getDocument({
    data: await download(url, signal),
    password,
    worker: PDFWorker.create({ port }),
    BinaryDataFactory: BundledData,
    isEvalSupported: false,
  })
  signal.addEventListener("abort", () => void task.destroy())
  return task.promise
}
