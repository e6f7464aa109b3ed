import { LIMITS, type HelpEntry } from "@field-agency/core"

import { listHelp, readHelp } from "../areas/faq/queries"
import { html, type Html } from "../platform/http/html"
import { activeOnly } from "./common/active-only"
import { agentPage, HELP } from "./common/layout"
import { linkRow, listPage, pageAsked } from "./common/list"
import { renderMarkdown } from "./common/markdown"
import type { AgentPageRequest, PageResult, PageRouter } from "./common/page-router"
import { announcement } from "./common/parts"
import type { PageContext } from "./common/reader"
import { itemCard } from "./toolkit/item"

const answerPath = (id: string): string => `${HELP}/${id}`

const questionForm = ({ words }: PageContext, asked: string): Html =>
  html`<form class="inline" action="${HELP}" role="search">
    <label class="field"
      >${words.help.question}
      <input
        name="q"
        required
        maxlength="${LIMITS.questionLength}"
        enterkeyhint="search"
        value="${asked}"
    /></label>
    <button class="button">${words.help.ask}</button>
  </form>`

async function helpPage(ctx: PageContext, { query }: AgentPageRequest): Promise<PageResult> {
  const { help } = ctx.words
  const q = (query.get("q") ?? "").trim().slice(0, LIMITS.questionLength)
  const [answer] = q ? (await listHelp(ctx, { q, limit: 1 })).items : []
  if (answer) return answerPath(answer.id)
  const page = await listHelp(ctx, pageAsked(query))
  return listPage(ctx, {
    path: HELP,
    texts: help,
    emptyIcon: "help",
    above: page.total > 0 && [questionForm(ctx, q), q && announcement("help", help.noAnswer)],
    page,
    row: ({ id, question }) => linkRow({ href: answerPath(id), title: question }),
  })
}

const answerPage = (ctx: PageContext, { question, answer, toolkitItems }: HelpEntry): Html =>
  agentPage(ctx, {
    title: question,
    place: { back: HELP, heading: ctx.words.help.title },
    content: html`<h1 dir="auto">${question}</h1>
      <article class="stack" dir="auto">${renderMarkdown(ctx.words, answer)}</article>
      ${toolkitItems.map((item) => itemCard(ctx.words, item))}`,
    action: html`<a class="button" href="${HELP}">${ctx.words.help.another}</a>`,
    afterReading: true,
  })

export function serveHelp(pages: PageRouter): void {
  pages.show(HELP, activeOnly(helpPage))
  pages.show(
    answerPath(":id"),
    activeOnly(async (ctx, { params }) => answerPage(ctx, await readHelp(ctx, params.id!))),
  )
}
