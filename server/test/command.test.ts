import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { expect, test } from "vitest"

import { Environment, readSettings } from "../src/platform/settings"
import { runCommand } from "./support/process"

const NOWHERE = join(import.meta.filename, "data")

test("--help and the manual explain every setting", async () => {
  const { code, output } = await runCommand({}, "--help")
  const manual = await readFile(join(import.meta.dirname, "../../docs/running.md"), "utf8")
  expect([code, output]).toEqual([0, expect.stringMatching(/backup FILE[^]*--replace/)])
  for (const name of Object.keys(Environment.shape)) {
    expect(output, `${name} needs a .describe()`).toMatch(new RegExp(`^  ${name} +\\w`, "m"))
    expect(manual, `docs/running.md lacks ${name}`).toContain(`\`${name}\``)
  }
})

test("a DATABASE_URL that cannot be read is named, and its password is not", () => {
  const read = (DATABASE_URL) => () => readSettings({ DATABASE_URL })
  expect(read("postgres://me:hunter#2@127.0.0.1/db")).toThrow(/^DATABASE_URL cannot be read[^#]+$/)
  expect(read("postgres://me@/db?host=/run/postgresql")).not.toThrow()
})

test.concurrent.each([
  [["start"], /no command "start"/],
  [["backup"], /field-agency backup FILE/],
  [["serve", "--port", "80"], /serve has no --port/],
  [["restore", "a.backup", "--replace=no"], /--replace takes no value/],
  [["restore", join(NOWHERE, "a.backup")], /Cannot read the archive/],
  [["backup", "a.backup"], /nothing to back up/],
  [["serve"], /DATA_DIR must be a folder that this user can write to/],
])("%j fails in one line that says why", async (args, cause) => {
  const { code, output } = await runCommand({ DATA_DIR: NOWHERE }, ...args)
  expect([code, output.trim().split("\n")]).toEqual([1, [expect.stringMatching(cause)]])
})
