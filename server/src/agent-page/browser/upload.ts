// Sends one fieldset without leaving the page: a file as soon as it is chosen, and again if the
// connection fails. The page works without this.
import { LIMITS, MB } from "@field-agency/core"

import { showPage, showPreview, wordFor } from "./page"
import { post, type Answer } from "./post"
import { shrink } from "./shrink"

const RETRY_SECONDS = [2, 5, 15, 30, 60]
/** A larger file is sent again only when asked, since the agent pays for each attempt. */
const RETRY_BYTES = 10 * MB

interface Upload {
  /** The server adds a document once for each id, so a retry after a lost answer adds no second. */
  documentId: string
  file: File
  state: "chosen" | "sending" | "retrying"
  failures: number
  timer?: number
}

type Fieldset = HTMLFieldSetElement

const uploads = new Map<Fieldset, Upload>()
/** By document id. */
const previews = new Map<string, HTMLElement>()
let isSubmitting = false

function oneAtATime(): <Result>(work: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve()
  return (work) => {
    const result = last.then(work, work)
    last = result
    return result
  }
}
/** A cheap phone has the memory for one photo, and answers must arrive in the order that they were made. */
const [shrinkQueue, sendQueue] = [oneAtATime(), oneAtATime()]

/** `crypto.randomUUID` is missing on a page that is served over plain HTTP. */
const newId = (): string =>
  "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    (crypto.getRandomValues(new Uint8Array(1))[0]! % 16).toString(16),
  )

const rowOf = (fieldset: Fieldset): HTMLElement => fieldset.closest("li")!

const fieldsIn = (part: ParentNode): HTMLInputElement[] => [
  ...part.querySelectorAll<HTMLInputElement>("input:not([type=file])"),
]

/** Submitting leaves the page, which would drop what is on its way. */
function updateSubmitButton(): void {
  const submit = document.querySelector<HTMLButtonElement>("[formaction]")
  if (submit) submit.disabled = document.querySelector("fieldset:disabled") !== null
}

/** A row does one thing at a time, since the answer replaces all of it. */
function showStatus(fieldset: Fieldset, state: "busy" | "ready" | "failed", text: string): void {
  const status = fieldset.querySelector("[role=status]")!
  status.textContent = text
  status.classList.toggle("danger", state === "failed")
  fieldset.classList.toggle("chosen", state !== "busy" && uploads.has(fieldset))
  for (const one of rowOf(fieldset).querySelectorAll("fieldset")) one.disabled = state === "busy"
  updateSubmitButton()
}

/** It can lie under the page's main button. */
function scrollToStatus(fieldset: Fieldset): void {
  fieldset.querySelector("[role=status]")!.scrollIntoView({ block: "nearest" })
}

function dropUpload(fieldset: Fieldset): void {
  clearTimeout(uploads.get(fieldset)?.timer)
  uploads.delete(fieldset)
}

/** What the agent does last in a row overrules a file that is still waiting there. */
function dropOthersInRow(fieldset: Fieldset): void {
  for (const other of rowOf(fieldset).querySelectorAll("fieldset")) {
    if (other === fieldset) continue
    dropUpload(other)
    showStatus(other, "ready", "")
  }
}

/** Sending this file again cannot help, so the fieldset asks for another. */
function refuseFile(fieldset: Fieldset, text: string): void {
  dropUpload(fieldset)
  showStatus(fieldset, "failed", text)
}

function retryLater(fieldset: Fieldset, upload: Upload): void {
  const seconds = upload.file.size <= RETRY_BYTES && RETRY_SECONDS[upload.failures++]
  if (!seconds) return showStatus(fieldset, "failed", wordFor("notUploaded"))
  upload.state = "retrying"
  upload.timer = setTimeout(() => navigator.onLine && send(fieldset), seconds * 1000)
  showStatus(fieldset, "failed", wordFor("willRetry"))
}

/** Not a proxy's page, nor the server's for an outage. */
const isOurPage = ({ status, page }: Answer): boolean =>
  status < 500 && !!page?.querySelector("main")

function replaceRow(row: HTMLElement, page: Document): void {
  delete row.dataset.inUse
  showPage(page, previews)
  updateSubmitButton()
  // The focus went with the old row. If a long agreement went too, so did the reader's place.
  if (document.activeElement === document.body)
    document.getElementById(row.id)?.focus({ preventScroll: !row.querySelector(".offer[open]") })
}

