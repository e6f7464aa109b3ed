import { randomUUID } from "node:crypto"
import { mkdir, rm, writeFile } from "node:fs/promises"
import { join } from "node:path"
import nodemailer from "nodemailer"

import { moveDurably } from "../system/durable"

/** Plain text only, so that nothing a user typed can become markup. */
interface Mail {
  from: { name: string; address: string }
  to: { name: string; address: string }
  subject: string
  text: string
}

export interface Mailer {
  kind: "smtp" | "folder"
  send(mail: Mail): Promise<void>
  close(): void
}

export const MAIL_CONNECTIONS = 5

export function smtpMailer(url: string): Mailer {
  const transport = nodemailer.createTransport({
    url,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  })
  return {
    kind: "smtp",
    send: async (mail) => void (await transport.sendMail(mail)),
    close: () => transport.close(),
  }
}

/** For a server with no mail server set: each message becomes a `.eml` file, named by its time. */
export function folderMailer(folder: string): Mailer {
  const transport = nodemailer.createTransport({
    streamTransport: true,
    buffer: true,
    newline: "windows",
  })
  return {
    kind: "folder",
    async send(mail) {
      const recipient = mail.to.address.replace(/[^\w@.+-]/g, "_").slice(0, 100)
      const name = `${new Date().toISOString().replace(/:/g, "-")}-${recipient}-${randomUUID().slice(0, 8)}`
      const { message } = await transport.sendMail({ ...mail, textEncoding: "quoted-printable" })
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
