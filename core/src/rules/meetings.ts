import { MINUTE_MS } from "./days"

export const startFault = (startAt: string, now: Date): string | undefined =>
  Date.parse(startAt) > now.getTime() ? undefined : "Choose a time in the future."

interface Span {
  startAt: string
  durationMin: number
}

/** In milliseconds, as `Date.now()` counts. */
export const endOf = ({ startAt, durationMin }: Span): number =>
  Date.parse(startAt) + durationMin * MINUTE_MS

/** A meeting counts as upcoming until it ends, so that a latecomer can still join. */
export const hasEnded = (meeting: Span, now: Date): boolean => endOf(meeting) <= now.getTime()
