import { useFonts } from "expo-font"
import { openURL } from "expo-linking"
import { Fragment, type ReactElement, type ReactNode, useContext } from "react"
import { Platform, Text as Span, type TextStyle, View } from "react-native"

import { useToast } from "@/hooks/useToast"
import { t } from "@/i18n"
import { fonts, italicFiles, useColors } from "@/theme"

import { Text, type TextProps } from "../Text"
import { isBold, LessonContext, type Part, usePartLook } from "./lesson"
import { Picture } from "./Picture"
import type { MarkdownNode } from "./types"

const imagesIn = (nodes: MarkdownNode[]): MarkdownNode[] =>
  nodes.flatMap((node) => (node.kind === "image" ? [node] : imagesIn(node.children)))

const isBreak = ({ kind }: MarkdownNode): boolean => kind.endsWith("break")

const hasWords = (node: MarkdownNode): boolean =>
  node.kind !== "image" && (!!node.text.trim() || node.children.some(hasWords))

/** Splits the nodes after each image, since an image cannot be drawn inside a line of text. */
function runsOf(nodes: MarkdownNode[]): MarkdownNode[][] {
  const runs: MarkdownNode[][] = [[]]
  for (const node of nodes) {
    const run = runs.at(-1)!
    const endsRun = imagesIn([node]).length > 0
    if (endsRun && run.length > 0 && isBreak(run.at(-1)!)) run.pop()
    if (run.length > 0 || !isBreak(node)) run.push(node)
    if (endsRun) runs.push([])
  }
  return runs
}

/** A phone will not slant a bundled font, so italics are faces of their own. */
function Italic({ bold, children }: { bold: boolean; children: ReactNode }): ReactElement {
  const [loaded] = useFonts(italicFiles)
  const face = bold ? fonts.boldItalic : fonts.italic
  return <Span style={loaded ? { fontFamily: face } : $slanted}>{children}</Span>
}

type InlineProps = { nodes: MarkdownNode[]; part: Part } & Omit<TextProps, "preset" | "tone">

/** Text with its emphasis and links, and any pictures in their places. */
export function Inline({ nodes, part, style, ...text }: InlineProps): ReactElement {
  const colors = useColors()
  const toast = useToast()
  const look = usePartLook(part)
  const inLesson = !!useContext(LessonContext)
  const spans = inLesson ? $lessonSpans : $spans
  const open = (url = ""): Promise<unknown> =>
    openURL(url).catch(() => toast(t("files.externalActionFailed"), { failed: true }))

  /** `within` lists the kinds of the nodes around this one. */
  function draw(node: MarkdownNode, key: number, within: string[]): ReactNode {
    const { kind, text, attributes, children } = node
    if (kind === "text" && within.includes("em") && !inLesson)
      return (
        <Italic key={key} bold={isBold(part) || within.includes("strong")}>
          {text}
        </Italic>
      )
    if (kind === "text") return text
    if (kind === "image") return null
    if (isBreak(node)) return "\n"
    const inner =
      children.length > 0 ? children.map((child, at) => draw(child, at, [...within, kind])) : text
    // On a phone, a `View` in a line of text can be shifted up or down, and a nested `Text` cannot.
    if (kind === "sup" || kind === "sub")
      return (
        <View key={key} style={{ transform: [{ translateY: SHIFT[kind] }] }}>
          <Text {...look} style={[look.style, $small]}>
            {inner}
          </Text>
        </View>
      )
    const ground = kind === "code_inline" && { backgroundColor: colors.border }
    const link = kind === "a" && { role: "link" as const, onPress: () => open(attributes.href) }
    return (
      <Span key={key} {...link} style={[spans[kind], ground]}>
        {inner}
      </Span>
    )
  }

  return (
    <>
      {runsOf(nodes).map((run, at) => (
        <Fragment key={at}>
          {run.some(hasWords) && (
            <Text {...text} {...look} style={[look.style, style]}>
              {run.map((node, place) => draw(node, place, []))}
            </Text>
          )}
          {imagesIn(run).map((image, place) => (
            <Picture key={`${place} ${image.attributes.src}`} node={image} />
          ))}
        </Fragment>
      ))}
    </>
  )
}

/** A browser lines such a view up by its text, and a phone by its lower edge. */
const SHIFT = Platform.OS === "web" ? { sup: -5, sub: 3 } : { sup: -2, sub: 6 }

const $slanted: TextStyle = { fontStyle: "italic" }
const $small: TextStyle = { fontSize: 12, lineHeight: 14 }
const $spans: Record<string, TextStyle> = {
  strong: { fontFamily: fonts.bold },
  s: { textDecorationLine: "line-through" },
  a: { textDecorationLine: "underline" },
}
const $lessonSpans: typeof $spans = { ...$spans, strong: { fontWeight: "700" }, em: $slanted }
