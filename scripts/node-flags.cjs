/**
 * For a test's server. V8 spends longer optimising the embedded database's WebAssembly than such
 * a server gains by it, so a function must run about a thousand times as long as usual first.
 */
exports.SHORT_LIVED = ["--wasm-tiering-budget=2000000000"]
