const { readFileSync } = require("node:fs")
const { resolve } = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")

const expo = require(getDefaultConfig(__dirname).transformer.babelTransformerPath)

/** A page loaded from `file://` may not start a module worker, so this makes it a plain script. */
const asPlainScript = (module) =>
  `"use strict";${module.replaceAll("import.meta.url", "location.href").replace(/export\{\w+\};\s*$/, "")}`

function embedded({ filename, src, options }) {
  if (filename.endsWith("pdf.worker.min.mjs")) return asPlainScript(src)
  if (/\.(wasm|pfb)$/.test(filename))
    return readFileSync(resolve(options.projectRoot, filename), "base64")
}

/**
 * Imports pdf.js's worker, decoders and fonts as strings. They then travel inside the viewer's own
 * bundle, and need no address that works in a browser and in both phones' WebViews alike.
 */
module.exports = {
  ...expo,
  transform(file) {
    const text = embedded(file)
    return expo.transform(text ? { ...file, src: `export default ${JSON.stringify(text)}` } : file)
  },
}
