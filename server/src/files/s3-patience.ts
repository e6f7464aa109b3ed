import { Readable } from "node:stream"
import { setTimeout as sleep } from "node:timers/promises"
import type { S3ServiceException } from "@aws-sdk/client-s3"

const SILENCE_MS = 10_000
const ATTEMPTS = 3

const silenceError = (): Error => new Error(`No answer in ${SILENCE_MS / 1000} seconds.`)

type Request<Result> = (options: { abortSignal: AbortSignal }, moved: () => void) => Promise<Result>

/** Retries a quick failure, which the SDK cannot do for a streamed body, and gives up on silence. */
export async function persist<Result>(request: Request<Result>, attempt = 1): Promise<Result> {
  const silence = new AbortController()
  const timer = setTimeout(() => silence.abort(), SILENCE_MS)
  try {
    return await request({ abortSignal: silence.signal }, () => timer.refresh())
  } catch (error) {
    if (silence.signal.aborted) throw silenceError()
    const status = (error as S3ServiceException).$metadata?.httpStatusCode ?? 500
    if (status < 500 || attempt === ATTEMPTS) throw error
  } finally {
    clearTimeout(timer)
  }
  await sleep(100 * attempt)
  return persist(request, attempt + 1)
}

/** Only time spent waiting for the storage counts, since a reader may be as slow as it likes. */
export function cutIfSilent(body: Readable): Readable {
  const chunks = body[Symbol.asyncIterator]()
  return new Readable({
    read() {
      const timer = setTimeout(() => body.destroy(silenceError()), SILENCE_MS)
      chunks
        .next()
        .then(
          ({ done, value }) => this.push(done ? null : value),
          (error) => this.destroy(error),
        )
        .finally(() => clearTimeout(timer))
    },
    destroy(error, done) {
      body.destroy()
      done(error)
    },
    // A reader that has not begun finds the error when it does. Unheard, it would end the process.
  }).on("error", () => {})
}
