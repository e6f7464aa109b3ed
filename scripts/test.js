import { ensureBrowser } from "./browser.js"
import { prepare } from "./prepare.js"
import { runAndReport } from "./run.js"

prepare("server")
ensureBrowser()
console.log("Three suites run, two at a time. Each prints its results when it ends.")

// The app's tests read its sources, so they need not wait for the browser build.
const built = runAndReport("npm run build")

/** @param {string} command */
const onceBuilt = async (command) => ((await built).passed ? runAndReport(command) : built)

// The browser's tests often wait, so the others run beside them. Each suite has a worker for every
// core, which keeps the machine busy whichever ends last.
const browser = onceBuilt("npm run test:browser -- --workers=100%")
const app = await runAndReport("npm run test:app -- --maxWorkers=100%")
const server = await onceBuilt("npm run test:server -- --maxWorkers=100%")
const results = [app, server, await browser]
console.log()
for (const { summary } of new Set(results)) console.log(summary)
if (!results.every(({ passed }) => passed)) process.exitCode = 1
