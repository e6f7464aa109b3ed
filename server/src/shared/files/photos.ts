import { rm, writeFile } from "node:fs/promises"
import { buffer } from "node:stream/consumers"
import { isDeepStrictEqual } from "node:util"
import { fitPhoto, MB, PHOTO_LIMITS, Problem, type PhotoSize } from "@field-agency/core"
import sharp, { type Metadata, type Sharp } from "sharp"

import type { Services } from "#platform"
import type { ByteRange } from "../../platform/storage/store"
import type { PictureQueue } from "../../platform/system/picture-queue"
import { runWorker } from "../../platform/system/run-worker"
import type { StoredFile } from "./attachments"
import { checkPixels, MAX_MEGAPIXELS } from "./photo-limit"

const QUALITY = 78
/** A screenshot is sharper as a PNG. A photograph would be ten times the size. */
const MAX_PNG_BYTES = MB
const LARGE_PIXELS = 20_000_000
export const DEADLINE_SECONDS = 60

// The cache would keep ID photos in memory, and their files open.
sharp.cache(false)

interface PhotoFile {
  path: string
  mimeType: string
  /** It was accepted long ago and a manager is waiting, so it goes first and is not validated again. */
  stored?: boolean
}

interface RenderedPhoto {
  bytes: Buffer
  extension: "jpg" | "png"
}

/** Reads only the header, and decodes nothing. */
export const readPhotoHeader = (input: string | Uint8Array): Promise<Metadata> =>
  sharp(input, { failOn: "none", limitInputPixels: false }).metadata()

function megapixelLimit({ format, isProgressive, chromaSubsampling }: Metadata): number {
  if (format === "heif") return MAX_MEGAPIXELS.avif
  if (format === "webp") return MAX_MEGAPIXELS.decodedWhole
  if (!isProgressive) return MAX_MEGAPIXELS.streamed
  return chromaSubsampling === "4:2:0" ? MAX_MEGAPIXELS.fromCameras : MAX_MEGAPIXELS.decodedWhole
}

export function checkHeader(header: Metadata): void {
  const { format, pages = 1 } = header
  if (format === "tiff" && pages > 1)
    throw new Problem(
      "unsupported_type",
      `That TIFF file has ${pages} pages, and a photo has one. Send it as a PDF.`,
    )
  checkPixels(header, megapixelLimit(header))
}

export const isLarge = ({ format, width, height }: Metadata): boolean =>
  format === "heif" || width * height > LARGE_PIXELS

const fitsStoredSize = ({ width, height }: PhotoSize): boolean =>
  isDeepStrictEqual(fitPhoto({ width, height }, PHOTO_LIMITS.storedPixels), { width, height })

/** Rotating and resizing share one pipeline, so a JPEG shrinks as it loads and is rotated once small. */
const fitted = (picture: Sharp, upright: PhotoSize): Sharp =>
  picture
    .autoOrient()
    .resize({ ...fitPhoto(upright, PHOTO_LIMITS.storedPixels), fit: "fill" })
    .flatten({ background: "white" })
    .timeout({ seconds: DEADLINE_SECONDS })

const asJpeg = async (picture: Sharp): Promise<RenderedPhoto> => ({
  bytes: await picture.jpeg({ quality: QUALITY }).toBuffer(),
  extension: "jpg",
})

async function renderHeic(path: string): Promise<RenderedPhoto> {
  const { data, ...size } = await runWorker<PhotoSize & { data: Uint8ClampedArray }>("heic", path)
  return asJpeg(fitted(sharp(data, { raw: { ...size, channels: 4 } }), size))
}

async function render({ path, stored }: PhotoFile, header: Metadata): Promise<RenderedPhoto> {
  // Cameras write small faults that every viewer forgives, so only missing data is an error.
  const picture = fitted(sharp(path, { failOn: stored ? "none" : "truncated" }), header.autoOrient)
  if (header.format === "png" && fitsStoredSize(header)) {
    const bytes = await picture.png().toBuffer()
    if (bytes.length <= MAX_PNG_BYTES) return { bytes, extension: "png" }
  }
  return asJpeg(picture)
}

/** The photo as every platform shows it: upright, in sRGB, on white, bounded, and with no metadata. */
export async function renderPhoto(queue: PictureQueue, photo: PhotoFile): Promise<RenderedPhoto> {
  const { path, mimeType, stored } = photo
  try {
    if (mimeType === "image/heic") return await queue({ large: true }, () => renderHeic(path))
    const header = await queue({ urgent: stored }, () => readPhotoHeader(path))
    if (!stored) checkHeader(header)
    return await queue({ large: isLarge(header), urgent: stored }, () => render(photo, header))
  } catch (error) {
    if (error instanceof Problem || (error as NodeJS.ErrnoException).syscall) throw error
    throw new Problem("unsupported_type", "That photo is cut off or damaged. Take it again.")
  }
}

/** Enough for the header of nearly every photo, so that one that fits never waits in the queue. */
const HEADER_BYTES = 128 * 1024

/**
 * A copy that a phone can draw, for a photo that an earlier release stored at the camera's size.
 * Undefined if the stored photo will do. The stored file is never changed.
 */
export async function previewOf(
  { files, pictureQueue }: Services,
  key: string,
  { mimeType, sizeBytes }: StoredFile,
): Promise<RenderedPhoto | undefined> {
  async function read(range?: ByteRange) {
    const bytes = await files.read(key, range)
    if (!bytes) throw new Problem("file_unavailable")
    return bytes
  }
  const start = await buffer(await read({ start: 0, end: Math.min(HEADER_BYTES, sizeBytes) - 1 }))
  if (await readPhotoHeader(start).then(fitsStoredSize, () => false)) return undefined

  const path = files.scratchPath()
  try {
    await writeFile(path, await read(), { mode: 0o600 })
    return await renderPhoto(pictureQueue, { path, mimeType, stored: true })
  } finally {
    await rm(path, { force: true })
  }
}
