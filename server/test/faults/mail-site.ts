import { rm } from "node:fs/promises"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"
import { afterAll, beforeAll, beforeEach } from "vitest"

import { startServer } from "../../src/app/server"
import { readSettings } from "../../src/platform/settings"
import { startMailServer } from "../support/mail-server"
import { preparedDatabase } from "../support/prepared"
import { scratchFolder } from "../support/process"
import { scratchBucket } from "../support/storage"
import { clientOf, newAgency } from "../support/story"
import { QUICK } from "./sizes"

/** Servers on one PostgreSQL that log in to one mail server. Each test starts with mail flowing. */
export function useMailSite(count = 1) {
  const folder = scratchFolder()
  let database
  let bucket
  let skippedMs = 0

  const site = {
    smtp: undefined,
    servers: [],
    url: "",
    mailFolder: join(folder, "0/mail"),
    now: () => Date.now() + skippedMs,
    skip: (seconds) => void (skippedMs += seconds * 1000),
    deliver: () => Promise.all(site.servers.map(({ jobs }) => jobs.notices.runNow())),
    query: (statement) => site.servers[0].services.database.asOwner((tx) => tx.rows(statement)),
    subjectsTo: ({ email }) => site.smtp.allTo(email).map(({ mail }) => mail.subject),
    /** A client for the same caller after a restart. */
    again: ({ token }) => clientOf(site.url, token),

    async stop() {
      while (site.servers.length) await site.servers.pop().close()
    },

    async restart(settings = {}) {
      await site.stop()
      while (site.servers.length < count) {
        const environment = {
          PORT: "0",
          DATA_DIR: join(folder, String(site.servers.length)),
          DATABASE_URL: database.url,
          SMTP_URL: site.smtp.url.replace("//", "//agency:secret@"),
          ...bucket,
          ...settings,
        }
        const server = await startServer(readSettings(environment), {
          clock: () => new Date(site.now()),
        })
        // Every refusal is logged as an error, and these tests cause hundreds.
        server.app.log.level = "fatal"
        site.servers.push(server)
      }
      site.url = site.servers[0].url
    },

    async newAgency() {
      const manager = await newAgency(site.url)
      await site.smtp.confirm(manager)
      return manager
    },

    /** How many seconds pass until `done`. At full size they are real, and the servers' own timers run. */
    async secondsUntil(done) {
      const startedAt = site.now()
      while (!(await done())) {
        if (site.now() - startedAt > 600_000) throw new Error(`Still not so: ${done}`)
        if (QUICK) {
          site.skip(5)
          await site.deliver()
        } else await sleep(250)
      }
      return Math.round((site.now() - startedAt) / 1000)
    },

    wait(seconds) {
      const end = site.now() + seconds * 1000
      return site.secondsUntil(() => site.now() >= end)
    },

    allArrive: (people) =>
      site.secondsUntil(() => people.every(({ email }) => site.smtp.allTo(email).length)),
  }

  beforeAll(async () => {
    site.smtp = await startMailServer()
    database = await preparedDatabase(join(folder, "0"))
    bucket = count > 1 ? await scratchBucket() : {}
    await site.restart()
  })
  beforeEach(async () => {
    site.smtp.refuse = undefined
    await site.secondsUntil(async () => !(await clientOf(site.url).server.health()).mailPaused)
  })
  afterAll(async () => {
    await site.stop()
    await site.smtp.close()
    await database.drop()
    await rm(folder, { recursive: true })
  })
  return site
}
