import { randomUUID } from "node:crypto"
import sharp from "sharp"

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

export const pdfStream = (data, entries = "") =>
  `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`

/** A valid PDF. A page is a line of text, or a `drawing` that may use its `image` as /Scan. */
export function pdfBytes(pages = ["Sample"]) {
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, at) => `${4 + 3 * at} 0 R`).join(" ")}] >>`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ...pages.flatMap((page, at) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> /XObject << /Scan ${6 + 3 * at} 0 R >> >> /Contents ${5 + 3 * at} 0 R >>`,
      pdfStream(page.drawing ?? `BT /F 28 Tf 60 760 Td (${page}) Tj ET`),
      page.image ?? "null",
    ]),
  ]
  let text = "%PDF-1.4\n"
  const offsets = objects.map((object, at) => {
    const offset = text.length
    text += `${at + 1} 0 obj\n${object}\nendobj\n`
    return `${String(offset).padStart(10, "0")} 00000 n \n`
  })
  const size = objects.length + 1
  return Buffer.from(
    `${text}xref\n0 ${size}\n0000000000 65535 f \n${offsets.join("")}trailer\n<< /Size ${size} /Root 1 0 R >>\nstartxref\n${text.length}\n%%EOF\n`,
    "latin1",
  )
}

export const pdf = (name = "sample.pdf", pages = undefined) => new File([pdfBytes(pages)], name)

/** A 400 × 250 image, to finish with sharp: `await photo().jpeg().toBuffer()`. */
export const photo = () =>
  sharp({ create: { width: 400, height: 250, channels: 3, background: "#7799bb" } })
