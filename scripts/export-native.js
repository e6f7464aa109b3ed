// Bundles the app for iOS and Android, and compiles both with React Native's own Hermes compiler.
import { run } from "./run.js"

const hasCompiler = process.platform !== "linux" || process.arch === "x64"
if (!hasCompiler)
  console.warn(`React Native has no Hermes compiler for Linux on ${process.arch}: only bundling.`)

const options = `--output-dir .cache/native${hasCompiler ? "" : " --no-bytecode"}`
run(`npm exec --workspace mobile -- expo export --platform ios --platform android ${options}`)
