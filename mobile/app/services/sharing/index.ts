import { setStringAsync } from "expo-clipboard"
import { Linking, Platform } from "react-native"

import { chatAddress, type ChatApp } from "./chatAddress"
import { openApp } from "./openApp"

/** Passing text to other apps. Each rejects if it could not be done. */
export interface Sharing {
  copy(text: string): Promise<void>
  /** Opens the chat with a phone number, with the text typed in but not sent. */
  chat(app: ChatApp, phone: string, text: string): Promise<void>
  /** Opens a `tel:` or `mailto:` address. */
  open(url: string): Promise<unknown>
}

export const sharing: Sharing = {
  async copy(text) {
    // When a browser refuses, expo-clipboard tries an older way and reports success regardless.
    if (Platform.OS === "web" && navigator.clipboard) return navigator.clipboard.writeText(text)
    if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text.")
  },

  chat: (app, phone, text) => openApp(chatAddress(app, phone, text)),

  open: (url) => Linking.openURL(url),
}
