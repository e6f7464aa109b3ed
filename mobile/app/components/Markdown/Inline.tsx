import { useFonts } from "expo-font"
import { openURL } from "expo-linking"
import { type ReactElement, type ReactNode, useState } from "react"
import { Image, Text as Span, type TextStyle } from "react-native"

import { useToast } from "@/hooks/useToast"
import { t } from "@/i18n"
import { fonts, italicFiles, typography, useColors } from "@/theme"

import { Button } from "../Button"
import { Text, type TextProps } from "../Text"
import type { MarkdownNode } from "./types"

const imagesIn = (nodes: MarkdownNode[]): MarkdownNode[] =>
  nodes.flatMap((node) => (node.kind === "image" ? [node] : imagesIn(node.children)))

/** Fetching an image tells its host who is reading, so it waits to be asked for. */
function RemoteImage({ uri, alt }: { uri: string; alt: string }): ReactElement | null {
  const [asked, setAsked] = useState(false)
  const host = /^https?:\/\/(?:[^/?#]*@)?([^/?#]+)/i.exec(uri)?.[1]
  if (!host) return null
  if (asked) return <Image source={{ uri }} alt={alt} resizeMode="contain" style={$image} />
  const label = t("common.showImage", { host })
  return <Button compact icon="image-outline" label={label} onPress={() => setAsked(true)} />
}

/** A phone will not slant a bundled font, so italics are faces of their own. */
function Italic({ bold, children }: { bold: boolean; children: ReactNode }): ReactElement {
  const [loaded] = useFonts(italicFiles)
  const face = bold ? fonts.boldItalic : fonts.italic
  return <Span style={loaded ? { fontFamily: face } : $slanted}>{children}</Span>
}

/** A run of text with its emphasis and links, then any images that it holds. */
export function Inline({ nodes, ...text }: { nodes: MarkdownNode[] } & TextProps): ReactElement {
  const colors = useColors()
  const toast = useToast()
  const open = (url = ""): Promise<unknown> =>
    openURL(url).catch(() => toast(t("files.externalActionFailed"), { failed: true }))

  /** `within` lists the kinds of the nodes around this one. */
  function draw(node: MarkdownNode, key: number, within: string[]): ReactNode {
    const { kind, text, attributes, children } = node
    if (kind === "text" && within.includes("em"))
      return (
        <Italic key={key} bold={within.includes("strong")}>
          {text}
        </Italic>
      )
    if (kind === "text") return text
    if (kind.endsWith("break")) return "\n"
    const ground = kind === "code_inline" && { backgroundColor: colors.border }
    const link = kind === "a" && { role: "link" as const, onPress: () => open(attributes.href) }
    return (
      <Span key={key} {...link} style={[$spans[kind], ground]}>
        {children.length > 0
          ? children.map((child, at) => draw(child, at, [...within, kind]))
          : text}
      </Span>
    )
  }

  const around = typography[text.preset ?? "body"].fontFamily === fonts.bold ? ["strong"] : []
  return (
    <>
      <Text {...text}>{nodes.map((node, at) => draw(node, at, around))}</Text>
      {imagesIn(nodes).map(({ attributes: { src = "" }, text: alt }, at) => (
        <RemoteImage key={`${at} ${src}`} uri={src} alt={alt} />
      ))}
    </>
  )
}

const $spans: Record<string, TextStyle> = {
  strong: { fontFamily: fonts.bold },
  s: { textDecorationLine: "line-through" },
  a: { textDecorationLine: "underline" },
}
const $slanted: TextStyle = { fontStyle: "italic" }
const $image = { width: "100%", aspectRatio: 4 / 3 } as const
