import { randomUUID } from "node:crypto"
import sharp from "sharp"

import { pdfBytes, pdfStream } from "../../src/commands/demo/sample-files"

export { pdfBytes, pdfStream }

let people = 0

/** An invented person with an address and a Kenyan number that no other has. */
export function person(name = `Agent ${String(people).padStart(4, "0")}`) {
  return {
    name,
    email: `${randomUUID().slice(0, 8)}@example.com`,
    phone: `+2547120${String(people++).padStart(5, "0")}`,
  }
}

export const PASSWORD = "correct horse battery"

export const pdf = (name = "sample.pdf", pages = undefined) => new File([pdfBytes(pages)], name)

/** A 400 × 250 image, to finish with sharp: `await photo().jpeg().toBuffer()`. */
export const photo = () =>
  sharp({ create: { width: 400, height: 250, channels: 3, background: "#7799bb" } })

/** The first bytes of an MP4, which are enough for it to be judged one. */
export const MP4_START = Buffer.from("\0\0\0\x18ftypisom\0\0\0\0isomavc1", "latin1")
