const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)
config.resolver.sourceExts.push("wasm", "pfb")
config.transformer.babelTransformerPath = require.resolve("./metro.embed")
module.exports = config
