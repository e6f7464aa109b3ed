import { randomUUID } from "node:crypto"
import { createWriteStream } from "node:fs"
import { rm, stat, writeFile } from "node:fs/promises"
import { parse } from "node:path"
import { pipeline } from "node:stream/promises"
import type { MultipartFile } from "@fastify/multipart"
import {
  acceptedTypes,
  FILE_TYPES,
  fileNotAccepted,
  fileTooLarge,
  LIMITS,
  MB,
  PERIODS,
  Problem,
  sizeLimitOf,
  type FilePurpose,
  type UploadedFile,
} from "@field-agency/core"
import type { FastifyRequest } from "fastify"

import { db } from "#database"
import { afterDays, withCaller, type AgencyCaller, type Services } from "#platform"
import { checkPdfIsComplete, detectFileType } from "./file-type"
import { renderPhoto } from "./photos"
import { storePicture } from "./pictures"
import { checkStorageQuota } from "./quota"

const NO_FILE = "Send the file as multipart/form-data, in a field named file."

/** The parser's own errors all mean that the upload was cut off or malformed. */
function asUploadProblem(error: unknown): never {
  const ours = error instanceof Problem || (error as NodeJS.ErrnoException).syscall
  throw ours ? error : new Problem("unreadable", "The upload was cut off or malformed. Try again.")
}

function parserOptions(request: FastifyRequest, maxBytes: number) {
  if (!request.isMultipart()) throw new Problem("unsupported_type", NO_FILE)
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1024 }
  return { limits, throwFileSizeLimit: false }
}

/** The request's one file, still to be read. It stops one byte past `maxBytes`. */
export async function filePart(request: FastifyRequest, maxBytes: number): Promise<MultipartFile> {
  const part = await request.file(parserOptions(request, maxBytes)).catch(asUploadProblem)
  if (!part) throw Problem.onField("file", NO_FILE)
  return part
}

async function readWhole({ file }: MultipartFile, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = []
  let size = 0
  try {
    for await (const chunk of file) {
      size += chunk.length
      if (size > maxBytes)
        throw new Problem("too_large", `That file is too large. The limit is ${maxBytes / MB} MB.`)
      chunks.push(chunk)
    }
  } catch (error) {
    asUploadProblem(error)
  }
  return Buffer.concat(chunks)
}

/** A file that is read and not kept, such as a roster, loaded whole into memory. */
export const readSmallFile = async (request: FastifyRequest, maxBytes: number): Promise<Buffer> =>
  readWhole(await filePart(request, maxBytes), maxBytes)

/** The same, with its name and the text fields that come before or after it. */
export async function readSmallForm(request: FastifyRequest, maxBytes: number) {
  let file: { bytes: Buffer; filename: string } | undefined
  const fields = new Map<string, unknown>()
  try {
    for await (const part of request.parts(parserOptions(request, maxBytes))) {
      if (part.type === "field") fields.set(part.fieldname, part.value)
      else file = { bytes: await readWhole(part, maxBytes), filename: part.filename ?? "" }
    }
  } catch (error) {
    asUploadProblem(error)
  }
  if (!file) throw Problem.onField("file", NO_FILE)
  return { ...file, fields: Object.fromEntries(fields) }
}

export interface Incoming {
  file: AsyncIterable<Buffer>
  filename?: string
}

const MAX_NAME_LENGTH = 200

/** The uploader's name for the file, ending as its content says, so that it never opens as something else. */
function nameFor(filename: string, extension: string): string {
  // Browsers and Android escape a quote in a multipart header, and the parser leaves it so.
  const unescaped = filename.replaceAll("%22", '"')
  const clean = unescaped.replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069/\\]/gu, "").trim()
  const { name, ext } = parse(clean)
  const typed = ext.slice(1).toLowerCase().replace("jpeg", "jpg").replace("tiff", "tif")
  const stem =
    [...(typed in FILE_TYPES ? name : clean)].slice(0, MAX_NAME_LENGTH).join("") || "file"
  return stem + (typed === extension ? ext : `.${extension}`)
}

/** Streams to disk, and stops as soon as the file is past the limit for what it is. */
async function save({ file, filename = "" }: Incoming, path: string): Promise<void> {
  async function* limited(): AsyncGenerator<Buffer> {
    let size = 0
    let limit: number = LIMITS.documentBytes
    for await (const chunk of file) {
      size += chunk.length
      if (size > limit) limit = sizeLimitOf((await detectFileType(path, filename))?.kind)
      if (size > limit) throw fileTooLarge()
      yield chunk
    }
  }
  await pipeline(limited, createWriteStream(path, { mode: 0o600 })).catch(asUploadProblem)
}

/** Keeps an upload for a day, in which its uploader can attach it. */
export async function receiveFile(
  services: Services,
  caller: AgencyCaller,
  incoming: Incoming,
  purpose: FilePurpose,
): Promise<UploadedFile> {
  const { filename = "" } = incoming
  const path = services.files.scratchPath()
  try {
    await save(incoming, path)
    if ((await stat(path)).size === 0)
      throw new Problem("unsupported_type", "That file is empty. Download or save it again.")
    const type = await detectFileType(path, filename)
    if (!type || !acceptedTypes(purpose).some(({ kind }) => kind === type.kind))
      throw fileNotAccepted(purpose)
    if (type.kind === "pdf") await checkPdfIsComplete(path)
    let { extension } = type
    if (type.kind === "photo") {
      const photo = await renderPhoto(services.pictureQueue, { path, mimeType: type.mimeType })
      if (purpose === "picture")
        return await storePicture(services, caller, photo.bytes, nameFor(filename, "webp"))
      await writeFile(path, photo.bytes)
      extension = photo.extension
    }

    const file: UploadedFile = {
      fileKey: randomUUID(),
      name: nameFor(filename, extension),
      mimeType: FILE_TYPES[extension]!.mimeType,
      sizeBytes: (await stat(path)).size,
    }
    // The row comes first, so that the sweep finds the bytes wherever a crash falls.
    await withCaller(services, caller, "write", async (ctx) => {
      await checkStorageQuota(ctx, services.policy, file.sizeBytes)
      const { fileKey: id, ...details } = file
      const discardAt = afterDays(ctx.now, PERIODS.unattachedFileDays)
      const row = { id, ...details, purpose, uploadedBy: ctx.actor.id, discardAt }
      await ctx.run(db.insertInto("files").values(row))
    })
    await services.files.put(file.fileKey, path)
    return file
  } finally {
    await rm(path, { force: true })
  }
}
