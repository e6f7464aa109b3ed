import { resolve } from "node:path"
import { MB } from "@field-agency/core"
import pg from "pg"
import * as z from "zod"

import { withExplicitSslMode } from "./database/tls"
import { LOG_LEVELS } from "./system/logging"
import { isLoopback } from "./system/network"
import { StartupError } from "./system/startup-error"

const PORT = "must be a port number from 0 to 65535"
const MEGABYTES = "must be a whole number of megabytes, such as 20000"
const PROXIES = "must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8"

// A range of /0 would let every caller choose their own address.
const ProxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((range) => !range.endsWith("/0"))

function driverCanRead(connectionString: string): boolean {
  try {
    return !!new pg.Client({ connectionString })
  } catch {
    return false
  }
}

/** Every setting. `--help` lists these, each with its description. */
export const Environment = z.object({
  PORT: z.coerce
    .number(PORT)
    .int(PORT)
    .min(0, PORT)
    .max(65535, PORT)
    .default(3000)
    .describe("The port to listen on"),
  HOST: z.string().default("127.0.0.1").describe("The address to listen on"),
  DATA_DIR: z
    .string()
    .default("./data")
    .describe("The folder for files, the embedded database and unsent mail"),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, "must be error, warn, info or debug")
    .default("info")
    .describe("error, warn, info, or debug for every request"),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      error: "must be an address such as https://agency.example.com",
      abort: true,
    })
    .refine((url) => new URL(url).pathname === "/", "must have no path")
    .transform((url) => new URL(url).origin)
    .optional()
    .describe("The address that people use. Links in e-mail point to it"),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
    .overwrite(withExplicitSslMode)
    .refine(
      driverCanRead,
      "cannot be read. Check its host, port and certificate files, and percent-encode its password",
    )
    .optional()
    .describe("A PostgreSQL server, in place of the embedded database"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" })
    .optional()
    .describe("A mail server. Without one, each e-mail is a file in DATA_DIR"),
  MAIL_FROM: z.email("must be an e-mail address").optional().describe("The sender's address"),
  S3_ENDPOINT: z
    .url({
      protocol: /^https?$/,
      error: "must be an address such as https://s3.example.com",
      abort: true,
    })
    .refine((url) => !new URL(url).username, "must not hold the keys")
    .optional()
    .describe("An S3-compatible server, to keep files in place of DATA_DIR"),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "must be a bucket's name, with no slash")
    .optional()
    .describe("Its bucket"),
  S3_ACCESS_KEY_ID: z.string().optional().describe("Its key"),
  S3_SECRET_ACCESS_KEY: z.string().optional().describe("That key's secret"),
  S3_REGION: z
    .string()
    .regex(/^[a-z\d-]+$/i, "must be a region such as eu-west-1")
    .optional()
    .describe("The bucket's region, if it is not us-east-1"),
  REGISTRATION: z
    .enum(["open", "closed"], "must be open or closed")
    .optional()
    .describe("open or closed. Unset, a server that others can reach takes only its first agency"),
  NEW_AGENCY_LIMITS: z
    .enum(["on", "off"], "must be on or off")
    .default("on")
    .describe("off lifts the limits on the mail and storage of agencies after the first"),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(",").map((one) => one.trim()))
    .refine((list) => list.every((one) => ProxyAddress.safeParse(one).success), PROXIES)
    .optional()
    .describe("The addresses of your proxies, whose X-Forwarded-For then names the caller"),
  AGENCY_STORAGE_MB: z.coerce
    .number(MEGABYTES)
    .int(MEGABYTES)
    .positive(MEGABYTES)
    .optional()
    .describe("The most that one agency's files may take"),
})

export interface Policy {
  /** `first` allows only one agency. `local` is `open`, but `first` for callers behind a proxy. */
  registration: "open" | "closed" | "first" | "local"
  limitsNewAgencies: boolean
  /** With a mail server, an agency mails nobody until a member has confirmed their address. */
  confirmsAddresses: boolean
  agencyStorageBytes?: number
}

export type S3Settings = NonNullable<ReturnType<typeof readS3>>

const S3_REQUIRED = [
  "S3_ENDPOINT",
  "S3_BUCKET",
  "S3_ACCESS_KEY_ID",
  "S3_SECRET_ACCESS_KEY",
] as const

function readS3(data: z.output<typeof Environment>) {
  const missing = S3_REQUIRED.filter((name) => !data[name])
  if (missing.length === S3_REQUIRED.length && !data.S3_REGION) return undefined
  if (missing.length)
    throw new StartupError(`To keep files in S3 storage, also set ${missing.join(", ")}.`)
  return {
    endpoint: data.S3_ENDPOINT!,
    bucket: data.S3_BUCKET!,
    accessKeyId: data.S3_ACCESS_KEY_ID!,
    secretAccessKey: data.S3_SECRET_ACCESS_KEY!,
    region: data.S3_REGION ?? "us-east-1",
  }
}

export type Settings = ReturnType<typeof readSettings>

export function readSettings(environment: NodeJS.ProcessEnv) {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const { data, error } = Environment.safeParse(given)
  if (error)
    throw new StartupError(
      error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join("\n"),
    )
  const local =
    isLoopback(data.HOST) && (!data.PUBLIC_URL || isLoopback(new URL(data.PUBLIC_URL).hostname))
  const policy: Policy = {
    registration: data.REGISTRATION ?? (local ? "local" : "first"),
    limitsNewAgencies: data.NEW_AGENCY_LIMITS === "on",
    confirmsAddresses: !!data.SMTP_URL,
    agencyStorageBytes: data.AGENCY_STORAGE_MB && data.AGENCY_STORAGE_MB * MB,
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    logLevel: data.LOG_LEVEL,
    publicUrl: data.PUBLIC_URL,
    trustedProxies: data.TRUST_PROXY,
    databaseUrl: data.DATABASE_URL,
    s3: readS3(data),
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    policy,
  }
}
