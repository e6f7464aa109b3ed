import type { ReactElement } from "react"
import { PixelRatio, ScrollView, type TextStyle, View, type ViewStyle } from "react-native"

import { spacing, useColors } from "@/theme"

import { Column } from "../Layout"
import { Inline } from "./Inline"
import type { MarkdownNode } from "./types"

/** A little over a usual letter's width, so that no word is broken. */
const LETTER = 9
const PICTURE_LETTERS = 16
const CELL_EDGES = 2 * spacing.xs + 1

function wordsOf({ kind, text, children }: MarkdownNode): string {
  if (kind === "image") return ` ${"x".repeat(PICTURE_LETTERS)} `
  if (kind.endsWith("break")) return "\n"
  return children.length > 0 ? children.map(wordsOf).join("") : text
}

const longest = (parts: string[]): number =>
  parts.reduce((most, { length }) => Math.max(most, length), 1)

/** As a browser does it: a column is as wide as its longest word, and long lines share the rest. */
function columnsOf(rows: MarkdownNode[]): { width: number; flexGrow: number }[] {
  const letter = LETTER * Math.min(PixelRatio.getFontScale(), 2)
  return rows[0]!.children.map((_, at) => {
    const text = rows.map(({ children }) => wordsOf(children[at]!)).join("\n")
    const word = longest(text.split(/\s/))
    return { width: word * letter + CELL_EDGES, flexGrow: longest(text.split("\n")) - word + 1 }
  })
}

const alignmentOf = ({ attributes: { style = "" } }: MarkdownNode): TextStyle => ({
  textAlign: style.endsWith("right") ? "right" : style.endsWith("center") ? "center" : "auto",
})

/** One that is too wide for the screen scrolls sideways. */
export function Table({ node }: { node: MarkdownNode }): ReactElement {
  const $lines = { borderColor: useColors().border }
  const rows = node.children.flatMap(({ children }) => children)
  const columns = columnsOf(rows)
  const width = columns.reduce((sum, column) => sum + column.width, 1)
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={{ width, flexGrow: 1 }}>
      <View role="table" style={[$table, $lines]}>
        {rows.map((row, at) => (
          <View key={at} role="row" style={$row}>
            {row.children.map((cell, place) => (
              <Column
                key={place}
                role={cell.kind === "th" ? "columnheader" : "cell"}
                gap="xxs"
                justify="center"
                style={[$cell, $lines, columns[place]]}
              >
                <Inline
                  part={cell.kind === "th" ? "th" : "td"}
                  nodes={cell.children[0]?.children ?? []}
                  style={alignmentOf(cell)}
                />
              </Column>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  )
}

const $table: ViewStyle = { flex: 1, borderTopWidth: 1, borderLeftWidth: 1 }
const $row: ViewStyle = { flexDirection: "row" }
const $cell: ViewStyle = { padding: spacing.xs, borderRightWidth: 1, borderBottomWidth: 1 }
