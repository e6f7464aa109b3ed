import type { AnswerOf, api, Endpoint } from "@field-agency/core"
import { NavigationRouteContext } from "@react-navigation/native"
import { onlineManager, type QueryKey, useQueryClient } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"
import { useContext, useEffect, useRef, useState } from "react"
import { ZodObject } from "zod"

import {
  type AnyInput,
  type Failure,
  type Input,
  type InputArgs,
  isRefusal,
  isTransient,
} from "@/services/api"
import { areaOf } from "@/services/cache/keys"
import { cacheResponse } from "@/services/cache/responses"
import { refreshAfter } from "@/services/cache/staleness"
import { connectivity } from "@/services/connectivity/connectivity"
import {
  endpointOf,
  type Fields,
  kindOf,
  type QueuedEndpoint,
  recordIdOf,
} from "@/services/outbox/edits"
import { indexRecords, titleOfWrite } from "@/services/outbox/recordIndex"

import { useDialogs } from "./useDialogs"
import { useLatest } from "./useLatest"
import { refusalAsFailure, useCorrection, useOutbox } from "./useOutbox"
import { useWriteToasts } from "./useWriteToasts"

/** The part of a `SchemaForm` that a write uses. */
interface WriteForm {
  showFailure(failure: Failure): void
  typed(): Fields
  restore(typed: Fields): void
  allowLeaving(): void
}

type AddressOf<E> = E extends Endpoint ? `${E["method"]} ${E["path"]}` : never

/** `Value` if the write can end as `queued` or `unchanged`, and otherwise `never`. */
type IfEdit<E, Value> =
  AddressOf<E> extends AddressOf<QueuedEndpoint | typeof api.agency.update> ? Value : never

type Saved<Answer> = { ok: true; status: "saved"; id: string; data: Answer }
type Unanswered = { ok: true; status: "queued" | "unchanged"; id: string; data: undefined }
type Failed = { ok: false; failure: Failure }
type AnyOutcome = Saved<unknown> | Unanswered | Failed

export type WriteOutcome<E extends Endpoint> = Saved<AnswerOf<E>> | IfEdit<E, Unanswered> | Failed

interface Seen {
  /** The record as it was when the form, menu or dialog opened. */
  seen?: { version: number }
}
export type WriteArgs<E extends Endpoint> = InputArgs<Input<E> & Seen>

export interface WriteOptions<E extends Endpoint> {
  /** Gets the failure, to show on its fields. Without a form, a toast shows it and offers retry. */
  form?: WriteForm
  /** The caller shows the failure. */
  quiet?: boolean
  /** Never queues, though its endpoint could. */
  now?: boolean
  /** The toast on success. A queued write shows "Waiting to send" instead. */
  saved?: string | ((answer: AnswerOf<E>) => string)
  /** Runs unless the write failed, also after a retry from the toast. `id` is its record's. */
  onDone?(answer: AnswerOf<E> | IfEdit<E, undefined>, id: string): void
}

export type WriteButton = { loading: boolean; needsConnection: boolean; onPress(): void }

export interface Write<E extends Endpoint> {
  /** Never throws. */
  run(...args: WriteArgs<E>): Promise<WriteOutcome<E>>
  /** The props of a button that runs it. It needs a connection unless the write can be queued. */
  button(...args: WriteArgs<E>): WriteButton
  pending: boolean
  failure: Failure | null
}

/** Kept after a failure, so that a retry has the same Idempotency-Key and acts only once. */
interface Attempt {
  key: string
  id: string
  running?: Promise<AnyOutcome>
}

/** The app chooses a new record's id, so that later edits can name it before it is sent. */
function withOwnId(endpoint: Endpoint, input: AnyInput, id: string): AnyInput {
  const takesId =
    endpoint.status === 201 && endpoint.body instanceof ZodObject && "id" in endpoint.body.shape
  return takesId ? { ...input, body: { id, ...input.body } } : input
}

