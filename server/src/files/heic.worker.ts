// Decodes a HEIC photo to pixels. The image library has no decoder for it, and browsers have none either.
import { readFile } from "node:fs/promises"
import { parentPort, workerData } from "node:worker_threads"
import decode from "heic-decode"

const { path, mostPixels } = workerData as { path: string; mostPixels: number }
const [image] = await decode.all({ buffer: await readFile(path) })
// The size is known before decoding, although the library's types leave it out.
const { width = 0, height = 0 } = (image ?? {}) as { width?: number; height?: number }
if (!image || width * height > mostPixels) throw new Error("The photo is empty or too large.")
const pixels = await image.decode()
parentPort!.postMessage(pixels, [pixels.data.buffer as ArrayBuffer])
