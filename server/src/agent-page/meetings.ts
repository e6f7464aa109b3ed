import { hasEnded, type OwnMeeting } from "@field-agency/core"

import { listOwnMeetings, readOwnMeeting } from "../areas/meetings/queries"
import { html, type Content, type Html } from "../platform/http/html"
import { agentPage, MEETINGS, TO_DO } from "./common/layout"
import { linkRow, listPage, pageAsked, type Link } from "./common/list"
import type { PageRouter } from "./common/page-router"
import { mainLink, state } from "./common/parts"
import type { PageContext } from "./common/reader"

const meetingPath = (id: string): string => `${MEETINGS}/${id}`

/** Nothing, for a meeting that is still to come. */
function meetingState({ words, now }: PageContext, meeting: OwnMeeting): Html | undefined {
  const { meetings } = words
  if (meeting.status === "cancelled") return state("alert", meetings.cancelled)
  if (hasEnded(meeting, now)) return state("done", meetings.ended)
  return new Date(meeting.startAt) <= now ? state("alert", meetings.begun) : undefined
}

export function meetingLink(ctx: PageContext, meeting: OwnMeeting): Link {
  const { meetings, moment } = ctx.words
  return {
    href: meetingPath(meeting.id),
    title: meeting.title,
    detail: meetings.one,
    state:
      meetingState(ctx, meeting) ?? state("waiting", moment(meeting.startAt, ctx.agency.timeZone)),
  }
}

function meetingPage(ctx: PageContext, meeting: OwnMeeting): Html {
  const { meetings, dateTime, layout } = ctx.words
  const { title, startAt, durationMin, joinUrl, status } = meeting
  const isOn = status === "scheduled" && !hasEnded(meeting, ctx.now)
  const fact = (label: string, value: Content): Html =>
    html`<div>
      <small>${label}</small>
      <p class="value">${value}</p>
    </div>`
  return agentPage(ctx, {
    title,
    place: { back: MEETINGS, heading: meetings.one },
    content: html`<div>
        <h1 dir="auto">${title}</h1>
        ${meetingState(ctx, meeting)}
      </div>
      ${fact(meetings.when, dateTime(startAt, ctx.agency.timeZone))}
      ${fact(meetings.length, meetings.minutes(durationMin))}
      ${isOn && fact(meetings.link, joinUrl)}`,
    action: isOn
      ? html`<a class="button main" href="${joinUrl}" target="_blank" rel="noreferrer"
          >${meetings.join}</a
        >`
      : mainLink(TO_DO, layout.toNext),
  })
}

export function serveMeetings(pages: PageRouter): void {
  pages.show(MEETINGS, async (ctx, { query }) =>
    listPage(ctx, {
      path: MEETINGS,
      texts: ctx.words.meetings,
      emptyIcon: "calendar",
      page: await listOwnMeetings(ctx, { ...pageAsked(query), when: "upcoming" }),
      row: (meeting) => linkRow({ ...meetingLink(ctx, meeting), detail: undefined }),
    }),
  )

  pages.show(meetingPath(":id"), async (ctx, { params }) =>
    meetingPage(ctx, await readOwnMeeting(ctx, params.id!)),
  )
}