/** Sends any change: `useWrite(api.agents.update).run({ params, body, seen })`. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  options: NoInfer<WriteOptions<E>> = {},
): Write<E> {
  const outbox = useOutbox()
  const route = useContext(NavigationRouteContext)
  const correction = useCorrection()
  const corrected =
    options.form && correction && endpointOf(correction) === endpoint ? correction : undefined
  const client = useQueryClient()
  const dialogs = useDialogs()
  const toasts = useWriteToasts()
  const attempts = useRef(new Map<string, Attempt>()).current
  const [running, setRunning] = useState(0)
  const [failure, setFailure] = useState<Failure | null>(null)

  const latest = useLatest({ form: options.form, corrected })
  useEffect(() => {
    const { form, corrected } = latest()
    if (!corrected?.refusal) return
    form?.restore(corrected.origin?.typed ?? {})
    form?.showFailure(refusalAsFailure(corrected.refusal))
  }, [latest, corrected?.key])

  async function send({ seen, ...given }: AnyInput & Seen, attempt: Attempt): Promise<AnyOutcome> {
    // A corrected record keeps its id, which later edits may name.
    const input = withOwnId(endpoint, given, (corrected && recordIdOf(corrected)) ?? attempt.id)
    const id = recordIdOf({ input }) ?? attempt.id
    const typed = options.form?.typed()
    const sent = await outbox.submit({
      endpoint,
      input,
      seen,
      key: attempt.key,
      now: options.now,
      replaces: corrected?.key,
      title: titleOfWrite(indexRecords(client, outbox.list()), endpoint, input),
      origin: typed && route && { screen: route.name, params: route.params, typed },
      choose: dialogs.compare,
    })
    if (sent === "queued" && onlineManager.isOnline()) connectivity.recheck()
    if (typeof sent === "string") return { ok: true, status: sent, id, data: undefined }
    if (sent.ok) return { ...sent, status: "saved", id }
    const unanswered = isTransient(sent.failure) && sent.failure.kind !== "storageFull"
    if (unanswered && !onlineManager.isOnline()) return { ok: false, failure: { kind: "offline" } }
    return sent
  }

  function report(outcome: AnyOutcome, key: string, retry: () => void): void {
    const { saved, quiet, form } = options
    if (!outcome.ok) {
      setFailure(outcome.failure)
      if (quiet || outcome.failure.kind === "signedOut") return
      return form ? form.showFailure(outcome.failure) : toasts.failed(outcome.failure, retry)
    }
    const answer = outcome.data as AnswerOf<E>
    if (saved && outcome.status === "queued") toasts.queued(key)
    if (saved && outcome.status === "saved")
      toasts.saved(typeof saved === "string" ? saved : saved(answer))
    // `onDone` usually leaves the screen, which must not ask about input that is now saved.
    if (options.onDone) form?.allowLeaving()
    options.onDone?.(answer, outcome.id)
  }

  function run(write: AnyInput & Seen = {}): Promise<AnyOutcome> {
    const content = JSON.stringify({ ...write, seen: write.seen?.version })
    const attempt = attempts.get(content) ?? { key: randomUUID(), id: randomUUID() }
    if (attempt.running) return attempt.running
    // The server replays its first response to a retry, so that may be out of date.
    const isRetry = attempts.has(content)
    attempts.set(content, attempt)
    setRunning((count) => count + 1)
    setFailure(null)
    toasts.starting()

    attempt.running = send(write, attempt).then((outcome) => {
      attempt.running = undefined
      setRunning((count) => count - 1)
      let cachedKey: QueryKey | undefined
      if (outcome.ok) attempts.delete(content)
      if (outcome.ok && outcome.status === "saved")
        cachedKey = cacheResponse(client, endpoint, write, outcome.data)
      report(outcome, attempt.key, () => run(write))
      // A 404 or a 409 means that the cached data is out of date.
      const outdated = outcome.ok
        ? outcome.status !== "queued"
        : isRefusal(outcome.failure, 404, 409)
      if (outdated) void refreshAfter(client, [areaOf(endpoint)], isRetry ? undefined : cachedKey)
      return outcome
    })
    return attempt.running
  }

  const pending = running > 0
  const button = (input: AnyInput = {}): WriteButton => ({
    loading: pending,
    needsConnection: options.now || !kindOf(endpoint, input),
    onPress: () => run(input),
  })
  return { run, button, pending, failure } as Write<E>
}
