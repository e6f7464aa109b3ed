import { rm } from "node:fs/promises"
import { afterAll, beforeAll, beforeEach } from "vitest"

import { startServer } from "../../src/app/server"
import { readSettings } from "../../src/platform/settings"
import { preparedDatabase } from "./prepared"
import { scratchFolder } from "./process"
import { clientOf, listen } from "./story"

/** The real server on loopback for one test file, with a clock to move and a mailer that records. */
export function useServer(settings = {}, services = {}) {
  const mails = []
  let fixedAt
  let database

  const world = {
    url: "",
    dataDir: scratchFolder(),
    server: undefined,
    anyone: undefined,
    /** Set it to an error to make the mail server refuse. */
    mailFault: undefined,
    setTime: (at) => void (fixedAt = new Date(at)),
    advance: ({ days = 0, minutes = 0 }) =>
      world.setTime(+(fixedAt ?? new Date()) + (days * 1440 + minutes) * 60_000),

    /** Delivers what is due, then gives all mail to an address, oldest first. */
    async mailTo(address) {
      await world.server.jobs.notices.runNow()
      // The queue that ends a pause wakes the other, and does not wait for it.
      await world.server.jobs.notices.runNow()
      return mails
        .filter(({ to }) => to.address === address)
        .map((mail) => ({ ...mail, code: mail.text.match(/\?code=(\w+)/)?.[1] }))
    },

    listen: (client) => listen(world.url, client),
  }

  beforeAll(async () => {
    database = await preparedDatabase(world.dataDir)
    world.server = await startServer(
      readSettings({ PORT: "0", LOG_LEVEL: "warn", DATA_DIR: world.dataDir, ...settings }),
      {
        database: database.url ? { url: database.url } : undefined,
        clock: () => fixedAt ?? new Date(),
        mailer: {
          kind: "smtp",
          close() {},
          async send(mail) {
            if (world.mailFault) throw world.mailFault
            mails.push(mail)
          },
        },
        ...services,
      },
    )
    world.url = world.server.url
    world.anyone = clientOf(world.url)
  })

  beforeEach(() => {
    fixedAt = world.mailFault = undefined
  })

  afterAll(async () => {
    await world.server?.close()
    await database?.drop()
    await rm(world.dataDir, { recursive: true })
  })

  return world
}
