import * as z from "zod"

/** A typed whole number for one of core's schemas to judge: null if empty, NaN if anything else. */
export function readWhole(text: string): number | null {
  const digits = text.trim()
  if (!digits) return null
  return /^\d+$/.test(digits) ? Number(digits) : NaN
}

export const TypedWhole = z.string().transform(readWhole)
