import { pictureMarkdown } from "@field-agency/core"

export interface Selection {
  start: number
  end: number
}

export type Format = (text: string, selection: Selection) => { text: string; selection: Selection }

/** Puts marks around the selection, or takes them off. Markdown ignores marks that hug a space. */
const around =
  (open: string, close = open): Format =>
  (text, { start, end }) => {
    while (start < end && /\s/.test(text[start]!)) start++
    while (end > start && /\s/.test(text[end - 1]!)) end--
    const [before, inner, after] = [text.slice(0, start), text.slice(start, end), text.slice(end)]
    const marked = before.endsWith(open) && after.startsWith(close)
    const head = marked ? before.slice(0, -open.length) : before + open
    return {
      text: head + inner + (marked ? after.slice(close.length) : close + after),
      selection: { start: head.length, end: head.length + inner.length },
    }
  }

const LINE_MARK = /^(#{1,6}|[-*]|\d+\.) /

/** Starts each selected line with a mark in place of the one it has, or takes that mark off. */
const lines =
  (markOf: (index: number) => string): Format =>
  (text, { start, end }) => {
    const from = text.slice(0, start).lastIndexOf("\n") + 1
    const to = `${text}\n`.indexOf("\n", Math.max(start, end - 1))
    const old = text.slice(from, to).split("\n")
    const marked = old.every((line, at) => line.startsWith(markOf(at)))
    const changed = old
      .map((line, at) => (marked ? "" : markOf(at)) + line.replace(LINE_MARK, ""))
      .join("\n")
    const caret = from + changed.length
    return {
      text: text.slice(0, from) + changed + text.slice(to),
      selection: { start: caret, end: caret },
    }
  }

/** Leaves the caret where the address goes, or where the words go if none were selected. */
const link: Format = (text, selection) => {
  const linked = around("[", "](https://)")(text, selection)
  const { start, end } = linked.selection
  if (start === end || linked.text.length < text.length) return linked
  const caret = end + "](https://".length
  return { ...linked, selection: { start: caret, end: caret } }
}

/** Puts a picture after the selection, in a paragraph of its own, and the caret on the next. */
export const insertPicture =
  (fileKey: string): Format =>
  (text, { end }) => {
    const before = text.slice(0, end).trimEnd()
    const head = `${before && `${before}\n\n`}${pictureMarkdown(fileKey, "")}\n\n`
    const selection = { start: head.length, end: head.length }
    return { text: head + text.slice(end).replace(/^ *\n*/, ""), selection }
  }

export const FORMATS = {
  heading: lines(() => "## "),
  bold: around("**"),
  italic: around("_"),
  bullets: lines(() => "- "),
  numbers: lines((index) => `${index + 1}. `),
  link,
}
