import { isSafeLink, markdownFault } from "@field-agency/core"
import MarkdownIt from "markdown-it"

import type { Words } from "#words"
import { html, Html } from "../platform/http/html"

const markdown = new MarkdownIt({ html: false, breaks: true, linkify: false })
markdown.validateLink = isSafeLink

markdown.core.ruler.push("fit the page", ({ tokens }) => {
  for (const token of tokens) {
    // The module's title is the page's only first-level heading.
    if (token.tag === "h1") token.tag = "h2"
    // The page's policy allows no style attribute.
    const alignment = token.attrGet("style")
    if (alignment) token.attrs = [["align", String(alignment).replace("text-align:", "")]]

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

// Fetching an image would tell its host who is reading, and spend the agent's data unasked.
markdown.renderer.rules.image = (tokens, at, _, env) => {
  const { words } = env as { words: Words }
  const image = tokens[at]!
  const label = words.lesson.image(image.content)
  const link = html`<a href="${image.attrGet("src")}" target="_blank" rel="noreferrer">${label}</a>`
  return (image.meta?.inLink ? html`${label}` : link).markup
}

/** A stored text that is past the limits shows as it was typed, which is whole and quick. */
export const renderMarkdown = (words: Words, body: string): Html =>
  markdownFault(body) ? html`<pre>${body}</pre>` : new Html(markdown.render(body, { words }))
