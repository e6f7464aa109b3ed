import { type Context, useContext } from "react"

/** Reads a context that has no sensible default. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = useContext(context)
  if (value === null) throw new Error("This hook must be used inside <App>.")
  return value
}
