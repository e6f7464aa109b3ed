import pg from "pg"

import { StartupError } from "../../system/startup-error"
import { startEmbedded, type Embedded } from "./connect"
import { ensureEmbeddedFolder } from "./create"
import { findDamage } from "./damage"
import { explainFullDisk } from "./disk-space"
import { markSound, markSuspect, mayBeCopy } from "./identity"

async function refuseIfDamaged(folder: string): Promise<void> {
  const refuse = (cause: string): never => {
    throw new StartupError(
      `The database in ${folder} is damaged (${cause}). It seems to have been copied while its server was running. Copy it again with that server stopped, or use field-agency backup there and restore into an empty DATA_DIR.`,
    )
  }
  console.log(`Checking ${folder}, which may be a copy, for damage.`)
  await markSuspect(folder)
  const embedded = await startEmbedded(folder, { checking: true }).catch(() =>
    refuse("it cannot be recovered from its log"),
  )
  const client = new pg.Client({ stream: embedded.openSocket, user: "postgres", ssl: false })
  await client.connect()
  const damage = await findDamage(client)
  await client.end()
  if (!damage) return embedded.close()
  await embedded.abandon()
  refuse(damage)
}

/** Starts the database in a folder, creating it or checking it for damage first if needed. */
export async function openEmbeddedFolder(folder: string): Promise<Embedded> {
  try {
    await ensureEmbeddedFolder(folder)
    if (await mayBeCopy(folder)) await refuseIfDamaged(folder)
    await markSound(folder)
    return await startEmbedded(folder)
  } catch (error) {
    return explainFullDisk(folder, error)
  }
}
