import { Readable } from "node:stream"
import { setTimeout as sleep } from "node:timers/promises"
import type { S3ServiceException } from "@aws-sdk/client-s3"

const TIMEOUT_MS = 10_000
const ATTEMPTS = 3
/** A throttled request will succeed later, so it is retried for longer than a failed one. */
const THROTTLED_WAIT_MS = 8000

const timeoutError = (): Error => new Error(`No answer in ${TIMEOUT_MS / 1000} seconds.`)

type Request<Result> = (
  options: { abortSignal: AbortSignal },
  onProgress: () => void,
) => Promise<Result>

/** Amazon says so with 503 SlowDown, and others with 429. */
export const isThrottled = (error: unknown): boolean =>
  (error as Error).name === "SlowDown" || statusOf(error) === 429

const statusOf = (error: unknown): number =>
  (error as S3ServiceException).$metadata?.httpStatusCode ?? 500

/** Retry-After holds seconds or a date. */
function retryAfterMs(error: unknown): number {
  const header = (error as S3ServiceException).$response?.headers["retry-after"] ?? ""
  return (/^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now()) || 0
}

/** How long to wait before another attempt, if there is to be one. */
function delayAfter(error: unknown, attempt: number, waitedMs: number): number | undefined {
  if (!isThrottled(error))
    return statusOf(error) >= 500 && attempt < ATTEMPTS ? 100 * attempt : undefined
  // The random part keeps requests that were refused together from coming back together.
  const delay = Math.max(retryAfterMs(error), 0) + 50 * 2 ** attempt * (1 + Math.random())
  return waitedMs + delay <= THROTTLED_WAIT_MS ? delay : undefined
}

/** The SDK cannot retry a streamed body, so this does. A timeout is not retried. */
export async function withRetries<Result>(
  request: Request<Result>,
  attempt = 1,
  waitedMs = 0,
): Promise<Result> {
  const timeout = new AbortController()
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS)
  let delay: number | undefined
  try {
    return await request({ abortSignal: timeout.signal }, () => timer.refresh())
  } catch (error) {
    if (timeout.signal.aborted) throw timeoutError()
    delay = delayAfter(error, attempt, waitedMs)
    if (delay === undefined) throw error
  } finally {
    clearTimeout(timer)
  }
  await sleep(delay)
  return withRetries(request, attempt + 1, waitedMs + delay)
}

/** Only time spent waiting for the storage counts, since a reader may be as slow as it likes. */
export function withReadTimeout(body: Readable): Readable {
  const chunks = body[Symbol.asyncIterator]()
  return new Readable({
    read() {
      const timer = setTimeout(() => body.destroy(timeoutError()), TIMEOUT_MS)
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
    // A reader that has not begun finds the error when it does. Unhandled, it would end the process.
  }).on("error", () => {})
}
