import { resolve } from "node:path"
import { MB } from "@field-agency/core"
import * as z from "zod"

import { LOG_LEVELS, type LogLevel } from "./http/logging"
import { StartupError } from "./system/startup-error"

const PORT = "must be a port number from 0 to 65535"
const MEGABYTES = "must be a whole number of megabytes, such as 20000"

export const Environment = z.object({
  PORT: z.coerce.number(PORT).int(PORT).min(0, PORT).max(65535, PORT).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("./data"),
  LOG_LEVEL: z.enum(LOG_LEVELS, "must be error, warn, info or debug").default("info"),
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
  REGISTRATION: z.enum(["open", "closed"], "must be open or closed").default("open"),
  AGENCY_STORAGE_MB: z.coerce.number(MEGABYTES).int(MEGABYTES).positive(MEGABYTES).optional(),
})

/** What the operator lets people do. */
export interface Policy {
  registration: "open" | "closed"
  /** With a mail server, an agency mails nobody until a member has confirmed their address. */
  confirmsAddresses: boolean
  agencyStorageBytes?: number
}

export interface Settings {
  port: number
  host: string
  dataDir: string
  logLevel: LogLevel
  publicUrl?: string
  databaseUrl?: string
  smtpUrl?: string
  mailFrom?: string
  policy: Policy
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
    logLevel: data.LOG_LEVEL,
    publicUrl: data.PUBLIC_URL,
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    policy: {
      registration: data.REGISTRATION,
      confirmsAddresses: !!data.SMTP_URL,
      agencyStorageBytes: data.AGENCY_STORAGE_MB && data.AGENCY_STORAGE_MB * MB,
    },
  }
}
