import { createHash, randomUUID } from "node:crypto"
import { rm, writeFile } from "node:fs/promises"
import { PERIODS, pictureKeysIn, Problem, type UploadedFile } from "@field-agency/core"
import pMap from "p-map"

import { insertMany } from "#database"
import {
  afterDays,
  refreshCaller,
  withAgency,
  type AgencyCaller,
  type AgencyInfo,
  type Services,
} from "#platform"
import { sizePicture, type SizedPicture, type Webp } from "./picture-sizes"
import { checkStorageQuota } from "./quota"

const MIME_TYPE = "image/webp"
/** Few enough that others' photos take turns with a long import. */
const SIZED_AT_ONCE = 2
const WRITTEN_AT_ONCE = 4

/** Whose pictures they are. A background job has no caller. */
type Uploader = AgencyCaller | { agency: AgencyInfo; actor: { id: string } }

type NewPicture = SizedPicture & { key: string }

async function put({ files }: Services, key: string, { bytes }: Webp): Promise<void> {
  const path = files.scratchPath()
  try {
    await writeFile(path, bytes, { mode: 0o600 })
    await files.put(key, path)
  } finally {
    await rm(path, { force: true })
  }
}

async function save(
  services: Services,
  uploader: Uploader,
  pictures: NewPicture[],
  name = "picture.webp",
): Promise<void> {
  // The upload and its reading may have taken minutes, in which the caller's access can end.
  if ("tokenHash" in uploader) await refreshCaller(services, uploader)
  const { agency, actor } = uploader
  const copies = pictures.flatMap(({ key, full, light }) => [
    { id: key, sourceKey: null, webp: full },
    ...(light ? [{ id: randomUUID(), sourceKey: key, webp: light }] : []),
  ])
  if (copies.length === 0) return
  // The rows come first, so that the sweep finds the bytes wherever a crash falls.
  await withAgency(services, agency, "write", async (ctx) => {
    const rows = copies.map(({ webp: { bytes, ...size }, ...keys }) => ({
      ...keys,
      ...size,
      name,
      mimeType: MIME_TYPE,
      sizeBytes: bytes.length,
      purpose: "picture" as const,
      uploadedBy: actor.id,
      discardAt: afterDays(ctx.now, PERIODS.draftPictureDays),
    }))
    const total = rows.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0)
    await checkStorageQuota(ctx, services.policy, total)
    await ctx.run(insertMany("files", rows))
  })
  await pMap(copies, ({ id, webp }) => put(services, id, webp), { concurrency: WRITTEN_AT_ONCE })
}

/**
 * Stores pictures for lessons, sized for a phone, and gives their keys in order: none for one that
 * cannot be read, and the same for the same bytes. Call it outside a transaction.
 */
export async function storePictures(
  services: Services,
  uploader: Uploader,
  images: Uint8Array[],
): Promise<(string | undefined)[]> {
  const hashes = images.map((bytes) => createHash("sha256").update(bytes).digest("hex"))
  const distinct = new Map(hashes.map((hash, at) => [hash, images[at]!]))
  const pictures = new Map<string, NewPicture>()
  await pMap(
    distinct,
    async ([hash, bytes]) => {
      const sized = await sizePicture(services.pictureQueue, bytes)
      if (sized) pictures.set(hash, { ...sized, key: randomUUID() })
    },
    { concurrency: SIZED_AT_ONCE },
  )
  await save(services, uploader, [...pictures.values()])
  return hashes.map((hash) => pictures.get(hash)?.key)
}

/** Stores those of a file's pictures that its text shows. Gives the new key for each of their keys. */
export async function storeShownPictures(
  services: Services,
  uploader: Uploader,
  pictures: { key: string; bytes: Uint8Array }[],
  text: string,
): Promise<Map<string, string | undefined>> {
  const inText = new Set(pictureKeysIn(text))
  const shown = pictures.filter(({ key }) => inText.has(key))
  const images = shown.map(({ bytes }) => bytes)
  const keys = await storePictures(services, uploader, images)
  return new Map(shown.map(({ key }, at) => [key, keys[at]]))
}

/** Stores a picture that a manager uploads. */
export async function storePicture(
  services: Services,
  uploader: Uploader,
  bytes: Uint8Array,
  name: string,
): Promise<UploadedFile> {
  const sized = await sizePicture(services.pictureQueue, bytes)
  if (!sized) throw new Problem("unsupported_type", "That picture is damaged. Choose another.")
  const key = randomUUID()
  await save(services, uploader, [{ ...sized, key }], name)
  return { fileKey: key, name, mimeType: MIME_TYPE, sizeBytes: sized.full.bytes.length }
}
