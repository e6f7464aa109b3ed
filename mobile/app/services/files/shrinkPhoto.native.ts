import { fitPhoto, PHOTO_LIMITS } from "@field-agency/core"
import { File } from "expo-file-system"
import { Image, type ImageRef } from "expo-image"
import { ImageManipulator, SaveFormat } from "expo-image-manipulator"

import { moveToPicked } from "./copies"
import { withExtension } from "./media"
import type { Files } from "./types"

const THUMBNAIL_SIDE = 512
const JPEG = { format: SaveFormat.JPEG, extension: "jpg", mimeType: "image/jpeg" }
/** For pictures that may be transparent, which Android's JPEG encoder would turn black. */
const WEBP = { format: SaveFormat.WEBP, extension: "webp", mimeType: "image/webp" }

/** Upright, and never enlarged. The bounds are square so that the photo's rotation cannot matter. */
const loadWithin = (uri: string, side: number): Promise<ImageRef> =>
  Image.loadAsync({ uri }, { maxWidth: side, maxHeight: side })

/**
 * Given a URI, the manipulator decodes every pixel: 432 MB for 108 megapixels. expo-image shrinks
 * while it decodes, but by side and not by area, so a thumbnail finds the photo's shape first.
 */
async function loadShrunk(uri: string): Promise<ImageRef> {
  const thumbnail = await loadWithin(uri, THUMBNAIL_SIDE)
  const { sentPixels } = PHOTO_LIMITS
  const oversized = { width: thumbnail.width * sentPixels, height: thumbnail.height * sentPixels }
  thumbnail.release()
  const { width, height } = fitPhoto(oversized, sentPixels)
  return loadWithin(uri, Math.max(width, height))
}

async function encode(image: ImageRef, format: SaveFormat): Promise<string> {
  const context = ImageManipulator.manipulate(image)
  const rendered = await context.renderAsync().finally(() => context.release())
  try {
    let saved: File | undefined
    for (const compress of PHOTO_LIMITS.sentQualities) {
      saved?.delete()
      saved = new File((await rendered.saveAsync({ format, compress })).uri)
      if (saved.size <= PHOTO_LIMITS.sentBytes) break
    }
    return saved!.uri
  } finally {
    rendered.release()
  }
}

export const shrinkPhoto: Files["shrinkPhoto"] = async (photo) => {
  const { format, extension, mimeType } = /jpeg|hei[cf]/.test(photo.mimeType ?? "") ? JPEG : WEBP
  try {
    const image = await loadShrunk(photo.uri!)
    const uri = await encode(image, format).finally(() => image.release())
    return { ...(await moveToPicked(uri, withExtension(photo.name, extension))), mimeType }
  } finally {
    // `loadAsync` takes no cache policy, and writes what it loads to the disk.
    void Image.clearDiskCache()
  }
}
