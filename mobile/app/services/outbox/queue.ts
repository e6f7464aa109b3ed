import { afterStep, bodyOf, type Edit, nextToSend, recordOf, type Step } from "./edits"
import { type EditStore, OUTBOX_PREFIX } from "./editStore"
import { createTurns } from "./turns"

const NONE: readonly Edit[] = []
const placeAfter = (edits: Edit[]): number => (edits.at(-1)?.place ?? 0) + 1

/** One member's edits in order. Each change starts from what is stored, as a tab may have moved it. */
export interface Queue {
  /** The present member's edits. The same array until they change. */
  list(): readonly Edit[]
  subscribe(listener: () => void): () => void
  reload(): Promise<void>
  /** Puts an edit last, or in the place of the one that it corrects. */
  add(owner: string, edit: Omit<Edit, "place">, replaces?: string): Promise<void>
  /** Stores an edit that a form is about to send. This tab neither lists nor takes it until `release`. */
  hold(owner: string, edit: Omit<Edit, "place">): Promise<void>
  release(key: string): Promise<void>
  /** The edit to send now, having stored that it was tried. */
  take(owner: string): Promise<Edit | undefined>
  /** Notes how sending it went. */
  mark(
    owner: string,
    key: string,
    outcome: Pick<Edit, "tried" | "failing" | "refusal">,
  ): Promise<void>
  /** Passes a new version on to the edits that follow, and only then forgets this one. */
  remove(owner: string, key: string, step?: Step): Promise<void>
  /** Deletes the edits of a member who has signed out. */
  forget(uid: string): Promise<void>
}

export function createQueue(store: EditStore, presentOwner: () => string | null): Queue {
  const inTurn = createTurns(OUTBOX_PREFIX)
  const listeners = new Set<() => void>()
  let shown = { owner: null as string | null, edits: NONE, state: "" }
  const held = new Set<string>()
  const unheld = (edits: Edit[]): Edit[] => edits.filter(({ key }) => !held.has(key))

  async function show(): Promise<void> {
    const owner = presentOwner()
    const edits = owner ? unheld(await store.read(owner)) : NONE
    const state = edits
      .map((e) => [e.key, e.tried, e.failing, !e.refusal, bodyOf(e).version])
      .join()
    if (owner === shown.owner && state === shown.state) return
    shown = { owner, edits: edits.length > 0 ? edits : NONE, state }
    listeners.forEach((listener) => listener())
  }

  const change = <Value>(owner: string, work: (edits: Edit[]) => Promise<Value>): Promise<Value> =>
    inTurn(async () => {
      if (owner !== presentOwner()) throw new Error("That member has signed out.")
      const value = await work(await store.read(owner))
      await show()
      return value
    })

  async function passOn(owner: string, edits: Edit[], step: Step): Promise<void> {
    for (const edit of edits) {
      const input = afterStep(edit.input, step)
      if (input !== edit.input && !edit.tried) await store.put(owner, { ...edit, input })
    }
  }

  return {
    list: () => (shown.owner === presentOwner() ? shown.edits : NONE),
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    reload: () => inTurn(show),
    add: (owner, edit, replaces) =>
      change(owner, async (edits) => {
        const old = edits.find(({ key }) => key === replaces)
        await store.put(owner, { ...edit, place: old?.place ?? placeAfter(edits) })
        if (!old) return
        const [id, from, to] = [recordOf(old), bodyOf(old).version, bodyOf(edit).version]
        const later = edits.filter(({ place }) => place > old.place)
        if (id && to && to !== from) await passOn(owner, later, { id, from, to })
        await store.remove(owner, old.key)
      }),
    hold: (owner, edit) =>
      change(owner, (edits) => {
        held.add(edit.key)
        return store.put(owner, { ...edit, tried: true, place: placeAfter(edits) })
      }),
    release(key) {
      held.delete(key)
      return inTurn(show)
    },
    take: (owner) =>
      change(owner, async (edits) => {
        const edit = nextToSend(unheld(edits))
        if (edit && !edit.tried) await store.put(owner, { ...edit, tried: true })
        return edit
      }),
    mark: (owner, key, outcome) =>
      change(owner, async (edits) => {
        const edit = edits.find((one) => one.key === key)
        if (edit) await store.put(owner, { ...edit, ...outcome })
      }),
    remove: (owner, key, step) =>
      change(owner, async (edits) => {
        const others = edits.filter((one) => one.key !== key)
        if (step) await passOn(owner, others, step)
        await store.remove(owner, key)
      }),
    forget: (uid) => inTurn(() => store.removeAll(uid).then(show)),
  }
}
