import { markdownFault } from "@field-agency/core"
import { type ReactElement, useMemo } from "react"
import { type TextStyle, View, type ViewStyle } from "react-native"

import { spacing, useColors } from "@/theme"

import { Card, Column, Row } from "../Layout"
import { Text } from "../Text"
import { Inline } from "./Inline"
import { LessonContext, type LessonOptions, usePartLook } from "./lesson"
import { Table } from "./Table"
import type { MarkdownNode } from "./types"
import { useParser } from "./useParser"

const blocks = (nodes: MarkdownNode[]): ReactElement[] =>
  nodes.map((node, at) => <Block key={at} node={node} />)

function List({ node: { kind, attributes, children } }: { node: MarkdownNode }): ReactElement {
  const look = usePartLook("body")
  const markerOf = (item: MarkdownNode, at: number): string =>
    kind === "ol"
      ? `${Number(attributes.start ?? 1) + at}.`
      : (item.attributes["data-label"] ?? "•")
  return (
    <Column role="list" gap="xxs">
      {children.map((item, at) => (
        <Row key={at} role="listitem" align="flex-start">
          <Text {...look} style={[look.style, $marker]}>
            {markerOf(item, at)}
          </Text>
          <Column gap="xxs" fill>
            {blocks(item.children)}
          </Column>
        </Row>
      ))}
    </Column>
  )
}

function Block({ node }: { node: MarkdownNode }): ReactElement {
  const { kind, text, children } = node
  const colors = useColors()
  const inline = children[0]?.children ?? []
  if (/^h\d$/.test(kind)) {
    const part = kind === "h1" || kind === "h2" ? kind : "heading"
    return <Inline role="heading" aria-level={2} part={part} nodes={inline} />
  }
  switch (kind) {
    case "p":
      return <Inline part="body" nodes={inline} />
    case "ul":
    case "ol":
      return <List node={node} />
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
    case "table":
      return <Table node={node} />
    default:
      return <Column gap="xs">{blocks(children)}</Column>
  }
}

interface MarkdownProps {
  text: string
  /** Draws it as the agent's page does, with its stored pictures. */
  lesson?: LessonOptions
}

/** Anyone's Markdown. It runs nothing, and only web, e-mail and phone links can be opened. */
export function Markdown({ text, lesson }: MarkdownProps): ReactElement {
  const parse = useParser(true)
  const nodes = useMemo(() => (markdownFault(text) ? undefined : parse?.(text)), [parse, text])
  if (!nodes) return <Text tone="secondary">{text}</Text>
  return (
    <LessonContext value={lesson}>
      <Column gap={lesson ? "md" : "sm"}>{blocks(nodes)}</Column>
    </LessonContext>
  )
}

const $marker: TextStyle = { minWidth: spacing.lg, textAlign: "right" }
const $quote: ViewStyle = { borderLeftWidth: 2, paddingLeft: spacing.sm }
const $ruled: ViewStyle = { borderBottomWidth: 1, paddingBottom: spacing.xs }
