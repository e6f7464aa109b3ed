import { readdirSync } from "node:fs"
import * as z from "zod"

import { version } from "../../../../package.json"
import { MIGRATIONS_FOLDER } from "../../paths"

export const RELEASE: string = version

export const knownMigrations = (): string[] =>
  readdirSync(MIGRATIONS_FOLDER)
    .filter((name) => name.endsWith(".sql"))
    .sort()

/** How a data folder or an archive says what wrote it. Every later release must keep these fields. */
export const Origin = z.object({ release: z.string(), migrations: z.array(z.string()) })
export type Origin = z.infer<typeof Origin>

export function isNewer({ release, migrations }: Origin): boolean {
  const known = knownMigrations()
  return (
    release.localeCompare(RELEASE, "en", { numeric: true }) > 0 ||
    migrations.some((name) => !known.includes(name))
  )
}
