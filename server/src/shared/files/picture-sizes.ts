// A lesson's picture has two sizes: one to enlarge, and a light one that the lesson itself loads.
import { fitPhoto, type PhotoSize } from "@field-agency/core"
import sharp, { type Metadata, type Sharp } from "sharp"

import type { PictureQueue } from "../../platform/system/picture-queue"
import { checkHeader, DEADLINE_SECONDS, isLarge, readPhotoHeader } from "./photos"

/** SVG is left out: drawing one can take any amount of work. */
const FORMATS = ["jpeg", "png", "webp", "gif", "tiff", "heif"]

const FULL = { width: 1600, pixels: 4_000_000, quality: 75 }

/** The bytes that a light copy may take. Thirty slides come to under 1 MB. */
const LIGHT_BYTES = { slide: 30_000, upright: 100_000 }
/** Tried in turn until one is light enough. Text passes at the first, and photographs lower down. */
const LIGHT_STEPS = [
  { width: 1080, quality: 60 },
  { width: 800, quality: 50 },
  { width: 720, quality: 35 },
  { width: 560, quality: 30 },
  { width: 400, quality: 30 },
  { width: 280, quality: 30 },
]

export interface Webp extends PhotoSize {
  bytes: Uint8Array
}

export interface SizedPicture {
  full: Webp
  /** Absent where the full size is light already. */
  light?: Webp
}

function fullSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, FULL.width / width)
  const narrowed = { width: Math.round(width * scale), height: Math.ceil(height * scale) }
  return fitPhoto(narrowed, FULL.pixels)
}

/** An upright picture is often a page of small print, and a long screenshot is several. */
const budgetFor = ({ width, height }: PhotoSize): number =>
  height > width ? LIGHT_BYTES.upright * Math.max(1, height / width / 1.5) : LIGHT_BYTES.slide

async function encode(picture: Sharp, quality: number): Promise<Webp> {
  const { data, info } = await picture.webp({ quality }).toBuffer({ resolveWithObject: true })
  return { bytes: data, width: info.width, height: info.height }
}

async function render(bytes: Uint8Array, header: Metadata): Promise<SizedPicture> {
  const size = fullSize(header.autoOrient)
  const { data, info } = await sharp(bytes, { failOn: "truncated" })
    .autoOrient()
    .resize({ ...size, fit: "fill" })
    .flatten({ background: "white" })
    .timeout({ seconds: DEADLINE_SECONDS })
    .raw()
    .toBuffer({ resolveWithObject: true })
  const pixels = (): Sharp => sharp(data, { raw: { ...size, channels: info.channels } })

  const { format, width, pages = 1, hasAlpha, exif, xmp, icc } = header
  const plainWebp = format === "webp" && pages === 1 && !(hasAlpha || exif || xmp || icc)
  const full =
    plainWebp && width === size.width ? { bytes, ...size } : await encode(pixels(), FULL.quality)

  const budget = budgetFor(size)
  let lightest = full
  for (const step of LIGHT_STEPS) {
    if (lightest.bytes.length <= budget) break
    // Bytes fall about as the area does, so a step that is far from enough is not worth its time.
    const likely = lightest.bytes.length * Math.min(1, step.width / lightest.width) ** 2
    if (likely > 1.25 * budget && step !== LIGHT_STEPS.at(-1) && step.width < lightest.width)
      continue
    const narrowed = pixels().resize({ width: step.width, withoutEnlargement: true })
    lightest = await encode(narrowed, step.quality)
  }
  return { full, light: lightest.bytes.length < full.bytes.length ? lightest : undefined }
}

/** Upright, on white and with no metadata. Undefined for bytes that cannot be read as a picture. */
export async function sizePicture(
  queue: PictureQueue,
  bytes: Uint8Array,
): Promise<SizedPicture | undefined> {
  const header = await queue({}, () => readUsableHeader(bytes).catch(() => undefined))
  return (
    header && queue({ large: isLarge(header) }, () => render(bytes, header).catch(() => undefined))
  )
}

async function readUsableHeader(bytes: Uint8Array): Promise<Metadata | undefined> {
  const header = await readPhotoHeader(bytes)
  checkHeader(header)
  return FORMATS.includes(header.format) ? header : undefined
}
