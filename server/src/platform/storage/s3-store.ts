import { once } from "node:events"
import { createReadStream } from "node:fs"
import { rm, stat } from "node:fs/promises"
import { Readable } from "node:stream"
import type { S3Client } from "@aws-sdk/client-s3"
import { Problem } from "@field-agency/core"

import type { S3Settings } from "../settings"
import { StartupError } from "../system/startup-error"
import { withReadTimeout, isThrottled, withRetries } from "./s3-retry"
import type { FileStore } from "./store"

/** Loaded on demand, so that a server with no S3 does not wait for it at each start. */
const loadSdk = () => import("@aws-sdk/client-s3")

const SETTING_AT_FAULT: Record<string, string> = {
  NoSuchBucket: "S3_BUCKET names no bucket there. Create it first",
  InvalidAccessKeyId: "S3_ACCESS_KEY_ID is not known there",
  SignatureDoesNotMatch: "S3_SECRET_ACCESS_KEY is wrong",
  AccessDenied: "S3_ACCESS_KEY_ID may not list S3_BUCKET",
  AuthorizationHeaderMalformed: "S3_REGION is not the bucket's",
  PermanentRedirect: "S3_ENDPOINT is not the one for the bucket's region",
}

export async function connectS3(settings: S3Settings): Promise<S3Client> {
  const { endpoint, region, accessKeyId, secretAccessKey } = settings
  const { S3Client } = await loadSdk()
  // The SDK is pinned to a release for Node 20, and warns at each start that later ones are not.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= "true"
  // A slow download holds its connection, so a cap would let a few of them stall all the rest.
  const agent = { maxSockets: Infinity }
  return new S3Client({
    // With these four given, the SDK never asks a cloud's metadata address for them.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: "standard",
    // What follows is for servers other than Amazon's.
    forcePathStyle: true,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    expectContinueHeader: false,
    maxAttempts: 1,
    // Its messages would be non-JSON lines in the log. Every failure is thrown too.
    logger: { debug() {}, info() {}, warn() {}, error() {} },
    requestHandler: { httpAgent: agent, httpsAgent: agent },
  })
}

function asOutage(cause: unknown): never {
  const detail = isThrottled(cause)
    ? "The server's file storage is busy. Try again shortly."
    : "The server cannot reach its file storage. Try again shortly."
  throw Object.assign(new Problem("unavailable", detail), { cause })
}

async function* chunksOf(path: string, onChunk: () => void): AsyncGenerator<Buffer> {
  for await (const chunk of createReadStream(path)) {
    onChunk()
    yield chunk
  }
}

/** Each file is one object, named by its key. Only an answer of "no such key" means that it is gone. */
export async function openS3Store(
  settings: S3Settings,
  scratchPath: () => string,
): Promise<FileStore> {
  const {
    DeleteObjectCommand,
    GetObjectCommand,
    ListObjectsV2Command,
    NoSuchKey,
    PutObjectCommand,
  } = await loadSdk()
  const client = await connectS3(settings)
  const Bucket = settings.bucket
  await withRetries((options) =>
    client.send(new ListObjectsV2Command({ Bucket, MaxKeys: 1 }), options),
  ).catch((error: NodeJS.ErrnoException) => {
    const { name, message, code } = error
    const reason = isThrottled(error)
      ? "it says that it has too many requests. Try again shortly"
      : (SETTING_AT_FAULT[name] ?? `S3_ENDPOINT does not answer as S3 does: ${message || code}`)
    throw new StartupError(`Cannot use the file storage at ${settings.endpoint}: ${reason}`)
  })

  return {
    scratchPath,
    async put(Key, path) {
      const { size: ContentLength } = await stat(path)
      await withRetries(async (options, onProgress) => {
        const Body = Readable.from(chunksOf(path, onProgress), { objectMode: false })
        // The SDK only pipes the body, so it neither handles its errors nor closes it.
        const unreadable = new Promise<never>((_, reject) => Body.on("error", reject))
        const sent = client.send(
          new PutObjectCommand({ Bucket, Key, Body, ContentLength }),
          options,
        )
        await Promise.race([sent, unreadable]).finally(() => Body.destroy())
      }).catch(asOutage)
      await rm(path)
    },
    read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`
      return withRetries(async (options) => {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key, Range }), options)
        const bytes = withReadTimeout(Body as Readable)
        // Until the first bytes are here, a failure can still be answered as one.
        await once(bytes, "readable")
        return bytes
      }).catch((error) => (error instanceof NoSuchKey ? undefined : asOutage(error)))
    },
    async remove(Key) {
      await withRetries((options) =>
        client.send(new DeleteObjectCommand({ Bucket, Key }), options),
      ).catch(asOutage)
    },
  }
}
