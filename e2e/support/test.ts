import { rm } from "node:fs/promises"
import { test as base, expect } from "@playwright/test"

import { preparedFolder } from "../../server/test/support/prepared"
import { spawnServer, waitForMail } from "../../server/test/support/process"
import { newAgency } from "../../server/test/support/story"

export * from "../../server/test/support/samples"
export * from "../../server/test/support/story"
export { expect }

/** Runs in the page. NetInfo waits for this event, which Chrome fires and its headless shell does not. */
function reportConnectionChanges() {
  const report = () => navigator.connection.dispatchEvent(new Event("change"))
  // `setOffline` tells the page a moment before its requests begin to fail.
  const reportOnceCut = () => navigator.onLine || fetch("/health").then(reportOnceCut, report)
  addEventListener("online", report)
  addEventListener("offline", reportOnceCut)
}

export const test = base.extend({
  /** The built server on the embedded database: one for each worker, with an agency for each test. */
  server: [
    async ({ browserName: _ }, use) => {
      const dataDir = preparedFolder()
      const server = await spawnServer({ DATA_DIR: dataDir })
      await use({
        ...server,
        dataDir,
        mailTo: (address, nth) => waitForMail(dataDir, address, nth),
      })
      await server.stop()
      await rm(dataDir, { recursive: true })
    },
    { scope: "worker", timeout: 120_000 },
  ],

  baseURL: ({ server }, use) => use(server.url),

  /** An API client for the owner of a new agency. `member.email` and PASSWORD sign in as them. */
  manager: async ({ server }, use) => use(await newAgency(server.url)),

  /** Any test fails if a page throws, or asks any host but the server for anything. */
  context: async ({ context, server }, use) => {
    const faults = []
    context.on("weberror", (thrown) => faults.push(thrown.error().stack))
    context.on("request", (request) => {
      const url = request.url()
      if (url.startsWith("http") && !url.startsWith(server.url)) faults.push(`Asked for ${url}`)
    })
    await context.addInitScript(reportConnectionChanges)
    await use(context)
    expect(faults).toEqual([])
  },
})
