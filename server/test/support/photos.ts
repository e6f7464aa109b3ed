// Photos as a phone's camera makes them: small print, uneven light, sensor noise, EXIF rotation and GPS.
import sharp from "sharp"

/** Seeded, so that every run has the same bytes. */
function randomNumbers(seed) {
  let state = seed
  return () => (state = (state * 48271) % 2147483647) / 2147483647
}

const WORDS = "holder permit issued county number valid until district signature account".split(" ")

function pageDrawing(width, height, heading) {
  const random = randomNumbers(7919 * heading.length)
  const word = () =>
    random() < 0.2 ? Math.floor(random() * 1e6) : WORDS[Math.floor(random() * WORDS.length)]
  const lines = Array.from(
    { length: 48 },
    (_, at) =>
      `<text x="110" y="${230 + at * 18}">${Array.from({ length: 13 }, word).join(" ")}</text>`,
  )
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 900 1200"
      preserveAspectRatio="none" font-family="sans-serif" font-size="12">
      <linearGradient id="light" x2="1" y2="1"><stop stop-color="#efeadf"/><stop offset="1" stop-color="#b9b2a4"/></linearGradient>
      <rect width="900" height="1200" fill="#5d4a38"/>
      <g transform="rotate(1.2 450 600)" fill="#24221f">
        <rect x="60" y="50" width="780" height="1100" fill="url(#light)"/>
        <rect x="60" y="50" width="780" height="130" fill="#b02a25"/>
        <text x="110" y="130" font-size="40" fill="#fff">${heading}</text>
        ${lines.join("")}
      </g>
    </svg>`)
}

function sensorNoise() {
  const side = 251
  const random = randomNumbers(1)
  const input = Buffer.alloc(side * side)
  for (let at = 0; at < input.length; at++) input[at] = 128 + 22 * (random() - random())
  return { input, raw: { width: side, height: side, channels: 1 }, tile: true, blend: "hard-light" }
}

/** An upright page of text under a red heading, to finish with sharp. */
export const pagePicture = (width, height, heading = "Specimen") =>
  sharp(pageDrawing(width, height, heading))
    .composite([sensorNoise()])
    .removeAlpha()

/** That page as a JPEG that lies on its side, and says so, with where it was taken, in its EXIF. */
export async function cameraPhoto(megapixels, { heading = "Specimen", ...jpeg } = {}) {
  const width = Math.round(Math.sqrt(megapixels * 1e6 * 0.75))
  const height = Math.round(width / 0.75)
  const upright = await pagePicture(width, height, heading).raw().toBuffer()
  return sharp(upright, { raw: { width, height, channels: 3 } })
    .rotate(270)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: "Specimen Phones" },
      IFD3: {
        GPSLatitudeRef: "S",
        GPSLatitude: "1/1 17/1 11/1",
        GPSLongitudeRef: "E",
        GPSLongitude: "36/1 49/1 2/1",
      },
    })
    .jpeg({ quality: 92, optimiseCoding: false, ...jpeg })
    .toBuffer()
}

/** Whether the page's heading is at the top of the pixels, whatever EXIF says. */
export async function isUpright(bytes) {
  const cells = await sharp(bytes).resize(10, 10, { fit: "fill" }).raw().toBuffer()
  const redness = (column) => cells[3 * (10 + column)] - cells[3 * (10 + column) + 1]
  return redness(2) > 30 && redness(7) > 30
}
