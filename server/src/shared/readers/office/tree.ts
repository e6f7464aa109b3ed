// XML as a tree that can be changed and written again.
import escapeXml from "escape-html"
import { Parser } from "saxen"

import { withoutPrefix } from "../../../platform/system/xml"
import { MARKS } from "./marks"

export interface Element {
  /** With its namespace's prefix, as in `w:p`. */
  tag: string
  /** Without it. */
  name: string
  attributes: Record<string, string>
  children: Element[]
  /** Office puts text only in elements that have no children. */
  text: string
}

function element(tag: string, text = "", children: Element[] = []): Element {
  return { tag, name: withoutPrefix(tag), attributes: {}, children, text }
}

/** A new element in the same namespace as `model`. */
export const elementLike = (model: Element, name: string, content: string | Element[]): Element =>
  typeof content === "string"
    ? element(model.tag.slice(0, -model.name.length) + name, content)
    : element(model.tag.slice(0, -model.name.length) + name, "", content)

/** The first child of that name, then that child's, and so on. */
export const child = (parent: Element | undefined, ...path: string[]): Element | undefined =>
  path.reduce((from, name) => from?.children.find((one) => one.name === name), parent)

export function attribute(of: Element | undefined, name: string): string | undefined {
  for (const key in of?.attributes) if (withoutPrefix(key) === name) return of.attributes[key]
  return undefined
}

/** The descendants of those names, in order. It looks inside neither them nor those named `skip`. */
export function descendants(parent: Element | undefined, names: string[], skip = ""): Element[] {
  const found: Element[] = []
  function visit(one: Element): void {
    if (names.includes(one.name)) found.push(one)
    else if (one.name !== skip) one.children.forEach(visit)
  }
  parent?.children.forEach(visit)
  return found
}

/** An element's words, on one line. */
export function wordsOf(parent: Element): string {
  const words = ({ name, text, children }: Element): string =>
    ["t", "delText"].includes(name)
      ? text
      : children.map(words).join("") + (["p", "tab", "br"].includes(name) ? " " : "")
  return words(parent).replace(MARKS, "").replace(/\s+/g, " ").trim()
}

/** Office writes new features twice, once for older programs. This keeps the one that is read. */
function keepOneForm(forms: Element): void {
  const known = forms.children.find((form) => /^(?:wps|wpg|a14)$/.test(form.attributes.Requires!))
  forms.children = forms.children.filter((form) => form === (known ?? child(forms, "Fallback")))
}

export function parseXml(xml: string): Element {
  const open = [element("")]
  const parser = new Parser()
  parser.on("openTag", (tag, attributes, decode) => {
    const opened = element(tag)
    for (const [key, value] of Object.entries(attributes())) opened.attributes[key] = decode(value)
    open.at(-1)!.children.push(opened)
    open.push(opened)
  })
  parser.on("text", (text, decode) => (open.at(-1)!.text += decode(text).replace(MARKS, "")))
  parser.on("cdata", (text) => (open.at(-1)!.text += text.replace(MARKS, "")))
  parser.on("closeTag", () => {
    const closed = open.pop()!
    if (closed.name === "AlternateContent") keepOneForm(closed)
  })
  parser.parse(xml)
  const root = open[0]!.children[0]
  if (!root || open.length > 1) throw new Error("The XML is cut off.")
  return root
}

export function writeXml({ tag, attributes, children, text }: Element): string {
  const pairs = Object.entries(attributes).map(([key, value]) => ` ${key}="${escapeXml(value)}"`)
  return `<${tag}${pairs.join("")}>${children.map(writeXml).join("") || escapeXml(text)}</${tag}>`
}
