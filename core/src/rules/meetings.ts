import { MINUTE_MS } from "./days"

export const startFault = (startAt: string, now: Date): string | undefined =>
  Date.parse(startAt) > now.getTime() ? undefined : "Choose a time in the future."

/** A meeting counts as upcoming until it ends, so that a latecomer can still join. */
export const hasEnded = (meeting: { startAt: string; durationMin: number }, now: Date): boolean =>
  Date.parse(meeting.startAt) + meeting.durationMin * MINUTE_MS <= now.getTime()
