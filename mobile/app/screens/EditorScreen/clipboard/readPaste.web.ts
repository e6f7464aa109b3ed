import type { ReadPaste } from "./types"

let latest: { text: string; html: string } | undefined

// A page may read the clipboard unasked only during this event, which comes before the change.
document.addEventListener("paste", ({ clipboardData: data }) => {
  latest = data ? { text: data.getData("text/plain"), html: data.getData("text/html") } : undefined
  setTimeout(() => (latest = undefined))
})

export const readPaste: ReadPaste = async () => {
  if (!latest) return undefined
  const { text, html } = latest
  if (!html) return { text }
  // The parser is large and seldom needed. If it cannot be fetched, the plain text is used.
  const parser = await import("@field-agency/core/paste/html").catch(() => undefined)
  return { text, html: parser?.readHtml(html) }
}