function finishUpload(fieldset: Fieldset, upload: Upload, answer: Answer): void {
  const { status, page } = answer
  upload.state = "chosen"
  const refusal = page?.querySelector("[role=alert]")?.textContent
  if (status === 413 || status === 415)
    return refuseFile(fieldset, refusal ?? wordFor("fileRefused"))
  if (refusal) return showStatus(fieldset, "failed", refusal)
  if (!isOurPage(answer)) return retryLater(fieldset, upload)
  dropUpload(fieldset)
  const row = rowOf(fieldset)
  const figure = row.querySelector("figure")!
  figure.querySelector(".unsent")?.classList.remove("unsent")
  previews.set(upload.documentId, figure)
  replaceRow(row, page!)
}

function send(fieldset: Fieldset): void {
  const upload = uploads.get(fieldset)
  if (fieldset.disabled || !fieldsIn(fieldset).every((field) => field.reportValidity())) return
  const data = new FormData()
  for (const { name, value } of fieldsIn(fieldset)) data.append(name, value)
  data.append("pressed", "1")
  if (upload) {
    clearTimeout(upload.timer)
    upload.state = "sending"
    data.append("documentId", upload.documentId)
    data.append("file", upload.file)
  }
  dropOthersInRow(fieldset)
  showStatus(fieldset, "busy", wordFor("sending"))
  void sendQueue(async () => {
    const answer = await post(fieldset.form!.action, data, (percent) => {
      const text = wordFor("sendingPercent").replace("{percent}", String(percent))
      if (upload) showStatus(fieldset, "busy", text)
    })
    if (upload) finishUpload(fieldset, upload, answer)
    else if (isOurPage(answer)) replaceRow(rowOf(fieldset), answer.page!)
    else {
      showStatus(fieldset, "failed", wordFor("notSaved"))
      scrollToStatus(fieldset)
    }
  })
}

async function choose(fieldset: Fieldset, chosen: File): Promise<void> {
  dropUpload(fieldset)
  dropOthersInRow(fieldset)
  fieldset.querySelector(".pick span")!.textContent = chosen.name
  showStatus(fieldset, "busy", wordFor("preparing"))
  scrollToStatus(fieldset)
  const file = await shrinkQueue(() => shrink(chosen))
  showPreview(rowOf(fieldset), file, !!fieldset.querySelector("[name=intent][value=append]"))
  if (file.size > (file.type.startsWith("video/") ? LIMITS.videoBytes : LIMITS.documentBytes))
    return refuseFile(fieldset, wordFor("fileTooLarge"))
  uploads.set(fieldset, { documentId: newId(), file, state: "chosen", failures: 0 })
  showStatus(fieldset, "ready", "")
  send(fieldset)
}

function onFieldset<Type extends keyof WindowEventMap>(
  type: Type,
  handle: (fieldset: Fieldset, target: HTMLInputElement, event: WindowEventMap[Type]) => void,
): void {
  addEventListener(type, (event) => {
    const target = event.target as HTMLInputElement
    const fieldset = target.closest("fieldset")
    if (fieldset) handle(fieldset, target, event)
  })
}

document.documentElement.className = "scripted"
for (const type of ["click", "focusin", "input"])
  addEventListener(type, ({ target }) => {
    const row = (target as Element).closest("fieldset, summary")?.closest("li")
    if (row) row.dataset.inUse = ""
  })
onFieldset("change", (fieldset, field) => {
  const chosen = field.files?.[0]
  const upload = uploads.get(fieldset)
  if (chosen) {
    // Left in the picker, it would be sent again at full size with the form.
    field.value = ""
    void choose(fieldset, chosen)
  }
  // With another date or name it is another document, even if the first did arrive.
  else if (upload && upload.state !== "sending") upload.documentId = newId()
})
onFieldset("click", (fieldset, target, event) => {
  if (!target.matches("button")) return
  event.preventDefault()
  send(fieldset)
})
onFieldset("keydown", (fieldset, target, event) => {
  if (event.key !== "Enter" || event.isComposing || !fieldsIn(fieldset).includes(target)) return
  event.preventDefault()
  if (uploads.has(fieldset) || !fieldset.querySelector(".pick")) send(fieldset)
})
addEventListener("submit", ({ target }) => (isSubmitting = (target as Element).id === "entries"))
addEventListener("online", () => {
  for (const [fieldset, { state }] of uploads) if (state === "retrying") send(fieldset)
})
addEventListener("beforeunload", (event) => {
  const hasTyping = fieldsIn(document).some(({ value, defaultValue }) => value !== defaultValue)
  if (uploads.size || (hasTyping && !isSubmitting)) event.preventDefault()
  isSubmitting = false
})
