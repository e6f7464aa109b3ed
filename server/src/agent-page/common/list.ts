// What the lists of targets, tasks, meetings and the rest share.
import { PageQuery, type Page } from "@field-agency/core"

import { parse } from "#platform"
import { html, type Content, type Html } from "../../platform/http/html"
import { agentPage, TO_DO } from "./layout"
import { icon, type IconName } from "./parts"
import type { PageContext } from "./reader"

/** Few enough that a page of the longest titles stays under 30 KB. */
const ROWS_PER_PAGE = 20

export const pageAsked = (query: URLSearchParams, name = "cursor"): PageQuery =>
  parse(PageQuery, { limit: ROWS_PER_PAGE, cursor: query.get(name) ?? undefined })

export interface Link {
  href: string
  title: string
  detail?: string
  state?: Html
}

export const linkRow = ({ href, title, detail, state }: Link): Html =>
  html`<li>
    <a class="row" href="${href}">
      <div><b dir="auto">${title}</b>${detail && html`<small>${detail}</small>`}${state}</div>
      ${icon("onward")}</a
    >
  </li>`

export const rows = (items: Html[]): Content =>
  items.length > 0 &&
  html`<ul class="rows">
    ${items}
  </ul>`

export const emptyList = (name: IconName, text: string): Html =>
  html`<div class="empty">
    ${icon(name)}
    <p>${text}</p>
  </div>`

export const moreLink = (
  path: string,
  label: string,
  cursor: string | null,
  name = "cursor",
): Content => cursor && html`<a class="button" href="${path}?${name}=${cursor}">${label}</a>`

interface List<Item> {
  path: string
  /** Its title, and what it says when it is empty. */
  texts: { title: string; none: string }
  emptyIcon: IconName
  page: Page<Item>
  row(item: Item): Html
  above?: Content
}

export function listPage<Item>(
  ctx: PageContext,
  { path, texts, emptyIcon, page, row, above }: List<Item>,
): Html {
  return agentPage(ctx, {
    title: texts.title,
    place: { back: TO_DO, heading: texts.title, isTitle: true },
    content: [
      above,
      rows(page.items.map(row)) || emptyList(emptyIcon, texts.none),
      moreLink(path, ctx.words.layout.showMore, page.nextCursor),
    ],
  })
}
