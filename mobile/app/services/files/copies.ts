import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"
import { Image } from "expo-image"
import { Platform } from "react-native"

import { safeFileName } from "./safeFileName"
import type { PickedFile } from "./types"

/** Where in the cache a document may be copied: by the app, then by Expo's modules. */
const FOLDERS = ["picked", "outgoing", "uploads", "ImagePicker", "ImageManipulator"]

export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete()
}

/** An upload is sent under the name that it has on disk, and Expo's modules make random ones. */
export function pickedFile(name: string): File {
  const folder = new Directory(Paths.cache, "picked", randomUUID())
  folder.create({ intermediates: true })
  return new File(folder, safeFileName(name))
}

export async function moveToPicked(uri: string, name: string): Promise<PickedFile> {
  const moved = pickedFile(name)
  await new File(uri).move(moved)
  return { uri: moved.uri, name, size: moved.size, temporary: true }
}

export const deleteOutgoing = (): void => deleteIfExists(new Directory(Paths.cache, "outgoing"))

/** The place for a copy that another app will read. It replaces the last one. */
export function outgoingFile(name: string): File {
  deleteOutgoing()
  const folder = new Directory(Paths.cache, "outgoing")
  folder.create()
  return new File(folder, safeFileName(name))
}

/** Includes what an app that was killed during an upload left behind. */
export function deleteAllCopies(): void {
  for (const name of FOLDERS) deleteIfExists(new Directory(Paths.cache, name))
  void Image.clearDiskCache()
  if (Platform.OS !== "ios") return
  const temporary = new Directory(Paths.document.parentDirectory, "tmp")
  if (temporary.exists)
    temporary
      .list()
      .filter(({ name }) => name.endsWith("-Inbox"))
      .forEach(deleteIfExists)
}
