import { reaction } from "mobx"
import { getSnapshot } from "mobx-state-tree"

import type { DeviceStorage } from "@/services/storage/types"

import type { Device } from "./Device"
import { ProgramDraft } from "./ProgramDraft"

// Each module is a stored value of its own, beside a head that lists them. So a keystroke writes
// one module, and no value nears the 2 MB that Android can read back.
const PREFIX = "draft:"
const headKey = (uid: string | null, id = ""): string => `${PREFIX}${uid}:${id}`
/** For `useFormDraft`. Like a program's draft, it goes when its member signs out. */
export const inputKey = (uid: string | null, name = ""): string => `input:${uid}:${name}`
const warn = (error: unknown): void => console.warn("A draft could not be read.", error)

type Member = Pick<Device["personal"], "uid" | "drafts">

/** What should be stored, by key. Modules come before their head, so no head names a missing one. */
function valuesOf({ uid, drafts }: Member): Map<string, object | string> {
  const values = new Map<string, object | string>()
  for (const draft of drafts.unsaved) {
    const key = headKey(uid, draft.id)
    const { content, ...head } = getSnapshot(draft)
    for (const module of content.modules) values.set(`${key}/${module.id}`, module)
    const modules = content.modules.map(({ id }) => id)
    values.set(key, JSON.stringify({ ...head, content: { ...content, modules } }))
  }
  return values
}

async function restore({ drafts }: Member, storage: DeviceStorage, key: string): Promise<void> {
  const { content, ...head } = JSON.parse((await storage.getItem(key))!)
  const stored = await storage.multiGet(content.modules.map((id: string) => `${key}/${id}`))
  const modules = stored.map(([, text]) => JSON.parse(text!))
  drafts.add(ProgramDraft.create({ ...head, content: { ...content, modules } }))
}

export async function keysStarting(prefixes: string[], storage: DeviceStorage): Promise<string[]> {
  const keys = (await storage.getAllKeys().catch(warn)) ?? []
  return keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)))
}

/** Resolves once the last change is stored. */
type Stop = () => Promise<void>

async function startPersisting(member: Member, storage: DeviceStorage): Promise<Stop> {
  const keys = await keysStarting([headKey(member.uid)], storage)
  const heads = keys.filter((key) => !key.includes("/"))
  await Promise.all(heads.map((key) => restore(member, storage, key).catch(warn)))

  let wanted = valuesOf(member)
  const stored = new Map(keys.map((key) => [key, wanted.get(key)]))

  async function writeChanges(): Promise<void> {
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
  const stop = reaction(
    () => valuesOf(member),
    (values) => {
      wanted = values
      writing = writing.then(writeChanges).then(
        () => member.drafts.setStorageFull(false),
        () => member.drafts.setStorageFull(true),
      )
    },
    { fireImmediately: true },
  )
  return () => {
    stop()
    return writing
  }
}

/** Brings back each member's unsaved programs as they sign in, and stores every change. */
export async function persistDrafts(device: Device, storage: DeviceStorage): Promise<() => void> {
  const present = (): Member => ({ uid: device.personal.uid, drafts: device.personal.drafts })
  let persisting = startPersisting(present(), storage)
  await persisting

  const stop = reaction(present, (member) => {
    const { signedOutUid } = device
    persisting = persisting.then(async (stopPersisting) => {
      await stopPersisting()
      const left = signedOutUid
        ? await keysStarting([headKey(signedOutUid), inputKey(signedOutUid)], storage)
        : []
      if (left.length > 0) await storage.multiRemove(left).catch(warn)
      return startPersisting(member, storage)
    })
  })
  return () => {
    stop()
    void persisting.then((stopPersisting) => stopPersisting())
  }
}
