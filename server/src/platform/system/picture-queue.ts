import { availableParallelism } from "node:os"
import { Problem } from "@field-agency/core"
import PQueue from "p-queue"

/** A waiting picture holds only a scratch file and a connection. */
const MAX_WAITING = 500

interface PictureJob {
  /** It may take hundreds of megabytes, so only one such job runs at a time. */
  large?: boolean
  /** Someone is looking at an empty frame, so it goes ahead of uploads. */
  urgent?: boolean
}

export type PictureQueue = <Result>(job: PictureJob, work: () => Promise<Result>) => Promise<Result>

/**
 * All picture work runs here. sharp shares Node's four pool threads with file reads and password
 * hashing, so it gets at most two of them, and at most half of the processors.
 */
export function createPictureQueue(concurrency = availableParallelism() < 4 ? 1 : 2): PictureQueue {
  const all = new PQueue({ concurrency })
  // Large jobs wait here first, so that a run of them never fills the places of the small ones.
  const largeJobs = new PQueue({ concurrency: 1 })
  return async ({ large, urgent }, work) => {
    if (!urgent && all.size + largeJobs.size >= MAX_WAITING)
      throw new Problem("unavailable", "The server is busy with other photos. Try again shortly.")
    const options = { priority: urgent ? 1 : 0 }
    const run = () => all.add(work, options)
    return large ? largeJobs.add(run, options) : run()
  }
}
