import { setStringAsync } from "expo-clipboard"
import { Linking, Platform, Share } from "react-native"

/** Passing text to other apps. Each rejects if it could not be done. */
export interface Sharing {
  copy(text: string): Promise<void>
  /** Opens the share sheet. Where there is none, the text is copied. */
  share(text: string): Promise<"shared" | "copied">
  /** Opens a `tel:` or `mailto:` address. */
  open(url: string): Promise<unknown>
}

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
