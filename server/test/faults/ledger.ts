import { createHash } from "node:crypto"
import pMap from "p-map"

export const digest = (bytes) => createHash("sha256").update(bytes).digest("hex")

export async function download(manager, key) {
  const response = await fetch((await manager.files.get({ key })).url)
  if (!response.ok) throw Object.assign(new Error("Refused"), await response.json())
  const bytes = await response.arrayBuffer().catch(() => {
    throw Object.assign(new Error("Cut"), { status: 200, detail: "cut short" })
  })
  return Buffer.from(bytes)
}

/** All that a server has acknowledged, kept outside it. */
export class Ledger {
  /** `{ id, email, invited, names, fileKey }`. Two names mean a rename whose answer never came. */
  agents = []
  /** `{ key, digest }` */
  files = []
  writes = 0

  /** A point from which `losses` can look, to spare reading everything after each kill. */
  mark = () => ({ agents: this.agents.length, files: this.files.length })

  /** Each acknowledged thing that the server does not give back, in words. */
  async losses(manager, from = { agents: 0, files: 0 }) {
    const lossOfAgent = async ({ id, names, fileKey }) => {
      const { name, documents } = await manager.agents.get({ id })
      if (!names.includes(name)) return "has an older name"
      if (fileKey && !documents.some((one) => one.fileKey === fileKey)) return "lost a document"
    }
    const lossOfFile = async (file) =>
      digest(await download(manager, file.key)) !== file.digest && "has other bytes"

    const look = async (kind, entries, lossOf) => {
      const one = async (entry) => {
        const loss = await lossOf(entry).catch(
          (error) => `is unreadable (${error.status ?? error})`,
        )
        return loss ? [`${kind} ${entry.id ?? entry.key} ${loss}`] : []
      }
      return (await pMap(entries, one, { concurrency: 8 })).flat()
    }
    return [
      ...(await look("agent", this.agents.slice(from.agents), lossOfAgent)),
      ...(await look("file", this.files.slice(from.files), lossOfFile)),
    ]
  }

  get figures() {
    return { acknowledgedWrites: this.writes, ofWhichFiles: this.files.length }
  }
}
