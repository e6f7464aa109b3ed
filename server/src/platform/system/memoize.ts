/** Keeps every result, so use it only where the keys are few or the function is short-lived. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>()
  return (key) => known.get(key) ?? known.set(key, compute(key)).get(key)!
}
