import { randomBytes, randomInt, randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"
import { vi } from "vitest"

import { pdfBytes } from "../support/samples"
import { digest, download } from "./ledger"

const CLIENTS = 8

export async function uploadInto(ledger, manager, size = randomInt(1000, 200_000)) {
  const bytes = Buffer.concat([pdfBytes(), randomBytes(size), Buffer.from("%%EOF")])
  const file = new File([bytes], "scan.pdf")
  const { fileKey } = await manager.files.upload({ file, purpose: "document" })
  ledger.files.push({ key: fileKey, digest: digest(bytes) })
  return fileKey
}

/** Adds an agent and renames them. Every fourth is also invited and given a document. */
async function onboard(ledger, manager, call, full) {
  const email = `${randomUUID()}@example.com`
  const { id } = await call(() =>
    manager.agents.create({ name: "Added", email, phone: "+254712000001", invite: full }),
  )
  const entry = { id, email, invited: full, names: ["Added", "Renamed"] }
  ledger.agents.push(entry)
  await call(() => manager.agents.update({ id, name: "Renamed" }))
  entry.names = ["Renamed"]
  if (!full) return
  const fileKey = await call(() => uploadInto(ledger, manager))
  await call(() => manager.documents.create({ id, kind: "national_id", fileKey }))
  entry.fileKey = fileKey
}

/**
 * Writes and reads from several clients until stopped, or until the server is gone. `refusals` counts
 * answers by status and words, and `slowestMs` is the longest that any request took.
 */
export function startLoad(ledger, manager) {
  const load = { refusals: {}, slowestMs: 0, stop, acknowledged }
  let stopped = false
  let turn = 0

  async function timed(request) {
    const startedAt = performance.now()
    return request().finally(() => {
      load.slowestMs = Math.max(load.slowestMs, Math.round(performance.now() - startedAt))
    })
  }
  const write = (request) => timed(request).then((answer) => (ledger.writes++, answer))

  async function client() {
    while (!stopped) {
      try {
        const file = ledger.files.at(-1)
        if (++turn % 5 === 0 && file) await timed(() => download(manager, file.key))
        else await onboard(ledger, manager, write, turn % 4 === 0)
      } catch ({ status, detail }) {
        const answer = status ? `${status} ${detail}` : "no answer"
        load.refusals[answer] = (load.refusals[answer] ?? 0) + 1
        if (!status) return
        await sleep(50)
      }
    }
  }
  const clients = Promise.all(Array.from({ length: CLIENTS }, client))

  /** Requests in flight are left to their fate, and it resolves when they have met it. */
  function stop() {
    stopped = true
    return clients
  }

  /** Resolves once more records, and a file, have been saved. */
  function acknowledged(writes = 20) {
    const [wanted, files] = [ledger.writes + writes, ledger.files.length]
    const enough = () => ledger.writes >= wanted && ledger.files.length > files
    return vi.waitUntil(enough, { timeout: 60_000, interval: 5 })
  }
  return load
}
