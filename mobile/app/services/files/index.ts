import { deviceFiles } from "./deviceFiles"
import { picker } from "./picker"
import { shrinkPhoto } from "./shrinkPhoto"
import { withStallGuard } from "./stallGuard"
import type { Files } from "./types"

export { CameraRefused } from "./media"
export type * from "./types"
export * from "./uploadRules"

export const files: Files = {
  ...deviceFiles,
  ...picker,
  shrinkPhoto,
  send: withStallGuard(deviceFiles.send),
}
