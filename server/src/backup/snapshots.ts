// How `backup` reaches a server on the embedded database. It connects to a socket in a folder that
// only the owner of DATA_DIR can enter, and is told in one line of JSON where a copy of the database
// lies. Until it hangs up, the copy stays, and so do the files that the copy names.
import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { rmSync } from "node:fs"
import { chmod, mkdtemp, rm, symlink } from "node:fs/promises"
import { createServer, Socket } from "node:net"
import { basename, dirname, join } from "node:path"
import { createInterface } from "node:readline"
import * as z from "zod"

import type { Database } from "#database"
import { StartupError, type Pausable } from "#platform"
import { copyRunningDatabase } from "../platform/database/embedded/copy"
import { markSound } from "../platform/database/embedded/identity"

/** Each start makes this folder anew, so nothing in it outlives a killed server. */
const inScratch = (dataDir: string, name: string): string => join(dataDir, "scratch", name)
const SOCKET = "backup.sock"

const Answer = z.union([z.object({ copy: z.uuid() }), z.object({ error: z.string() })])

/** Serves one snapshot at a time. Returns a function that stops serving. */
export async function serveSnapshots(
  database: Database,
  sweep: Pausable,
  { dataDir, folder }: { dataDir: string; folder: string },
): Promise<() => void> {
  const clients = new Set<Socket>()

  const server = createServer((socket) => {
    clients.add(socket)
    const gone = new Promise((resolve) => socket.on("close", resolve))
    socket.on("error", () => {}).resume()
    const answer = (line: z.infer<typeof Answer>): void =>
      void socket.write(`${JSON.stringify(line)}\n`)

    void sweep.pauseDuring(async () => {
      const copy = randomUUID()
      if (!socket.destroyed)
        await copyRunningDatabase(database, folder, inScratch(dataDir, copy)).then(
          () => answer({ copy }),
          (error: Error) => answer({ error: error.message }),
        )
      await gone
      clients.delete(socket)
      // When it is the server that leaves, the command may still have the copy open.
      if (server.listening) await rm(inScratch(dataDir, copy), { recursive: true, force: true })
    })
  })

  const path = inScratch(dataDir, SOCKET)
  await withShortPath(path, (short) => once(server.listen(short), "listening"))
  await chmod(path, 0o600)
  return () => {
    server.close()
    rmSync(path, { force: true })
    for (const socket of clients) socket.destroy()
  }
}

export interface Snapshot {
  folder: string
  /** Removes the copy, and lets the server delete files again. */
  release(): void
}

/** Gets a snapshot from the server that has locked `dataDir`. `onLost` is called if that one stops. */
export async function requestSnapshot(dataDir: string, onLost: () => void): Promise<Snapshot> {
  const socket = new Socket().on("error", () => {})
  const path = inScratch(dataDir, SOCKET)
  await withShortPath(path, (short) => once(socket.connect(short), "connect")).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new StartupError(
        `${dataDir} is in use, but no server answers at ${path} (${code}). If one is starting, or another backup or a restore is running, try again later. Otherwise give this command the server's settings, or stop the server first.`,
      )
    },
  )
  socket.on("close", onLost)
  const [line] = await once(createInterface(socket), "line")
  const answer = Answer.parse(JSON.parse(line))
  if ("error" in answer) throw new StartupError(`No backup was made: ${answer.error}`)

  const folder = inScratch(dataDir, answer.copy)
  // This copy is of one instant, so it needs no check for damage.
  await markSound(folder)
  return {
    folder,
    release() {
      rmSync(folder, { recursive: true, force: true, maxRetries: 3 })
      socket.off("close", onLost).destroy()
    },
  }
}

/** macOS allows 103 bytes and Linux 107. Node cuts a longer path short, and says nothing. */
const MAX_PATH_BYTES = 100

/** Calls `use` with a path to the Unix socket at `path` that is short enough to bind or connect to. */
async function withShortPath<Result>(
  path: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  if (Buffer.byteLength(path) <= MAX_PATH_BYTES) return use(path)
  // TMPDIR can be long too.
  const shortcut = await mkdtemp("/tmp/field-agency-")
  try {
    await symlink(dirname(path), join(shortcut, "to"))
    return await use(join(shortcut, "to", basename(path)))
  } finally {
    await rm(shortcut, { recursive: true })
  }
}
