import { rm, writeFile } from "node:fs/promises"
import { buffer } from "node:stream/consumers"
import { Problem } from "@field-agency/core"

import type { Services } from "#platform"
import type { ByteRange } from "../../platform/storage/store"
import type { StoredFile } from "./attachments"
import { fitsStoredSize, readPhotoHeader, renderPhoto, type RenderedPhoto } from "./photos"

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
