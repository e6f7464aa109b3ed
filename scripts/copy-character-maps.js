// pdf.js needs these for Chinese, Japanese and Korean fonts that a PDF leaves out. They are too many
// for the viewer's bundle, so the server sends the few that a PDF asks for.
import { cpSync } from "node:fs"
import { join } from "node:path"

const [folder = "."] = process.argv.slice(2)

const maps = new URL("cmaps", import.meta.resolve("pdfjs-dist/package.json"))
cpSync(maps, join(folder, "cmaps"), { recursive: true })
