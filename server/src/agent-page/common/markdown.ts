import { markdownFault, pictureKeyOf, type PhotoSize } from "@field-agency/core"
import { createMarkdownParser } from "@field-agency/core/markdown"

import type { Words } from "#words"
import { html, Html } from "../../platform/http/html"

/** A stored picture: what the page loads, and what a tap opens. */
export interface ShownPicture extends PhotoSize {
  src: string
  href?: string
}

type Surroundings = { words: Words; pictures?: Map<string, ShownPicture> }

const markdown = createMarkdownParser()

markdown.core.ruler.push("fit the page", ({ tokens }) => {
  for (const token of tokens) {
    // The module's title is the page's only first-level heading.
    if (token.tag === "h1") token.tag = "h2"
    // The page's policy allows no style attribute.
    const alignment = token.attrGet("style")
    if (alignment) token.attrs = [["align", String(alignment).replace("text-align:", "")]]
    // A wide table scrolls, which a keyboard can do only to what it can reach.
    if (token.type === "table_open") token.attrSet("tabindex", "0")

    let inLink = false
    for (const child of token.children ?? []) {
      if (child.tag === "a") inLink = child.nesting === 1
      if (child.type === "image") child.meta = { inLink }
      if (child.type !== "link_open") continue
      child.attrSet("target", "_blank")
      child.attrSet("rel", "noreferrer")
    }
  }
})

// Its size keeps its place on the page while it waits to be scrolled to.
const image = ({ src, width, height }: ShownPicture, alt: string): Html =>
  html`<img loading="lazy" src="${src}" width="${width}" height="${height}" alt="${alt}" />`

markdown.renderer.rules.image = (tokens, at, _, env) => {
  const { words, pictures } = env as Surroundings
  const token = tokens[at]!
  const address = String(token.attrGet("src"))
  const key = pictureKeyOf(address)
  const picture = key ? pictures?.get(key) : undefined
  // Fetching another site's image would tell it who is reading, and spend the agent's data unasked.
  const label = words.lesson.image(token.content)
  const shown = picture ? image(picture, token.content || label) : html`${label}`
  const href = key ? picture?.href : address
  if (!href || token.meta?.inLink) return shown.markup
  return html`<a href="${href}" target="_blank" rel="noreferrer">${shown}</a>`.markup
}

/** A stored text that is past the limits shows as it was typed, which is whole and quick. */
export const renderMarkdown = (
  words: Words,
  body: string,
  pictures?: Surroundings["pictures"],
): Html =>
  markdownFault(body)
    ? html`<pre>${body}</pre>`
    : new Html(markdown.render(body, { words, pictures }))
