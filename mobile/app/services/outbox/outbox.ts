import { api, type Endpoint, Id, Problem } from "@field-agency/core"

import { type AnyInput, type ApiClient, callAny, type Failure, type Result } from "@/services/api"
import type { DeviceStorage } from "@/services/storage/types"

import { afterStep, dependsOn, type Edit, endpointOf, kindOf, type Step, stepOf } from "./edits"
import { createEditStore } from "./editStore"
import { createQueue, type Queue } from "./queue"
import { createTurns } from "./turns"

export interface OutboxParts {
  client: ApiClient
  storage: DeviceStorage
  /** Who the device belongs to. It outlasts an expired token. */
  member(): Owner
  token(): string | null
  isOnline(): boolean
  /** How long a form waits for the answer to an edit that could be queued. */
  patienceMs: number
  /** Frees storage that an edit needs. */
  makeRoom(): unknown
  /** The server has answered a queued edit, which is about to leave the queue or be marked. */
  onAnswer(edit: Edit, result: Result<unknown>): void
}

interface Owner {
  uid: string | null
  agencyId: string | null
}

interface Submission extends Pick<Edit, "key" | "input" | "title" | "origin"> {
  endpoint: Endpoint
  /** The key of the refused edit that this one corrects. */
  replaces?: string
  /** It may not wait, though its endpoint could. */
  now?: boolean
}

type Submitted = Result<unknown> | "queued"

export interface Outbox extends Pick<Queue, "list" | "subscribe" | "reload" | "forget"> {
  /** Sends a write, or stores it to be sent. Never throws. */
  submit(write: Submission): Promise<Submitted>
  /** Sends what waits, in order, until the first that gets no answer. Never throws. */
  flush(): Promise<void>
  discard(key: string): Promise<void>
}

const ownerOf = ({ uid, agencyId }: Owner): string | null => uid && agencyId && `${uid}:${agencyId}`
const failed = (failure: Failure): Result<never> => ({ ok: false, failure })
const isFinal = (result: Result<unknown>): boolean =>
  result.ok || (result.failure.kind === "refused" && result.failure.status !== 429)
const succeeds = (work: Promise<void>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  )

/** Undefined if the work takes longer. It is not stopped. */
const within = <Value>(ms: number, work: Promise<Value>): Promise<Value | undefined> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms)
    work.then(resolve, reject).finally(() => clearTimeout(timer))
  })

