import { PERIODS, Problem } from "@field-agency/core"

import { hashOf, revokeToken, withActor, withCaller, type RequestContext } from "#platform"
import { mailNewLink, openAgentSession } from "../areas/companion/actions"
import { findAgentLink, type AgentLink } from "../areas/companion/queries/links"
import { readOwnProfile } from "../areas/companion/queries/profile"
import { html, type Html } from "../platform/http/html"
import { agentLinkPath, readLanding } from "../shared/notices/landing"
import { readPause } from "../shared/notices/pause"
import { DOCUMENTS, HOME, messagePage, TO_DO } from "./common/layout"
import type { PageRequest, PageRouter } from "./common/page-router"
import { hiddenField, mainForm } from "./common/parts"
import {
  browserLanguage,
  chosenLanguage,
  LANGUAGE_COOKIE,
  anonymousReader,
  type Reader,
} from "./common/reader"
import { setCookie, setToken, tokenOf } from "./common/session"
import { hasSomethingToSend } from "./documents/page"

export const signedOutPage = (reader: Reader): Html =>
  messagePage(reader, { icon: "mail", ...reader.words.signIn.signedOut })

function linkForm(path: string, label: string, query: URLSearchParams): Html {
  const landing = readLanding(query.get("to"))
  const fields = html`${hiddenField("code", query.get("code"))}
  ${landing && hiddenField("to", landing)}`
  return mainForm(`${HOME}/${path}`, label, fields)
}

function landingOf(fields: URLSearchParams): string {
  const landing = readLanding(fields.get("to"))
  return landing ? `${HOME}/${landing}` : HOME
}

/** Mail scanners and chat apps fetch links, so this page starts no session and names no agent. */
function linkPage(
  reader: Reader,
  link: AgentLink | undefined,
  query: URLSearchParams,
  canMail: boolean,
): Html {
  const { words } = reader
  if (!link) {
    return messagePage(reader, { icon: "locked", ...words.signIn.deadLink })
  }
  if (!link.expired) {
    return messagePage(reader, {
      icon: "file",
      ...words.signIn.welcome(link.agency.name),
      action: linkForm("session", words.signIn.continue, query),
    })
  }
  return messagePage(reader, {
    icon: "waiting",
    ...words.signIn.expired(PERIODS.invitationDays, canMail),
    action: linkForm("new-link", canMail ? words.signIn.mailMe : words.signIn.askForLink, query),
  })
}

/** Until they are approved, nothing comes before an agent's documents. */
async function firstTab(ctx: RequestContext): Promise<string> {
  const profile = await readOwnProfile(ctx)
  return profile.status !== "active" && hasSomethingToSend(profile) ? DOCUMENTS : TO_DO
}

export function serveSignIn(pages: PageRouter): void {
  const { services } = pages
  const canMail = services.mailer.kind === "smtp"
  const findLink = (code: string): Promise<AgentLink | undefined> =>
    services.database.asOwner((tx) => findAgentLink(tx, code, services.clock()))
  const addressOf = (code: string): string => agentLinkPath(encodeURIComponent(code))

  async function signOut({ request, reply }: PageRequest): Promise<void> {
    const token = tokenOf(request)
    if (token) await revokeToken(services, hashOf(token))
    setToken(services, reply)
  }

  pages.forAnyone("GET", HOME, async (call) => {
    const { request, reply, query, visitor } = call
    const code = query.get("code")
    if (code === null)
      return visitor ? withCaller(services, visitor, "read", firstTab) : signedOutPage(call)
    const link = await findLink(code)
    if (link?.expired && link.actor.id === visitor?.actor.id) return landingOf(query)
    if (!link || link.expired) reply.code(410)
    return linkPage(anonymousReader(request, link), link, query, canMail)
  })

  pages.forAnyone("POST", `${HOME}/session`, async (call) => {
    const code = call.form.get("code") ?? ""
    await signOut(call)
    try {
      const { request, reply } = call
      const chosen = chosenLanguage(request)
      const { token } = await openAgentSession(services, code, {
        chosen,
        guessed: browserLanguage(request),
      })
      setToken(services, reply, token)
      // It is now this agent's own, and must not pass to the next person on a shared phone.
      if (chosen) setCookie(services, reply, LANGUAGE_COOKIE)
      return landingOf(call.form)
    } catch (error) {
      if (error instanceof Problem && error.code === "link_invalid") return addressOf(code)
      throw error
    }
  })

  pages.forAnyone("POST", `${HOME}/new-link`, async ({ request, form, reply }) => {
    const code = form.get("code") ?? ""
    const link = await findLink(code)
    if (!link?.expired) return addressOf(code)
    const reader = { ...anonymousReader(request, link), address: addressOf(code) }
    const { words } = reader
    const sent = await withActor(services, link, "write", mailNewLink)
    if (!sent) reply.code(429)
    if (!canMail) return messagePage(reader, { icon: "waiting", ...words.signIn.linkAsked(sent) })
    if (await readPause(services))
      return messagePage(reader, { icon: "waiting", ...words.signIn.mailDelayed })
    return messagePage(reader, { icon: "mail", ...words.signIn.checkMail(sent) })
  })

  pages.forAnyone("POST", `${HOME}/sign-out`, async (call) => {
    await signOut(call)
    // Not in the cookie, which would pass it on to the next person to sign in on this phone.
    return `${HOME}?language=${call.words.language}`
  })
}
