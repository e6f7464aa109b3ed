import { Problem, type PhotoSize } from "@field-agency/core"

/** The largest photo that the server opens, by the memory that its format takes to decode. */
export const MAX_MEGAPIXELS = {
  /** Ordinary JPEG, PNG and TIFF are decoded a few rows at a time. */
  streamed: 210,
  /** HEIC and ordinary progressive JPEG are decoded whole, but phones make them at 108 megapixels. */
  fromCameras: 110,
  decodedWhole: 52,
  /** Its decoder takes about 18 MB for each megapixel. */
  avif: 26,
}

export function checkPixels({ width, height }: PhotoSize, maxMegapixels: number): void {
  const megapixels = Math.ceil((width * height) / 1e6)
  if (megapixels > maxMegapixels)
    throw new Problem(
      "unsupported_type",
      `That photo has ${megapixels} megapixels, and the limit for its format is ${maxMegapixels}. Take it again at the camera's usual size.`,
    )
}
