import { createMarkdownParser } from "@field-agency/core/markdown"

import type { MarkdownNode, Parser } from "./types"

const parser = createMarkdownParser()

type Token = ReturnType<typeof parser.parse>[number]

function treeOf(tokens: Token[]): MarkdownNode[] {
  const top: MarkdownNode[] = []
  const open = [top]
  for (const { type, tag, nesting, content, attrs, children } of tokens) {
    if (nesting === -1) {
      open.pop()
      continue
    }
    const node: MarkdownNode = {
      kind: nesting === 1 ? tag : type,
      text: content,
      attributes: Object.fromEntries(attrs?.map(([name, value]) => [name, String(value)]) ?? []),
      children: treeOf(children ?? []),
    }
    open.at(-1)!.push(node)
    if (nesting === 1) open.push(node.children)
  }
  return top
}

export const parseMarkdown: Parser = (text) => treeOf(parser.parse(text, {}))
