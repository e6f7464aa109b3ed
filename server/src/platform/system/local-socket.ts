import { mkdtemp, rm, symlink } from "node:fs/promises"
import { basename, dirname, join } from "node:path"

/** macOS allows 103 bytes and Linux 107. Node cuts a longer path short, and says nothing. */
const MAX_PATH_BYTES = 100

/** Calls `use` with a path to the Unix socket at `path` that is short enough to bind or connect to. */
export async function withShortPath<Result>(
  path: string,
  use: (path: string) => Promise<Result>,
): Promise<Result> {
  if (Buffer.byteLength(path) <= MAX_PATH_BYTES) return use(path)
  // TMPDIR can be long too.
  const shortcut = await mkdtemp("/tmp/field-agency-")
  try {
    await symlink(dirname(path), join(shortcut, "to"))
    return await use(join(shortcut, "to", basename(path)))
  } finally {
    await rm(shortcut, { recursive: true })
  }
}
