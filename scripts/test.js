import { ensureBrowser } from "./browser.js"
import { prepare } from "./prepare.js"
import { run } from "./run.js"

prepare("server", "app")
ensureBrowser()
for (const suite of ["test:server", "test:app", "test:browser"]) run(`npm run ${suite}`)
