import { rename, rm } from "node:fs/promises"
import { Problem } from "@field-agency/core"
import sharp from "sharp"

import type { Services } from "../services"

const MOST_PIXELS = 210_000_000
const QUALITY = 90

// The cache would keep ID photos in memory, and their files open.
sharp.cache(false)

/**
 * Makes a photo show, upright, on every platform: HEIC becomes JPEG, and a rotation that is only in
 * EXIF is applied. Any other photo keeps its bytes. Returns the photo's extension afterwards.
 */
export async function normalisePhoto(
  { runWorker, files }: Services,
  path: string,
  extension: string,
): Promise<string> {
  const output = files.scratchPath()
  try {
    if (extension === "heic") {
      const { data, width, height } = await runWorker<{
        data: Uint8ClampedArray
        width: number
        height: number
      }>("heic", { path, mostPixels: MOST_PIXELS })
      await sharp(data, { raw: { width, height, channels: 4 } })
        .jpeg({ quality: QUALITY })
        .toFile(output)
    } else {
      const photo = sharp(path, { limitInputPixels: MOST_PIXELS, failOn: "truncated" })
      const { orientation = 1, format } = await photo.metadata()
      if (orientation === 1) return extension
      await photo
        .autoOrient()
        .toFormat(format as "jpeg", format === "png" ? {} : { quality: QUALITY })
        .toFile(output)
    }
    await rename(output, path)
    return extension === "heic" ? "jpg" : extension
  } catch (error) {
    await rm(output, { force: true })
    if ((error as NodeJS.ErrnoException).syscall) throw error
    // sharp reports a full disk only in words.
    if (/No space left/.test(String(error))) throw Object.assign(error as Error, { code: "ENOSPC" })
    throw new Problem(
      "unsupported_type",
      "That photo is damaged or too large to open. Take it again.",
    )
  }
}
