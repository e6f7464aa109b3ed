import type { FastifyBaseLogger } from "fastify"

import { readSettings, type Settings } from "#platform"
import { startServer, type Server } from "../app/server"
import { isLoopback } from "../platform/system/network"
import { RELEASE } from "../platform/system/release"
import { mailFolder } from "../shared/notices/mail-folder"
import { describeMailFault } from "../shared/notices/pause"
import type { Command } from "./command"
import { startDemo } from "./demo/demo"

/** An unresponsive mail or database server must not block shutdown. Nothing saved is lost. */
const GIVE_UP_MS = 25_000

/** Shuts down gracefully on a signal, and logs a crash as JSON like everything else. */
function runUntilStopped(log: FastifyBaseLogger, close: () => Promise<void>): void {
  const fail = (fields: object, message: string): never => {
    log.fatal(fields, message)
    process.exit(1)
  }
  const stop = async (signal: string): Promise<void> => {
    log.info({ signal }, "Stopping")
    setTimeout(() => fail({}, "Gave up waiting for a clean stop"), GIVE_UP_MS)
    await close()
    log.info("Stopped")
    process.exit()
  }

  let stopping: Promise<void> | undefined
  // A terminal's Ctrl-C arrives twice when npm passes it on, so a repeat must not cut the first short.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => (stopping ??= stop(signal)))
  process.on("uncaughtException", (err) => fail({ err }, "The server crashed"))
  // A log on a full disk, or a closed pipe, is no reason to stop serving.
  for (const output of [process.stdout, process.stderr]) output.on("error", () => {})
  log.info({ release: RELEASE }, "Started")
}

function describe({ services }: Server, settings: Settings): string {
  const { dataDir, databaseUrl, s3, smtpUrl, host, publicUrl } = settings
  return [
    `Field Agency is running at ${services.publicUrl()}/app/`,
    databaseUrl || s3
      ? `Records are in ${databaseUrl ? "PostgreSQL" : dataDir}, and files in ${s3 ? `the bucket ${s3.bucket}` : dataDir}`
      : `Records and files are in ${dataDir}`,
    !smtpUrl &&
      `No mail server is set (SMTP_URL), so nothing is sent: each e-mail is a file in ${mailFolder(settings)}`,
    settings.policy.registration === "first" &&
      "Others can reach this server, so only its first agency can register. REGISTRATION=open allows more.",
    !publicUrl &&
      (isLoopback(host)
        ? "Agents' links open on this computer only, until the server is on the internet: see docs/running.md"
        : "Set PUBLIC_URL to the address that others use, since links in e-mail point to it."),
  ]
    .filter(Boolean)
    .join("\n")
}

export const serve: Command = {
  summary: "Serve the API and the app",
  async run() {
    const settings = readSettings(process.env)
    const server = await startServer(settings)
    runUntilStopped(server.app.log, server.close)
    console.log(describe(server, settings))
    // Last, since a silent mail server takes a while to give up on.
    const mailFault = await describeMailFault(server.services).catch(server.services.logError)
    if (mailFault) console.log(mailFault)
  },
}

export const demo: Command = {
  summary: "Serve a sample agency, which goes when you stop",
  async run() {
    console.log("Making a sample agency.")
    const { server, settings, email, password, close } = await startDemo(readSettings(process.env))
    runUntilStopped(server.app.log, close)
    console.log(
      `${describe(server, settings)}\n\nSign in as ${email} with the password ${password}\nIts people are invented, and all of it goes when you stop.`,
    )
  },
}
