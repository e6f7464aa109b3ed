import type { ViewFailure } from "./types"

class DownloadError extends Error {
  constructor(readonly failure: ViewFailure) {
    super(failure)
  }
}

/** Fetches around the HTTP cache, which would otherwise keep an ID document on the disk. */
export async function download(url: string, options: RequestInit): Promise<ArrayBuffer> {
  let failure: ViewFailure = "unreachable"
  try {
    const response = await fetch(url, { ...options, cache: "no-store", credentials: "omit" })
    if (response.ok) return await response.arrayBuffer()
    if (response.status === 404) failure = "unavailable"
  } catch {
    // A connection that fails and one that breaks off read the same to the user.
  }
  throw new DownloadError(failure)
}

export function failureOf(error: unknown): ViewFailure {
  if (error instanceof DownloadError) return error.failure
  return (error as Error | undefined)?.name === "PasswordException" ? "locked" : "unreadable"
}

/** A photo or a video fails without saying why. If its first byte comes, the file is at fault. */
export const diagnose = (url: string): Promise<ViewFailure> =>
  download(url, { headers: { Range: "bytes=0-0" } }).then(() => "unreadable", failureOf)
