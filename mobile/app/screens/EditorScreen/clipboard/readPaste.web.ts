import type { Copied, ReadPaste } from "./types"

let latest: Copied | undefined

// A page may read the clipboard unasked only during this event, which comes before the change.
document.addEventListener("paste", ({ clipboardData: data }) => {
  latest = data ? { text: data.getData("text/plain"), html: data.getData("text/html") } : undefined
  setTimeout(() => (latest = undefined))
})

export const readPaste: ReadPaste = async () => latest
