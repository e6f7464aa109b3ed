import { parentPort, workerData } from "node:worker_threads"
import { Problem } from "@field-agency/core"

/** The body of a worker: posts the job's result, or its refusal for `runWorker` to throw. */
export async function workerMain<Input, Result>(
  job: (input: Input) => Promise<Result>,
  /** Buffers to hand over without copying. */
  transfer?: (result: Result) => ArrayBuffer[],
): Promise<void> {
  try {
    const result = await job(workerData)
    parentPort!.postMessage(result, transfer?.(result))
  } catch (error) {
    if (!(error instanceof Problem)) throw error
    parentPort!.postMessage({ refusal: error.body })
  }
}
