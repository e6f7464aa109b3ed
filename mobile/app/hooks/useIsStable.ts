import { useEffect, useState } from "react"

/** Longer than the gap within a double tap, and shorter than a look at a document. */
const STABLE_AFTER_MS = 600

/**
 * False for a moment after `subject` appears or changes, so that a double tap cannot act on the
 * next record too. Always true without a subject.
 */
export function useIsStable(subject: string | undefined): boolean {
  const [settled, setSettled] = useState<string>()
  if (settled !== undefined && settled !== subject) setSettled(undefined)
  useEffect(() => {
    if (subject === undefined) return
    const timer = setTimeout(() => setSettled(subject), STABLE_AFTER_MS)
    return () => clearTimeout(timer)
  }, [subject])
  return settled === subject
}
