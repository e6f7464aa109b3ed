import { readFileSync } from "node:fs"
import { Language, LANGUAGE_NAMES } from "@field-agency/core"

import type { RequestContext } from "#platform"
import type { Words } from "#words"
import { UPLOAD_SCRIPT_FILE } from "../paths"
import { html, htmlDocument, inline, type Content, type Html } from "../platform/http/html"
import { icon, type IconName } from "./parts"
import type { PageContext, Reader } from "./reader"
import { STYLE } from "./style"

const UPLOAD_SCRIPT = inline("script", readFileSync(UPLOAD_SCRIPT_FILE, "utf8"))

/** The script takes its words from this, and fills a copy with the photos of a document. */
const previewTemplate = (words: Words): Html =>
  html`<template data-words="${JSON.stringify(words.script)}"
    ><figure hidden>
      <a target="_blank" hidden><img alt="${words.document.photo}" /></a>
      <figcaption><small>${words.document.photoAdvice}</small></figcaption>
    </figure></template
  >`

export const POLICY = [
  "default-src 'none'",
  `style-src ${STYLE.hash}`,
  `script-src ${UPLOAD_SCRIPT.hash}`,
  "font-src 'self'",
  "connect-src 'self'",
  "img-src 'self' data: blob:",
  "media-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ")

export const HOME = "/agent"
export const DOCUMENTS = "/agent/documents"
export const SUBMIT = "/agent/documents/submit"
export const PROGRAMS = "/agent/programs"
export const LANGUAGE = "/agent/language"

/** A form names its agent, so that a tab left open on a shared phone cannot act as the next person. */
export const actionOf = ({ actor }: RequestContext, path: string): string =>
  `${path}?as=${actor.id}`

function languageSwitch({ words, address, agentId }: Reader): Html {
  const others = Language.options.filter((language) => language !== words.language)
  return html`<form
    class="languages"
    method="post"
    action="${LANGUAGE}${agentId && `?as=${agentId}`}"
    aria-label="${words.layout.language}"
  >
    <input type="hidden" name="back" value="${address}" />
    ${others.map((one) => html`<button name="language" value="${one}" lang="${one}">${LANGUAGE_NAMES[one]}</button>`)}
  </form>`
}

const page = (words: Words, title: string, body: Html, script?: Html): Html =>
  htmlDocument(
    title,
    html`<link rel="icon" href="data:," />${STYLE.element}${script}`,
    body,
    words.language,
  )

interface Message {
  icon: IconName
  title: string
  text: string
  action?: Content
}

/** A page with one thing to say, which shows nothing of any agent. */
export function messagePage(reader: Reader, { title, text, action, ...message }: Message): Html {
  const { words, agencyName } = reader
  return page(
    words,
    title,
    html`<header><b>${agencyName ?? words.layout.product}</b>${languageSwitch(reader)}</header>
      <main class="alone">
        ${icon(message.icon)}
        <h1>${title}</h1>
        <p>${text}</p>
      </main>
      ${action && html`<section class="foot after" aria-label="${words.layout.nextStep}">${action}</section>`}`,
  )
}

interface Screen {
  title: string
  /** One of the two tabs, or a screen under them with the way back. */
  place: typeof DOCUMENTS | typeof PROGRAMS | { back: string; heading: string }
  content: Content
  /** The main action. It sticks to the bottom of the screen, unless it comes `afterReading`. */
  action?: Content
  afterReading?: boolean
}

export function agentPage(
  ctx: PageContext,
  { title, place, content, action, afterReading }: Screen,
): Html {
  const { words } = ctx
  const tab = (href: string, label: string): Html =>
    html`<a href="${href}" ${place === href && html`aria-current="page"`}>${label}</a>`
  const top =
    typeof place === "string"
      ? html`<header><b>${ctx.agency.name}</b>${languageSwitch(ctx)}</header>
          <nav>
            ${tab(DOCUMENTS, words.layout.documents)}${tab(PROGRAMS, words.layout.programs)}
          </nav>`
      : html`<header>
          <a href="${place.back}" aria-label="${words.layout.back}">${icon("back")}</a>
          <div><small>${ctx.agency.name}</small><b>${place.heading}</b></div>
          ${languageSwitch(ctx)}
        </header>`
  const signOut = html`<footer>
    <form method="post" action="/agent/sign-out">
      <small>${words.layout.signedInAs(ctx.actor.name)}</small
      ><button>${words.layout.signOut}</button>
    </form>
  </footer>`
  return page(
    words,
    `${title} · ${ctx.agency.name}`,
    html`${top}
      <main>${content}</main>
      ${typeof place === "string" && signOut}
      ${action && html`<section class="foot ${afterReading && "after"}" aria-label="${words.layout.nextStep}">${action}</section>`}`,
    place === DOCUMENTS ? html`${UPLOAD_SCRIPT.element}${previewTemplate(words)}` : undefined,
  )
}
