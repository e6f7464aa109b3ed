import { LIMITS, Problem, type LeftOut } from "@field-agency/core"
import sharp from "sharp"

import type { Services } from "#platform"
import { MAX_MEGAPIXELS } from "../files/photo-limit"
import type { Slide } from "./office/deck"
import type { FoundPicture } from "./office/findings"

export type { Slide }

export interface OfficeReading {
  /** A Word file's Markdown, or a deck's slides. Pictures are in it as `![description](/files/key)`. */
  content: string | Slide[]
  /** As the file holds them, so some may be in a format that cannot be shown. None is stored. */
  pictures: FoundPicture[]
  leftOut: LeftOut[]
}

/** A file keeps what its author cropped away, which may be what others must not see. */
async function cropped({ bytes, crop }: FoundPicture): Promise<Uint8Array> {
  const picture = sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS.decodedWhole * 1e6 })
  const { width, height } = await picture.metadata()
  const [left = 0, top = 0, right = 0, bottom = 0] = crop.map((share, side) =>
    Math.floor(share * (side % 2 ? height : width)),
  )
  const size = {
    width: Math.max(1, width - left - right),
    height: Math.max(1, height - top - bottom),
  }
  return picture
    .extract({ left, top, ...size })
    .keepExif()
    .toBuffer()
}

/** Reads a .docx or .pptx file in a worker. Anything else is refused. */
export async function readOfficeFile(
  { runWorker, pictureQueue }: Services,
  bytes: Uint8Array,
): Promise<OfficeReading> {
  const reading = await runWorker<OfficeReading>("office", bytes)
  const { length } = reading.pictures
  if (length > LIMITS.picturesPerImport)
    throw new Problem(
      "over_limit",
      `That file has ${length} pictures, and the limit is ${LIMITS.picturesPerImport}. Split it first.`,
    )
  for (const picture of reading.pictures.filter(({ crop }) => crop.some(Boolean)))
    picture.bytes = await pictureQueue({ large: true }, () =>
      cropped(picture).catch(() => new Uint8Array()),
    )
  return reading
}
