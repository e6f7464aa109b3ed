import { bytesOf, CACHE_BUDGET } from "@/services/cache/persistedCache"
import type { DeviceStorage } from "@/services/storage/types"

import type { Edit } from "./edits"
import { fromFormatOne } from "./formatOne"

export const OUTBOX_PREFIX = "outbox:"
/** A value in a later format is left as it is, for the release that can read it. */
const FORMAT = 2

/** Each edit is a stored value of its own, so that no tab can overwrite what another has added. */
export interface EditStore {
  read(owner: string): Promise<Edit[]>
  /** Throws if the edit could not be kept. */
  put(owner: string, edit: Edit): Promise<void>
  remove(owner: string, key: string): Promise<void>
  /** Removes a member's edits, whichever agency they were made in. */
  removeAll(uid: string): Promise<void>
}

function parse(text: string | null): Edit[] {
  try {
    const { format, edit } = JSON.parse(text ?? "") as { format: number; edit: Edit }
    if (format === 1) return [fromFormatOne(edit)]
    return format === FORMAT ? [edit] : []
  } catch {
    return []
  }
}

export function createEditStore(storage: DeviceStorage, freeStorage: () => unknown): EditStore {
  const nameOf = (owner: string, key = ""): string => `${OUTBOX_PREFIX}${owner}:${key}`
  const namesUnder = async (prefix: string): Promise<string[]> =>
    (await storage.getAllKeys()).filter((name) => name.startsWith(prefix))

  return {
    async read(owner) {
      const names = await namesUnder(nameOf(owner))
      const stored = names.length > 0 ? await storage.multiGet(names) : []
      return stored
        .flatMap(([, text]) => parse(text))
        .sort((a, b) => a.place - b.place || (a.key < b.key ? -1 : 1))
    },
    async put(owner, edit) {
      // The limit is on the edit as it was made, which leaves room to note a refusal on it.
      const made = JSON.stringify([edit.input, edit.origin, edit.seen])
      if (bytesOf(made) > CACHE_BUDGET.entryBytes) throw new Error("The edit is too large to keep.")
      const write = (): Promise<void> =>
        storage.setItem(nameOf(owner, edit.key), JSON.stringify({ format: FORMAT, edit }))
      await write().catch(async () => {
        await freeStorage()
        await write()
      })
    },
    remove: (owner, key) => storage.multiRemove([nameOf(owner, key)]),
    async removeAll(uid) {
      const names = await namesUnder(nameOf(uid))
      if (names.length > 0) await storage.multiRemove(names)
    },
  }
}
