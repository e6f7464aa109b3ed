const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)
config.resolver.sourceExts.push("wasm", "pfb")
config.transformer.babelTransformerPath = require.resolve("./metro.embed")
// Checkouts share one cache, and a "use dom" component is compiled with its absolute path.
config.cacheVersion = __dirname

module.exports = config
