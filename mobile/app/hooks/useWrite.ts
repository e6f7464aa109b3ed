import type { AnswerOf, Endpoint } from "@field-agency/core"
import { onlineManager, useQueryClient } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"
import { useRef, useState } from "react"
import { ZodObject } from "zod"

import { useToast } from "@/components/ToastHost"
import { t } from "@/i18n"
import { useServices } from "@/services"
import {
  type AnyInput,
  callAny,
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

export interface WriteOptions<Answer> {
  /** Gets the failure, to show on its fields. Without a form, a toast shows it and offers retry. */
  form?: { showFailure(failure: Failure): void }
  /** The caller shows the failure. */
  quiet?: boolean
  /** Runs after any success, a retry from the toast included. */
  onDone?(answer: Answer): void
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
  const { api } = useServices()
  const client = useQueryClient()
  const toast = useToast()
  const attempts = useRef(new Map<string, Attempt<AnswerOf<E>>>()).current
  const hideToast = useRef<() => void>(undefined)
  const [running, setRunning] = useState(0)
  const [failure, setFailure] = useState<Failure | null>(null)

  function report(failure: Failure, retry: () => void): void {
    setFailure(failure)
    if (options.quiet || failure.kind === "signedOut") return
    if (options.form) return options.form.showFailure(failure)
    const action = isTransient(failure) ? { label: t("common.retry"), onPress: retry } : undefined
    hideToast.current = toast(describeFailure(failure), { failed: true, action })
  }

  async function send(input: AnyInput, { key, id }: Attempt<AnswerOf<E>>): Promise<Outcome> {
    const result = await callAny<AnswerOf<E>>(api, endpoint, withOwnId(endpoint, input, id), {
      idempotencyKey: key,
    })
    const offline = !result.ok && isTransient(result.failure) && !onlineManager.isOnline()
    return offline ? { ok: false, failure: { kind: "offline" } } : result
  }

  function run(input: AnyInput = {}): Promise<Outcome> {
    const content = JSON.stringify(input)
    const attempt = attempts.get(content) ?? { key: randomUUID(), id: randomUUID() }
    if (attempt.running) return attempt.running
    attempts.set(content, attempt)
    setRunning((count) => count + 1)
    setFailure(null)
    hideToast.current?.()

    attempt.running = send(input, attempt).then((result) => {
      attempt.running = undefined
      setRunning((count) => count - 1)
      if (result.ok) {
        attempts.delete(content)
        keepAnswer(client, endpoint, input, result.data)
        options.onDone?.(result.data)
      } else {
        report(result.failure, () => run(input))
      }
      // A conflict or a miss means that what is on show is out of date.
      const outdated =
        result.ok ||
        (result.failure.kind === "refused" && [404, 409].includes(result.failure.status))
      if (outdated) void refreshAfter(client, [areaOf(endpoint)])
      return result
    })
    return attempt.running
  }

  return { run: run as Write<E>["run"], pending: running > 0, failure }
}
