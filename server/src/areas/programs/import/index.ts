import { randomUUID } from "node:crypto"
import { parse } from "node:path"
import { unescape } from "node:querystring"
import { Problem, withPictureKeys, type LeftOut, type Outline } from "@field-agency/core"
import { fileTypeFromBuffer } from "file-type"

import type { AgencyCaller, Services } from "#platform"
import { storeShownPictures } from "../../../shared/files/pictures"
import { readOfficeFile } from "../../../shared/readers/office"
import { renderPdfPages } from "../../../shared/readers/pdf"
import type { Source } from "./outline.worker"

interface Upload {
  bytes: Buffer
  filename: string
  password: string | undefined
}

interface Reading {
  source: Source
  /** By the key that stands for it in the text. */
  pictures: { key: string; bytes: Uint8Array; where: string }[]
  leftOut: LeftOut[]
}

const MOST_LISTED = 500

async function read(services: Services, { bytes, filename, password }: Upload): Promise<Reading> {
  // React Native sends a file's name percent-encoded.
  const name = parse(unescape(filename)).name
  if (bytes.toString("latin1", 0, 2) === "PK") {
    const { content, ...found } = await readOfficeFile(services, bytes)
    const source = typeof content === "string" ? { markdown: content } : { name, slides: content }
    return { source, ...found }
  }
  if (bytes.subarray(0, 1024).includes("%PDF-")) {
    const drawn = await renderPdfPages(services, bytes, password)
    const pages = drawn.map(({ text }) => ({ key: randomUUID(), text }))
    const pictures = drawn.map(({ image }, at) => ({
      key: pages[at]!.key,
      bytes: image,
      where: `Page ${at + 1}`,
    }))
    return { source: { name, pages }, pictures, leftOut: [] }
  }
  const isOld = (await fileTypeFromBuffer(bytes).catch(() => undefined))?.ext === "cfb"
  throw new Problem(
    "unsupported_type",
    isOld
      ? "That is an old Word file (.doc) or deck (.ppt), or one with a password. Save it as .docx or .pptx with no password, and try again."
      : "That is not a Word file (.docx), a deck (.pptx) or a PDF. Choose another, or paste its text.",
  )
}

function shorten(all: LeftOut[]): LeftOut[] {
  if (all.length <= MOST_LISTED) return all
  const more = `${all.length - MOST_LISTED} more`
  const rest = { what: more, where: "Further on", why: "They are too many to list." }
  return [...all.slice(0, MOST_LISTED), rest]
}

/** Makes modules of a Word, PowerPoint or PDF file, and stores the pictures that they show. */
export async function importOutline(
  services: Services,
  caller: AgencyCaller,
  upload: Upload,
): Promise<Outline> {
  const { source, pictures, leftOut } = await read(services, upload)
  const outline = await services.runWorker<Outline>("outline", source)

  const text = outline.modules.map(({ body }) => body).join("\n\n")
  const stored = await storeShownPictures(services, caller, pictures, text)
  const unreadable = pictures
    .filter(({ key }) => stored.has(key) && !stored.get(key))
    .map(({ where }) => ({
      what: "A picture",
      where,
      why: "It is damaged, or in a format that only Office shows. Take a screenshot, and add that.",
    }))

  return {
    title: outline.title,
    modules: outline.modules.map((one) => ({
      ...one,
      body: withPictureKeys(one.body, stored).trim(),
    })),
    leftOut: shorten([...outline.leftOut, ...unreadable, ...leftOut]),
  }
}
