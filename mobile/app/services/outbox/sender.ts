import { api, type Endpoint, type ProblemBody } from "@field-agency/core"

import { type ApiClient, callAny, type Failure, refusalOf, type Result } from "@/services/api"
import { createMutex, succeeds, within } from "@/utils/async"

import {
  afterVersionBump,
  dependsOn,
  type Edit,
  endpointOf,
  onEarliestVersion,
  recordIdOf,
  type VersionBump,
  versionBumpOf,
  type WriteRequest,
} from "./edits"
import { type Delivery, type Send, sendMerging } from "./merge"
import type { Queue } from "./queue"

interface Owner {
  uid: string | null
  agencyId: string | null
}

export interface SenderDeps {
  client: ApiClient
  /** Who the device belongs to. It outlasts an expired token. */
  member(): Owner
  token(): string | null
  isOnline(): boolean
  /** How long a form waits for the answer to an edit that could be queued. */
  saveTimeoutMs: number
  /** The server has answered a queued edit, which is about to leave the queue or be marked. */
  onAnswer(edit: Edit, result: Result<unknown>): void
}

type NewEdit = Omit<Edit, "place">

interface Sender {
  flush(): Promise<void>
  /** For a write that cannot wait. */
  sendNow(endpoint: Endpoint, request: WriteRequest): Promise<Delivery>
  /** Stores an edit and, if nothing is ahead of it, waits a while for its answer. */
  sendOrQueue(owner: string, edit: NewEdit): Promise<Delivery | "queued">
  /** Stores an edit in the place of a refused one, and waits a while for its answer. */
  correct(owner: string, edit: NewEdit, corrected: string[]): Promise<Delivery | "queued">
}

export const ownerOf = ({ uid, agencyId }: Owner): string | null =>
  uid && agencyId && `${uid}:${agencyId}`

const failed = (request: WriteRequest, kind: Exclude<Failure["kind"], "refused">): Delivery => ({
  request,
  result: { ok: false, failure: { kind } },
})
const isFinal = (result: Result<unknown>): boolean =>
  result.ok || (result.failure.kind === "refused" && result.failure.status !== 429)

