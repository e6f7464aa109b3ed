/** A lookup that hangs, as on a connection that has died unnoticed, delays the next for this long. */
const MAX_WAIT_MS = 1000

const finishedOrTimedOut = (work: Promise<unknown>): Promise<void> =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_WAIT_MS)
    const finish = (): void => (clearTimeout(timer), resolve())
    work.then(finish, finish)
  })

/**
 * Does one lookup at a time, for all the keys that were asked for while the last was under way. A key
 * never joins a lookup that has already started, so no answer is out of date.
 */
export function batched<Key, Found>(
  lookUp: (keys: Key[]) => Promise<Found>,
): (key: Key) => Promise<Found> {
  let previous: Promise<void> = Promise.resolve()
  let next: { keys: Set<Key>; found: Promise<Found> } | undefined
  return (key) => {
    if (!next) {
      const keys = new Set<Key>()
      const begin = (): Promise<Found> => {
        next = undefined
        const found = lookUp([...keys])
        previous = finishedOrTimedOut(found)
        return found
      }
      next = { keys, found: previous.then(begin) }
    }
    next.keys.add(key)
    return next.found
  }
}
