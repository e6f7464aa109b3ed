import type { CopiedHtml } from "@field-agency/core/paste/html"

interface Copied {
  text: string
  html?: CopiedHtml
}

/** What is on the clipboard, if a paste is how `inserted` just came into a field. */
export type ReadPaste = (inserted: string) => Promise<Copied | undefined>
