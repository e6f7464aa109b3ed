#!/usr/bin/env node
import { resolve } from "node:path"
import { parseArgs } from "node:util"

import { StartupError } from "#platform"
import { RELEASE } from "../platform/system/release"
import { backup, restore } from "./backup"
import { help, usageOf } from "./command"
import { demo, serve } from "./serve"

const COMMANDS = new Map(Object.entries({ serve, demo, backup, restore }))

const misuse = (mistake: string): StartupError =>
  new StartupError(`${mistake} field-agency --help lists the commands and settings.`)

async function main(): Promise<void> {
  const { values: flags, positionals } = parseArgs({
    strict: false,
    options: { help: { type: "boolean", short: "h" }, version: { type: "boolean", short: "v" } },
  })
  const [name, ...files] = positionals
  if (flags.version) return console.log(RELEASE)
  if (flags.help || name === "help") return console.log(help(COMMANDS))
  if (!name) throw new StartupError(help(COMMANDS))

  const command = COMMANDS.get(name)
  if (!command) throw misuse(`There is no command "${name}".`)
  for (const [flag, value] of Object.entries(flags)) {
    if (!Object.hasOwn(command.flags ?? {}, flag)) throw misuse(`${name} has no --${flag}.`)
    // Otherwise --replace=no would replace.
    if (value !== true) throw misuse(`--${flag} takes no value.`)
  }
  if (files.length !== (command.takesFile ? 1 : 0) || files[0] === "")
    throw misuse(`Give it as: field-agency ${usageOf(name, command)}.`)
  await command.run({ file: files[0] ? resolve(files[0]) : "", flags })
}

await main().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error)
  process.exit(1)
})
