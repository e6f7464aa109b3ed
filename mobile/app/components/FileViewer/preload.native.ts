import { fileKindOf } from "@field-agency/core"
import { Image } from "expo-image"

import type { Preloader } from "./types"

/** Photos only: the WebView that draws a PDF shares no memory with the app. */
export const preloader: Preloader = {
  load: async (_cache, _fileKey, { mimeType, url }) =>
    fileKindOf(mimeType) === "photo" && Image.prefetch(url, "memory"),
  addressOf: async () => undefined,
}
