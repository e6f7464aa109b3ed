// The one Markdown dialect of the app and the agent's page. Apart from the index, since it is large.
import createMarkdownIt, { type MarkdownIt, type StateCore } from "markdown-it"

import { isSafeLink } from "../rules/links"
import { pictureKeyOf } from "../rules/pictures"
import { labelledLists } from "./labelled-lists"
import { pairTags, readTag } from "./tags"

/** With no `https://`, "done.In" and "notes.md" would pass for addresses too. */
const PLAINLY_AN_ADDRESS =
  /^(?:[wW]{3}\.|[^/]+\.(?:com|org|net|gov|edu|info|io|in|[a-z]+\/.*)(?:$|[?#]))/

/** The library knows countries and the oldest endings, and companies also use these. */
const NEWER_ENDINGS = "app bank energy finance insurance online site solar store tech xyz".split(
  " ",
)

/** Each link takes time to make, and the limits on a text do not count typed ones. */
const MAX_ADDRESS_PARTS = 10_000

function boundLinks({ src, md }: StateCore): void {
  md.options.linkify = (src.match(/[.:]\S/g)?.length ?? 0) <= MAX_ADDRESS_PARTS
}

/** A description is plain text, whatever marks it holds. */
function plainDescriptions({ tokens, md }: StateCore): void {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type !== "image") continue
    token.content = md.utils.unescapeAll(token.content)
    token.children = []
  }
}

/** A picture's address opens nothing by itself, so a link to one keeps only its words. */
function unlinkPictures({ tokens }: StateCore): void {
  for (const token of tokens) {
    let unlinked = false
    token.children &&= token.children.filter((child) => {
      if (child.type === "link_open") unlinked = !isSafeLink(String(child.attrGet("href")))
      return !(unlinked && child.tag === "a")
    })
  }
}

/** HTML stays text, but for a few tags of formatting. Only web, e-mail and phone links open. */
export function createMarkdownParser(): MarkdownIt {
  const parser = createMarkdownIt({ html: false, breaks: true })
  parser.validateLink = (address) => isSafeLink(address) || !!pictureKeyOf(address)

  parser.linkify.tlds(NEWER_ENDINGS, true)
  const findLinks = parser.linkify.set({ fuzzyLink: true }).match.bind(parser.linkify)
  parser.linkify.match = (text) =>
    findLinks(text)?.filter(({ schema, raw }) => schema || PLAINLY_AN_ADDRESS.test(raw)) ?? []

  parser.core.ruler.before("block", "bound links", boundLinks)
  parser.inline.ruler.before("autolink", "tag", readTag)
  parser.core.ruler.after("inline", "pair tags", pairTags)
  parser.core.ruler.push("labelled lists", labelledLists)
  parser.core.ruler.push("plain descriptions", plainDescriptions)
  parser.core.ruler.push("unlink pictures", unlinkPictures)
  return parser
}
