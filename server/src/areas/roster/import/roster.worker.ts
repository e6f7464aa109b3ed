import { workerMain } from "../../../platform/system/worker-main"
import { readRoster } from "./roster"

await workerMain(readRoster)
