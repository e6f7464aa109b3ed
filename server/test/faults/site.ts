import { existsSync } from "node:fs"
import { rm } from "node:fs/promises"
import { join } from "node:path"
import { afterAll, beforeAll, expect, vi } from "vitest"

import { startMailServer } from "../support/mail-server"
import { preparedFolder } from "../support/prepared"
import { scratchFolder, spawnServer } from "../support/process"
import { clientOf, newAgency } from "../support/story"
import { Ledger } from "./ledger"
import { startLoad } from "./load"

/**
 * One installation for a file's scenarios: a server process, a mail server, an agency and its ledger.
 * `prepare` may give more settings, and is handed the site. If it makes the data folder,
 * the server makes its own database there.
 */
export function useSite(prepare = undefined) {
  const folder = scratchFolder()
  const site = {
    folder,
    ledger: new Ledger(),
    settings: { DATA_DIR: join(folder, "data") },

    async start() {
      site.server = await spawnServer(site.settings)
      if (!site.manager) {
        site.manager = await newAgency(site.server.url)
        await site.smtp.confirm(site.manager)
      }
      site.manager = clientOf(site.server.url, site.manager.token)
    },
    kill: () => site.server.stop("SIGKILL"),
    load: () => startLoad(site.ledger, site.manager),

    async write(writes = undefined) {
      const load = site.load()
      await load.acknowledged(writes).finally(load.stop)
      expect(load.refusals).toEqual({})
    },

    async expectNothingLost(from = undefined) {
      expect(await site.ledger.losses(site.manager, from)).toEqual([])
    },

    /** Waits for every acknowledged invitation, and says how many came more than once. */
    async allMailArrives() {
      const invited = site.ledger.agents.filter((one) => one.invited)
      const arrived = () => {
        const addresses = new Set(site.smtp.received.map(({ to }) => to[0]))
        return invited.every(({ email }) => addresses.has(email))
      }
      await vi.waitUntil(arrived, { timeout: 300_000, interval: 200 })
      const repeated = invited.filter(({ email }) => site.smtp.allTo(email).length > 1)
      return { invitations: invited.length, repeated: repeated.length }
    },
  }

  beforeAll(async () => {
    site.smtp = await startMailServer()
    site.settings.SMTP_URL = site.smtp.url
    Object.assign(site.settings, await prepare?.(site))
    const { DATA_DIR, DATABASE_URL } = site.settings
    if (!DATABASE_URL && !existsSync(DATA_DIR)) preparedFolder(DATA_DIR)
    await site.start()
  })
  afterAll(async () => {
    await site.server?.stop("SIGKILL")
    await site.cleanUp?.()
    await Promise.all([site.smtp.close(), rm(folder, { recursive: true })])
  })
  return site
}
