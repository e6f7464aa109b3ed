import {
  acceptedTypes,
  LIMITS,
  type AgentStatus,
  type OwnDocument,
  type OwnProfile,
} from "@field-agency/core"

import type { Words } from "#words"
import { html, type Content, type Html } from "../../platform/http/html"
import { hiddenField, icon, state } from "../common/parts"
import type { Intent } from "../common/read-form"
import type { PageContext } from "../common/reader"
import {
  button,
  disclosure,
  emptyState,
  entryRow,
  fieldset,
  NEW_ROW,
  PROGRESS,
  reviewState,
  rowId,
  withdrawal,
  type Unsaved,
} from "./entry-row"

export type FileEntry = OwnProfile["checklist"][number]

export const ACCEPTED = [
  ...new Set(acceptedTypes("document").map(({ mimeType }) => mimeType)),
].join()

const isRunningOut = ({ review, expiry }: OwnDocument): boolean =>
  expiry === "expired" || (expiry === "expiring" && review === "accepted")

/** It was sent before its entry asked for a date. */
const isUndated = ({ expires, document }: FileEntry): boolean =>
  expires && !!document && !document.expiresOn && document.review !== "sent_back"

const needsReplacing = (document: OwnDocument): boolean =>
  document.review === "sent_back" || isRunningOut(document)

export const needsAgent = (entry: FileEntry): boolean =>
  !!entry.document && (needsReplacing(entry.document) || isUndated(entry))

const expiryField = (
  { words, today }: PageContext,
  typed: Unsaved | undefined,
  required: boolean,
): Html =>
  html`<label class="field"
    >${required ? words.document.expiry : words.document.expiryIfAny}
    <input
      type="date"
      name="expiresOn"
      min="${today}"
      max="2199-12-31"
      value="${typed?.expiresOn}"
      ${required && "required"}
  /></label>`

const picker = (words: Words, label: string, { quiet = false } = {}): Html =>
  html`<label class="field pick ${quiet && "quiet"}"
      >${icon(quiet ? "add" : "camera")}<span>${label}</span>
      <input type="file" name="file" accept="${ACCEPTED}" /></label
    >${PROGRESS}${button(words.document.upload, "upload")}`

function documentState(words: Words, status: AgentStatus, entry: FileEntry): Html {
  const { document } = entry
  if (!document) return emptyState(words, status, entry)
  if (isUndated(entry)) return state("alert", words.document.undated)
  const { review, expiry, expiresOn, pageCount } = document
  const day = expiresOn && words.day(expiresOn)
  if (day && review !== "sent_back" && isRunningOut(document))
    return state("alert", words.document[expiry === "expired" ? "expired" : "expiring"](day))
  return reviewState(words, status, review, words.document.added, [
    pageCount > 1 && words.document.pages(pageCount),
    day && words.document.expires(day),
  ])
}

function controls(ctx: PageContext, entry: FileEntry, unsaved: Unsaved[]): Content {
  const { words } = ctx
  const { kind, label, expires, document } = entry
  const typedFor = (intent: Intent) => unsaved.find((one) => one.intent === intent)
  const upload = (intent: "add" | "replace", prompt: string): Html =>
    fieldset(kind, intent, label, [
      expires && expiryField(ctx, typedFor(intent), true),
      picker(words, prompt),
    ])
  if (!document) return upload("add", words.document.add)

  const addPage =
    document.pageCount < LIMITS.pagesPerDocument &&
    !isRunningOut(document) &&
    (!expires || !!document.expiresOn) &&
    fieldset(
      kind,
      "append",
      words.document.addPageNamed(label),
      picker(words, words.document.addPage(document.pageCount), { quiet: true }),
    )
  const withdraw = document.withdrawable && withdrawal(words, document)
  if (needsReplacing(document)) return [upload("replace", words.document.addNew), addPage, withdraw]

  const isAccepted = document.review === "accepted"
  const isOpen = unsaved.some(({ intent }) => intent === "replace")
  return [
    disclosure(words.entry.change, words.entry.changeNamed(label), isOpen, [
      upload("replace", isAccepted ? words.document.addNew : words.document.startAgain),
      isAccepted && addPage,
      withdraw,
    ]),
    !isAccepted && addPage,
    isUndated(entry) &&
      fieldset(kind, "date", words.document.expiryNamed(label), [
        html`<div class="inline">
          ${expiryField(ctx, typedFor("date"), true)}${button(words.entry.save)}
        </div>`,
        PROGRESS,
        hiddenField("documentId", document.id),
      ]),
  ]
}

export function documentRow(
  ctx: PageContext,
  status: AgentStatus,
  entry: FileEntry,
  unsaved: Unsaved[],
): Html {
  const { words } = ctx
  const { label, hint, document } = entry
  return entryRow(
    {
      id: rowId("file", entry.kind),
      label,
      hint,
      state: documentState(words, status, entry),
      documentId: document?.id,
      reason: document?.reason,
      unsaved,
    },
    controls(ctx, entry, unsaved),
  )
}

/** Where no file is on the checklist, the agent names each document. */
export function newDocumentRow(ctx: PageContext, isFirst: boolean, unsaved: Unsaved[]): Html {
  const { words } = ctx
  const label = isFirst ? words.document.first : words.document.another
  const [typed] = unsaved
  return entryRow(
    { id: NEW_ROW, label, unsaved },
    html`<fieldset aria-label="${label}">
      <div class="stack">
        <label class="field"
          >${words.document.name}
          <input
            name="kind"
            required
            maxlength="100"
            placeholder="${words.document.nameExample}"
            value="${typed?.kind}"
        /></label>
        ${hiddenField("intent", "new")}${expiryField(ctx, typed, false)}${picker(words, words.document.add)}
      </div>
    </fieldset>`,
  )
}
