// metro.embed.js turns these files into strings: base64, or the worker's source.
declare module "*.wasm" {
  const text: string
  export default text
}
declare module "*.pfb" {
  const text: string
  export default text
}
declare module "*/pdf.worker.min.mjs" {
  const text: string
  export default text
}
