import { useEffect } from "react"

import { usePrefetchFile } from "./signedFiles"

const STILL_MS = 250

const waiting = new Set<() => void>()
let timer: ReturnType<typeof setTimeout> | undefined

function askAll(): void {
  for (const ask of waiting) ask()
  waiting.clear()
}

/**
 * Gets the address of a row's file, so that a tap has only the bytes to wait for. Each new row puts
 * off all the others, so rows that are scrolled past ask for nothing.
 */
export function SignAhead({ fileKey }: { fileKey: string | null | undefined }): null {
  const prefetchFile = usePrefetchFile()
  useEffect(() => {
    if (!fileKey) return
    const ask = (): void => void prefetchFile(fileKey, "address")
    waiting.add(ask)
    clearTimeout(timer)
    timer = setTimeout(askAll, STILL_MS)
    return () => void waiting.delete(ask)
  }, [prefetchFile, fileKey])
  return null
}
