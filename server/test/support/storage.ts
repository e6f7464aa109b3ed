import { randomUUID } from "node:crypto"
import { vi } from "vitest"

import { connectS3 } from "../../src/platform/storage/s3-store"
import { readSettings } from "../../src/platform/settings"

/** An S3 server's address, with its keys as the user and password. */
const S3_URL = process.env.TEST_S3_URL

/** The settings for a new, empty bucket on the S3 server, or none where the tests have no such server. */
export async function scratchBucket() {
  if (!S3_URL) return {}
  const { origin, username, password } = new URL(S3_URL)
  const settings = {
    S3_ENDPOINT: origin,
    S3_BUCKET: `test-${randomUUID()}`,
    S3_ACCESS_KEY_ID: username,
    S3_SECRET_ACCESS_KEY: password,
  }
  const { CreateBucketCommand, DeleteObjectCommand, PutObjectCommand } =
    await import("@aws-sdk/client-s3")
  const client = await connectS3(readSettings(settings).s3)
  const probe = { Bucket: settings.S3_BUCKET, Key: "probe" }
  await client.send(new CreateBucketCommand({ Bucket: probe.Bucket }))
  // SeaweedFS takes no object in its first 15 seconds, except for the very first.
  const write = () =>
    client.send(new PutObjectCommand({ ...probe, Body: "x" }), {
      abortSignal: AbortSignal.timeout(1000),
    })
  await vi.waitFor(() => write().then(write), { timeout: 60_000, interval: 200 })
  await client.send(new DeleteObjectCommand(probe))
  client.destroy()
  return settings
}
