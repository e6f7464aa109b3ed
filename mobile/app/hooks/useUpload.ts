import { type AnswerOf, type Endpoint, Problem } from "@field-agency/core"
import { onlineManager } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"
import { useEffect, useRef, useState } from "react"

import { t } from "@/i18n"
import { useServices } from "@/services"
import type { AnyInput, Failure, Input, InputArgs, Result } from "@/services/api"
import {
  CameraRefused,
  type FileSource,
  needsShrinking,
  type PickedFile,
  uploadRuleOf,
  validateFile,
} from "@/services/files"

import { useLatest } from "./useLatest"
import { refusalAsFailure } from "./useOutbox"

/** What `<UploadProgress>` shows. */
export interface UploadStatus {
  fileName: string | undefined
  pending: boolean
  percent: number
  failure: Failure | null
  /** The failure is that the system denies the app the camera. */
  cameraRefused?: boolean
  /** Repeats the step that failed. */
  retry(): void
  /** Stops an upload, clears a failure, and forgets the file. */
  cancel(): void
}

/** All resolve to null when the user backs out or the upload fails, and never throw. */
export interface Upload<E extends Endpoint> extends UploadStatus {
  /** Opens the file picker, and sends what is chosen. */
  choose(...args: InputArgs<Input<E>>): Promise<AnswerOf<E> | null>
  /** The same, from the camera or the photo library too. */
  chooseFrom(source: FileSource, ...args: InputArgs<Input<E>>): Promise<AnswerOf<E> | null>
  /** Sends a file that did not come from a picker. */
  start(file: PickedFile, ...args: InputArgs<Input<E>>): Promise<AnswerOf<E> | null>
  /** Sends the same file again, as an import does. It takes the place of a dry run under way. */
  resend(...args: InputArgs<Input<E>>): Promise<AnswerOf<E> | null>
  /** Sends the same file to an endpoint that changes nothing. No progress is shown. */
  sendTo<To extends Endpoint>(to: To, input: AnyInput): Promise<Result<AnswerOf<To>>>
}

interface UploadOptions<Answer> {
  onPicked?(): void
  onDone?(answer: Answer): void
  /** Keeps the file after its final upload, for `sendTo`. */
  keepsFile?: boolean
  /** The server may take minutes to answer, once it has the file. */
  slow?: boolean
}

interface CurrentUpload {
  file?: PickedFile
  input?: AnyInput
  /** The same for each retry, so that an upload whose answer was lost is not applied twice. */
  idempotencyKey?: string
  sending?: AbortController
}

type Progress = Omit<UploadStatus, "retry" | "cancel">
const IDLE: Progress = { fileName: undefined, pending: false, percent: 0, failure: null }

const isDryRun = ({ query }: AnyInput): boolean => !!(query as { dryRun?: boolean })?.dryRun
const refusal = ({ body }: Problem): Failure => refusalAsFailure(body)
const lostConnection = (): Failure => ({
  kind: onlineManager.isOnline() ? "unreachable" : "offline",
})

/**
 * Picks a file and sends it: `useUpload(api.files.upload).choose({ query: { purpose } })`.
 * `onDone` runs after any success, a retry included. Leaving the screen cancels the upload.
 */
