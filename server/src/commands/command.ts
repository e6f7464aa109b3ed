import { Environment } from "#platform"

interface Invocation {
  /** The file named after the command, as a full path. Empty for a command that takes none. */
  file: string
  flags: Record<string, unknown>
}

export interface Command {
  summary: string
  takesFile?: true
  /** Each flag, with what it does. */
  flags?: Record<string, string>
  run(invocation: Invocation): Promise<void>
}

type Row = [term: string, meaning: string]

function table(rows: Row[]): string {
  const width = Math.max(...rows.map(([term]) => term.length))
  return rows.map(([term, meaning]) => `  ${term.padEnd(width)}  ${meaning}`.trimEnd()).join("\n")
}

export const usageOf = (name: string, { takesFile }: Command): string =>
  takesFile ? `${name} FILE` : name

export function help(commands: Map<string, Command>): string {
  const commandRows = [...commands].flatMap(([name, command]): Row[] => [
    [usageOf(name, command), command.summary],
    ...Object.entries(command.flags ?? {}).map(([flag, does]): Row => [`  --${flag}`, does]),
  ])
  const settingRows = Object.entries(Environment.shape).map(([name, schema]): Row => {
    const unset = schema.safeParse(undefined).data
    return [name, `${schema.description ?? ""}${unset === undefined ? "" : ` (default: ${unset})`}`]
  })
  return `Usage: field-agency COMMAND

${table([...commandRows, ["--help", "Show this"], ["--version", "Show the release"]])}

Settings are environment variables:

${table(settingRows)}`
}
