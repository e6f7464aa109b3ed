// All that agents read, a file for each language. Import it as "#words".
export * from "./catalogue"
export type { Words } from "./en"
export * from "./translate"
