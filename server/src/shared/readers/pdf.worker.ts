// Draws some pages of a PDF, and reads their text.
import { LIMITS, Problem } from "@field-agency/core"
import { PDFiumLibrary, type PDFiumPage } from "@hyzyla/pdfium"
import sharp from "sharp"

import { workerMain } from "../../platform/system/worker-main"
import type { PdfBatch, PdfJob, PdfPage } from "./pdf"

/** A worker starts no new page after this long. */
const TIME_SLICE_MS = 5000
const WIDTH = 1280
const MAX_HEIGHT = 3000
const QUALITY = 70

async function draw(page: PDFiumPage): Promise<PdfPage> {
  // Drawing closes the page, so the text comes first.
  const text = page
    .getText()
    .replace(/\r\n?/g, "\n")
    .replace(/[^\P{Cc}\n\t]|\ufffe/gu, "")
  const { originalWidth, originalHeight } = page.getOriginalSize()
  const scale = Math.min(WIDTH / originalWidth, MAX_HEIGHT / originalHeight)
  const { data } = await page.render({
    scale: 1,
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    renderFormFields: true,
    render: ({ data, width, height }) =>
      sharp(data, { raw: { width, height, channels: 4 } })
        .removeAlpha()
        .webp({ quality: QUALITY, effort: 2 })
        .toBuffer(),
  })
  return { image: data, text: text.trim() }
}

async function read(pdfium: PDFiumLibrary, job: PdfJob): Promise<PdfBatch> {
  const document = await pdfium.loadDocument(job.bytes, job.password)
  const pageCount = document.getPageCount()
  if (pageCount > LIMITS.pagesPerFile)
    throw new Problem(
      "over_limit",
      `That PDF has ${pageCount} pages, and the limit is ${LIMITS.pagesPerFile}. Split it first.`,
    )
  const until = performance.now() + TIME_SLICE_MS
  const pages: PdfPage[] = []
  do pages.push(await draw(document.getPage(job.firstPage + pages.length)))
  while (job.firstPage + pages.length < pageCount && performance.now() < until)
  return { pageCount, pages }
}

function refusalFor(error: Error, { password }: PdfJob): Problem {
  if (error instanceof Problem) return error
  if (!/password/i.test(error.message))
    return new Problem("unsupported_type", "That PDF is damaged. Download or save it again.")
  return password
    ? new Problem("password_needed", "That password does not open this PDF. Try again.")
    : new Problem("password_needed")
}

await workerMain(async (job: PdfJob) =>
  read(await PDFiumLibrary.init(), job).catch((error: Error) => {
    throw refusalFor(error, job)
  }),
)
