export * from "./FileViewer"
export { usePrefetchFile } from "./signedFiles"
