import { reaction } from "mobx"
import { getSnapshot } from "mobx-state-tree"

import type { DeviceStorage } from "@/services/storage/types"

import type { Device } from "./Device"
import { ProgramDraft } from "./ProgramDraft"

// Each module is a stored value of its own, beside a head that lists them. So a keystroke writes
// one module, and no value nears the 2 MB that Android can read back.
const PREFIX = "draft:"
const headKey = (device: Device, id: string): string => `${PREFIX}${device.personal.uid}:${id}`

/** What should be stored, by key. Modules come before their head, so no head names a missing one. */
function valuesOf(device: Device): Map<string, object | string> {
  const values = new Map<string, object | string>()
  for (const draft of device.personal.drafts.unsaved) {
    const key = headKey(device, draft.id)
    const { content, ...head } = getSnapshot(draft)
    for (const module of content.modules) values.set(`${key}/${module.id}`, module)
    const modules = content.modules.map(({ id }) => id)
    values.set(key, JSON.stringify({ ...head, content: { ...content, modules } }))
  }
  return values
}

async function restore(device: Device, storage: DeviceStorage, key: string): Promise<void> {
  const { content, ...head } = JSON.parse((await storage.getItem(key))!)
  const stored = await storage.multiGet(content.modules.map((id: string) => `${key}/${id}`))
  const modules = stored.map(([, text]) => JSON.parse(text!))
  device.personal.drafts.add(ProgramDraft.create({ ...head, content: { ...content, modules } }))
}

/** Brings back the member's unsaved programs, and stores each change. Returns a way to stop. */
export async function persistDrafts(device: Device, storage: DeviceStorage): Promise<() => void> {
  const warn = (error: unknown): void => console.warn("A draft could not be read.", error)
  const allKeys = (await storage.getAllKeys().catch(warn)) ?? []
  const keys = allKeys.filter((key) => key.startsWith(PREFIX))
  const heads = keys.filter((key) => key.startsWith(headKey(device, "")) && !key.includes("/"))
  await Promise.all(heads.map((key) => restore(device, storage, key).catch(warn)))

  let wanted = valuesOf(device)
  const stored = new Map(keys.map((key) => [key, wanted.get(key)]))

  async function catchUp(): Promise<void> {
    const values = wanted
    const gone = [...stored.keys()].filter((key) => !values.has(key))
    async function removeAll(stale: string[]): Promise<void> {
      if (stale.length > 0) await storage.multiRemove(stale)
      stale.forEach((key) => stored.delete(key))
    }
    // Finished drafts go first, which frees room. A removed module goes once its head is rewritten.
    await removeAll(gone.filter((key) => !values.has(key.split("/")[0]!)))
    for (const [key, value] of values) {
      if (stored.get(key) === value) continue
      await storage.setItem(key, typeof value === "string" ? value : JSON.stringify(value))
      stored.set(key, value)
    }
    await removeAll(gone.filter((key) => stored.has(key)))
  }

  let writing = Promise.resolve()
  return reaction(
    () => valuesOf(device),
    (values) => {
      wanted = values
      writing = writing.then(catchUp).then(
        () => device.personal.drafts.setUnkept(false),
        () => device.personal.drafts.setUnkept(true),
      )
    },
    { fireImmediately: true },
  )
}