/** Gets writes to the server: in order, once each, and only with their own member's token. */
export function createSender(deps: SenderDeps, queue: Queue): Sender {
  const { client, isOnline } = deps
  const currentOwner = (): string | null => ownerOf(deps.member())
  const [withSendLock, withSubmitLock] = [createMutex(), createMutex()]
  /** Applied to writes from a form or a dialog that opened before an earlier edit was saved. */
  const bumps: VersionBump[] = []
  /**
   * Requests that outlasted the save timeout, by key, so that the queue does not send them again.
   */
  const inFlight = new Map<string, Promise<Delivery>>()
  /** Forms that wait for an edit in the queue, by its key. */
  const waiting = new Map<string, (delivery: Delivery) => void>()
  let verifiedIdentity: string | undefined

  const identity = (): string => `${currentOwner()} ${deps.token()}`
  const rebased = <Request extends WriteRequest>(request: Request): Request => ({
    ...request,
    input: bumps.reduce(afterVersionBump, request.input),
  })

  /** An answer that comes after its member has left is withheld, or the next would see it. */
  function sendAs(uid: string | null): Send {
    const signedOut: Result<never> = { ok: false, failure: { kind: "signedOut" } }
    return async (endpoint, input, idempotencyKey) => {
      if (uid !== deps.member().uid) return signedOut
      const result = await callAny(client, endpoint, input, { idempotencyKey })
      return uid === deps.member().uid ? result : signedOut
    }
  }

  const deliver = async (owner: string, edit: NewEdit): Promise<Delivery> =>
    owner === currentOwner()
      ? sendMerging(sendAs(deps.member().uid), endpointOf(edit), edit, (stale, next) =>
          queue.mark(owner, stale, next).catch(() => false),
        )
      : failed(edit, "signedOut")

  /** The token and the member are stored apart, so a crash or a second tab could mismatch them. */
  async function tokenIsOwners(): Promise<boolean> {
    const asked = identity()
    if (verifiedIdentity !== asked) {
      const me = await client.call(api.me.get)
      if (me.ok && ownerOf(me.data.member) === currentOwner()) verifiedIdentity = asked
    }
    return verifiedIdentity === identity()
  }

  function finish(owner: string, edit: NewEdit, { request, result }: Delivery): Promise<void> {
    const bump = result.ok ? versionBumpOf({ ...edit, ...request }, result.data) : undefined
    if (bump) bumps.push(bump)
    return queue.remove(owner, edit.key, bump)
  }

  /** `overtaken` holds, by record, the colleague's change that an earlier edit was merged past. */
  async function sendNext(overtaken: Map<unknown, ProblemBody>): Promise<boolean> {
    const owner = currentOwner()
    if (!owner || !deps.token() || !isOnline()) return false
    if (queue.list().length === 0 || !(await tokenIsOwners())) return false
    const edit = await queue.take(owner)
    if (!edit || verifiedIdentity !== identity()) return false

    const delivery = await (inFlight.get(edit.key) ?? deliver(owner, edit))
    const { request, result } = delivery
    const clashed = !!delivery.conflict
    if (owner !== currentOwner()) return false
    if (!result.ok && result.failure.kind === "server" && !edit.failing)
      await queue.mark(owner, request, { failing: true })
    if (!isFinal(result)) return false
    deps.onAnswer({ ...edit, ...request }, result)
    if (delivery.mergedPast) overtaken.set(recordIdOf(edit), delivery.mergedPast)
    let refusal = refusalOf(result)
    // The server names only the last change, which after a merge is this person's own.
    if (refusal?.code === "stale") refusal = overtaken.get(recordIdOf(edit)) ?? refusal
    if (refusal && !(edit.action === "remove" && refusal.code === "not_found"))
      await queue.mark(owner, request, { tried: false, failing: false, refusal, clashed })
    else await finish(owner, edit, delivery)
    waiting.get(edit.key)?.(delivery)
    return true
  }

  const flush = (): Promise<void> =>
    withSendLock(async () => {
      await queue.reload()
      const overtaken = new Map<unknown, ProblemBody>()
      while (await sendNext(overtaken));
    }).catch((error) => console.warn("Unsent changes will be tried again.", error))

  /** The edit is stored first, as the app may be killed while its form waits. */
  async function storeAndSend(owner: string, edit: NewEdit): Promise<Delivery | "queued"> {
    const stored = await succeeds(queue.claim(owner, edit))
    const answer =
      stored || owner !== currentOwner()
        ? deliver(owner, edit)
        : sendMerging(sendAs(deps.member().uid), endpointOf(edit), edit)
    inFlight.set(
      edit.key,
      answer.finally(() => inFlight.delete(edit.key)),
    )
    const delivery =
      (await (stored ? within(deps.saveTimeoutMs, answer) : answer)) ?? failed(edit, "timeout")
    if (isFinal(delivery.result)) await succeeds(finish(owner, edit, delivery))
    await succeeds(queue.release(edit.key))
    if (isFinal(delivery.result)) return delivery
    if (owner !== currentOwner()) return failed(edit, "signedOut")
    return stored ? "queued" : delivery
  }

  return {
    flush,

    async sendNow(endpoint, request) {
      // A decision must not overtake the edits that it was made on.
      const behind = (): boolean => queue.list().some((edit) => dependsOn(request.input, edit))
      const owner = currentOwner()
      if (behind()) await flush()
      if (owner !== currentOwner()) return failed(request, "signedOut")
      if (behind()) return failed(request, "unsent")
      return sendMerging(sendAs(deps.member().uid), endpoint, rebased(request))
    },

    sendOrQueue: (owner, made) =>
      withSubmitLock(async () => {
        await succeeds(queue.reload())
        if (owner !== currentOwner()) return failed(made, "signedOut")
        const edit = rebased({ ...made, input: onEarliestVersion(made, queue.list()) })
        const behind = queue.list().some((other) => !other.refusal || dependsOn(edit.input, other))
        if (!behind && isOnline()) return storeAndSend(owner, edit)
        return (await succeeds(queue.add(owner, edit))) ? "queued" : failed(edit, "storageFull")
      }),

    async correct(owner, edit, corrected) {
      const answer = new Promise<Delivery>((resolve) => waiting.set(edit.key, resolve))
      const stored = await succeeds(queue.add(owner, rebased(edit), corrected))
      const delivery =
        stored && isOnline() && (await within(deps.saveTimeoutMs, Promise.race([answer, flush()])))
      waiting.delete(edit.key)
      if (owner !== currentOwner()) return failed(edit, "signedOut")
      return delivery || (stored ? "queued" : failed(edit, "storageFull"))
    },
  }
}
