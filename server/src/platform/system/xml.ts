import { Parser } from "saxen"

export type Attributes = Record<string, string | undefined>

interface Handlers {
  open(name: string, attributes: () => Attributes): unknown
  /** `path` names the elements that are open, the outermost first. */
  text?(text: string, path: string[]): void
  close?(name: string): void
}

export const withoutPrefix = (name: string): string => name.slice(name.indexOf(":") + 1)

export const isTrue = (flag?: string): boolean => flag === "1" || flag === "true"

/** Walks a document without building a tree. Names lose their namespace's prefix. Bad XML throws. */
export function readXml(xml: string, handlers: Handlers): void {
  const path: string[] = []
  const parser = new Parser()
  parser.on("openTag", (tag, attributes, decode) => {
    const name = withoutPrefix(tag)
    path.push(name)
    handlers.open(name, () => {
      const decoded: Attributes = {}
      for (const [key, value] of Object.entries(attributes()))
        decoded[withoutPrefix(key)] = decode(value)
      return decoded
    })
  })
  parser.on("text", (text, decode) => handlers.text?.(decode(text), path))
  parser.on("cdata", (text) => handlers.text?.(text, path))
  parser.on("closeTag", () => {
    const name = path.pop()!
    handlers.close?.(name)
  })
  parser.parse(xml)
  if (path.length) throw new Error("The XML is cut off.")
}
