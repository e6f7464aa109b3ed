// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawn, spawnSync } from "node:child_process"
import { once } from "node:events"
import { join } from "node:path"

export const ROOT = join(import.meta.dirname, "..")

/** Expo's tools then use only what is installed, and report to nobody. */
const EXPO_SETTINGS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }

/**
 * Runs a fixed command line in the project's root, and ends this process if it fails.
 * @param {string} command
 * @param {Record<string, string>} [settings]
 */
export function run(command, settings = {}) {
  const env = { ...process.env, ...EXPO_SETTINGS, ...settings }
  const { status } = spawnSync(command, { cwd: ROOT, env, shell: true, stdio: "inherit" })
  if (status === 0) return
  console.error(`\nThis failed: ${command}`)
  process.exit(status ?? 1)
}

/**
 * Runs a fixed command line in the project's root. Its output is printed in one piece when it ends,
 * so that several can run at once.
 * @param {string} command
 * @returns {Promise<{ passed: boolean, summary: string }>}
 */
export async function runAndReport(command) {
  const began = Date.now()
  const env = { ...process.env, ...EXPO_SETTINGS }
  const child = spawn(command, { cwd: ROOT, env, shell: true, stdio: ["ignore", "pipe", "pipe"] })
  let output = ""
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text) => (output += text))
  const [status] = await once(child, "close")
  const passed = status === 0
  const seconds = Math.round((Date.now() - began) / 1000)
  const summary = `${passed ? "Passed" : "FAILED"} in ${seconds} s: ${command}`
  console.log(`${output}\n${summary}`)
  return { passed, summary }
}

/**
 * Starts an installed tool beside this process. When either ends, so does the other.
 * @param {string} tool Its script, under node_modules.
 * @param {string} words Its arguments, which hold no spaces.
 * @param {{ folder?: string, settings?: Record<string, string> }} options
 */
export function runBeside(tool, words, { folder = ".", settings }) {
  const child = spawn(process.execPath, [join(ROOT, "node_modules", tool), ...words.split(" ")], {
    cwd: join(ROOT, folder),
    env: { ...process.env, ...EXPO_SETTINGS, ...settings },
    stdio: "inherit",
  })
  child.on("exit", () => process.emit("SIGTERM"))
  process.on("exit", () => child.kill())
}
