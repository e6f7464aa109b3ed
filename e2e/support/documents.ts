import JSZip from "jszip"

import { expect, pdfBytes, pdfStream } from "./test"

/** The lowest n tenths of page n are black. `padding` bytes that draw nothing are added. */
export const bandedPdf = (pageCount, padding = 0) =>
  pdfBytes(
    Array.from({ length: pageCount }, (_, at) => ({
      drawing: `BT /F 28 Tf 60 760 Td (Page ${at + 1}) Tj ET 0 0 595 ${84.2 * (at + 1)} re f`,
      image: pdfStream(" ".repeat(padding / pageCount)),
    })),
  )

const fromBits = (bits: string) =>
  String.fromCharCode(...bits.match(/.{1,8}/g)!.map((byte) => parseInt(byte.padEnd(8, "0"), 2)))
const fromWords = (...words: number[]) =>
  fromBits(words.map((word) => word.toString(2).padStart(32, "0")).join(""))

// T.6 coding: one row of 32 white and 32 black pixels, 63 rows like it, and the end of the block.
const FAX = fromBits(
  `001${"00011011"}${"000001101010"}${"11".repeat(63)}${"000000000001".repeat(2)}`,
)

const jbig2Segment = (number: number, type: number, data: string) =>
  fromWords(number) + String.fromCharCode(type, 0, 1) + fromWords(data.length) + data

// The page's description, then one generic region that holds the same T.6 data.
const JBIG2 =
  jbig2Segment(0, 48, `${fromWords(64, 64, 0, 0)}\0\0\0`) +
  jbig2Segment(1, 38, `${fromWords(64, 64, 0, 0)}\0\x01${FAX}`)

// The same picture, as OpenJPEG codes it.
const JPX = atob(
  "/0//UQApAAAAAABAAAAAQAAAAAAAAAAAAAAAQAAAAEAAAAAAAAAAAAABBwEB/1IADAAAAAEABQQEAAH/XAATQEBISFBISFBISFBISFBISFD/ZAAlAAFDcmVhdGVkIGJ5IE9wZW5KUEVHIHZlcnNpb24gMi41LjD/kAAKAAAAAABZAAH/k9+AMAKXTFCoT8faCgABYIt238faFAAX1uM4Ln+i+nh/z8A0IhoOZFcJn/QAAMBhRc/APDaeQeN9y8ZElB7+JI7/f8/AGF+mxz//Cv/Z",
)

const SCANS = {
  CCITT: [FAX, "/BitsPerComponent 1 /Filter /CCITTFaxDecode /DecodeParms << /K -1 /Columns 64 >>"],
  JBIG2: [JBIG2, "/BitsPerComponent 1 /Filter /JBIG2Decode"],
  JPX: [JPX, "/BitsPerComponent 8 /Filter /JPXDecode"],
} as const

/** A page for each coding that scanners use. Each is one picture, whose right half is black. */
export const scannedPdf = () =>
  pdfBytes(
    Object.values(SCANS).map(([data, coding]) => ({
      drawing: "595 0 0 842 0 0 cm /Scan Do",
      image: pdfStream(
        data,
        `/Subtype /Image /Width 64 /Height 64 /ColorSpace /DeviceGray ${coding}`,
      ),
    })),
  )

const OOXML = "http://schemas.openxmlformats.org"
const relations = (type: string, target: string, mode = "Internal") =>
  `<Relationships xmlns="${OOXML}/package/2006/relationships"><Relationship Id="r1"
    Type="${OOXML}/officeDocument/2006/relationships/${type}" Target="${target}" TargetMode="${mode}"/></Relationships>`

/** A Word file whose one paragraph is a link. */
export const wordLink = (text: string, target: string) =>
  new JSZip()
    .file(
      "[Content_Types].xml",
      `<Types xmlns="${OOXML}/package/2006/content-types"><Override PartName="/word/document.xml"
        ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`,
    )
    .file("_rels/.rels", relations("officeDocument", "word/document.xml"))
    .file("word/_rels/document.xml.rels", relations("hyperlink", target, "External"))
    .file(
      "word/document.xml",
      `<w:document xmlns:w="${OOXML}/wordprocessingml/2006/main" xmlns:r="${OOXML}/officeDocument/2006/relationships">
        <w:body><w:p><w:hyperlink r:id="r1"><w:r><w:t>${text}</w:t></w:r></w:hyperlink></w:p></w:body></w:document>`,
    )
    .generateAsync({ type: "nodebuffer" })

/** Half a second of video, which the browser records from a canvas. */
export async function recordVideo(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement("canvas")
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: "video/mp4" })
    const recorded = new Promise((resolve) => (recorder.ondataavailable = resolve))
    // Frames that are drawn before the encoder starts are lost, and a busy machine starts it late.
    let framesLeft = Infinity
    recorder.onstart = () => (framesLeft = 30)
    recorder.start()
    for (let size = 1; framesLeft-- > 0; size++) {
      canvas.getContext("2d").fillRect(0, 0, size, size)
      await new Promise(requestAnimationFrame)
    }
    recorder.stop()
    return [...new Uint8Array(await (await recorded).data.arrayBuffer())]
  })
  return Buffer.from(bytes)
}

/** The share of a PDF page, such as "1 / 2", that is drawn dark. */
export function inkOf(page, label) {
  const canvas = page.getByRole("img", { name: label, exact: true }).locator("canvas")
  return canvas.evaluate((drawn) => {
    const { data } = drawn.getContext("2d").getImageData(0, 0, drawn.width, drawn.height)
    return data.filter((red, at) => at % 4 === 0 && red < 128).length / (data.length / 4)
  })
}

export const expectInk = (page, label, share) =>
  expect.poll(() => inkOf(page, label)).toBeCloseTo(share, 1)
