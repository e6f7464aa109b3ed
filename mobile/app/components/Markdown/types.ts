/** An element of the text, named by its HTML tag or, where it has none, by its token's type. */
export interface MarkdownNode {
  kind: string
  text: string
  attributes: Record<string, string>
  children: MarkdownNode[]
}

export type Parser = (text: string) => MarkdownNode[]

/** Gives nothing until the parser has loaded. It starts to load once `wanted`. */
export type UseParser = (wanted: boolean) => Parser | undefined
