import type { Services } from "#platform"

export interface PdfPage {
  /** A WebP, sized for a phone. */
  image: Uint8Array
  /** Empty for a scan. */
  text: string
}

export interface PdfJob {
  bytes: Uint8Array
  password: string | undefined
  /** Counted from 0. */
  firstPage: number
}

export interface PdfBatch {
  pageCount: number
  pages: PdfPage[]
}

/**
 * Every page, in order. A locked, damaged or too long file is refused. Each worker draws only a few
 * pages, so that other people's files get their turn, and its memory is given back.
 */
export async function renderPdfPages(
  { runWorker }: Services,
  bytes: Uint8Array,
  password?: string,
): Promise<PdfPage[]> {
  const pages: PdfPage[] = []
  for (let pageCount = 1; pages.length < pageCount;) {
    const job: PdfJob = { bytes, password, firstPage: pages.length }
    const batch = await runWorker<PdfBatch>("pdf", job)
    pages.push(...batch.pages)
    pageCount = batch.pageCount
  }
  return pages
}
