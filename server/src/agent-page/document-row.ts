import { acceptedTypes, type DocumentState, type OwnProfile } from "@field-agency/core"

import { formatDay, type RequestContext } from "#platform"
import { html, type Html } from "../platform/http/html"
import { actionOf, DOCUMENTS } from "./layout"
import { announcement, icon, note, state } from "./parts"

export type Slot = OwnProfile["checklist"][number]

/** An upload that was refused, with what was typed for it. */
export interface FailedUpload {
  kind: string
  expiresOn: string
  message: string
}

const ACCEPTED = [...new Set(acceptedTypes("document").map(({ mimeType }) => mimeType))].join()

export const needsAgent = ({ review, expiry }: DocumentState): boolean =>
  review === "sent_back" || expiry === "expired" || (expiry === "expiring" && review === "accepted")

/** Without a slot, the agent names the document. The file is last, as the server reads in order. */
export function uploadForm(
  ctx: RequestContext,
  slot: Slot | undefined,
  failed?: FailedUpload,
): Html {
  const kindField = slot
    ? html`<input type="hidden" name="kind" value="${slot.kind}" />`
    : html`<label class="field"
        >What is it?
        <input
          name="kind"
          required
          maxlength="100"
          placeholder="National ID"
          value="${failed?.kind}"
      /></label>`
  const expiryField = html`<label class="field"
    >Expiry date${!slot && ", if it has one"}
    <input
      type="date"
      name="expiresOn"
      min="${ctx.today}"
      max="2199-12-31"
      value="${failed?.expiresOn}"
      ${slot && "required"}
  /></label>`
  return html`<form
    id="${slot ? `kind-${slot.kind}` : "new"}"
    class="stack"
    method="post"
    enctype="multipart/form-data"
    action="${actionOf(ctx, DOCUMENTS)}"
    aria-label="${slot?.label ?? "New document"}"
  >
    ${kindField} ${(!slot || slot.expires) && expiryField}
    <label class="field pick"
      >${icon("camera")}<span
        >${slot?.document ? "Add a new photo or file" : "Add a photo or file"}</span
      >
      <input type="file" name="file" required accept="${ACCEPTED}"
    /></label>
    <p role="status"></p>
    ${failed && announcement("alert", failed.message)}
    <button class="button">Upload</button>
  </form>`
}

function documentState({ required, document }: Slot, inQueue: boolean): Html {
  if (!document) return state("open", required ? "Required" : "Optional")
  const { review, expiry, expiresOn } = document
  if (review === "sent_back") return state("alert", "Sent back")
  const day = expiresOn && formatDay(expiresOn)
  if (expiry === "expired") return state("alert", `Expired on ${day}`)
  if (needsAgent(document)) return state("alert", `Expires on ${day}. Add the new one.`)
  const until = day ? ` · expires ${day}` : ""
  if (review === "accepted") return state("done", `Accepted${until}`)
  return inQueue ? state("waiting", `Waiting for review${until}`) : state("done", `Added${until}`)
}

export function documentRow(
  ctx: RequestContext,
  slot: Slot,
  inQueue: boolean,
  failed?: FailedUpload,
): Html {
  const { label, document } = slot
  const form = uploadForm(ctx, slot, failed)
  return html`<li class="document" data-document="${document?.id}">
    <h2>${label}</h2>
    ${documentState(slot, inQueue)} ${document?.reason && note("alert", document.reason)}
    ${
      !document || needsAgent(document) || failed
        ? form
        : html`<details>
            <summary aria-label="Replace ${label}">Replace</summary>
            ${form}
          </details>`
    }
  </li>`
}
