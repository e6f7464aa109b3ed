import { resolve } from "node:path"
import * as z from "zod"

import { StartupError } from "./system/startup-error"

const PORT = "must be a port number from 0 to 65535"

const Environment = z.object({
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be an address such as https://agency.example.com",
      abort: true,
    })
    .refine((url) => new URL(url).pathname === "/", "must have no path")
    .transform((url) => new URL(url).origin)
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })
    .optional(),
  MAIL_FROM: z.email("must be an e-mail address").optional(),
})

export interface Settings {
  port: number
  host: string
  dataDir: string
  publicUrl?: string
  databaseUrl?: string
  smtpUrl?: string
  mailFrom?: string
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const { data, error } = Environment.safeParse(given)
  if (error)
    throw new StartupError(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"),
    )
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    publicUrl: data.PUBLIC_URL,
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
  }
}
