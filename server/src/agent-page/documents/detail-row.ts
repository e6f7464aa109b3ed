import { LIMITS, type AgentStatus, type AnswerState, type OwnProfile } from "@field-agency/core"

import { dayIn } from "#platform"
import type { Words } from "#words"
import { html, type Content, type Html } from "../../platform/http/html"
import { hiddenField } from "../common/parts"
import type { PageContext } from "../common/reader"
import {
  button,
  disclosure,
  emptyState,
  entryRow,
  fieldset,
  fingerprint,
  PROGRESS,
  reviewState,
  rowId,
  withdrawal,
  type Unsaved,
} from "./entry-row"

type Detail = OwnProfile["details"][number]

/** Keeps a value from the browser's autofill and from its spelling service. */
const UNREMEMBERED = html`autocomplete="off" autocorrect="off" spellcheck="false"`

const shownValue = (words: Words, { type, value }: AnswerState): string =>
  type === "date" ? words.day(value) : value

/** It starts empty, since any field that is filled in is saved. */
function answerField(words: Words, detail: Detail, typed: Unsaved | undefined): Html {
  const { kind, label, hint, type, answer } = detail
  const isPrivate = detail.private
  return fieldset(kind, "answer", label, [
    html`<div class="inline field">
      <input
        name="value"
        required
        aria-label="${label}"
        ${hint && html`aria-describedby="${rowId("detail", kind)}-hint"`}
        ${answer && type === "text" && html`placeholder="${words.detail.newValue}"`}
        ${typed && html`aria-invalid="true"`}
        ${
          type === "date"
            ? html`type="date" min="1900-01-01" max="2199-12-31"`
            : html`maxlength="${LIMITS.answerLength}" dir="auto" enterkeyhint="done"`
        }
        ${isPrivate ? UNREMEMBERED : html`value="${typed?.value}"`}
      />${button(words.entry.save)}
    </div>`,
    isPrivate &&
      html`<small>${typed?.value.trim() ? words.detail.typeAgain : words.detail.private}</small>`,
    PROGRESS,
  ])
}

function answerControls(words: Words, detail: Detail, unsaved: Unsaved[]): Content {
  const { label, answer, inForce } = detail
  const field = answerField(
    words,
    detail,
    unsaved.find(({ intent }) => intent === "answer"),
  )
  if (!answer) return field
  const change = [field, answer.withdrawable && withdrawal(words, answer)]
  return [
    html`<p class="value" dir="auto">${shownValue(words, answer)}</p>`,
    inForce &&
      inForce.id !== answer.id &&
      html`<small>${words.detail.stillCounts(shownValue(words, inForce))}</small>`,
    answer.review === "sent_back"
      ? change
      : disclosure(words.entry.change, words.entry.changeNamed(label), unsaved.length > 0, change),
  ]
}

const wordingOf = (text: string): Html => html`<p class="wording" dir="auto">${text}</p>`

function agreementControls(
  words: Words,
  { kind, label, wording, answer }: Detail,
  unsaved: Unsaved[],
): Content {
  const offer = (prompt: string): Html =>
    html`<details class="offer" ${unsaved.length > 0 && "open"}>
      <summary class="button">${prompt}</summary>
      ${fieldset(kind, "agree", label, [
        wordingOf(wording),
        button(words.detail.agree),
        PROGRESS,
        hiddenField("value", fingerprint(wording)),
      ])}
    </details>`
  const withdraw = answer?.withdrawable && withdrawal(words, answer)
  if (!answer || answer.review === "sent_back") return [offer(words.detail.readAndAccept), withdraw]
  return [
    disclosure(words.detail.read, words.detail.readNamed(label), false, [
      wordingOf(answer.value),
      withdraw,
    ]),
    answer.value !== wording && offer(words.detail.readNewWording),
  ]
}

function detailState(ctx: PageContext, status: AgentStatus, detail: Detail): Html {
  const { words } = ctx
  const { type, answer } = detail
  if (!answer) return emptyState(words, status, detail)
  if (type !== "agreement") return reviewState(words, status, answer.review, words.detail.saved)
  const day = words.day(dayIn(ctx.agency.timeZone, answer.uploadedAt))
  return reviewState(words, status, answer.review, "", [words.detail.agreed(day)])
}

export function detailRow(
  ctx: PageContext,
  status: AgentStatus,
  detail: Detail,
  unsaved: Unsaved[],
): Html {
  const { type, label, hint, answer } = detail
  return entryRow(
    {
      id: rowId("detail", detail.kind),
      label,
      hint,
      state: detailState(ctx, status, detail),
      reason: answer?.reason,
      unsaved,
    },
    (type === "agreement" ? agreementControls : answerControls)(ctx.words, detail, unsaved),
  )
}
