import { workerMain } from "../../../platform/system/worker-main"
import { readStatement } from "./statement"

await workerMain(readStatement)
