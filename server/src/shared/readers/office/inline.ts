// Writes a paragraph's text as Markdown.
import { isSafeLink } from "@field-agency/core"

import type { Inline } from "./convert"
import { LOWERED, MARKS, PICTURE, RAISED } from "./marks"

interface Span {
  markdown: string
  /** The tags of its emphasis, the outermost first. */
  tags: Tag[]
}

type Tag = keyof typeof EMPHASIS
const EMPHASIS = { s: "~~", b: "**", i: "*" }

/** Escapes no more than it must, so that the text reads well in the editor and addresses stay whole. */
export const escapeText = (text: string): string =>
  text
    .replace(MARKS, "")
    .replace(/[\\`*[\]<|]|(?<![\p{L}\d])_|_(?![\p{L}\d])|&(?=#?\w+;)|(?<!\/)~/gu, "\\$&")

/** Keeps a typed "1." or "#" from starting a list or a heading. */
export const escapeStart = (line: string): string =>
  line
    .replace(/^(?:#(?=#* |#*$)|>|[-+](?= |$)|[-=](?=[-= ]*$))/, "\\$&")
    .replace(/^(\d+)([.)])(?= |$)/, "$1\\$2")

export const formula = (tex = ""): string => `\`${tex.replace(/[`\s]+/g, " ")}\``

function textSpan({ text = "", style }: Inline): Span {
  if (text.startsWith(PICTURE)) return { markdown: text.slice(1), tags: [] }
  const shift = text.trim().length > 1 && { [RAISED]: "sup", [LOWERED]: "sub" }[text[0]!]
  const applied = { s: style?.strike, b: style?.bold, i: style?.italic }
  return {
    markdown: shift ? `<${shift}>${escapeText(text)}</${shift}>` : escapeText(text),
    tags: (["s", "b", "i"] as const).filter((tag) => applied[tag]),
  }
}

/** Markdown's own marks fail inside a word or against another mark. There, tags serve. */
function emphasise({ markdown, tags }: Span, before: string, after: string): string {
  const words = markdown.trim()
  if (!words || tags.length === 0) return markdown
  const lead = markdown.slice(0, markdown.indexOf(words))
  const trail = markdown.slice(lead.length + words.length)
  const standsFree = (lead || /^[\s(“]?$/.test(before)) && (trail || /^[\s.,;:!?)”।]?$/.test(after))
  const marked = tags.reduceRight(
    (inner, tag) =>
      standsFree ? EMPHASIS[tag] + inner + EMPHASIS[tag] : `<${tag}>${inner}</${tag}>`,
    words,
  )
  return lead + marked + trail
}

function join(spans: Span[]): string {
  // Office splits text wherever it was edited, and a space between two bold words may not be bold.
  const merged: Span[] = []
  for (const span of spans) {
    const last = merged.at(-1)
    const isSame = last?.tags.join() === span.tags.join() || /^ *$/.test(span.markdown)
    if (last && isSame && !/[\n\t]/.test(last.markdown.slice(-1) + span.markdown))
      last.markdown += span.markdown
    else merged.push(span)
  }
  let before = ""
  return merged
    .map((span, at) => {
      const next = merged[at + 1]
      const after = next?.tags.length && /^\S/.test(next.markdown) ? "*" : next?.markdown[0]
      const written = emphasise(span, before, after ?? "")
      before = written.slice(-1)
      return written
    })
    .join("")
    .replace(/<\/(su[pb])><\1>/g, "")
}

function linkSpans({ content = [], target }: Inline, noteMark: NoteMark): Span[] {
  const inside = spansOf(content, noteMark)
  const address = target?.value ?? ""
  const words = join(inside.map((span) => ({ ...span }))).replace(/\s+/g, " ")
  if (!isSafeLink(address) || !words.trim()) return inside
  const escaped = address.replace(/[\s()<>\\|]/g, (unsafe) =>
    encodeURI(unsafe).replace("(", "%28").replace(")", "%29"),
  )
  return [{ markdown: `[${words}](${escaped})`, tags: [] }]
}

/** Gives the number that a footnote goes by. */
type NoteMark = (id: string) => number

function spansOf(inlines: Inline[], noteMark: NoteMark): Span[] {
  return inlines.flatMap((inline) => {
    const bare = (markdown: string): Span => ({ markdown, tags: [] })
    switch (`${inline.kind}` as const) {
      case "text":
        return textSpan(inline)
      case "link":
        return linkSpans(inline, noteMark)
      case "lineBreak":
        return bare("\n")
      case "noteRef":
        return bare(`<sup>${noteMark(inline.noteId!)}</sup>`)
      case "math":
        return bare(formula(inline.text))
      case "checkbox":
        return bare(inline.checked ? "☑ " : "☐ ")
      default:
        return []
    }
  })
}

/** The lines that hold anything. Tabs stay, and their starts are yet to be escaped. */
export const linesOf = (inlines: Inline[], noteMark: NoteMark): string[] =>
  join(spansOf(inlines, noteMark))
    // "Act now!" before a link would make it a picture.
    .replace(/!(?=\[(?:[^[\]\\]|\\.)*\]\((?!\/files\/))/g, "\\!")
    .split("\n")
    .flatMap((line) => line.replace(/ {2,}/g, " ").trim() || [])
