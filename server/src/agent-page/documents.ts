import { describeGap, nextAgentState, type OwnProfile } from "@field-agency/core"

import type { RequestContext } from "#platform"
import { readOwnProfile } from "../areas/companion/profile"
import { html, type Content, type Html } from "../platform/http/html"
import { documentRow, needsAgent, uploadForm, type FailedUpload, type Slot } from "./document-row"
import { actionOf, agentPage, DOCUMENTS, PROGRAMS } from "./layout"
import { announcement, mainForm, mainLink, note } from "./parts"

export const hasNothingToSend = ({ status, documents, gaps }: OwnProfile): boolean =>
  status === "active" && gaps.length === 0 && !documents.some(needsAgent)

function statusMessage(profile: OwnProfile): [string, string] {
  const { status, agencyName, documents, gaps } = profile
  if (status === "documents_submitted")
    return [
      "Waiting for review",
      `${agencyName} has your documents. Their decision will show here.`,
    ]
  if (status === "rejected")
    return ["Not approved", "You can change your documents and submit them again."]
  if (status === "active") {
    const renew = !hasNothingToSend(profile)
    return [
      "You are approved",
      renew
        ? "A document needs your attention. What you add goes straight to your manager."
        : "Your documents are in order.",
    ]
  }
  if (documents.some(({ review }) => review === "sent_back"))
    return ["A document was sent back", "Replace it, then submit again."]
  return gaps.length
    ? ["Send your documents", "Add a clear photo or a file of each, then submit."]
    : ["Ready to submit", "Your manager reviews your documents once you submit."]
}

function mainAction(ctx: RequestContext, profile: OwnProfile): Content {
  const { status, gaps, documents } = profile
  if (hasNothingToSend(profile)) return mainLink(PROGRAMS, "Go to your programs")
  if (!nextAgentState({ status, previousStatus: null }, "submit")) return undefined
  const label = status === "rejected" ? "Submit again" : "Submit for review"
  if (gaps.length === 0) return mainForm(actionOf(ctx, `${DOCUMENTS}/submit`), label)
  const named = gaps.filter((gap) => gap.label !== null)
  const lacking =
    named.length > 1
      ? `${named.length} ${documents.length ? "more " : ""}documents are needed.`
      : describeGap(gaps[0]!)
  return html`<small id="lacking">${lacking}</small>
    <button class="button main" disabled aria-describedby="lacking">${label}</button>`
}

/** The checklist, then any document that is not on it. */
function slotsOf({ checklist, documents }: OwnProfile): Slot[] {
  const others = documents.filter(({ kind }) => !checklist.some((entry) => entry.kind === kind))
  return [
    ...checklist,
    ...others.map((document) => ({
      kind: document.kind,
      label: document.label,
      hint: "",
      required: false,
      expires: document.expiresOn !== null,
      document,
    })),
  ]
}

export async function documentsPage(
  ctx: RequestContext,
  refusal?: FailedUpload | string,
): Promise<Html> {
  const profile = await readOwnProfile(ctx)
  const { status, rejectReason, checklist } = profile
  const [title, words] = statusMessage(profile)
  const slots = slotsOf(profile)
  const inQueue = status === "documents_submitted" || status === "active"

  const failed = typeof refusal === "object" ? refusal : undefined
  const failedSlot = slots.find(({ kind }) => kind === failed?.kind)
  const unplaced = failedSlot ? undefined : failed
  const general = typeof refusal === "string" ? refusal : checklist.length > 0 && unplaced?.message

  const rows = slots.map((slot) =>
    documentRow(ctx, slot, inQueue, slot === failedSlot ? failed : undefined),
  )
  const freeRow = html`<li class="document">
    <h2>${slots.length ? "Another document" : "Your first document"}</h2>
    ${uploadForm(ctx, undefined, unplaced)}
  </li>`
  return agentPage(ctx, {
    title,
    place: DOCUMENTS,
    content: html`<h1>${title}</h1>
      <p>${words}</p>
      ${rejectReason && note("alert", rejectReason)} ${general && announcement("alert", general)}
      <ul class="rows">
        ${rows}${checklist.length === 0 && freeRow}
      </ul>`,
    action: mainAction(ctx, profile),
  })
}
