import { workerMain } from "../../platform/system/worker-main"
import { writeProblemSheet } from "./problem-sheet"

await workerMain(writeProblemSheet)
