// The only file that calls anydoc, whose interface may change before its release 1.0.
import { Problem } from "@field-agency/core"
import { formatFromExtension, toDocument, type Document } from "@firecrawl/anydoc"

import type { Package } from "./package"

export type { Block, Document, Inline, List, Table } from "@firecrawl/anydoc"

export const tooLong = (): Problem =>
  new Problem("too_large", "That document is too long for one program. Split it first.")

/** Resolves styles and numbering. `toDocument` sends nothing anywhere, as anydoc's OCR would. */
export const convert = (file: Package, extension: "docx" | "pptx"): Promise<Document> =>
  toDocument(file.pack(), formatFromExtension(extension)).catch((error: { code?: string }) => {
    throw error.code === "resourceLimit" ? tooLong() : error
  })
