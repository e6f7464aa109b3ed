import { PERIODS, Problem } from "@field-agency/core"

import { hashOf, revokeToken, withCaller, type RequestContext } from "#platform"
import { mailNewLink, openAgentSession } from "../areas/companion/actions"
import { readOwnProfile } from "../areas/companion/profile"
import { findAgentLink, type AgentLink } from "../areas/companion/queries"
import { html, type Html } from "../platform/http/html"
import { agentLinkPath } from "../shared/notices/messages"
import { readPause } from "../shared/notices/pause"
import { hasNothingToSend } from "./documents"
import { DOCUMENTS, HOME, messagePage, PROGRAMS } from "./layout"
import type { PageRequest, PageRouter } from "./page-router"
import { mainForm } from "./parts"
import { browserLanguage, chosenLanguage, LANGUAGE_COOKIE, strangerOf, type Reader } from "./reader"
import { setCookie, setToken, tokenOf } from "./session"

export const signedOutPage = (reader: Reader): Html =>
  messagePage(reader, {
    icon: "mail",
    ...reader.words.signIn.signedOut,
  })

const linkForm = (path: string, label: string, code: string): Html =>
  mainForm(`${HOME}/${path}`, label, html`<input type="hidden" name="code" value="${code}" />`)

/** Mail scanners and chat apps fetch links, so this page starts no session and names no agent. */
function linkPage(
  reader: Reader,
  link: AgentLink | undefined,
  code: string,
  canMail: boolean,
): Html {
  const { words } = reader
  if (!link) {
    return messagePage(reader, {
      icon: "locked",
      ...words.signIn.deadLink,
    })
  }
  if (!link.expired) {
    return messagePage(reader, {
      icon: "file",
      ...words.signIn.welcome(link.agency.name),
      action: linkForm("session", words.signIn.continue, code),
    })
  }
  return messagePage(reader, {
    icon: "waiting",
    ...words.signIn.expired(PERIODS.invitationDays, canMail),
    action: canMail && linkForm("new-link", words.signIn.mailMe, code),
  })
}

async function firstTab(ctx: RequestContext): Promise<string> {
  return hasNothingToSend(await readOwnProfile(ctx)) ? PROGRAMS : DOCUMENTS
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
    if (link?.expired && link.actor.id === visitor?.actor.id) return HOME
    if (!link || link.expired) reply.code(410)
    return linkPage(strangerOf(request, link), link, code, canMail)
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
      return HOME
    } catch (error) {
      if (error instanceof Problem && error.code === "link_invalid") return addressOf(code)
      throw error
    }
  })

  pages.forAnyone("POST", `${HOME}/new-link`, async ({ request, form, reply }) => {
    const code = form.get("code") ?? ""
    const link = await findLink(code)
    if (!link?.expired || !canMail) return addressOf(code)
    const reader = { ...strangerOf(request, link), address: addressOf(code) }
    const { words } = reader
    const sent = await withCaller(services, link, "write", mailNewLink)
    if (!sent) reply.code(429)
    if (await readPause(services))
      return messagePage(reader, {
        icon: "waiting",
        ...words.signIn.mailDelayed,
      })
    return messagePage(reader, {
      icon: "mail",
      ...words.signIn.checkMail(sent),
    })
  })

  pages.forAnyone("POST", `${HOME}/sign-out`, async (call) => {
    await signOut(call)
    // Not in the cookie, which would pass it on to the next person to sign in on this phone.
    return `${HOME}?language=${call.words.language}`
  })
}
