import { createHash } from "node:crypto"

import { pdfBytes } from "./samples"

/** Each page is its lines of ASCII text. */
export function pdfFile(pages, name = "Field_deck.pdf") {
  const drawings = pages.map((lines) => ({
    drawing: `BT /F 9 Tf 11 TL 40 810 Td ${lines.map((line) => `(${line.replace(/[()]/g, "\\$&")}) '`).join(" ")} ET`,
  }))
  return new File([pdfBytes(drawings)], name)
}

/** What the PDF standard fills a short password up with. */
const PADDING = Buffer.from(
  "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a",
  "hex",
)

function rc4(key, bytes) {
  const state = Array.from({ length: 256 }, (_, at) => at)
  const swap = (one, other) => ([state[one], state[other]] = [state[other], state[one]])
  for (let at = 0, other = 0; at < 256; at++)
    swap(at, (other = (other + state[at] + key[at % key.length]) & 255))
  let other = 0
  return bytes.map((byte, at) => {
    swap(at + 1, (other = (other + state[at + 1]) & 255))
    return byte ^ state[(state[at + 1] + state[other]) & 255]
  })
}

/** One blank page, locked in the standard's oldest way. */
export function lockedPdf(password) {
  const owner = Buffer.alloc(32, 1)
  const padded = Buffer.concat([Buffer.from(password), PADDING]).subarray(0, 32)
  const secret = Buffer.concat([padded, owner, Buffer.alloc(4, 255), Buffer.from("id")])
  const user = rc4(createHash("md5").update(secret).digest().subarray(0, 5), PADDING)
  const lock = `/ID [(id) (id)] /Encrypt << /Filter /Standard /V 1 /R 2 /P -1 /O <${owner.toString("hex")}> /U <${user.toString("hex")}> >>`
  const open = pdfBytes([{ drawing: "" }]).toString()
  return new File([open.replace("/Root", `${lock} /Root`)], "locked.pdf")
}
