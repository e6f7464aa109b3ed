import { listOwnNotices } from "../areas/companion/queries/notices"
import { html } from "../platform/http/html"
import { NOTICES } from "./common/layout"
import { listPage, pageAsked } from "./common/list"
import type { PageRouter } from "./common/page-router"

/** A notice can quote a manager's long note, so a page holds fewer of them than of other rows. */
const NOTICES_PER_PAGE = 10

export function serveNotices(pages: PageRouter): void {
  pages.show(NOTICES, async (ctx, { query }) =>
    listPage(ctx, {
      path: NOTICES,
      texts: ctx.words.noticeList,
      emptyIcon: "mail",
      page: await listOwnNotices(ctx, { ...pageAsked(query), limit: NOTICES_PER_PAGE }),
      row: ({ title, body, at }) =>
        html`<li class="entry" dir="auto">
          <b>${title}</b><small>${ctx.words.moment(at, ctx.agency.timeZone)}</small>
          <p class="typed">${body}</p>
        </li>`,
    }),
  )
}
