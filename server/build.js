// Bundles the command and each `*.worker.ts` into dist/, with the libraries in this folder's
// package.json: each upload starts a worker, and one file loads in far less time than hundreds.
// The root package's dependencies stay outside, and an install brings them.
import { readdirSync, readFileSync } from "node:fs"
import { basename, join } from "node:path"
import { build } from "esbuild"

const root = import.meta.dirname
const { dependencies } = JSON.parse(readFileSync(join(root, "../package.json"), "utf8"))

const workers = readdirSync(join(root, "src"), { recursive: true })
  .filter((file) => file.endsWith(".worker.ts"))
  .map((file) => ({ in: join("src", file), out: `workers/${basename(file, ".worker.ts")}` }))

await build({
  absWorkingDir: root,
  entryPoints: [{ in: "src/commands/cli.ts", out: "cli" }, ...workers],
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20.19",
  external: Object.keys(dependencies),
  // CommonJS libraries load Node's own modules with it.
  banner: {
    js: 'const require = process.getBuiltinModule("module").createRequire(import.meta.url);',
  },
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
