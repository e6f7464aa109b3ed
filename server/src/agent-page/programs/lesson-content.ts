// What an agent reads and watches in a module: its text, its pictures and its attachment.
import { pictureKeysIn, type Lesson, type ToolkitItem } from "@field-agency/core"

import { readPictureSizes } from "../../areas/files/queries"
import { findPages, readItem } from "../../areas/toolkit/queries"
import { html, type Content, type Html } from "../../platform/http/html"
import { renderMarkdown, type ShownPicture } from "../common/markdown"
import type { PageContext } from "../common/reader"
import { filePath } from "../files"
import { itemCard } from "../toolkit/item"

/** A picture as narrow as this is an icon, and shows whole already. */
const ICON_WIDTH = 100

/** Part of a page. `enlarges` if it has a picture that a tap opens. */
interface Section {
  content: Html
  enlarges?: boolean
}

/** `itemId` is the toolkit item whose pages these are. Scrolling to the first counts as a view. */
async function article(ctx: PageContext, text: string, itemId?: string): Promise<Section> {
  const keys = pictureKeysIn(text)
  const pictures = new Map<string, ShownPicture>()
  for (const [key, size] of await readPictureSizes(ctx, keys)) {
    const view = itemId && key === keys[0] ? `&item=${itemId}` : ""
    const href = size.width > ICON_WIDTH ? filePath(key) : undefined
    pictures.set(key, { ...size, src: `${filePath(key)}?light=1${view}`, href })
  }
  return {
    content: html`<article class="stack" dir="auto">
      ${renderMarkdown(ctx.words, text, pictures)}
    </article>`,
    enlarges: [...pictures.values()].some(({ href }) => href),
  }
}

const withHint = ({ words }: PageContext, { content, enlarges }: Section): Content => [
  enlarges && html`<small>${words.lesson.enlarge}</small>`,
  content,
]

/** A PDF's pages, a deck's slides or a workbook's first rows, once they are made. */
export async function pagesOf(
  ctx: PageContext,
  { id, kind, fileKey }: ToolkitItem,
  { countsView = false, hintShown = false } = {},
): Promise<Content> {
  const text = fileKey && (await findPages(ctx, fileKey))
  if (!text) return undefined
  const pages = await article(ctx, text, countsView ? id : undefined)
  return [
    kind === "document" && html`<small>${ctx.words.toolkit.previewOnly}</small>`,
    hintShown ? pages.content : withHint(ctx, pages),
  ]
}

/** It spends no data until Play is tapped. */
const video = ({ id, title, fileKey }: ToolkitItem): Content =>
  fileKey &&
  html`<video
    controls
    playsinline
    preload="none"
    src="${filePath(fileKey)}?item=${id}"
    aria-label="${title}"
  ></video>`

/** `path` is the lesson's. The card opens the attachment itself, for what cannot be shown here. */
export async function lessonContent(
  ctx: PageContext,
  path: string,
  { body, toolkitItemId }: Lesson,
): Promise<Content> {
  const text = body ? await article(ctx, body) : undefined
  const item = toolkitItemId && (await readItem(ctx, toolkitItemId))
  return [
    text && withHint(ctx, text),
    item && [
      itemCard(ctx.words, item, `${path}/attachment`),
      item.kind === "video"
        ? video(item)
        : await pagesOf(ctx, item, { countsView: true, hintShown: text?.enlarges }),
    ],
  ]
}
