import { readFile } from "node:fs/promises"
import { join } from "node:path"
import { expect, test } from "vitest"

import { Environment } from "../src/settings"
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
