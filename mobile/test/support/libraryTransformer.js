const { transformSync, version } = require("esbuild")
const { createHash } = require("node:crypto")
const { readFileSync } = require("node:fs")
const path = require("node:path")

const self = readFileSync(__filename)

/** Compiles a library that has no Flow in it, many times faster than Babel would. */
exports.createTransformer = ({ platform }) => ({
  getCacheKey: (source, file) =>
    createHash("sha1").update([self, version, platform, file, source].join()).digest("hex"),

  process: (source, file) =>
    transformSync(source, {
      loader: { ".ts": "ts", ".tsx": "tsx" }[path.extname(file)] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      define: { "process.env.EXPO_OS": JSON.stringify(platform) },
      supported: { "dynamic-import": false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      sourcefile: file,
    }),
})
