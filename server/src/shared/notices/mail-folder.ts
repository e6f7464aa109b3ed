// With no mail server set, each message is a file: TIME-RECIPIENT-RANDOM.OWNER.eml, where OWNER is
// an agent's id or "account".
import { randomUUID } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { PERIODS } from "@field-agency/core"
import nodemailer from "nodemailer"

import { anyId, db } from "#database"
import { afterDays, hashOf, type Services, type Settings } from "#platform"
import type { Mailer } from "../../platform/mailer"
import { moveDurably } from "../../platform/system/durable"

/** A half-written file starts with a dot and lacks `.eml`. Releases up to 0.2.0 wrote no owner. */
const FILE_NAME =
  /^\.?(?<time>\d{4}-[\dT.-]+Z)-(?<recipient>.+?)-[\da-f]{8}(\.(?<owner>account|[\da-f-]{36}))?(\.eml)?$/

const PLAIN_TEXT = "Content-Type: text/plain; charset=utf-8\r\nContent-Transfer-Encoding: 8bit"

interface MailFile {
  name: string
  time: string
  recipient: string
  owner?: string
}

export const mailFolder = ({ dataDir }: Settings): string => join(dataDir, "mail")

const timeInName = (at: Date): string => at.toISOString().replace(/:/g, "-")

export function folderMailer(folder: string): Mailer {
  const transport = nodemailer.createTransport({
    streamTransport: true,
    buffer: true,
    newline: "windows",
  })
  return {
    kind: "folder",
    async send(mail, agentId) {
      const recipient = mail.to.address.replace(/[^\w@.+-]/g, "_").slice(0, 100)
      const name = `${timeInName(new Date())}-${recipient}-${randomUUID().slice(0, 8)}.${agentId ?? "account"}`
      // People copy links out of these files, and nodemailer's encodings would break a long one.
      const head = (await transport.sendMail({ ...mail, text: "" })).message
      const body = mail.text.replace(/\r?\n/g, "\r\n")
      const message = String(head).replace(/^Content-Type: text\/plain(?=\r$)/m, PLAIN_TEXT) + body
      await mkdir(folder, { recursive: true, mode: 0o700 })
      const partial = join(folder, `.${name}`)
      try {
        await writeFile(partial, message, { mode: 0o600 })
        await moveDurably(partial, join(folder, `${name}.eml`))
      } catch (error) {
        await rm(partial, { force: true })
        throw error
      }
    },
    close() {},
  }
}

/**
 * Whose a file of an earlier release is, by the link in it, or by its address if it has no link.
 * There is no owner once the agent, or their link, has gone.
 */
async function findOwner(
  { database }: Services,
  path: string,
  recipient: string,
): Promise<string | undefined> {
  const text = (await readFile(path, "latin1")).replaceAll("=\r\n", "").replaceAll("=3D", "=")
  const [, page, code] = [...text.matchAll(/\/(agent|app\/link)\?code=(\w+)/g)].at(-1) ?? []
  if (page === "app/link") return "account"
  if (code) {
    const links = db.selectFrom("private.agent_links").select("agentId")
    return (await database.lookUp(links.where("hash", "=", hashOf(code))))[0]?.agentId
  }
  const agents = db.selectFrom("agents").select("id").where("email", "=", recipient)
  const revokedFirst = agents.orderBy((eb) => eb("inviteState", "<>", "revoked"))
  return (await database.lookUp(revokedFirst.limit(1)))[0]?.id
}

/** Removes the files of deleted agents, and those whose links have expired. Other files are left alone. */
export async function sweepMailFolder(
  services: Services,
  folder: string,
  stopping: AbortSignal,
): Promise<void> {
  if (!existsSync(folder)) return
  const files = (await readdir(folder)).flatMap((name) => {
    const parts = FILE_NAME.exec(name)?.groups
    return parts ? ({ name, ...parts } as MailFile) : []
  })
  const agentIds = new Set(
    files.flatMap(({ owner }) => (owner && owner !== "account" ? owner : [])),
  )
  const agents = db
    .selectFrom("agents")
    .select("id")
    .where("id", "=", anyId([...agentIds]))
  const existing = new Set(await services.database.asOwner((tx) => tx.ids(agents))).add("account")
  const oldest = timeInName(afterDays(services.clock(), -PERIODS.invitationDays))

  for (const { name, time, recipient, owner } of files) {
    if (stopping.aborted) return
    const path = join(folder, name)
    if (time < oldest || (owner && !existing.has(owner))) await rm(path, { force: true })
    else if (!owner) {
      const found = await findOwner(services, path, recipient)
      if (found) await rename(path, path.replace(/(\.eml)?$/, `.${found}$1`))
      else await rm(path, { force: true })
    }
  }
}
