export interface Recurring {
  /** Runs the job now, or again after the run in progress. Resolves when that run is over. */
  runNow(): Promise<void>
  stop(): Promise<void>
}

export interface Pausable extends Recurring {
  /** Runs `work` between two runs of the job, and after any earlier such work. */
  pauseDuring(work: () => Promise<void>): Promise<void>
}

/** Runs a job on a timer and on demand, never two runs at once. A long job should heed `stopping`. */
export function recurring(
  everyMs: number,
  job: (stopping: AbortSignal) => Promise<void>,
  onError: (error: unknown) => void,
): Pausable {
  const stopping = new AbortController()
  let last: Promise<void> = Promise.resolve()
  let waiting = false

  const runNow = (): Promise<void> => {
    if (waiting) return last
    waiting = true
    last = last.then(async () => {
      waiting = false
      if (!stopping.signal.aborted) await job(stopping.signal).catch(onError)
    })
    return last
  }

  const timer = setInterval(runNow, everyMs).unref()
  return {
    runNow,
    pauseDuring: (work) => (last = last.then(work).catch(onError)),
    stop() {
      clearInterval(timer)
      stopping.abort()
      return last
    },
  }
}

/** Several jobs as one. They run side by side, and neither waits for the other. */
export const together = (...jobs: Recurring[]): Recurring => ({
  runNow: async () => void (await Promise.all(jobs.map((job) => job.runNow()))),
  stop: async () => void (await Promise.all(jobs.map((job) => job.stop()))),
})
