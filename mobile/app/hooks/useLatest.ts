import { useCallback, useEffect, useRef } from "react"

/** Reads the current value from a callback that outlives its render, such as an open dialog's. */
export function useLatest<Value>(value: Value): () => Value {
  const latest = useRef(value)
  useEffect(() => {
    latest.current = value
  })
  return useCallback(() => latest.current, [])
}
