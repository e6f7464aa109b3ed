import * as z from "zod"

/** Parses a whole number for core's schemas to validate: null if empty, NaN if not a number. */
export function readWhole(text: string): number | null {
  const digits = text.trim()
  if (!digits) return null
  return /^\d+$/.test(digits) ? Number(digits) : NaN
}

export const TypedWhole = z.string().transform(readWhole)
