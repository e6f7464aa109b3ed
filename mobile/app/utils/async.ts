export type Mutex = <Value>(work: () => Promise<Value>) => Promise<Value>

/** Runs work one piece at a time. Given a name, a browser's tabs take turns too. */
export function createMutex(name?: string): Mutex {
  const locks = globalThis.navigator?.locks
  let last: Promise<unknown> = Promise.resolve()
  return <Value>(work: () => Promise<Value>) => {
    const result = last.then(() => (name && locks ? locks.request(name, work) : work()))
    last = result.catch(() => undefined)
    return result as Promise<Value>
  }
}

export const succeeds = (work: Promise<unknown>): Promise<boolean> =>
  work.then(
    () => true,
    () => false,
  )

/** Undefined if the work takes longer. It is not stopped. */
export const within = <Value>(ms: number, work: Promise<Value>): Promise<Value | undefined> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), ms)
    work.then(resolve, reject).finally(() => clearTimeout(timer))
  })
