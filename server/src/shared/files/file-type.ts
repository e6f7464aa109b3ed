import { createReadStream } from "node:fs"
import { stat } from "node:fs/promises"
import { extname } from "node:path"
import { buffer } from "node:stream/consumers"
import { FILE_TYPES, Problem, type FileType } from "@field-agency/core"
import { fileTypeFromFile } from "file-type"

const SAME_AS: Record<string, string> = { m4v: "mp4", apng: "png" }
const OLD_OFFICE = ["doc", "xls", "ppt"]

/** Web sites that make PDFs often print blank lines before one, and a page of their own after it. */
const PDF_HEAD_BYTES = 1024
const PDF_TAIL_BYTES = 64 * 1024

async function readText(path: string, start: number, length: number): Promise<string> {
  return (await buffer(createReadStream(path, { start, end: start + length - 1 }))).toString()
}

async function detect(path: string): Promise<string> {
  // The detector throws on some damaged containers, which are no more acceptable than unknown ones.
  const found = await fileTypeFromFile(path).catch(() => undefined)
  if (found) return found.ext
  return /^\s*%PDF-/.test(await readText(path, 0, PDF_HEAD_BYTES)) ? "pdf" : ""
}

/** What a file is, by its content. Undefined for anything that the product does not take. */
export async function detectFileType(
  path: string,
  name: string,
): Promise<(FileType & { extension: string }) | undefined> {
  const found = await detect(path)
  // Old Word, Excel and PowerPoint files share one container, so only the name tells them apart.
  const extension =
    found === "cfb"
      ? OLD_OFFICE.find((old) => extname(name).toLowerCase() === `.${old}`)
      : (SAME_AS[found] ?? found)
  const type = extension && FILE_TYPES[extension]
  return type ? { ...type, extension } : undefined
}

/** Refuses a PDF whose download broke off. */
export async function checkPdfIsComplete(path: string): Promise<void> {
  const { size } = await stat(path)
  const tail = await readText(path, Math.max(0, size - PDF_TAIL_BYTES), PDF_TAIL_BYTES)
  const end = tail.lastIndexOf("%%EOF")
  // A linearised or signed PDF also has that mark part of the way through, with more objects after it.
  if (end < 0 || /^%%EOF\s*\d+\s+\d+\s+obj/.test(tail.slice(end)))
    throw new Problem("unsupported_type", "That PDF is cut off. Download or save it again.")
}
