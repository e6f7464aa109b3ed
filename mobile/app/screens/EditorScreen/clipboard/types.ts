export interface Copied {
  text: string
  html: string
}

/** What is on the clipboard, if a paste is how `inserted` just came into a field. */
export type ReadPaste = (inserted: string) => Promise<Copied | undefined>
