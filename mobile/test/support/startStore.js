const { execSync, spawn } = require("node:child_process")
const { appendFileSync, mkdtempSync, openSync } = require("node:fs")
const { tmpdir } = require("node:os")
const path = require("node:path")

const { SHORT_LIVED } = require("../../../scripts/node-flags.cjs")

const cwd = path.join(__dirname, "../../..")

/**
 * Starts the one server of a run. The demo is the real server on a database in memory, and its
 * sample agency has a record of every kind. `useServer` waits for it while the app is compiled.
 */
module.exports = () => {
  execSync("node scripts/build.js server", { cwd, stdio: "pipe" })
  process.env.STORE_LOG = path.join(mkdtempSync(path.join(tmpdir(), "field-agency-")), "log")
  globalThis.store = spawn(process.execPath, [...SHORT_LIVED, "server/dist/cli.js", "demo"], {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", LOG_LEVEL: "error" },
    stdio: ["ignore", openSync(process.env.STORE_LOG, "w"), "inherit"],
  })
  globalThis.store.on("exit", () => appendFileSync(process.env.STORE_LOG, "Stopped"))
}