export function createOutbox(parts: OutboxParts): Outbox {
  const { client, isOnline } = parts
  const presentOwner = (): string | null => ownerOf(parts.member())
  const queue = createQueue(createEditStore(parts.storage, parts.makeRoom), presentOwner)
  const [inSendingTurn, inSubmittingTurn] = [createTurns(), createTurns()]
  /** For a form or a dialog that was opened before an earlier edit was answered. */
  const steps: Step[] = []
  /** Requests that outlasted their form, by key. A slow link is not made to carry them twice. */
  const underWay = new Map<string, Promise<Result<unknown>>>()
  let proven: string | undefined

  const sender = (): string => `${presentOwner()} ${parts.token()}`

  /** An answer that comes after its member has left is withheld, or the next would see it. */
  async function send(endpoint: Endpoint, input: AnyInput, key: string): Promise<Result<unknown>> {
    const { uid } = parts.member()
    const result = await callAny(client, endpoint, input, { idempotencyKey: key })
    return uid === parts.member().uid ? result : failed({ kind: "signedOut" })
  }

  /** The token and the member are stored apart, so a crash or a second tab could mismatch them. */
  async function tokenIsOwners(): Promise<boolean> {
    const asked = sender()
    if (proven !== asked) {
      const me = await client.call(api.me.get)
      if (me.ok && ownerOf(me.data.member) === presentOwner()) proven = asked
    }
    return proven === sender()
  }

  async function sendNext(): Promise<boolean> {
    const owner = presentOwner()
    if (!owner || !parts.token() || !isOnline()) return false
    if (queue.list().length === 0 || !(await tokenIsOwners())) return false
    const edit = await queue.take(owner)
    if (!edit || proven !== sender()) return false

    const result = await (underWay.get(edit.key) ?? send(endpointOf(edit), edit.input, edit.key))
    if (owner !== presentOwner()) return false
    if (!result.ok && result.failure.kind === "server" && !edit.failing)
      await queue.mark(owner, edit.key, { failing: true })
    if (!isFinal(result)) return false
    parts.onAnswer(edit, result)
    const refusal = !result.ok && result.failure.kind === "refused" && result.failure
    if (refusal && !(edit.action === "remove" && refusal.code === "not_found")) {
      await queue.mark(owner, edit.key, { tried: false, failing: false, refusal })
      return true
    }
    const step = stepOf(edit, result.ok && result.data)
    if (step) steps.push(step)
    await queue.remove(owner, edit.key, step)
    return true
  }

  const flush = (): Promise<void> =>
    inSendingTurn(async () => {
      await queue.reload()
      while (await sendNext());
    }).catch((error) => console.warn("Unsent changes will be tried again.", error))

  /** A decision must not overtake the edits that it was made on. */
  async function sendNow({ endpoint, input, key }: Submission): Promise<Result<unknown>> {
    const behind = (): boolean => queue.list().some((edit) => dependsOn(input, edit))
    const owner = presentOwner()
    if (behind()) await flush()
    if (owner !== presentOwner()) return failed({ kind: "signedOut" })
    if (behind()) return failed({ kind: "unsent" })
    return send(endpoint, steps.reduce(afterStep, input), key)
  }

  /** The form waits a while for this answer, but the edit is stored first, as the app may be killed meanwhile. */
  async function tryAtOnce(owner: string, edit: Omit<Edit, "place">): Promise<Submitted> {
    const kept = await succeeds(queue.hold(owner, edit))
    const answer =
      owner === presentOwner()
        ? send(endpointOf(edit), edit.input, edit.key)
        : Promise.resolve(failed({ kind: "signedOut" }))
    underWay.set(
      edit.key,
      answer.finally(() => underWay.delete(edit.key)),
    )
    const result =
      (await (kept ? within(parts.patienceMs, answer) : answer)) ?? failed({ kind: "timeout" })
    if (isFinal(result)) await succeeds(queue.remove(owner, edit.key))
    await succeeds(queue.release(edit.key))
    if (isFinal(result)) return result
    if (owner !== presentOwner()) return failed({ kind: "signedOut" })
    return kept ? "queued" : result
  }

  async function submit(write: Submission): Promise<Submitted> {
    const { endpoint, replaces, now, ...made } = write
    const kind = kindOf(endpoint, write.input)
    const owner = presentOwner()
    if (!kind || !owner || now) return sendNow(write)
    // The parts of an unsent record, such as a task's shares, have no ids until it is sent.
    if (!Object.values(write.input.params ?? {}).every((id) => Id.safeParse(id).success))
      return failed({ kind: "unsent" })

    return inSubmittingTurn(async () => {
      await succeeds(queue.reload())
      if (owner !== presentOwner()) return failed({ kind: "signedOut" })
      const input = steps.reduce(afterStep, write.input)
      const issues = endpoint.body?.safeParse(input.body ?? {}).error?.issues
      if (issues) return failed({ kind: "refused", ...Problem.fromIssues(issues).body })

      const edit = { ...made, ...kind, input }
      const behind = queue.list().some((other) => !other.refusal || dependsOn(input, other))
      if (!behind && !replaces && isOnline()) return tryAtOnce(owner, edit)
      return (await succeeds(queue.add(owner, edit, replaces)))
        ? "queued"
        : failed({ kind: "unkept" })
    })
  }

  return {
    ...queue,
    submit,
    flush,
    async discard(key) {
      const owner = presentOwner()
      if (owner) await queue.remove(owner, key)
    },
  }
}
