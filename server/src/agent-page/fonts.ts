import { readFile } from "node:fs/promises"
import { createRequire } from "node:module"
import type { FastifyInstance } from "fastify"

const RANGES = {
  "latin-ext": "U+100-2FF,U+1E00-1EFF,U+20A0-20C0",
  latin: "U+0-FF,U+2000-206F,U+20AC",
}
const FACES = Object.entries(RANGES).flatMap(([subset, range]) =>
  [400, 700].map((weight) => ({
    range,
    weight,
    file: `jetbrains-mono-${subset}-${weight}-normal.woff2`,
  })),
)

export const FONT_FACES = FACES.map(
  ({ range, weight, file }) =>
    `@font-face { font-family: "JetBrains Mono"; font-weight: ${weight}; font-display: swap; src: url(/agent/fonts/${file}); unicode-range: ${range} }`,
).join("\n")

export async function serveFonts(app: FastifyInstance): Promise<void> {
  const { resolve } = createRequire(import.meta.url)
  for (const { file } of FACES) {
    const bytes = await readFile(resolve(`@fontsource/jetbrains-mono/files/${file}`))
    app.get(`/agent/fonts/${file}`, (_, reply) =>
      reply.type("font/woff2").header("cache-control", "public, max-age=31536000").send(bytes),
    )
  }
}
