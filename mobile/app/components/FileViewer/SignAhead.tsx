import { useEffect } from "react"

import { usePrefetchFile } from "./signedFiles"

const STILL_MS = 250

const waiting = new Set<() => void>()
let timer: ReturnType<typeof setTimeout> | undefined

function signAll(): void {
  for (const ask of waiting) ask()
  waiting.clear()
}

/**
 * Signs a row's file ahead, so that a tap has only the download to wait for. One shared timer
 * restarts at each new row, so rows that are scrolled past make no request.
 */
export function SignAhead({ fileKey }: { fileKey: string | null | undefined }): null {
  const prefetchFile = usePrefetchFile()
  useEffect(() => {
    if (!fileKey) return
    const ask = (): void => void prefetchFile(fileKey, "address")
    waiting.add(ask)
    clearTimeout(timer)
    timer = setTimeout(signAll, STILL_MS)
    return () => void waiting.delete(ask)
  }, [prefetchFile, fileKey])
  return null
}
