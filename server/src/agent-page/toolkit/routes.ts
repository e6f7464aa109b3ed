import { listItems, listOwnFolders, readFolder, readItem } from "../../areas/toolkit/queries"
import { html, type Html } from "../../platform/http/html"
import { activeOnly } from "../common/active-only"
import { agentPage, TO_DO, TOOLKIT } from "../common/layout"
import { emptyList, moreLink, pageAsked, rows } from "../common/list"
import type { AgentPageRequest, PageRouter } from "../common/page-router"
import { icon } from "../common/parts"
import type { PageContext } from "../common/reader"
import { filePath } from "../files"
import { pagesOf } from "../programs/lesson-content"
import { itemCard, openItem, itemPath, itemRow } from "./item"

const folderPath = (id?: string | null): string => (id ? `${TOOLKIT}/folders/${id}` : TOOLKIT)

/** Folders and items are paged apart, and a later page of one leaves out the other. */
async function folderPage(ctx: PageContext, { params, query }: AgentPageRequest): Promise<Html> {
  const { words } = ctx
  const folder = params.id ? await readFolder(ctx, params.id) : undefined
  const within = folder?.id ?? "top"
  const folders =
    !query.has("cursor") &&
    (await listOwnFolders(ctx, { ...pageAsked(query, "folders"), parentId: within }))
  const items =
    !query.has("folders") && (await listItems(ctx, { ...pageAsked(query), folderId: within }))
  const path = folderPath(folder?.id)
  const title = folder?.name ?? words.toolkit.title
  const isEmpty = ![folders, items].some((page) => page && page.items.length > 0)
  return agentPage(ctx, {
    title,
    place: { back: folder ? folderPath(folder.parentId) : TO_DO, heading: title, isTitle: true },
    content: [
      folders && [
        rows(
          folders.items.map(
            ({ id, name }) =>
              html`<li>
                <a class="row" href="${folderPath(id)}"
                  >${icon("folder")}
                  <div>${name}</div>
                  ${icon("onward")}</a
                >
              </li>`,
          ),
        ),
        moreLink(path, words.toolkit.moreFolders, folders.nextCursor, "folders"),
      ],
      items && [
        rows(items.items.map((item) => itemRow(words, item))),
        moreLink(path, words.layout.showMore, items.nextCursor),
      ],
      isEmpty && emptyList("folder", words.toolkit.none),
    ],
  })
}

/** A deck or a workbook is shown before it is downloaded, since the phone may have no app for it. */
async function previewPage(ctx: PageContext, id: string): Promise<Html | undefined> {
  const item = await readItem(ctx, id)
  const { title, kind, fileKey, folderId } = item
  const preview = kind === "document" && (await pagesOf(ctx, item))
  if (!preview) return undefined
  return agentPage(ctx, {
    title,
    place: { back: folderPath(folderId), heading: title, isTitle: true },
    content: [itemCard(ctx.words, item, filePath(fileKey!)), preview],
  })
}

export function serveToolkit(pages: PageRouter): void {
  for (const path of [TOOLKIT, folderPath(":id")]) pages.show(path, activeOnly(folderPage))
  const itemPage = activeOnly(async (ctx, call) => {
    const address = await openItem(ctx, call, call.params.id!)
    return (await previewPage(ctx, call.params.id!)) ?? address
  })
  pages.forAgent("GET", itemPath(":id"), (call) => call.write((ctx) => itemPage(ctx, call)))
}
