import type { OwnProfile } from "@field-agency/core"

import { afterDays } from "#platform"
import { readOwnProfile } from "../../areas/companion/queries/profile"
import { html, type Content, type Html } from "../../platform/http/html"
import {
  agentPage,
  HELP,
  MEETINGS,
  NOTICES,
  TARGETS,
  TASKS,
  TO_DO,
  TOOLKIT,
} from "../common/layout"
import { linkRow, rows } from "../common/list"
import type { PageRouter } from "../common/page-router"
import { icon, mainLink, note, type IconName } from "../common/parts"
import type { PageContext } from "../common/reader"
import { hasSomethingToSend } from "../documents/page"
import { listNextSteps } from "./next-steps"

const STEPS_SHOWN = 8
const WELCOME_DAYS = 3

function statusNote({ words, now, agency }: PageContext, profile: OwnProfile): Content {
  const { status, approvedAt } = profile
  if (status === "documents_submitted" && !hasSomethingToSend(profile))
    return note("waiting", words.status.waiting(agency.name).text)
  const isNew =
    status === "active" && approvedAt && afterDays(new Date(approvedAt), WELCOME_DAYS) > now
  return isNew && note("done", words.programs.welcome(agency.name))
}

function menu({ words }: PageContext, { status }: OwnProfile): Html {
  const entry = (href: string, name: IconName, { title }: { title: string }): Html =>
    html`<li><a class="card" href="${href}">${icon(name)}${title}</a></li>`
  return html`<ul class="menu apart">
    ${entry(TARGETS, "flag", words.targets)}${entry(TASKS, "done", words.tasks)}
    ${entry(MEETINGS, "calendar", words.meetings)}${entry(NOTICES, "mail", words.noticeList)}
    ${status === "active" && [entry(TOOLKIT, "folder", words.toolkit), entry(HELP, "help", words.help)]}
  </ul>`
}

async function toDoPage(ctx: PageContext): Promise<Html> {
  const { toDo, layout } = ctx.words
  const profile = await readOwnProfile(ctx)
  const steps = await listNextSteps(ctx, profile)
  const [first] = steps
  const unlisted = steps.length - STEPS_SHOWN
  return agentPage(ctx, {
    title: layout.toDo,
    place: TO_DO,
    content: html`${statusNote(ctx, profile)}
      <h1>${first ? toDo.count(steps.length) : toDo.none.title}</h1>
      ${rows(steps.slice(0, STEPS_SHOWN).map(linkRow)) || html`<p>${toDo.none.text}</p>`}
      ${unlisted > 0 && html`<small>${toDo.unlisted(unlisted)}</small>`} ${menu(ctx, profile)}
      <small>${toDo.keep}</small>`,
    action: first && [
      html`<small class="name">${first.title}</small>`,
      mainLink(first.href, toDo.open[first.kind]),
    ],
  })
}

export function serveToDo(pages: PageRouter): void {
  pages.show(TO_DO, toDoPage)
}
