import { markdownFault } from "@field-agency/core"
import { type ReactElement, useMemo } from "react"
import { View, type ViewStyle } from "react-native"

import { spacing, useColors } from "@/theme"

import { Card, Column, Row } from "../Layout"
import { Text } from "../Text"
import { Inline } from "./Inline"
import type { MarkdownNode } from "./types"
import { useParser } from "./useParser"

const blocks = (nodes: MarkdownNode[]): ReactElement[] =>
  nodes.map((node, at) => <Block key={at} node={node} />)

function Block({ node: { kind, text, attributes, children } }: { node: MarkdownNode }) {
  const colors = useColors()
  const inline = children[0]?.children ?? []
  if (/^h\d$/.test(kind)) {
    const preset = kind === "h1" ? "subheading" : kind === "h2" ? "title" : "strong"
    return <Inline role="heading" aria-level={2} preset={preset} nodes={inline} />
  }
  switch (kind) {
    case "p":
      return <Inline tone="secondary" nodes={inline} />
    case "ul":
    case "ol":
      return (
        <Column role="list" gap="xxs">
          {children.map((item, at) => (
            <Row key={at} role="listitem" align="flex-start">
              <Text tone="dim">
                {kind === "ul" ? "•" : `${Number(attributes.start ?? 1) + at}.`}
              </Text>
              <Column gap="xxs" fill>
                {blocks(item.children)}
              </Column>
            </Row>
          ))}
        </Column>
      )
    case "blockquote":
      return (
        <Column gap="xs" style={[$quote, { borderColor: colors.control }]}>
          {blocks(children)}
        </Column>
      )
    case "fence":
    case "code_block":
      return (
        <Card>
          <Text preset="caption">{text.trimEnd()}</Text>
        </Card>
      )
    case "hr":
      return <View style={[$ruled, { borderColor: colors.border }]} />
    case "tr":
      return (
        <Row align="flex-start" style={[$ruled, { borderColor: colors.border }]}>
          {blocks(children)}
        </Row>
      )
    case "th":
    case "td":
      return (
        <Column gap="xxs" fill>
          <Inline preset={kind === "th" ? "strong" : "body"} nodes={inline} />
        </Column>
      )
    default:
      return <Column gap="xs">{blocks(children)}</Column>
  }
}

/** Anyone's Markdown. HTML in it stays text, and only web, e-mail and phone links can be opened. */
export function Markdown({ text }: { text: string }): ReactElement {
  const parse = useParser(true)
  const nodes = useMemo(() => (markdownFault(text) ? undefined : parse?.(text)), [parse, text])
  if (!nodes) return <Text tone="secondary">{text}</Text>
  return <Column gap="sm">{blocks(nodes)}</Column>
}

const $quote: ViewStyle = { borderLeftWidth: 2, paddingLeft: spacing.sm }
const $ruled: ViewStyle = { borderBottomWidth: 1, paddingBottom: spacing.xs }
