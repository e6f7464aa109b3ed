// npm's `prepare` is the one script that runs both for `npm pack` and for an install from a git URL.
// It also runs for every install in a clone, where building is left to whichever command needs it.
import { prepare } from "./prepare.js"
import { ROOT } from "./run.js"

const { npm_command: command, npm_config_local_prefix: project } = process.env
if (command === "pack" || command === "publish" || project !== ROOT) prepare("server", "app")
