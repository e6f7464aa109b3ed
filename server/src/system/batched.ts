/**
 * Does one lookup at a time, for all the keys that were asked for while the last was under way. No
 * answer is older than its question.
 */
export function batched<Key, Found>(
  lookUp: (keys: Key[]) => Promise<Found>,
): (key: Key) => Promise<Found> {
  let last: Promise<unknown> = Promise.resolve()
  let next: { keys: Set<Key>; found: Promise<Found> } | undefined
  return (key) => {
    if (!next) {
      const keys = new Set<Key>()
      const begin = (): Promise<Found> => ((next = undefined), lookUp([...keys]))
      next = { keys, found: last.then(begin, begin) }
      last = next.found
    }
    next.keys.add(key)
    return next.found
  }
}
