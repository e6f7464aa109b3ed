import { redrawPhoto } from "@field-agency/core/browser"

import { withExtension } from "./media"
import type { Files } from "./types"

export const shrinkPhoto: Files["shrinkPhoto"] = async (photo) => {
  const file = await redrawPhoto(photo.file!)
  return { name: withExtension(photo.name, "jpg"), size: file.size, mimeType: file.type, file }
}
