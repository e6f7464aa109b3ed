import { Directory, File, Paths, UploadType } from "expo-file-system"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"

import type { DeviceFiles } from "./types"

const outgoing = (): Directory => new Directory(Paths.cache, "outgoing")

function drop(entry: Directory | File): void {
  if (entry.exists) entry.delete()
}

const dropOutgoing = (): void => drop(outgoing())

/** An upload on iOS makes two copies, the picker's and the request's, which a killed app leaves. */
function wipe(): void {
  dropOutgoing()
  if (Platform.OS !== "ios") return
  drop(new Directory(Paths.cache, "uploads"))
  const temporary = new Directory(Paths.document.parentDirectory, "tmp")
  if (temporary.exists)
    temporary
      .list()
      .filter(({ name }) => name.endsWith("-Inbox"))
      .forEach(drop)
}

/** One path segment of at most 255 bytes, which keeps its extension. */
const safeName = (name: string): string =>
  Array.from(name.replace(/[/\\"\r\n]/g, "_"))
    .slice(-60)
    .join("")
    .replace(/^\.*$/, "file")

async function share(name: string, mimeType: string, fill: (copy: File) => unknown): Promise<void> {
  dropOutgoing()
  outgoing().create()
  const copy = new File(outgoing(), safeName(name))
  try {
    await fill(copy)
    await shareAsync(copy.uri, { mimeType, dialogTitle: name })
  } catch (error) {
    dropOutgoing()
    throw error
  }
  // On Android the other app reads the copy after this returns, so it stays until the next wipe.
  if (Platform.OS === "ios") dropOutgoing()
}

export const deviceFiles: DeviceFiles = {
  // iOS hands over a copy in the app's temporary folder; Android, the address of the original.
  release({ uri }) {
    if (Platform.OS === "ios") drop(new File(uri))
  },

  async send(picked, { url, headers, signal, onProgress }) {
    const file = new File(picked.uri)
    // iOS writes the name between the quotes of a header without escaping it.
    if (Platform.OS === "ios" && /["\r\n]/.test(file.name)) {
      file.rename(safeName(picked.name))
      picked.uri = file.uri
    }
    return file.upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: "file",
      // A background session waits for a lost connection in silence, and never fails.
      sessionType: "foreground",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
    })
  },

  saveText: (name, mimeType, text) =>
    share(name, mimeType, (copy) => copy.write(new TextEncoder().encode(text))),

  openWith: ({ name, mimeType, url }) =>
    share(name, mimeType, (copy) => File.downloadFileAsync(url, copy)),

  async print(html) {
    try {
      await printAsync({ html })
    } catch (error) {
      // This is how iOS says that the user closed the sheet.
      if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error
    }
  },

  wipe,
}
