import { Problem } from "@field-agency/core"
import pg from "pg"

import { StartupError, type Settings } from "#platform"
import { databaseOf } from "../app/server"
import { connect, type DatabaseLocation } from "../platform/database/open"
import { openFileStore, type FileStore } from "../platform/storage/store"

/** Opens one connection and the file store, with no server and no migration. What is left open is rolled back. */
export async function withStorage<Result>(
  settings: Settings,
  work: (client: pg.ClientBase, store: FileStore) => Promise<Result>,
  location: DatabaseLocation = databaseOf(settings),
): Promise<Result> {
  const store = await openFileStore(settings)
  // A lost connection also fails the work, which is where it is reported.
  const connection = await connect(location, () => {})
  try {
    const client = await connection.pool.connect()
    return await work(client, store).finally(() => client.release(true))
  } finally {
    await connection.close()
  }
}

/** An error from the disk, the database or the storage server is shown without a stack trace. */
export function explainFailure(what: string, error: unknown): never {
  if (error instanceof Problem)
    throw new StartupError(`${what}: the file storage failed: ${(error.cause as Error).message}`)
  const fromOutside = error instanceof pg.DatabaseError || (error as NodeJS.ErrnoException).syscall
  throw fromOutside ? new StartupError(`${what}: ${(error as Error).message}`) : error
}
