import { pastedToMarkdown } from "@field-agency/core/paste"
import { useRef } from "react"

import { readPaste } from "./readPaste"

/** A paste as Markdown, with the field's text on either side of it. */
export interface Paste {
  before: string
  markdown: string
  after: string
  /** How many were copied with it and could not be pasted. */
  pictures: number
}

const BLOCK_MARK = /^\s*(?:\||(?:#+|-|\d+[.)]) )/

/** The stretch of `next` that `old` does not have. */
function changeIn(old: string, next: string): { start: number; end: number } {
  const shorter = Math.min(old.length, next.length)
  let start = 0
  let kept = 0
  while (start < shorter && old[start] === next[start]) start++
  while (start + kept < shorter && old.at(-1 - kept) === next.at(-1 - kept)) kept++
  return { start, end: next.length - kept }
}

/** The field's text, and where the paste ends in it. A table or a list gets lines of its own. */
export function withPaste({ before, markdown, after }: Paste): { text: string; caret: number } {
  const gap = (edge: string, text: string, isBlock: boolean): string =>
    isBlock && text.trim() ? "\n\n".slice(edge.length) : ""
  const lines = markdown.split("\n")
  const opensBlock = lines.length > 1 && BLOCK_MARK.test(lines[0]!)
  const endsBlock = lines.length > 1 && BLOCK_MARK.test(lines.at(-1)!)
  const head = before + gap(/\n{0,2}$/.exec(before.slice(-2))![0], before, opensBlock) + markdown
  return {
    text: head + gap(/^\n{0,2}/.exec(after)![0], after, endsBlock) + after,
    caret: head.length,
  }
}

/** A paste within a line keeps its spaces and starts no block. A bare URL is left as it is. */
function withinLine(text: string, markdown: string, before: string): string {
  const wouldOpenBlock = BLOCK_MARK.test(markdown) && !!before && !before.endsWith("\n")
  if (wouldOpenBlock || /^\s*\w+:\S+\s*$/.test(text)) return text
  return text.replace(text.trim(), () => markdown.trim())
}

/**
 * Wraps a field's `onChange`. A paste goes in as plain text, as it always does, and `onPaste` then
 * gets it with its tables, lists and headings kept, unless more was typed meanwhile.
 */
export function usePaste(
  value: string,
  onChange: (text: string) => void,
  onPaste: (paste: Paste) => void,
): (text: string) => void {
  const latest = useRef(value)
  return async (next) => {
    latest.current = next
    onChange(next)
    const { start, end } = changeIn(value, next)
    const copied = await readPaste(next.slice(start, end))
    if (!copied?.text || latest.current !== next) return
    // The paste may begin or end with the same letters as what it replaced.
    const text = [copied.text, copied.text.replace(/\r\n?/g, "\n")].find((one) =>
      next.includes(one),
    )
    const at = text ? next.lastIndexOf(text, start) : -1
    if (!text || at < 0 || at + text.length < end) return
    const [before, after] = [next.slice(0, at), next.slice(at + text.length)]
    const markdown = pastedToMarkdown(copied.html?.text || text)
    const fitted = text.includes("\n") ? markdown : withinLine(text, markdown, before)
    onPaste({ before, markdown: fitted, after, pictures: copied.html?.pictures ?? 0 })
  }
}
