// The built server as its own process, for tests that restart it, kill it or drive it from a browser.
import { spawn } from "node:child_process"
import { once } from "node:events"
import { mkdtempSync } from "node:fs"
import { readdir, readFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { simpleParser } from "mailparser"

import { clientOf } from "./story"

const CLI = join(import.meta.dirname, "../../dist/cli.js")

/** Set by each suite's configuration. The benchmarks also start servers from here, with none. */
const NODE_FLAGS = process.env.TEST_NODE_FLAGS?.split(" ") ?? []

export const scratchFolder = () => mkdtempSync(join(tmpdir(), "field-agency-test-"))

/** Runs a command such as `["backup", file]`. `ended` gives its exit code and what it printed. */
export function spawnCommand(settings, args, cli = CLI) {
  const child = spawn(process.execPath, [...NODE_FLAGS, cli, ...args], {
    env: { PATH: process.env.PATH, ...settings },
  })
  let output = ""
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text))
  return { child, ended: once(child, "close").then(([code]) => ({ code, output })) }
}

export const runCommand = (settings, ...args) => spawnCommand(settings, args).ended

/** Resolves once it serves. If it exits first, rejects with what it printed. */
export function spawnServer(settings, command = "serve", cli = CLI) {
  const child = spawn(process.execPath, [...NODE_FLAGS, cli, command], {
    env: { PATH: process.env.PATH, PORT: "0", ...settings },
  })
  const exited = once(child, "close")
  let output = ""
  return new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk
      const url = output.match(/running at (\S+)\/app\//)?.[1]
      const stop = (signal = "SIGTERM") => (child.kill(signal), exited)
      if (url) resolve({ url, pid: child.pid, output: () => output, stop })
    }
    child.stdout.on("data", read)
    child.stderr.on("data", read)
    exited.then(([code]) => reject(new Error(`Exited with ${code}: ${output}`)))
  })
}

/** The demo, with the `email` and `password` that it prints. `manager` is that account's client. */
export async function spawnDemo(settings = {}) {
  const server = await spawnServer(settings, "demo")
  const [, email, password] = server.output().match(/Sign in as (\S+) with the password (\S+)/)
  const { token } = await clientOf(server.url).auth.login({ email, password })
  return { ...server, email, password, manager: clientOf(server.url, token) }
}

/** Waits for the `nth` e-mail to an address in a data folder, and returns it with its link and code. */
export async function waitForMail(dataDir, address, nth = 1) {
  const folder = join(dataDir, "mail")
  for (let tries = 0; tries < 300; tries++) {
    const names = await readdir(folder).catch(() => [])
    const name = names.filter((one) => one.endsWith(".eml") && one.includes(`-${address}-`)).sort()[
      nth - 1
    ]
    if (name) {
      const { subject, text } = await simpleParser(await readFile(join(folder, name)))
      const link = text.match(/^http\S+$/m)?.[0]
      return { subject, text, link, code: link && new URL(link).searchParams.get("code") }
    }
    await sleep(50)
  }
  throw new Error(`E-mail ${nth} to ${address} never came.`)
}
