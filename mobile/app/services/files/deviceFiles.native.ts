import { File, UploadType } from "expo-file-system"
import { startActivityAsync } from "expo-intent-launcher"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { printAsync } from "expo-print"
import { shareAsync } from "expo-sharing"
import { Platform } from "react-native"

import { deleteAllCopies, deleteIfExists, deleteOutgoing, outgoingFile, pickedFile } from "./copies"
import { postForm } from "./postForm"
import { safeFileName } from "./safeFileName"
import type { DeviceFiles } from "./types"

declare global {
  interface FormData {
    /** React Native sends a file from where it lies. */
    append(name: string, file: { uri: string; name: string; type: string }): void
  }
}

const FLAG_GRANT_READ_URI_PERMISSION = 1

async function withOutgoingCopy(name: string, task: (copy: File) => Promise<void>): Promise<void> {
  try {
    await task(outgoingFile(name))
  } catch (error) {
    deleteOutgoing()
    throw error
  }
  // On Android the other app reads the copy after this returns, so it stays until the next wipe.
  if (Platform.OS === "ios") deleteOutgoing()
}

/** Android's share sheet lists the apps that send a file, not those that show it. False if none does. */
const openInViewer = (copy: File, type: string): Promise<boolean> =>
  startActivityAsync("android.intent.action.VIEW", {
    data: copy.contentUri,
    type,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).then(
    () => true,
    () => false,
  )

export const deviceFiles: DeviceFiles = {
  fromText(name, text) {
    const file = pickedFile(name)
    file.write(new TextEncoder().encode(text))
    return { name, uri: file.uri, size: file.size, temporary: true }
  },

  release({ uri, temporary }) {
    if (temporary) deleteIfExists(new File(uri!))
  },

  async send(picked, transfer) {
    const { url, headers, fields, slow, signal, onProgress } = transfer
    const file = new File(picked.uri!)
    // iOS writes the name between the quotes of a header without escaping it.
    if (Platform.OS === "ios" && /["\r\n]/.test(file.name)) {
      file.rename(safeFileName(picked.name))
      picked.uri = file.uri
    }
    // Android may freeze the app once the screen sleeps.
    activateKeepAwakeAsync(file.uri).catch(console.warn)
    try {
      // Expo's upload waits only a minute for its answer, and has no setting for that.
      if (slow) {
        const part = { uri: file.uri, name: picked.name, type: "application/octet-stream" }
        return await postForm(transfer, (form) => form.append("file", part))
      }
      return await file.upload(url, {
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        parameters: fields,
        // iOS carries this kind on while the phone is locked.
        sessionType: "background",
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) =>
          totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
      })
    } finally {
      deactivateKeepAwake(file.uri).catch(console.warn)
    }
  },

  save: (name, mimeType, content) =>
    withOutgoingCopy(name, async (copy) => {
      copy.write(typeof content === "string" ? new TextEncoder().encode(content) : content)
      await shareAsync(copy.uri, { mimeType, dialogTitle: name })
    }),

  openWith: ({ name, mimeType, url }) =>
    withOutgoingCopy(name, async (copy) => {
      await File.downloadFileAsync(url, copy)
      if (Platform.OS === "android" && (await openInViewer(copy, mimeType))) return
      await shareAsync(copy.uri, { mimeType, dialogTitle: name })
    }),

  async print(html) {
    try {
      await printAsync({ html })
    } catch (error) {
      // This is how iOS says that the user closed the sheet.
      if ((error as { code?: string }).code !== "ERR_PRINT_INCOMPLETE") throw error
    }
  },

  wipe: deleteAllCopies,
}
