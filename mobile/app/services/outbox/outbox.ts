import { type Endpoint, Id, Problem } from "@field-agency/core"
import { randomUUID } from "expo-crypto"

import type { Failure, Result } from "@/services/api"
import type { DeviceStorage } from "@/services/storage/types"
import { succeeds } from "@/utils/async"

import { changesIn, onlyChanges, seenByForm } from "./changes"
import { type Choice, type Conflict, resolveConflicts, same } from "./conflicts"
import { foldIntoCreate } from "./corrections"
import {
  bodyOf,
  type Edit,
  endpointOf,
  type Fields,
  kindOf,
  recordIdOf,
  type WriteRequest,
} from "./edits"
import { createEditStore } from "./editStore"
import type { Delivery } from "./merge"
import { createQueue, type Queue } from "./queue"
import { createSender, ownerOf, type SenderDeps } from "./sender"

export interface OutboxDeps extends SenderDeps {
  storage: DeviceStorage
  /** Frees storage that an edit needs. */
  freeStorage(): unknown
}

/** Shows both values of each conflict. Null: the person chose neither. */
type Choose = (conflicts: Conflict[]) => Promise<Choice | null>

interface Submission extends Pick<Edit, "key" | "input" | "title" | "origin"> {
  endpoint: Endpoint
  /** The record as the person saw it. Without it, the input is sent as it is and never merged. */
  seen?: Fields
  /** The key of the refused edit that this one corrects. */
  replaces?: string
  /** It may not wait, though its endpoint could. */
  now?: boolean
  choose?: Choose
}

/** A submission whose input and `seen` hold only what it changes. */
type ReducedWrite = Omit<Submission, "seen"> & WriteRequest & { corrected?: string[] }

/** "unchanged": there was nothing, or nothing left, to send. */
type Submitted = Result<unknown> | "queued" | "unchanged"

export interface Outbox extends Pick<Queue, "list" | "subscribe" | "reload" | "forget"> {
  /** Sends a write, or stores it to be sent. Never throws. */
  submit(write: Submission): Promise<Submitted>
  /** Sends a refused edit again under a new key, with any `changes` to its body. Never throws. */
  resend(edit: Edit, how: { key: string; changes?: Fields; choose?: Choose }): Promise<Submitted>
  /** Sends what waits, in order, until the first that gets no answer. Never throws. */
  flush(): Promise<void>
  discard(key: string): Promise<void>
}

/** Why an edit is not worth storing, if the server is sure to refuse it. */
function validate({ endpoint, input }: ReducedWrite): Failure | undefined {
  // A part of an unsent record may have no id until that is sent.
  if (!Object.values(input.params ?? {}).every((id) => Id.safeParse(id).success))
    return { kind: "unsent" }
  const issues = endpoint.body?.safeParse(input.body ?? {}).error?.issues
  return issues && { kind: "refused", ...Problem.fromIssues(issues).body }
}

export function createOutbox(deps: OutboxDeps): Outbox {
  const currentOwner = (): string | null => ownerOf(deps.member())
  const queue = createQueue(createEditStore(deps.storage, deps.freeStorage), currentOwner)
  const sender = createSender(deps, queue)

  async function discard(key: string): Promise<void> {
    const owner = currentOwner()
    if (owner) await queue.remove(owner, key)
  }

  async function attempt(write: ReducedWrite): Promise<Delivery | "queued"> {
    const { endpoint, key, input, seen, title, origin } = write
    const [kind, owner] = [kindOf(endpoint, input), currentOwner()]
    if (!kind || !owner || write.now) return sender.sendNow(endpoint, { key, input, seen })
    const failure = validate(write)
    if (failure) return { request: write, result: { ok: false, failure } }

    const edit = { ...kind, key, input, seen, title, origin }
    const old = queue.list().find((one) => one.key === write.replaces && one.refusal)
    if (!old) return sender.sendOrQueue(owner, edit)
    const changes = changesIn(endpoint, bodyOf(edit))
    const corrected =
      write.corrected ??
      Object.keys(changes).filter((name) => !same(changes[name], bodyOf(old)[name]))
    // Later changes to a list's items add to a correction's. Only a field's value replaces another.
    const fields = corrected.filter((name) => typeof (changes[name] ?? "") !== "object")
    return sender.correct(owner, { ...edit, key: old.key, requestKey: key }, fields)
  }

  async function sendResolvingConflicts(write: ReducedWrite): Promise<Submitted> {
    const { endpoint, input, seen, replaces } = write
    if (seen !== undefined && Object.keys(changesIn(endpoint, bodyOf(write))).length === 0) {
      if (replaces) await succeeds(discard(replaces))
      return "unchanged"
    }
    const owner = currentOwner()
    const sent = await attempt(write)
    if (sent === "queued") return sent
    const { result, conflict } = sent
    const choice = conflict && (await write.choose?.(conflict.conflicts))
    if (!conflict || !choice || owner !== currentOwner()) return result

    const body = resolveConflicts(conflict.body, conflict.conflicts, choice)
    const chosen = onlyChanges(endpoint, { ...input, body }, conflict.current)
    return sendResolvingConflicts({ ...write, ...chosen, key: randomUUID() })
  }

  function reduceToChanges({ seen: record, ...write }: Submission): ReducedWrite {
    if (!record) return write
    const old = queue.list().find(({ key }) => key === write.replaces)
    // A format 1 edit has no `seen`, so its correction keeps the old version and still conflicts.
    const legacyVersion = old?.seen === null && { version: bodyOf(old).version }
    const { input, seen } = onlyChanges(write.endpoint, write.input, {
      ...record,
      ...legacyVersion,
    })
    const origin = write.origin && {
      ...write.origin,
      seen: seenByForm(write.endpoint, bodyOf(write), bodyOf({ input }), record),
    }
    return { ...write, input, origin, seen: legacyVersion ? null : seen }
  }

  /** Where it can, a write replaces the refused edit of the same record. */
  async function submit(submission: Submission): Promise<Submitted> {
    const write = reduceToChanges(submission)
    const [action, id] = [kindOf(write.endpoint, write.input)?.action, recordIdOf(write)]
    const earlier =
      id && !write.replaces ? queue.list().filter((one) => recordIdOf(one) === id) : []
    const refused = earlier.find(({ refusal }) => refusal)

    if (refused?.action === "remove" && action === "remove")
      return sendResolvingConflicts({ ...write, replaces: refused.key })
    if (refused?.action !== "create") return sendResolvingConflicts(write)
    if (action === "remove") {
      for (const { key } of earlier.reverse()) await succeeds(discard(key))
      return "unchanged"
    }
    const body = action === "update" && foldIntoCreate(earlier, write.endpoint, bodyOf(write))
    if (!body) return sendResolvingConflicts(write)
    const { origin } = refused
    return sendResolvingConflicts({
      ...write,
      endpoint: endpointOf(refused),
      input: { body },
      seen: undefined,
      origin: origin && { ...origin, typed: { ...origin.typed, ...write.origin?.typed } },
      replaces: refused.key,
      corrected: Object.keys(changesIn(write.endpoint, bodyOf(write))),
    })
  }

  return {
    ...queue,
    flush: sender.flush,
    submit,
    discard,
    resend(edit, { key, changes, choose }) {
      const { seen, title, origin } = edit
      const input = { ...edit.input, body: edit.input.body && { ...edit.input.body, ...changes } }
      const endpoint = endpointOf(edit)
      return sendResolvingConflicts({
        endpoint,
        key,
        input,
        seen,
        title,
        origin,
        choose,
        replaces: edit.key,
      })
    },
  }
}
