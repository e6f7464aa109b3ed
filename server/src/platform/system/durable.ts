import { open, rename } from "node:fs/promises"
import { dirname } from "node:path"

/** Waits until a file's bytes, or a folder's entries, are on the disk. */
export async function syncPath(path: string, kind: "file" | "folder"): Promise<void> {
  // Windows can flush neither a folder nor a file that is open only for reading.
  if (kind === "folder" && process.platform === "win32") return
  const handle = await open(path, kind === "file" ? "r+" : "r")
  await handle.sync().finally(() => handle.close())
}

/** Gives a finished file its name, so that a crash leaves either all of it or none. */
export async function moveDurably(from: string, to: string): Promise<void> {
  await syncPath(from, "file")
  await rename(from, to)
  await syncPath(dirname(to), "folder")
}
