const { execSync } = require("node:child_process")
const path = require("node:path")

module.exports = () => {
  execSync("npm run build -w server", { cwd: path.join(__dirname, "../../.."), stdio: "pipe" })
}