export function useUpload<E extends Endpoint & { upload: true }>(
  endpoint: E,
  { onPicked, onDone, keepsFile, slow }: UploadOptions<AnswerOf<E>> = {},
): Upload<E> {
  type Answer = AnswerOf<E>
  const { api: client, files } = useServices()
  const [progress, setProgress] = useState(IDLE)
  const current = useRef<CurrentUpload>({}).current

  function cancel(): void {
    current.sending?.abort()
    if (current.file) files.release(current.file)
    current.file = current.sending = undefined
    setProgress(IDLE)
  }
  const latest = useLatest({ onDone, cancel })
  useEffect(() => () => latest().cancel(), [latest])

  function fail(failure: Failure): null {
    setProgress({ ...IDLE, fileName: current.file?.name, failure })
    return null
  }

  async function transfer<To extends Endpoint>(
    to: To,
    { file, input, idempotencyKey, sending }: CurrentUpload,
    onProgress?: (fraction: number) => void,
  ): Promise<Result<AnswerOf<To>>> {
    const { url, headers, read } = client.prepare(to, ...([input, { idempotencyKey }] as never))
    try {
      const { status, body } = await files.send(file!, {
        url,
        headers,
        fields: input?.fields,
        slow,
        signal: sending?.signal,
        onProgress,
      })
      const result = read(status, body)
      // A proxy's own limit answers with a page, not with one of the API's problems.
      const byProxy = status === 413 && !result.ok && result.failure.kind === "server"
      return byProxy ? { ok: false, failure: refusal(new Problem("too_large")) } : result
    } catch {
      return { ok: false, failure: lostConnection() }
    }
  }

  async function send(): Promise<Answer | null> {
    const { file, input = {} } = current
    if (!file || current.sending) return null
    const problem = validateFile(file, uploadRuleOf(endpoint, input.query))
    if (problem) return fail(refusal(problem))
    if (!onlineManager.isOnline()) return fail({ kind: "offline" })

    const { signal } = (current.sending = new AbortController())
    setProgress({ ...IDLE, fileName: file.name, pending: true })
    const result = await transfer(endpoint, current, (fraction) =>
      setProgress((now) =>
        signal.aborted ? now : { ...now, percent: Math.floor(fraction * 100) },
      ),
    )
    if (signal.aborted) return null
    current.sending = undefined
    if (!result.ok) return fail(result.failure)

    if (!isDryRun(input) && !keepsFile) cancel()
    setProgress({ ...IDLE, fileName: file.name })
    latest().onDone?.(result.data)
    return result.data
  }

  async function resend(input: AnyInput = {}): Promise<Answer | null> {
    if (current.sending && !isDryRun(current.input ?? {})) return null
    current.sending?.abort()
    current.sending = undefined
    current.input = input
    current.idempotencyKey = isDryRun(input) ? undefined : randomUUID()
    return send()
  }

  /** Replaces the picked photo with a small copy. False if the upload was cancelled meanwhile. */
  async function shrink(photo: PickedFile): Promise<boolean> {
    setProgress({ ...IDLE, fileName: photo.name, pending: true })
    // One that this device cannot decode is sent as it is, for the server to judge.
    const small = await files.shrinkPhoto(photo).catch(() => undefined)
    const wanted = current.file === photo
    if (small) files.release(wanted ? photo : small)
    if (small && wanted) current.file = small
    return wanted
  }

  async function chooseFrom(source: FileSource, input: AnyInput = {}): Promise<Answer | null> {
    const rule = uploadRuleOf(endpoint, input.query)
    let file: PickedFile | null
    try {
      file = await files.pick(rule.formats, source)
    } catch (error) {
      const cameraRefused = error instanceof CameraRefused
      const reason = cameraRefused ? t("files.cameraRefused") : t(`files.pickFailed.${source}`)
      setProgress({ ...IDLE, cameraRefused, failure: refusal(new Problem("unreadable", reason)) })
      return null
    }
    return file && start(file, input)
  }

  async function start(file: PickedFile, input: AnyInput = {}): Promise<Answer | null> {
    cancel()
    current.file = file
    onPicked?.()
    if (needsShrinking(file, uploadRuleOf(endpoint, input.query)) && !(await shrink(file)))
      return null
    return resend(input)
  }

  const choose = (input?: AnyInput): Promise<Answer | null> => chooseFrom("files", input)
  const sendTo: Upload<E>["sendTo"] = (to, input) => transfer(to, { file: current.file, input })
  return {
    ...progress,
    choose,
    chooseFrom,
    start,
    resend,
    sendTo,
    cancel,
    retry: send,
  } as Upload<E>
}
