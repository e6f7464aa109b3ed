import { endOf, hasEnded, type Meeting } from "@field-agency/core"
import { useEffect, useState } from "react"

/** A timer cannot be set for weeks, and a sleeping phone's stands still. */
const LONGEST_WAIT_MS = 30_000

/** Turns true as the meeting ends, while it is on screen. */
export function useHasEnded(meeting: Meeting | undefined): boolean {
  const [now, setNow] = useState(() => new Date())
  const end = meeting && endOf(meeting)
  useEffect(() => {
    if (!end || end <= now.getTime()) return
    const timer = setTimeout(() => setNow(new Date()), Math.min(end - Date.now(), LONGEST_WAIT_MS))
    return () => clearTimeout(timer)
  }, [end, now])
  return !!meeting && hasEnded(meeting, now)
}
