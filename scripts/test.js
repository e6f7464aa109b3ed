import { ensureBrowser } from "./browser.js"
import { prepare } from "./prepare.js"
import { runAndReport } from "./run.js"

prepare("server")
ensureBrowser()
console.log("The three suites run side by side. Each prints its results when it ends.")

// The app's tests read its sources, so they need not wait for the browser build.
const built = runAndReport("npm run build")

/** @param {string} command */
const onceBuilt = async (command) => ((await built).passed ? runAndReport(command) : built)

// About two workers to a core, since each spends part of its time waiting. The app's tests share
// one server, so more of them would only queue.
const results = await Promise.all([
  onceBuilt("npm run test:browser -- --workers=100%"),
  onceBuilt("npm run test:server -- --maxWorkers=75%"),
  runAndReport("npm run test:app -- --maxWorkers=50%"),
])
console.log()
for (const { summary } of new Set(results)) console.log(summary)
if (!results.every(({ passed }) => passed)) process.exitCode = 1
