import nodemailer from "nodemailer"

/** Plain text only, so that nothing a user typed can become markup. */
interface Mail {
  from: { name: string; address: string }
  to: { name: string; address: string }
  replyTo?: { name: string; address: string }
  subject: string
  text: string
}

export interface Mailer {
  kind: "smtp" | "folder"
  /** `agentId` is the recipient's, unless the mail is to an account. */
  send(mail: Mail, agentId: string | null): Promise<void>
  /** Connects and logs in, and throws as `send` would. */
  verify?(): Promise<unknown>
  close(): void
}

export const MAIL_CONNECTIONS = 5

const THIS_COMPUTER = ["localhost", "127.0.0.1", "[::1]"]

export function smtpMailer(url: string): Mailer {
  const { password, hostname } = new URL(url)
  const transport = nodemailer.createTransport({
    url,
    // Otherwise anyone on the way could strike STARTTLS from the greeting and read the password.
    ...(password && !THIS_COMPUTER.includes(hostname.toLowerCase()) && { requireTLS: true }),
    pool: true,
    // Trying again is the delivery job's work, which waits between tries.
    maxRequeues: 1,
    maxConnections: MAIL_CONNECTIONS,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  })
  return {
    kind: "smtp",
    send: async (mail) => void (await transport.sendMail(mail)),
    verify: () => transport.verify(),
    close: () => transport.close(),
  }
}
