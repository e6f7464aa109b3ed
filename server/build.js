// Bundles the command and each `*.worker.ts` into dist/. core is bundled in; libraries are not.
import { readdirSync, readFileSync } from "node:fs"
import { basename, join } from "node:path"
import { build } from "esbuild"

const root = import.meta.dirname
const dependenciesOf = (folder) =>
  Object.keys(JSON.parse(readFileSync(join(root, folder, "package.json"), "utf8")).dependencies)

const workers = readdirSync(join(root, "src"), { recursive: true })
  .filter((file) => file.endsWith(".worker.ts"))
  .map((file) => ({ in: join("src", file), out: `workers/${basename(file, ".worker.ts")}` }))

await build({
  absWorkingDir: root,
  entryPoints: [{ in: "src/cli.ts", out: "cli" }, ...workers],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20.19",
  external: [...dependenciesOf("."), ...dependenciesOf("../core")].filter(
    (name) => name !== "@field-agency/core",
  ),
  logLevel: "warning",
})
