/** A lookup that hangs, as on a connection that has died unnoticed, holds up the next for this long. */
const PATIENCE_MS = 1000

const settledOrLate = (work: Promise<unknown>): Promise<void> =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, PATIENCE_MS)
    const settled = (): void => (clearTimeout(timer), resolve())
    work.then(settled, settled)
  })

/**
 * Does one lookup at a time, for all the keys that were asked for while the last was under way. No
 * answer is older than its question.
 */
export function batched<Key, Found>(
  lookUp: (keys: Key[]) => Promise<Found>,
): (key: Key) => Promise<Found> {
  let turn: Promise<void> = Promise.resolve()
  let next: { keys: Set<Key>; found: Promise<Found> } | undefined
  return (key) => {
    if (!next) {
      const keys = new Set<Key>()
      const begin = (): Promise<Found> => {
        next = undefined
        const found = lookUp([...keys])
        turn = settledOrLate(found)
        return found
      }
      next = { keys, found: turn.then(begin) }
    }
    next.keys.add(key)
    return next.found
  }
}
