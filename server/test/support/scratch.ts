import { readdirSync } from "node:fs"
import { join } from "node:path"

/** The uploads that a server has begun to receive, and has neither stored nor removed. */
export const partialUploads = (dataDir) =>
  readdirSync(join(dataDir, "scratch")).filter((name) => name !== "backup.sock")
