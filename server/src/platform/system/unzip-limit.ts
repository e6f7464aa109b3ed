import { MB, Problem } from "@field-agency/core"
import { Unzip, UnzipInflate, unzipSync } from "fflate"

/** Deflate expands about a thousandfold at most, so one slice cannot overshoot by much. */
const SLICE_BYTES = 8 * 1024

/** The unpacked size that a zip declares for the entries whose names end in `suffix`. */
export function declaredSize(bytes: Uint8Array, suffix = ""): number {
  let size = 0
  unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith(suffix)) size += originalSize
      return false
    },
  })
  return size
}

/**
 * Refuses a zip (an xlsx, docx or pptx file) that unpacks past a limit, by what it declares and by what it
 * really holds. It keeps none of it. A damaged zip throws a plain error. Call it in a worker.
 */
export function checkUnpackedSize(bytes: Uint8Array, maxBytes: number): void {
  const tooLarge = new Problem(
    "too_large",
    `That file unpacks to more than ${maxBytes / MB} MB, which is the limit.`,
  )
  if (declaredSize(bytes) > maxBytes) throw tooLarge

  let unpacked = 0
  const zip = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (!error) unpacked += chunk.length
    }
    entry.start()
  })
  zip.register(UnzipInflate)
  for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
    zip.push(bytes.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= bytes.length)
    if (unpacked > maxBytes) throw tooLarge
  }
}
