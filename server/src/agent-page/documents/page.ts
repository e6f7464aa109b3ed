import { nextAgentState, type Gap, type OwnProfile } from "@field-agency/core"

import type { Words } from "#words"
import { readOwnProfile } from "../../areas/companion/queries/profile"
import { html, type Content, type Html } from "../../platform/http/html"
import { actionOf, agentPage, DOCUMENTS, SUBMIT, TO_DO } from "../common/layout"
import { announcement, mainLink, note, state } from "../common/parts"
import type { PageContext } from "../common/reader"
import { detailRow } from "./detail-row"
import { documentRow, needsAgent, newDocumentRow, type FileEntry } from "./document-row"
import { NEW_ROW, rowId, rowIdOf, type Unsaved } from "./entry-row"
import { translateProfile } from "./profile-words"

/** The checklist's files, then any document that is not on it. */
function fileEntriesOf({ checklist, documents }: OwnProfile): FileEntry[] {
  const others = documents.filter(({ kind }) => !checklist.some((entry) => entry.kind === kind))
  return [
    ...checklist,
    ...others.map((document) => ({
      kind: document.kind,
      label: document.label,
      hint: "",
      required: false,
      requested: false,
      expires: document.expiresOn !== null,
      document,
    })),
  ]
}

export const gapsOf = ({ gaps, detailGaps }: OwnProfile): Gap[] => [...gaps, ...detailGaps]

const hasAny = ({ documents, details }: OwnProfile, review: "pending" | "sent_back"): boolean =>
  [...documents, ...details.map(({ answer }) => answer)].some((one) => one?.review === review)

const hasNothingToSend = (profile: OwnProfile): boolean =>
  profile.status === "active" &&
  gapsOf(profile).length === 0 &&
  !hasAny(profile, "sent_back") &&
  ![...profile.checklist, ...profile.details].some(({ requested }) => requested) &&
  !fileEntriesOf(profile).some(needsAgent)

export const hasSomethingToSend = (profile: OwnProfile): boolean =>
  profile.status === "documents_submitted" ? gapsOf(profile).length > 0 : !hasNothingToSend(profile)

export function statusMessage(words: Words, profile: OwnProfile): { title: string; text: string } {
  const { status, agencyName } = profile
  const lacksSomething = gapsOf(profile).length > 0
  if (status === "documents_submitted")
    return words.status[lacksSomething ? "moreNeeded" : "waiting"](agencyName)
  if (status === "rejected") return words.status.rejected
  if (status === "active") {
    const { approved: title, needsAttention, changeWaits, inOrder } = words.status
    if (!hasNothingToSend(profile)) return { title, text: needsAttention }
    return { title, text: hasAny(profile, "pending") ? changeWaits : inOrder }
  }
  if (hasAny(profile, "sent_back")) return words.status.sentBack
  return lacksSomething ? words.status.toSend : words.status.ready
}

/** Submit saves what is typed, so a text or a date that is lacking need not be saved first. */
const lacksOnlyTyping = ({ gaps, details, detailGaps }: OwnProfile): boolean =>
  gaps.length === 0 &&
  !details.some(
    ({ type, label }) => type === "agreement" && detailGaps.some((gap) => gap.label === label),
  )

function describeLack(
  words: Words,
  [first, ...others]: Gap[],
  onlyTyping: boolean,
): string | undefined {
  if (!first) return undefined
  if (first.label === null && others.length === 0) return words.status.lacksAny
  const { one, several } = words.status[onlyTyping ? "toType" : "lacks"]
  return first.label !== null && others.length === 0 ? one(first.label) : several(others.length + 1)
}

function mainAction(ctx: PageContext, profile: OwnProfile): Content {
  const { words } = ctx
  const { status } = profile
  if (hasNothingToSend(profile)) return mainLink(TO_DO, words.layout.toNext)
  const maySubmit = nextAgentState({ status, previousStatus: null }, "submit") !== null
  const isEnabled = maySubmit && lacksOnlyTyping(profile)
  const lack = describeLack(words, gapsOf(profile), isEnabled)
  if (!lack && !maySubmit) return false
  return html`${lack && html`<small id="lacking">${lack}</small>`}
  ${
    maySubmit &&
    html`<button
      class="button main"
      ${isEnabled ? html`form="entries" formaction="${actionOf(ctx, SUBMIT)}"` : "disabled"}
      ${lack && html`aria-describedby="lacking"`}
    >
      ${status === "rejected" ? words.status.submitAgain : words.status.submit}
    </button>`
  }`
}

export async function documentsPage(
  ctx: PageContext,
  unsaved: Unsaved[] = [],
  refusal?: string,
): Promise<Html> {
  const { words } = ctx
  const profile = translateProfile(words, await readOwnProfile(ctx))
  const { status, rejectReason, requestNotes, checklist, details } = profile
  const { title, text } = statusMessage(words, profile)
  const files = fileEntriesOf(profile)

  // Each row takes its own. What is left was for a row that has since gone.
  const unplaced = new Set(unsaved)
  const take = (id: string): Unsaved[] =>
    [...unplaced].filter((one) => rowIdOf(one) === id && unplaced.delete(one))
  const rows = [
    files.map((file) => documentRow(ctx, status, file, take(rowId("file", file.kind)))),
    checklist.length === 0 && newDocumentRow(ctx, files.length === 0, take(NEW_ROW)),
    details.map((detail) => detailRow(ctx, status, detail, take(rowId("detail", detail.kind)))),
  ]
  const general = refusal ?? [...unplaced].find(({ message }) => message)?.message

  // Enter presses a form's first button, which must not be one that agrees or withdraws.
  return agentPage(ctx, {
    title,
    place: DOCUMENTS,
    content: html`<h1>${title}</h1>
      <p>${text}</p>
      ${rejectReason && note("alert", rejectReason)}
      ${requestNotes.map((written) => note("mail", words.status.managerWrote(written)))}
      ${general && announcement("alert", general)}
      ${state("locked", words.status.seenBy(ctx.agency.name))}
      <form
        id="entries"
        method="post"
        enctype="multipart/form-data"
        action="${actionOf(ctx, DOCUMENTS)}"
        autocomplete="off"
        novalidate
      >
        <button class="unseen" tabindex="-1" aria-hidden="true"></button>
        <ul class="rows">
          ${rows}
        </ul>
      </form>`,
    action: mainAction(ctx, profile),
  })
}
