// Bundles the command and each `*.worker.ts` into dist/, with core and the libraries that only core uses.
// The server's libraries are the root package's dependencies, which is what an install brings.
import { readdirSync, readFileSync } from "node:fs"
import { basename, join } from "node:path"
import { build } from "esbuild"

const root = import.meta.dirname
const dependenciesOf = (folder) =>
  Object.keys(JSON.parse(readFileSync(join(root, folder, "package.json"), "utf8")).dependencies)

const workers = readdirSync(join(root, "src"), { recursive: true })
  .filter((file) => file.endsWith(".worker.ts"))
  .map((file) => ({ in: join("src", file), out: `workers/${basename(file, ".worker.ts")}` }))

const { metafile } = await build({
  absWorkingDir: root,
  entryPoints: [{ in: "src/commands/cli.ts", out: "cli" }, ...workers],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20.19",
  external: dependenciesOf(".."),
  metafile: true,
  logLevel: "warning",
})

// The scripts of the agent's page, for the browsers of old phones.
await build({
  absWorkingDir: root,
  entryPoints: ["src/agent-page/browser/upload.ts", "src/agent-page/browser/evidence.ts"],
  outdir: "dist/browser",
  bundle: true,
  minify: true,
  target: "es2017",
  logLevel: "warning",
})

const unlisted = Object.entries(metafile.inputs)
  .flatMap(([file, { imports }]) => (file.startsWith("src/") ? imports : []))
  .filter(({ path }) => path.includes("node_modules/"))
  .map(({ original }) => original)
if (unlisted.length)
  throw new Error(
    `The server imports ${[...new Set(unlisted)].join(", ")}. List its libraries under "dependencies" in the root package.json, not in server/package.json.`,
  )
