import { getDocumentAsync } from "expo-document-picker"
import { Platform } from "react-native"

import { deviceFiles } from "./deviceFiles"
import type { Files } from "./types"

export type * from "./types"
export * from "./uploadRules"

export const files: Files = {
  ...deviceFiles,

  async pick(formats) {
    const { assets } = await getDocumentAsync({
      // A browser that knows no type for a file still knows its extension.
      type: formats.flatMap(({ mimeType, extension }) =>
        Platform.OS === "web" ? [mimeType, `.${extension}`] : [mimeType],
      ),
      // A copy would leave an ID in the cache, and would be sent under a made-up name.
      copyToCacheDirectory: false,
      base64: false,
    })
    return assets?.[0] ?? null
  },
}
