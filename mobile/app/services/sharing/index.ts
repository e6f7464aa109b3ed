import { setStringAsync } from "expo-clipboard"
import { Linking, Platform, Share } from "react-native"

import type { Sharing } from "./types"

export type * from "./types"

export const sharing: Sharing = {
  async copy(text) {
    // When a browser refuses, expo-clipboard tries an older way and reports success regardless.
    if (Platform.OS === "web" && navigator.clipboard) return navigator.clipboard.writeText(text)
    if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text.")
  },

  async share(text) {
    if (Platform.OS === "web" && !("share" in navigator)) {
      await sharing.copy(text)
      return "copied"
    }
    try {
      await Share.share({ message: text })
    } catch (error) {
      // A browser reports the closing of its sheet as an error.
      if ((error as Error).name !== "AbortError") throw error
    }
    return "shared"
  },

  open: (url) => Linking.openURL(url),
}
