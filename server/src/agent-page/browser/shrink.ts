import { PHOTO_LIMITS } from "@field-agency/core"
import { redrawPhoto } from "@field-agency/core/browser"

/** Safari would draw a TIFF's first page and drop the rest, so the server must check it. */
const isTiff = async (file: File): Promise<boolean> =>
  /^(II|MM)/.test(await file.slice(0, 2).text())

/** A photo at the size to send. Any other file, and one that this browser cannot draw, is left as it is. */
export async function shrink(file: File): Promise<File> {
  // Some Android apps hand over a photo with no type.
  if (file.size <= PHOTO_LIMITS.sentBytes || !/^(image\/|$)/.test(file.type)) return file
  try {
    const jpeg = (await isTiff(file)) ? null : await redrawPhoto(file)
    return jpeg && jpeg.size < file.size ? new File([jpeg], file.name, { type: jpeg.type }) : file
  } catch {
    return file
  }
}
