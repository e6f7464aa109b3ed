import type { FastifyBaseLogger } from "fastify"

import { RELEASE } from "../platform/system/release"

/** A mail or database server that has gone silent must not hold up a stop. Nothing saved is lost. */
const GIVE_UP_MS = 25_000

/** Ends the process in order on a signal, and keeps even a crash in the log's form. */
export function runUntilStopped(log: FastifyBaseLogger, close: () => Promise<void>): void {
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
