import { useCallback, useEffect, useRef } from "react"

/**
 * Reads the current value from an effect, or from a callback that outlives its render, such as an
 * open dialog's. Not `useEffectEvent`: React 19.2 never updates that inside `memo` or `observer`.
 */
export function useLatest<Value>(value: Value): () => Value {
  const latest = useRef(value)
  useEffect(() => {
    latest.current = value
  })
  return useCallback(() => latest.current, [])
}
