import { fitPhoto, PHOTO_LIMITS } from "../rules/photos"

/** An upright JPEG at the size to send, with no metadata. Rejects if the browser cannot draw it. */
export async function redrawPhoto(photo: Blob): Promise<Blob> {
  const { sentBytes, sentPixels, sentQualities } = PHOTO_LIMITS
  const bitmap = await createImageBitmap(photo)
  const canvas = Object.assign(document.createElement("canvas"), fitPhoto(bitmap, sentPixels))
  const context = canvas.getContext("2d")!
  // In a JPEG, what was transparent would be black.
  context.fillStyle = "white"
  context.fillRect(0, 0, canvas.width, canvas.height)
  context.imageSmoothingQuality = "high"
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  bitmap.close()

  let jpeg: Blob | null = null
  for (const quality of sentQualities) {
    jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, "image/jpeg", quality))
    if (!jpeg || jpeg.size <= sentBytes) break
  }
  if (!jpeg) throw new Error("The browser could not encode the photo.")
  return jpeg
}
