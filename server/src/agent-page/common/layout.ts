import { readFileSync } from "node:fs"
import { Language, LANGUAGE_NAMES } from "@field-agency/core"

import type { RequestContext } from "#platform"
import type { Words } from "#words"
import { pageScriptFile } from "../../paths"
import { html, htmlDocument, inline, type Content, type Html } from "../../platform/http/html"
import { hiddenField, icon, type IconName } from "./parts"
import type { PageContext, Reader } from "./reader"
import { STYLE } from "./style"

const readScript = (name: string) => inline("script", readFileSync(pageScriptFile(name), "utf8"))
const [UPLOAD_SCRIPT, EVIDENCE_SCRIPT] = [readScript("upload"), readScript("evidence")]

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
  `script-src ${UPLOAD_SCRIPT.hash} ${EVIDENCE_SCRIPT.hash}`,
  "manifest-src 'self'",
  "connect-src 'self'",
  "img-src 'self' data: blob:",
  "media-src 'self'",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ")

export const HOME = "/agent"
export const TO_DO = "/agent/to-do"
export const DOCUMENTS = "/agent/documents"
export const SUBMIT = "/agent/documents/submit"
export const PROGRAMS = "/agent/programs"
export const TARGETS = "/agent/targets"
export const TASKS = "/agent/tasks"
export const MEETINGS = "/agent/meetings"
export const TOOLKIT = "/agent/toolkit"
export const HELP = "/agent/help"
export const NOTICES = "/agent/notices"
export const MANIFEST = "/agent/manifest.json"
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
    ${hiddenField("back", address)}
    ${others.map((one) => html`<button name="language" value="${one}" lang="${one}">${LANGUAGE_NAMES[one]}</button>`)}
  </form>`
}

const page = (words: Words, title: string, body: Html, head?: Html): Html =>
  htmlDocument(
    title,
    html`<link rel="icon" href="data:," />${STYLE.element}${head}`,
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
  /** A tab, or a screen under the tabs with the way back. `isTitle` if its content has no `h1`. */
  place:
    | typeof TO_DO
    | typeof DOCUMENTS
    | typeof PROGRAMS
    | { back: string; heading: string; isTitle?: boolean }
  content: Content
  /** The main action. It sticks to the bottom of the screen, unless it comes `afterReading`. */
  action?: Content
  afterReading?: boolean
  /** It has a form that takes a photo as evidence. */
  takesEvidence?: boolean
}

export function agentPage(
  ctx: PageContext,
  { title, place, content, action, afterReading, takesEvidence }: Screen,
): Html {
  const { words } = ctx
  const tab = (href: string, label: string): Html =>
    html`<a href="${href}" ${place === href && html`aria-current="page"`}>${label}</a>`
  const top =
    typeof place === "string"
      ? html`<header><b>${ctx.agency.name}</b>${languageSwitch(ctx)}</header>
          <nav>
            ${tab(TO_DO, words.layout.toDo)}${tab(DOCUMENTS, words.layout.documents)}${tab(PROGRAMS, words.layout.programs)}
          </nav>`
      : html`<header>
          <a href="${place.back}" aria-label="${words.layout.back}">${icon("back")}</a>
          <div>
            <small>${ctx.agency.name}</small
            >${place.isTitle ? html`<h1>${place.heading}</h1>` : html`<b>${place.heading}</b>`}
          </div>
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
    html`<link rel="manifest" href="${MANIFEST}" crossorigin="use-credentials" />
      ${place === DOCUMENTS && [UPLOAD_SCRIPT.element, previewTemplate(words)]}
      ${takesEvidence && EVIDENCE_SCRIPT.element}`,
  )
}
