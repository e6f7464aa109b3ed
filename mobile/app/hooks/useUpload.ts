import { type AnswerOf, api, type Endpoint, Problem } from "@field-agency/core"
import { onlineManager, useQueryClient } from "@tanstack/react-query"
import { useEffect, useEffectEvent, useRef, useState } from "react"

import { t } from "@/i18n"
import { useServices } from "@/services"
import type { AnyInput, Failure, Input, InputArgs, Result } from "@/services/api"
import { refreshAfter } from "@/services/cache/staleness"
import { objectionTo, type PickedFile, uploadRuleOf } from "@/services/files"

import { useLatest } from "./useLatest"

/** What `<UploadProgress>` shows. */
export interface UploadStatus {
  fileName: string | undefined
  pending: boolean
  percent: number
  failure: Failure | null
  /** Repeats the step that failed. */
  retry(): void
  /** Stops an upload, clears a failure, and forgets the file. */
  cancel(): void
}

/** Both resolve to null when the user backs out or the upload fails, and never throw. */
export interface Upload<E extends Endpoint> extends UploadStatus {
  /** Opens the picker, and sends what is chosen. */
  choose(...args: InputArgs<Input<E>>): Promise<AnswerOf<E> | null>
  /** Sends the same file again, as an import does after its dry run. */
  resend(...args: InputArgs<Input<E>>): Promise<AnswerOf<E> | null>
}

type Progress = Pick<UploadStatus, "fileName" | "pending" | "percent" | "failure">
const IDLE: Progress = { fileName: undefined, pending: false, percent: 0, failure: null }

const refusal = ({ body }: Problem): Failure => ({ ...body, kind: "refused" })
const lostConnection = (): Failure => ({
  kind: onlineManager.isOnline() ? "unreachable" : "offline",
})

/**
 * Picks a file and sends it: `useUpload(api.files.upload).choose({ query: { purpose } })`.
 * `onDone` runs after any success, a retry included. Leaving the screen cancels the upload.
 */
export function useUpload<E extends Endpoint & { upload: true }>(
  endpoint: E,
  { onDone }: { onDone?(answer: AnswerOf<E>): void } = {},
): Upload<E> {
  type Answer = AnswerOf<E>
  const { api: client, files } = useServices()
  const cache = useQueryClient()
  const latestOnDone = useLatest(onDone)
  const [progress, setProgress] = useState(IDLE)
  const held = useRef<{ file?: PickedFile; input?: AnyInput; sending?: AbortController }>(
    {},
  ).current

  function cancel(): void {
    held.sending?.abort()
    if (held.file) files.release(held.file)
    held.file = held.sending = undefined
    setProgress(IDLE)
  }
  const leave = useEffectEvent(cancel)
  useEffect(() => () => leave(), [])

  function fail(failure: Failure): null {
    setProgress({ ...IDLE, fileName: held.file?.name, failure })
    return null
  }

  async function transfer(file: PickedFile, signal: AbortSignal): Promise<Result<Answer>> {
    const { url, headers, read } = client.prepare(endpoint, ...([held.input] as never))
    const onProgress = (fraction: number): void =>
      setProgress((now) => (signal.aborted ? now : { ...now, percent: Math.floor(fraction * 100) }))
    try {
      const { status, body } = await files.send(file, { url, headers, signal, onProgress })
      const result = read(status, body)
      // A proxy's own limit answers with a page, not with one of the API's problems.
      const byProxy = status === 413 && !result.ok && result.failure.kind === "server"
      return byProxy ? { ok: false, failure: refusal(new Problem("too_large")) } : result
    } catch {
      return { ok: false, failure: lostConnection() }
    }
  }

  async function resend(input: AnyInput = {}): Promise<Answer | null> {
    const { file } = held
    if (!file || held.sending) return null
    held.input = input
    const objection = objectionTo(file, uploadRuleOf(endpoint, input.query))
    if (objection) return fail(refusal(objection))
    if (!onlineManager.isOnline()) return fail({ kind: "offline" })

    const { signal } = (held.sending = new AbortController())
    setProgress({ ...IDLE, fileName: file.name, pending: true })
    const result = await transfer(file, signal)
    if (signal.aborted) return null
    held.sending = undefined
    if (!result.ok) return fail(result.failure)

    const dryRun = (input.query as { dryRun?: boolean } | undefined)?.dryRun
    if (!dryRun) cancel()
    if (!dryRun && endpoint === (api.roster.import as Endpoint))
      void refreshAfter(cache, ["roster"])
    setProgress({ ...IDLE, fileName: file.name })
    latestOnDone()?.(result.data)
    return result.data
  }

  async function choose(input: AnyInput = {}): Promise<Answer | null> {
    held.input = input
    let file: PickedFile | null
    try {
      file = await files.pick(uploadRuleOf(endpoint, input.query).formats)
    } catch {
      return fail(refusal(new Problem("unreadable", t("files.pickFailed"))))
    }
    if (!file) return null
    cancel()
    held.file = file
    return resend(input)
  }

  return { ...progress, choose, resend, cancel, retry: () => resend(held.input) } as Upload<E>
}
