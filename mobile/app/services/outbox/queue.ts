import { createMutex } from "@/utils/async"

import { withoutFields } from "./corrections"
import {
  afterVersionBump,
  bodyOf,
  type Edit,
  nextToSend,
  recordIdOf,
  requestKeyOf,
  type VersionBump,
  type WriteRequest,
} from "./edits"
import { type EditStore, OUTBOX_PREFIX } from "./editStore"

const NONE: readonly Edit[] = []
const placeAfter = (edits: Edit[]): number => (edits.at(-1)?.place ?? 0) + 1

/** One member's edits in order. Each change rereads storage, which another tab may have written. */
export interface Queue {
  /** The present member's edits. The same array until they change. */
  list(): readonly Edit[]
  subscribe(listener: () => void): () => void
  reload(): Promise<void>
  /**
   * Puts an edit last, or in the place of the one with its key. A correction is newer than the
   * edits behind it, so they lose the fields that it has `corrected`.
   */
  add(owner: string, edit: Omit<Edit, "place">, corrected?: string[]): Promise<void>
  /** Stores an edit that a form is about to send. This tab neither lists nor takes it until `release`. */
  claim(owner: string, edit: Omit<Edit, "place">): Promise<void>
  release(key: string): Promise<void>
  /** The edit to send now, having stored that it was tried. */
  take(owner: string): Promise<Edit | undefined>
  /** Notes how sending it went. False if it has since been discarded, or changed by another tab. */
  mark(owner: string, sent: WriteRequest, outcome: Partial<Edit>): Promise<boolean>
  /** Moves later edits to the new version first, so that a crash cannot leave them stale. */
  remove(owner: string, key: string, bump?: VersionBump): Promise<void>
  /** Deletes the edits of a member who has signed out. */
  forget(uid: string): Promise<void>
}

export function createQueue(store: EditStore, currentOwner: () => string | null): Queue {
  const withLock = createMutex(OUTBOX_PREFIX)
  const listeners = new Set<() => void>()
  let snapshot = { owner: null as string | null, edits: NONE, state: "" }
  const claimedKeys = new Set<string>()
  const unclaimed = (edits: Edit[]): Edit[] => edits.filter(({ key }) => !claimedKeys.has(key))

  async function refreshSnapshot(): Promise<void> {
    const owner = currentOwner()
    const edits = owner ? unclaimed(await store.read(owner)) : NONE
    const state = edits
      .map((e) => [requestKeyOf(e), e.tried, e.failing, e.refusal?.detail, bodyOf(e).version])
      .join()
    if (owner === snapshot.owner && state === snapshot.state) return
    snapshot = { owner, edits: edits.length > 0 ? edits : NONE, state }
    listeners.forEach((listener) => listener())
  }

  const change = <Value>(owner: string, work: (edits: Edit[]) => Promise<Value>): Promise<Value> =>
    withLock(async () => {
      if (owner !== currentOwner()) throw new Error("That member has signed out.")
      const value = await work(await store.read(owner))
      await refreshSnapshot()
      return value
    })

  async function rebaseEdits(owner: string, edits: Edit[], bump: VersionBump): Promise<void> {
    for (const edit of edits) {
      const input = afterVersionBump(edit.input, bump)
      if (input !== edit.input && !edit.tried) await store.put(owner, { ...edit, input })
    }
  }

  return {
    list: () => (snapshot.owner === currentOwner() ? snapshot.edits : NONE),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    reload: () => withLock(refreshSnapshot),
    add: (owner, edit, corrected = []) =>
      change(owner, async (edits) => {
        const place = edits.find(({ key }) => key === edit.key)?.place ?? placeAfter(edits)
        await store.put(owner, { ...edit, place })
        for (const later of edits) {
          const follows =
            later.place > place && !later.tried && recordIdOf(later) === recordIdOf(edit)
          if (!follows || !corrected.some((name) => name in bodyOf(later))) continue
          const rest = withoutFields(later, corrected)
          await (rest ? store.put(owner, rest) : store.remove(owner, later.key))
        }
      }),
    claim: (owner, edit) =>
      change(owner, (edits) => {
        claimedKeys.add(edit.key)
        return store.put(owner, { ...edit, tried: true, place: placeAfter(edits) })
      }),
    release(key) {
      claimedKeys.delete(key)
      return withLock(refreshSnapshot)
    },
    take: (owner) =>
      change(owner, async (edits) => {
        const edit = nextToSend(unclaimed(edits))
        if (edit && !edit.tried) await store.put(owner, { ...edit, tried: true })
        return edit
      }),
    mark: (owner, sent, outcome) =>
      change(owner, async (edits) => {
        const edit = edits.find((one) => requestKeyOf(one) === requestKeyOf(sent))
        if (edit) await store.put(owner, { ...edit, ...outcome })
        return !!edit
      }),
    remove: (owner, key, bump) =>
      change(owner, async (edits) => {
        const others = edits.filter((one) => one.key !== key)
        if (bump) await rebaseEdits(owner, others, bump)
        await store.remove(owner, key)
      }),
    forget: (uid) => withLock(() => store.removeAll(uid).then(refreshSnapshot)),
  }
}
