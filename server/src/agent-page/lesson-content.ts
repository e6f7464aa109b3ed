// What an agent reads and watches in a module: its text, its pictures and its attachment.
import { pictureKeysIn, type Lesson, type ToolkitItem } from "@field-agency/core"

import { readPictureSizes } from "../areas/files/queries"
import { findPages, readItem } from "../areas/toolkit/queries"
import { html, type Content, type Html } from "../platform/http/html"
import { filePath } from "./file-routes"
import { renderMarkdown, type ShownPicture } from "./markdown"
import type { PageContext } from "./reader"
import { itemCard } from "./toolkit-item"

/** A picture as narrow as this is an icon, and shows whole already. */
const ICON_WIDTH = 100

/** `itemId` is the toolkit item whose pages these are. Scrolling to the first counts as a view. */
async function article(ctx: PageContext, text: string, itemId?: string): Promise<Html> {
  const keys = pictureKeysIn(text)
  const pictures = new Map<string, ShownPicture>()
  for (const [key, size] of await readPictureSizes(ctx, keys)) {
    const view = itemId && key === keys[0] ? `&item=${itemId}` : ""
    const href = size.width > ICON_WIDTH ? filePath(key) : undefined
    pictures.set(key, { ...size, src: `${filePath(key)}?light=1${view}`, href })
  }
  const enlarges = [...pictures.values()].some(({ href }) => href)
  return html`${enlarges && html`<small>${ctx.words.lesson.enlarge}</small>`}
    <article class="stack" dir="auto">${renderMarkdown(ctx.words, text, pictures)}</article>`
}

/** A PDF's pages, a deck's slides or a workbook's first rows, once they are made. */
export async function pagesOf(
  ctx: PageContext,
  { id, kind, fileKey }: ToolkitItem,
  { countsView }: { countsView: boolean },
): Promise<Html | undefined> {
  const text = fileKey && (await findPages(ctx, fileKey))
  if (!text) return undefined
  return html`${kind === "document" && html`<small>${ctx.words.toolkit.previewOnly}</small>`}
  ${await article(ctx, text, countsView ? id : undefined)}`
}

async function shownInPlace(ctx: PageContext, item: ToolkitItem): Promise<Content> {
  const { id, title, kind, fileKey } = item
  if (!fileKey) return undefined
  if (kind === "video") {
    const src = `${filePath(fileKey)}?item=${id}`
    // It spends no data until Play is tapped.
    return html`<video
      controls
      playsinline
      preload="none"
      src="${src}"
      aria-label="${title}"
    ></video>`
  }
  return pagesOf(ctx, item, { countsView: true })
}

/** `path` is the lesson's. The card opens the attachment itself, for what cannot be shown here. */
export async function lessonContent(
  ctx: PageContext,
  path: string,
  { body, toolkitItemId }: Lesson,
): Promise<Html> {
  const item = toolkitItemId && (await readItem(ctx, toolkitItemId))
  return html`${body && (await article(ctx, body))}
  ${item && [itemCard(ctx.words, item, `${path}/attachment`), await shownInPlace(ctx, item)]}`
}
