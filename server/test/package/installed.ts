import { execFile } from "node:child_process"
import { readdir, readFile, rm, writeFile } from "node:fs/promises"
import { join, relative } from "node:path"
import { promisify } from "node:util"
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest"

import { RELEASE } from "../../src/platform/system/release"
import { runMainJob } from "../support/main-job"
import { scratchFolder, spawnServer, waitForMail } from "../support/process"
import { pdf, pdfBytes } from "../support/samples"
import { clientOf } from "../support/story"
import { text, wordFile } from "../support/word"

export const ROOT = join(import.meta.dirname, "../../..")

const SLOW_MS = 20 * 60_000

/** Runs a program as a user would: without the variables that `npm run` and vitest add. */
export async function run(cwd, [program, ...args], settings = {}) {
  const own = Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(?!config_(registry|cache)$)|VITEST|NODE_ENV$|DATABASE_URL$|S3_)/.test(name),
  )
  const env = { ...Object.fromEntries(own), ...settings }
  return (await promisify(execFile)(program, args, { cwd, env })).stdout
}

/** What must hold once `npm install` has been given whatever `source` returns. */
export function testInstall(source) {
  const folder = scratchFolder()
  const command = join(folder, "node_modules/.bin/field-agency")

  async function serve(dataDir) {
    const server = await spawnServer({ DATA_DIR: dataDir }, "serve", command)
    onTestFinished(() => server.stop())
    return server
  }

  beforeAll(async () => {
    await writeFile(join(folder, "package.json"), "{}")
    await run(folder, ["npm", "install", "--no-audit", "--prefer-offline", await source(folder)])
  }, SLOW_MS)
  afterAll(() => rm(folder, { recursive: true }))

  test("it brings the command, and none of the tools that built it", async () => {
    expect(await run(folder, [command, "--version"])).toBe(`${RELEASE}\n`)
    const { packages } = JSON.parse(await readFile(join(folder, "package-lock.json"), "utf8"))
    const tools = /node_modules\/@?(expo|react|metro|babel|esbuild|typescript|jest|vite|playwright)/
    expect(Object.keys(packages)).toContain("node_modules/fastify")
    expect(Object.keys(packages).filter((path) => tools.test(path))).toEqual([])
  })

  test("it pins the database driver at the release that the tests ran on", async () => {
    const locked = async (root) => JSON.parse(await readFile(join(root, "package-lock.json")))
    const [installed, tested] = [(await locked(folder)).packages, (await locked(ROOT)).packages]
    for (const name of ["pg", "pg-connection-string", "pg-pool", "pg-protocol"]) {
      const { version } = tested[`node_modules/${name}`]
      expect(installed["node_modules/field-agency"].dependencies[name]).toBe(version)
      expect(installed[`node_modules/${name}`].version).toBe(version)
      expect(installed[`node_modules/pg/node_modules/${name}`]).toBeUndefined()
    }
  })

  test(
    "it serves the app, runs the main job, and moves the result through a backup",
    async () => {
      const [first, second] = [join(folder, "data"), join(folder, "moved")]
      const { url, stop } = await serve(first)
      const { manager, fileKey } = await runMainJob(url, (to) => waitForMail(first, to))

      // Their readers are a native library and a WebAssembly file, which the build leaves outside.
      for (const file of [wordFile([text("Sample.")]), pdf()]) {
        const { modules } = await manager.programs.readOutline({ file })
        expect(modules[0].body).toContain("Sample")
      }

      const built = join(folder, "node_modules/field-agency/mobile/dist")
      const page = await (await fetch(`${url}/app/agents`)).text()
      const script = await (
        await fetch(url + page.match(/<script src="([^"]+\/index-[^"]+)"/)[1])
      ).text()
      const named = script.match(/\/app\/(assets|_expo)\/[^"]+\.\w+(?=")/g)
      const packed = (await readdir(built, { recursive: true, withFileTypes: true })).map(
        ({ parentPath, name }) => `/app/${relative(built, join(parentPath, name))}`,
      )
      expect(named.join()).toContain("JetBrainsMono")
      expect(packed).toEqual(expect.arrayContaining(named))
      expect(await stop()).toEqual([0, null])

      await run(folder, [command, "backup", "agency.backup"])
      await run(folder, [command, "restore", "agency.backup"], { DATA_DIR: second })
      const moved = clientOf((await serve(second)).url, manager.token)
      const document = await fetch((await moved.files.get({ key: fileKey })).url)
      expect(Buffer.from(await document.arrayBuffer())).toEqual(pdfBytes())
    },
    SLOW_MS,
  )
}
