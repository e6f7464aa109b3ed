import { join } from "node:path"

// This file runs from src/ under test and from dist/ once built. Both are one folder deep.
const workspace = join(import.meta.dirname, "..")

export const MIGRATIONS_FOLDER = join(workspace, "migrations")
export const WEB_APP_FOLDER = join(workspace, "../mobile/dist")

/** The built form of `agent-page/browser/<name>.ts`. */
export const pageScriptFile = (name: string): string =>
  join(workspace, "dist/browser", `${name}.js`)

/** The built form of `<name>.worker.ts`. */
export const workerFile = (name: string): string => join(workspace, "dist/workers", `${name}.js`)
