// npm clones the last commit, installs every workspace's tools there and builds, which takes minutes.
import { pathToFileURL } from "node:url"

import { ROOT, testInstall } from "./installed"

testInstall(() => `git+${pathToFileURL(ROOT)}`)
