import { parentPort, workerData } from "node:worker_threads"
import { Problem } from "@field-agency/core"

/** The body of a worker: posts the job's result, or its refusal for `runWorker` to throw. */
export async function answerParent<Input>(job: (input: Input) => Promise<unknown>): Promise<void> {
  try {
    parentPort!.postMessage(await job(workerData))
  } catch (error) {
    if (!(error instanceof Problem)) throw error
    parentPort!.postMessage({ refusal: error.body })
  }
}
