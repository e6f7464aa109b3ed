// What the rows of documents and of typed details share.
import type { AgentStatus, AnswerState } from "@field-agency/core"

import { hashOf } from "#platform"
import type { Words } from "#words"
import { html, type Content, type Html } from "../../platform/http/html"
import { announcement, hiddenField, note, state } from "../common/parts"
import type { Fieldset, Intent } from "../common/read-form"

/** A fieldset that was posted and not saved, to be shown again, with the refusal if there was one. */
export type Unsaved = Fieldset & { message?: string }

export const NEW_ROW = "new"

/** Stands for a text of any length or script, in an id or a hidden field. */
export const fingerprint = (text: string): string => hashOf(text).toString("hex").slice(0, 16)

/** A file that a removed entry left behind may have the kind of a typed entry. */
export const rowId = (holds: "file" | "detail", kind: string): string =>
  `${holds}-${fingerprint(kind)}`

/** The row that a posted fieldset came from. */
export const rowIdOf = ({ intent, kind }: Fieldset): string =>
  intent === "new"
    ? NEW_ROW
    : rowId(intent === "answer" || intent === "agree" ? "detail" : "file", kind)

const isInQueue = (status: AgentStatus): boolean =>
  status === "documents_submitted" || status === "active"

/** Once the agent has submitted, a gap is one that came later, and they are not expecting it. */
export function emptyState(
  words: Words,
  status: AgentStatus,
  { required, requested }: { required: boolean; requested: boolean },
): Html {
  if (requested) return state("alert", words.entry.requested)
  if (!required) return state("open", words.entry.optional)
  return isInQueue(status)
    ? state("alert", words.entry.neededNow)
    : state("open", words.entry.required)
}

/** `unsubmitted` is the word for what nobody has been asked to review yet. */
export function reviewState(
  words: Words,
  status: AgentStatus,
  review: AnswerState["review"],
  unsubmitted: string,
  facts: (string | false | null)[] = [],
): Html {
  if (review === "sent_back") return state("alert", words.entry.sentBack)
  const waits = review === "pending" && isInQueue(status)
  const pending = waits ? words.entry.waiting : unsubmitted
  const verdict = review === "pending" ? pending : words.entry[review]
  return state(waits ? "waiting" : "done", [verdict, ...facts].filter(Boolean).join(" · "))
}

export const button = (label: string, style = ""): Html =>
  html`<button class="button ${style}" name="pressed" value="1">${label}</button>`

/** Where the script says how the sending goes. */
export const PROGRESS = html`<p role="status"></p>`

export const fieldset = (kind: string, intent: Intent, name: string, fields: Content): Html =>
  html`<fieldset aria-label="${name}">
    ${hiddenField("kind", kind)}${hiddenField("intent", intent)}
    <div class="stack">${fields}</div>
  </fieldset>`

export const withdrawal = (
  words: Words,
  { id, kind, label }: Pick<AnswerState, "id" | "kind" | "label">,
): Html =>
  fieldset(kind, "withdraw", words.entry.withdrawNamed(label), [
    button(words.entry.withdraw, "quiet danger"),
    PROGRESS,
    hiddenField("documentId", id),
  ])

/** What a link in the row's top corner unfolds. */
export const disclosure = (link: string, name: string, open: boolean, content: Content): Html =>
  html`<details class="corner" ${open && "open"}>
    <summary aria-label="${name}">${link}</summary>
    ${content}
  </details>`

interface Row {
  id: string
  label: string
  hint?: string
  state?: Html
  /** The version on show, by which the script finds its photos. */
  documentId?: string
  /** Why it was sent back. */
  reason?: string | null
  unsaved: Unsaved[]
}

export const entryRow = (row: Row, content: Content): Html =>
  html`<li id="${row.id}" class="entry" tabindex="-1" data-document="${row.documentId}">
    <h2>${row.label}</h2>
    ${row.state} ${row.hint && html`<p id="${row.id}-hint" class="hint" dir="auto">${row.hint}</p>`}
    ${row.reason && note("alert", row.reason)} ${content}
    ${row.unsaved.map(({ message }) => message && announcement("alert", message))}
  </li>`
