// These scripts run before anything is installed, so they are plain JavaScript on Node's own modules.
import { spawnSync } from "node:child_process"
import { join } from "node:path"

export const ROOT = join(import.meta.dirname, "..")

/** Expo's tools then use only what is installed, and report to nobody. */
export const EXPO_SETTINGS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }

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
