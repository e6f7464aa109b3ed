import { once } from "node:events"
import { Worker } from "node:worker_threads"
import { Problem, type ProblemBody } from "@field-agency/core"
import pLimit from "p-limit"

import { workerFile } from "../../paths"

const DEADLINE_MS = 60_000
const HEAP_MB = 512

export type RunWorker = <Result>(name: string, input: unknown) => Promise<Result>

/**
 * Runs `<name>.worker.ts` on one input and returns the first message it posts. Decoding a stranger's
 * file there cannot stall other requests or exhaust the server's memory.
 */
export const runWorker: RunWorker = async (name, workerData) => {
  const worker = new Worker(workerFile(name), {
    workerData,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  })
  try {
    const [result] = await once(worker, "message", { signal: AbortSignal.timeout(DEADLINE_MS) })
    const refusal: ProblemBody | undefined = result?.refusal
    if (refusal) throw new Problem(refusal.code, refusal.detail, refusal.fields)
    return result
  } catch (error) {
    const { code = "" } = error as NodeJS.ErrnoException
    if (!["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"].includes(code)) throw error
    throw new Problem(
      "too_large",
      "That file holds too much to read. Split it, or remove what is not needed.",
    )
  } finally {
    await worker.terminate()
  }
}

/** For workbooks and documents, two at a time. Photos have a queue of their own. */
export function createWorkerRunner(): RunWorker {
  const limit = pLimit(2)
  return (name, input) => limit(() => runWorker(name, input))
}
