import { config } from "@/config"

import type { ViewFailure } from "./types"

class DownloadError extends Error {
  constructor(readonly failure: ViewFailure) {
    super(failure)
  }
}

// A connection that fails and one that breaks off read the same to the user.
function unreachable(): never {
  throw new DownloadError("unreachable")
}

/** Fetches around the HTTP cache, which would otherwise keep an ID document on the disk. */
async function ask(url: string, options: RequestInit): Promise<Response> {
  const response = await fetch(url, { ...options, cache: "no-store", credentials: "omit" }).catch(
    unreachable,
  )
  if (!response.ok) throw new DownloadError(response.status === 404 ? "unavailable" : "unreachable")
  return response
}

/** For a browser or a WebView. A slow file may take as long as it needs, and a silent one fails. */
export async function download(url: string, signal?: AbortSignal): Promise<ArrayBuffer> {
  const attempt = new AbortController()
  const giveUp = (): void => attempt.abort()
  signal?.addEventListener("abort", giveUp)
  let timer = setTimeout(giveUp, config.requestTimeoutMs)
  const watched = new TransformStream({
    transform(chunk, onward) {
      clearTimeout(timer)
      timer = setTimeout(giveUp, config.requestTimeoutMs)
      onward.enqueue(chunk)
    },
  })
  try {
    const { body } = await ask(url, { signal: attempt.signal })
    return await new Response(body?.pipeThrough(watched)).arrayBuffer().catch(unreachable)
  } finally {
    clearTimeout(timer)
  }
}

export function failureOf(error: unknown): ViewFailure {
  if (error instanceof DownloadError) return error.failure
  return (error as Error | undefined)?.name === "PasswordException" ? "locked" : "unreadable"
}

/** A photo or a video fails without saying why. If its first byte comes, the file is at fault. */
export const diagnose = (url: string): Promise<ViewFailure> =>
  ask(url, { headers: { Range: "bytes=0-0" } }).then(() => "unreadable", failureOf)
