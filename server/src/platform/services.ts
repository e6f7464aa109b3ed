import type { FastifyRequest } from "fastify"

import type { TokenLookup } from "./callers"
import type { Database } from "./database/database"
import type { PictureQueue } from "./system/picture-queue"
import type { FileStore } from "./storage/store"
import type { UrlSigner } from "./storage/url-signer"
import type { LiveHub } from "./live/hub"
import type { Mailer } from "./mailer"
import type { Policy } from "./settings"
import type { RateLimits } from "./database/rate-limits"
import type { RunWorker } from "./system/run-worker"
import type { Clock } from "./system/time"

/** The areas' dependencies. They are injected, so that tests can replace the mailer and the clock. */
export interface Services {
  database: Database
  lookUpTokens: TokenLookup
  files: FileStore
  urlSigner: UrlSigner
  mailer: Mailer
  mailFrom: string | undefined
  live: LiveHub
  clock: Clock
  policy: Policy
  rateLimits: RateLimits
  pictureQueue: PictureQueue
  runWorker: RunWorker
  /** The origin that links in e-mail point to. It never comes from a request. */
  publicUrl(): string
  /** The origin for a URL that goes straight back to the caller, such as a file's. */
  originFor(request: FastifyRequest): string
  /** Asks a background job to run now, since there is work for it. */
  wake(job: "notices" | "agentNotices" | "mailFiles" | "sweep" | "filePages"): void
  logError(error: unknown): void
}
