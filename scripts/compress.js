// Writes a Brotli and a gzip twin beside each text file and font of a folder, for the server to send as they are.
import { readdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { promisify } from "node:util"
import { brotliCompress, constants, gzip } from "node:zlib"
import zopfli from "@gfx/zopfli"

const [folder = "."] = process.argv.slice(2)

/** @param {string} path */
async function compress(path) {
  const bytes = await readFile(path)
  // The best compression takes seconds, so only the script that every first load waits for gets it.
  const best = /index-\w+\.js$/.test(path)
  const params = { [constants.BROTLI_PARAM_QUALITY]: best ? 10 : 9 }
  const [br, gz] = await Promise.all([
    promisify(brotliCompress)(bytes, { params }),
    best ? zopfli.gzipAsync(bytes, { numiterations: 1 }) : promisify(gzip)(bytes, { level: 9 }),
  ])
  await writeFile(`${path}.br`, br)
  await writeFile(`${path}.gz`, gz)
}

const names = await readdir(folder, { recursive: true })
await Promise.all(
  names
    .filter((name) => /\.(js|css|html|ttf)$/.test(name))
    .map((name) => compress(join(folder, name))),
)
