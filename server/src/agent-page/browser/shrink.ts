import { fitPhoto, PHOTO_LIMITS } from "@field-agency/core"

const { sentBytes, sentPixels, sentQualities } = PHOTO_LIMITS

/** Safari would draw a TIFF's first page and drop the rest, so the server must check it. */
const isTiff = async (file: File): Promise<boolean> =>
  /^(II|MM)/.test(await file.slice(0, 2).text())

async function redraw(file: File): Promise<Blob | null> {
  const bitmap = await createImageBitmap(file)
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
  return jpeg
}

/** A photo at the size to send. Any other file, and one that this browser cannot draw, is left as it is. */
export async function shrink(file: File): Promise<File> {
  // Some Android apps hand over a photo with no type.
  if (file.size <= sentBytes || !/^(image\/|$)/.test(file.type)) return file
  try {
    const jpeg = (await isTiff(file)) ? null : await redraw(file)
    return jpeg && jpeg.size < file.size ? new File([jpeg], file.name, { type: jpeg.type }) : file
  } catch {
    return file
  }
}
