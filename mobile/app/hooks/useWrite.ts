import type { AnswerOf, Endpoint } from "@field-agency/core"
import { NavigationRouteContext } from "@react-navigation/native"
import { onlineManager, type QueryKey, useQueryClient } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"
import { useContext, useEffect, useRef, useState } from "react"
import { ZodObject } from "zod"

import { useToast } from "@/components/ToastHost"
import { t } from "@/i18n"
import {
  type AnyInput,
  describeFailure,
  type Failure,
  type Input,
  type InputArgs,
  isTransient,
  type Result,
} from "@/services/api"
import { keepAnswer } from "@/services/cache/answers"
import { areaOf } from "@/services/cache/keys"
import { refreshAfter } from "@/services/cache/staleness"
import { connectivity } from "@/services/connectivity/connectivity"
import { endpointOf, type Fields, kindOf, recordOf } from "@/services/outbox/edits"
import { knownTo, titleOfWrite } from "@/services/outbox/known"
import { expectedAnswer } from "@/services/outbox/overlay"

import { useLatest } from "./useLatest"
import { failureToFix, useCorrection, useOutbox } from "./useOutbox"

interface WriteForm {
  showFailure(failure: Failure): void
  typed?(): Fields
  retype?(typed: Fields): void
}

export interface WriteOptions<Answer> {
  /** Gets the failure, to show on its fields. Without a form, a toast shows it and offers retry. */
  form?: WriteForm
  /** The caller shows the failure. */
  quiet?: boolean
  /** Never queues, though its endpoint could. */
  now?: boolean
  /** Runs after any success, a retry from the toast included. A queued write's answer is a forecast. */
  onDone?(answer: Answer, queued: boolean): void
}

export interface Write<E extends Endpoint> {
  /** Never throws. */
  run(...args: InputArgs<Input<E>>): Promise<Result<AnswerOf<E>>>
  pending: boolean
  failure: Failure | null
}

/** One try at a write. It outlives a failure, so that sending it again acts only once. */
interface Attempt<Answer> {
  key: string
  id: string
  queued?: boolean
  running?: Promise<Result<Answer>>
}

function withOwnId(endpoint: Endpoint, input: AnyInput, id: string): AnyInput {
  const takesId =
    endpoint.status === 201 && endpoint.body instanceof ZodObject && "id" in endpoint.body.shape
  return takesId ? { ...input, body: { id, ...input.body } } : input
}

/** The one road for every change: `useWrite(api.agents.approve).run({ params, body })`. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  options: WriteOptions<AnswerOf<E>> = {},
): Write<E> {
  type Outcome = Result<AnswerOf<E>>
  const outbox = useOutbox()
  const route = useContext(NavigationRouteContext)
  const correction = useCorrection()
  const corrected =
    options.form && correction && endpointOf(correction) === endpoint ? correction : undefined
  const client = useQueryClient()
  const toast = useToast()
  const attempts = useRef(new Map<string, Attempt<AnswerOf<E>>>()).current
  const hideToast = useRef<() => void>(undefined)
  const [running, setRunning] = useState(0)
  const [failure, setFailure] = useState<Failure | null>(null)

  const latest = useLatest({ form: options.form, corrected })
  useEffect(() => {
    const { form, corrected } = latest()
    if (!corrected?.refusal) return
    form?.retype?.(corrected.origin?.typed ?? {})
    form?.showFailure(failureToFix(corrected.refusal))
  }, [latest, corrected?.key])

  function report(failure: Failure, retry: () => void): void {
    setFailure(failure)
    if (options.quiet || failure.kind === "signedOut") return
    if (options.form) return options.form.showFailure(failure)
    const action = isTransient(failure) ? { label: t("common.retry"), onPress: retry } : undefined
    hideToast.current = toast(describeFailure(failure), { failed: true, action })
  }

  async function send(given: AnyInput, attempt: Attempt<AnswerOf<E>>): Promise<Outcome> {
    // A corrected record keeps its id, which later edits may name.
    const input = withOwnId(endpoint, given, (corrected && recordOf(corrected)) ?? attempt.id)
    const typed = options.form?.typed?.()
    const sent = await outbox.submit({
      endpoint,
      input,
      key: attempt.key,
      now: options.now,
      replaces: corrected?.key,
      title: titleOfWrite(knownTo(client, outbox.list()), endpoint, input),
      origin: typed && route && { screen: route.name, params: route.params, typed },
    })
    attempt.queued = sent === "queued"
    if (sent === "queued") {
      if (onlineManager.isOnline()) connectivity.recheck()
      const answer = expectedAnswer(client, outbox.list(), { ...kindOf(endpoint, input)!, input })
      return { ok: true, data: answer as AnswerOf<E> }
    }
    const unanswered = !sent.ok && isTransient(sent.failure) && sent.failure.kind !== "unkept"
    if (unanswered && !onlineManager.isOnline()) return { ok: false, failure: { kind: "offline" } }
    return sent as Outcome
  }

  function run(input: AnyInput = {}): Promise<Outcome> {
    const content = JSON.stringify(input)
    const attempt = attempts.get(content) ?? { key: randomUUID(), id: randomUUID() }
    if (attempt.running) return attempt.running
    // A second try may get the first one's answer, which can be out of date.
    const again = attempts.has(content)
    attempts.set(content, attempt)
    setRunning((count) => count + 1)
    setFailure(null)
    hideToast.current?.()

    attempt.running = send(input, attempt).then((result) => {
      attempt.running = undefined
      setRunning((count) => count - 1)
      let kept: QueryKey | undefined
      if (result.ok) {
        attempts.delete(content)
        if (!attempt.queued) kept = keepAnswer(client, endpoint, input, result.data)
        options.onDone?.(result.data, !!attempt.queued)
      } else {
        report(result.failure, () => run(input))
      }
      // A conflict or a miss means that what is on show is out of date.
      const outdated =
        result.ok ||
        (result.failure.kind === "refused" && [404, 409].includes(result.failure.status))
      if (outdated && !attempt.queued)
        void refreshAfter(client, [areaOf(endpoint)], again ? undefined : kept)
      return result
    })
    return attempt.running
  }

  return { run: run as Write<E>["run"], pending: running > 0, failure }
}
