// Decodes a HEIC photo to pixels. The image library has no decoder for it, and browsers have none either.
import { readFile } from "node:fs/promises"
import type { PhotoSize } from "@field-agency/core"
import decode from "heic-decode"

import { workerMain } from "../../platform/system/worker-main"
import { checkPixels, MAX_MEGAPIXELS } from "./photo-limit"

// The decoder prints its failures, which would be stray lines in the log. They are thrown too.
console.log = () => {}

await workerMain(
  async (path: string) => {
    const [image] = await decode.all({ buffer: await readFile(path) })
    // The size is known before decoding, although the library's types leave it out.
    checkPixels(image as unknown as PhotoSize, MAX_MEGAPIXELS.fromCameras)
    return image!.decode()
  },
  ({ data }) => [data.buffer as ArrayBuffer],
)
