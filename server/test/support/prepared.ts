// Making and migrating a database takes most of a first start, so the built server does it once
// and tests start from copies. A test that is about a first start takes `scratchFolder` instead.
import { cpSync, existsSync } from "node:fs"
import { mkdir, mkdtemp, rename, rm } from "node:fs/promises"
import { join } from "node:path"

import { fingerprint } from "../../../scripts/prepare.js"
import { ROOT } from "../../../scripts/run.js"
import { POSTGRES_URL, scratchDatabase } from "./database"
import { scratchFolder, spawnServer } from "./process"

const CACHE = join(ROOT, ".cache/databases")

const cachedFolder = () =>
  join(CACHE, fingerprint(["server/migrations", "server/dist/workers/database.js"]))

/** It must stop cleanly, or every copy would be searched for damage when it is opened. */
async function startOnce(settings) {
  const server = await spawnServer(settings)
  const [code] = await server.stop()
  if (code !== 0) throw new Error(`The database could not be prepared: ${server.output()}`)
}

async function prepareEmbedded() {
  const cached = cachedFolder()
  if (existsSync(cached)) return
  await mkdir(CACHE, { recursive: true })
  const dataDir = await mkdtemp(join(CACHE, "new-"))
  await startOnce({ DATA_DIR: dataDir })
  // Without this marker, a copy is not known for one.
  await rm(join(dataDir, "database/identity"))
  await rename(join(dataDir, "database"), cached).catch((error) => {
    // A suite that runs beside this one may have finished first.
    if (!existsSync(cached)) throw error
  })
  await rm(dataDir, { recursive: true })
}

async function prepareTemplate() {
  const [dataDir, template] = [scratchFolder(), await scratchDatabase()]
  await startOnce({ DATA_DIR: dataDir, DATABASE_URL: template.url })
  await rm(dataDir, { recursive: true })
  process.env.TEST_DATABASE_TEMPLATE = template.name
  return template.drop
}

/** Returns how to drop what it made on the PostgreSQL server, if the tests run on one. */
export async function prepareDatabases() {
  await prepareEmbedded()
  return POSTGRES_URL ? prepareTemplate() : undefined
}

/** Puts a migrated embedded database, with no records, in a data folder. */
export function preparedFolder(dataDir = scratchFolder()) {
  cpSync(cachedFolder(), join(dataDir, "database"), { recursive: true })
  return dataDir
}

/** A migrated database with no records: on the PostgreSQL server if there is one, else in `dataDir`. */
export function preparedDatabase(dataDir) {
  if (!POSTGRES_URL) preparedFolder(dataDir)
  return scratchDatabase(process.env.TEST_DATABASE_TEMPLATE)
}
