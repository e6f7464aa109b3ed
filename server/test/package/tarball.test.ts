import { join } from "node:path"

import { RELEASE } from "../../src/platform/system/release"
import { ROOT, run, testInstall } from "./installed"

testInstall(async (folder) => {
  await run(ROOT, ["npm", "pack", "--pack-destination", folder])
  return join(folder, `field-agency-${RELEASE}.tgz`)
})
