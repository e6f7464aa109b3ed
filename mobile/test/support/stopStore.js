const { once } = require("node:events")
const { rmSync } = require("node:fs")
const path = require("node:path")

module.exports = async () => {
  if (globalThis.store.kill()) await once(globalThis.store, "exit")
  rmSync(path.dirname(process.env.STORE_LOG), { recursive: true })
}
