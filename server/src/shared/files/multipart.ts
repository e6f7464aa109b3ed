import type { MultipartFile } from "@fastify/multipart"
import { MB, Problem } from "@field-agency/core"
import type { FastifyRequest } from "fastify"

const NO_FILE = "Send the file as multipart/form-data, in a field named file."

/** The parser's own errors all mean that the upload was cut off or malformed. */
export function asUploadProblem(error: unknown): never {
  const ours = error instanceof Problem || (error as NodeJS.ErrnoException).syscall
  throw ours ? error : new Problem("unreadable", "The upload was cut off or malformed. Try again.")
}

/** The request's one file, still to be read. It stops one byte past `maxBytes`. */
export async function filePart(request: FastifyRequest, maxBytes: number): Promise<MultipartFile> {
  if (!request.isMultipart()) throw new Problem("unsupported_type", NO_FILE)
  const limits = { fileSize: maxBytes + 1, files: 1, fields: 10, fieldSize: 1024 }
  const part = await request.file({ limits, throwFileSizeLimit: false }).catch(asUploadProblem)
  if (!part) throw Problem.onField("file", NO_FILE)
  return part
}

/** A file that is read and not kept, such as a roster, loaded whole into memory. */
export async function readSmallFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const chunks: Buffer[] = []
  let size = 0
  const { file } = await filePart(request, maxBytes)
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
