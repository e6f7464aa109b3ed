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
