// A toolkit item, wherever it is offered: in its folder, under a lesson or under an answer.
import { MB, type LinkedItem } from "@field-agency/core"

import type { Words } from "#words"
import { addView } from "../../areas/toolkit/actions"
import { readItem } from "../../areas/toolkit/queries"
import { html, type Html } from "../../platform/http/html"
import { TOOLKIT } from "../common/layout"
import type { PageRequest } from "../common/page-router"
import { icon } from "../common/parts"
import type { PageContext } from "../common/reader"
import { TranslatedProblem } from "../common/refusals"

export const itemPath = (id: string): string => `${TOOLKIT}/items/${id}`

type Item = LinkedItem & { sizeBytes?: number | null }

function itemLink(look: "card" | "row", words: Words, item: Item, href: string): Html {
  const { title, kind, sizeBytes } = item
  const size = sizeBytes ? ` · ${Math.max(sizeBytes / MB, 0.1).toFixed(1)} MB` : ""
  return html`<a class="${look}" href="${href}" target="_blank" rel="noreferrer">
    ${icon("file")}
    <div>${title}<small>${words.lesson.attachment[kind]}${size}</small></div>
    ${icon("onward")}</a
  >`
}

export const itemCard = (words: Words, item: Item, href = itemPath(item.id)): Html =>
  itemLink("card", words, item, href)

export const itemRow = (words: Words, item: Item): Html =>
  html`<li>${itemLink("row", words, item, itemPath(item.id))}</li>`

/** Counts a view, and gives the item's address. The caller has checked that the agent may open it. */
export async function openItem(
  ctx: PageContext,
  { services, request }: PageRequest,
  id: string,
): Promise<string> {
  const { fileKey, url } = await readItem(ctx, id)
  const origin = services.originFor(request)
  const address = fileKey
    ? services.urlSigner.sign(origin, ctx.agency.id, fileKey, ctx.now).url
    : url!
  if (!URL.canParse(address))
    throw new TranslatedProblem("invalid", ctx.words.errors.brokenAttachment)
  if (request.method === "GET") await addView(ctx, id)
  return new URL(address).href
}
