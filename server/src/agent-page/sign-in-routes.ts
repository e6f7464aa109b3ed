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
import { findSignedInAgent, setToken, tokenOf } from "./session"
import { words } from "./words"

export const signedOutPage = (): Html =>
  messagePage({
    icon: "mail",
    ...words.signIn.signedOut,
  })

const linkForm = (path: string, label: string, code: string): Html =>
  mainForm(`${HOME}/${path}`, label, html`<input type="hidden" name="code" value="${code}" />`)

/** Mail scanners and chat apps fetch links, so this page starts no session and names no agent. */
function linkPage(link: AgentLink | undefined, code: string, canMail: boolean): Html {
  if (!link) {
    return messagePage({
      icon: "locked",
      ...words.signIn.deadLink,
    })
  }
  const agencyName = link.agency.name
  if (!link.expired) {
    return messagePage({
      agencyName,
      icon: "file",
      ...words.signIn.welcome(agencyName),
      action: linkForm("session", words.signIn.continue, code),
    })
  }
  return messagePage({
    agencyName,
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

  pages.forAnyone("GET", HOME, async ({ request, reply, query }) => {
    const code = query.get("code")
    const visitor = await findSignedInAgent(services, request)
    if (code === null)
      return visitor ? withCaller(services, visitor, "read", firstTab) : signedOutPage()
    const link = await findLink(code)
    if (link?.expired && link.actor.id === visitor?.actor.id) return HOME
    if (!link || link.expired) reply.code(410)
    return linkPage(link, code, canMail)
  })

  pages.forAnyone("POST", `${HOME}/session`, async (call) => {
    const code = call.form.get("code") ?? ""
    await signOut(call)
    try {
      setToken(services, call.reply, (await openAgentSession(services, code)).token)
      return HOME
    } catch (error) {
      if (error instanceof Problem && error.code === "link_invalid") return addressOf(code)
      throw error
    }
  })

  pages.forAnyone("POST", `${HOME}/new-link`, async ({ form, reply }) => {
    const code = form.get("code") ?? ""
    const link = await findLink(code)
    if (!link?.expired || !canMail) return addressOf(code)
    const sent = await withCaller(services, link, "write", mailNewLink)
    if (!sent) reply.code(429)
    if (await readPause(services))
      return messagePage({
        agencyName: link.agency.name,
        icon: "waiting",
        ...words.signIn.mailDelayed,
      })
    return messagePage({
      agencyName: link.agency.name,
      icon: "mail",
      ...words.signIn.checkMail(sent),
    })
  })

  pages.forAnyone("POST", `${HOME}/sign-out`, async (call) => {
    await signOut(call)
    return HOME
  })
}
