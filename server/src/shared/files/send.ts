import { fileKindOf, Problem } from "@field-agency/core"
import contentDisposition from "content-disposition"
import type { FastifyReply, FastifyRequest } from "fastify"
import parseRange from "range-parser"

import type { ByteRange, FileStore } from "../../platform/storage/store"
import type { StoredFile } from "./attachments"

/** RFC 9110 lets a server ignore a Range that is malformed, stale or in several parts, and send it all. */
function wantedRange(
  { headers }: FastifyRequest,
  size: number,
  tag: string,
): ByteRange | "outside" | undefined {
  const header = headers.range
  if (!header || !/^bytes=(\d+-\d*|-\d+)$/i.test(header) || (headers["if-range"] ?? tag) !== tag)
    return undefined
  // A suffix longer than the file means all of it; the parser would call that unsatisfiable.
  const ranges = parseRange(
    size,
    header.replace(/=-(\d+)/, (_, length) => `=-${Math.min(Number(length), size)}`),
  )
  return typeof ranges === "number" ? "outside" : ranges[0]
}

export async function sendFile(
  request: FastifyRequest,
  reply: FastifyReply,
  store: FileStore,
  key: string,
  file: StoredFile,
): Promise<FastifyReply> {
  const { name, mimeType, sizeBytes } = file
  const tag = `"${key}"`
  const range = wantedRange(request, sizeBytes, tag)
  if (range === "outside") {
    reply.header("content-range", `bytes */${sizeBytes}`)
    throw new Problem("range_unsatisfiable")
  }
  const bytes = await store.read(key, range)
  if (!bytes) throw new Problem("file_unavailable")

  if (range)
    reply.code(206).header("content-range", `bytes ${range.start}-${range.end}/${sizeBytes}`)
  return reply
    .headers({
      "content-type": mimeType,
      "content-length": range ? range.end - range.start + 1 : sizeBytes,
      "content-disposition": contentDisposition(name, {
        type: fileKindOf(mimeType) === "document" ? "attachment" : "inline",
        fallback: name.replace(/[^ -~]/g, "_"),
      }),
      // Browsers' own viewers load the file into a page under this policy.
      "content-security-policy":
        "default-src 'none'; img-src 'self'; media-src 'self'; object-src 'self'; style-src 'unsafe-inline'",
      "accept-ranges": "bytes",
      "cache-control": file.purpose === "document" ? "no-store" : "private, max-age=3600",
      etag: tag,
    })
    .send(bytes)
}
