import { existsSync } from "node:fs"
import { mkdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { expect, test } from "vitest"

import { checkArchive } from "../../src/backup/archive"
import { knownMigrations, RELEASE } from "../../src/platform/system/release"
import { runCommand } from "../support/process"
import { bytesUnder, entriesOf, FIRST_RELEASE, sealArchive, usePlaces } from "./support"

const { folder, emptyPlace } = usePlaces()
const whole = await readFile(FIRST_RELEASE)
const entries = await entriesOf(FIRST_RELEASE)
const seal = whole.lastIndexOf("sha256\0")

let count = 0
const newPath = () => join(folder, `${++count}.backup`)
const check = (path) => checkArchive(path, () => {})

async function saved(bytes) {
  const path = newPath()
  await writeFile(path, bytes)
  return path
}

async function resealed({ manifest = {}, more = {} }) {
  const path = newPath()
  const changed = JSON.stringify({ ...JSON.parse(entries["manifest.json"]), ...manifest })
  await sealArchive(path, { ...entries, "manifest.json": changed, ...more })
  return path
}

const flipped = (at) => saved(Buffer.from(whole).fill(whole[at] ^ 1, at, at + 1))

test("an archive cut anywhere is refused as cut short", async () => {
  const cuts = Array.from({ length: 40 }, (_, step) => 600 + Math.floor((step * seal) / 40))
  for (const at of [...cuts, whole.indexOf("files/"), seal, seal + 530])
    await expect(check(await saved(whole.subarray(0, at)))).rejects.toThrow(/is cut short/)
})

test.each([
  ["a bit of a file", () => flipped(whole.indexOf("%PDF")), /do not match its checksum/],
  ["a bit of a record", () => flipped(whole.indexOf("records/") + 530), /do not match its check/],
  ["a bit of a header", () => flipped(whole.indexOf("files/") + 8), /header cannot be read/],
  ["a bit of the seal", () => flipped(seal + 520), /do not match its checksum/],
  ["two archives joined", () => saved(Buffer.concat([whole, whole])), /follows its end/],
  ["an empty file", () => saved(""), /not a Field Agency backup/],
  ["another kind of file", () => saved("name,email\n".repeat(99)), /not a Field Agency backup/],
  ["a path for a key", () => resealed({ more: { "files/../lock": "x" } }), /no backup does/],
  ["a newer format", () => resealed({ manifest: { format: 2, tables: 0 } }), /newer release/],
  ["a newer release", () => resealed({ manifest: { release: "10.0.0" } }), /release \(10\.0\.0;/],
  ["a newer schema", () => resealed({ manifest: { migrations: ["9999.sql"] } }), /newer release/],
])("%s is refused with the cause", async (_, make, cause) => {
  await expect(check(await make())).rejects.toThrow(cause)
})

test("a refused archive leaves no trace in the target", async () => {
  const place = await emptyPlace()
  const { code, output } = await runCommand(place, "restore", await flipped(whole.indexOf("%PDF")))
  expect([code, output]).toEqual([1, expect.stringMatching(/is damaged: [^\n]+\n$/)])
  expect(existsSync(place.DATA_DIR)).toBe(false)
})

test.each([
  [["serve"], { release: "10.0.0", migrations: [] }],
  [["backup", newPath()], { release: RELEASE, migrations: [...knownMigrations(), "9999.sql"] }],
  [["restore", FIRST_RELEASE, "--replace"], { release: "10.0.0", migrations: [], engine: "next" }],
])("a data folder from a newer release keeps every byte (%#)", async (args, marker) => {
  const { DATA_DIR } = await emptyPlace()
  for (const name of ["database", "scratch"]) {
    await mkdir(join(DATA_DIR, name), { recursive: true })
    await writeFile(join(DATA_DIR, name, "unknown"), "to this release")
  }
  await writeFile(join(DATA_DIR, "release.json"), JSON.stringify(marker))
  const before = await bytesUnder(DATA_DIR)

  const { code, output } = await runCommand({ DATA_DIR, PORT: "0" }, ...args)
  expect([code, output]).toEqual([1, expect.stringContaining("written by a newer release")])
  expect(await bytesUnder(DATA_DIR)).toEqual(before)
})

test("a database of another engine is not opened, even with no marker", async () => {
  const { DATA_DIR } = await emptyPlace()
  await mkdir(join(DATA_DIR, "database"), { recursive: true })
  await writeFile(join(DATA_DIR, "database/PG_VERSION"), "99\n")
  const { code, output } = await runCommand({ DATA_DIR, PORT: "0" }, "serve")
  expect([code, output]).toEqual([1, expect.stringContaining("is PostgreSQL 99's")])
  expect(Object.keys(await bytesUnder(join(DATA_DIR, "database")))).toHaveLength(1)
})
