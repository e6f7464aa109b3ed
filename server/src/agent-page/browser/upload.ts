// Sends a file as soon as it is chosen, and again if the connection fails. The page works without this.
import { fileTooLarge, LIMITS, MB } from "@field-agency/core"

import { showPage, showPreview } from "./page"
import { post, type Answer } from "./post"
import { shrink } from "./shrink"

const RETRY_SECONDS = [2, 5, 15, 30, 60]
/** A larger file is sent again only when asked, since the agent pays for each attempt. */
const RETRY_BYTES = 10 * MB

interface Upload {
  /** The server adds a document once for each id, so a retry after a lost answer adds no second. */
  documentId: string
  file: File
  preview: HTMLElement
  state: "chosen" | "sending" | "retrying"
  failures: number
  timer?: number
}

const uploads = new Map<HTMLFormElement, Upload>()
/** By document id. */
const previews = new Map<string, HTMLElement>()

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

const pickerOf = (form: HTMLFormElement) => form.querySelector<HTMLInputElement>("[type=file]")!

/** Submitting leaves the page, which would drop a file that is on its way. */
function updateSubmitButton(): void {
  const submit = document.querySelector<HTMLButtonElement>(".foot form button")
  if (submit) submit.disabled = document.querySelector("form.busy") !== null
}

function showStatus(
  form: HTMLFormElement,
  state: "busy" | "ready" | "failed",
  words: string,
): void {
  const status = form.querySelector("[role=status]")!
  status.textContent = words
  status.classList.toggle("danger", state === "failed")
  form.classList.toggle("busy", state === "busy")
  form.classList.toggle("chosen", state !== "busy" && uploads.has(form))
  pickerOf(form).disabled = state === "busy"
  updateSubmitButton()
}

/** Sending this file again cannot help, so the form asks for another. */
function refuseFile(form: HTMLFormElement, words: string): void {
  uploads.delete(form)
  pickerOf(form).value = ""
  showStatus(form, "failed", words)
}

function retryLater(form: HTMLFormElement, upload: Upload): void {
  const seconds = upload.file.size <= RETRY_BYTES && RETRY_SECONDS[upload.failures++]
  if (!seconds)
    return showStatus(form, "failed", "It was not sent. Check your connection, then tap Upload.")
  upload.state = "retrying"
  upload.timer = setTimeout(() => navigator.onLine && send(form), seconds * 1000)
  showStatus(
    form,
    "failed",
    "It was not sent. Keep this page open and it will try again, or tap Upload.",
  )
}

function finish(form: HTMLFormElement, upload: Upload, { status, page }: Answer): void {
  upload.state = "chosen"
  const refusal = page?.querySelector("[role=alert]")?.textContent
  if (status === 413 || status === 415)
    return refuseFile(form, refusal ?? "The server does not take a file of this size or type.")
  if (refusal) return showStatus(form, "failed", refusal)
  if (status >= 500 || !page?.querySelector("main")) return retryLater(form, upload)
  uploads.delete(form)
  delete form.dataset.inUse
  previews.set(upload.documentId, upload.preview)
  showPage(page, previews)
  updateSubmitButton()
}

function send(form: HTMLFormElement): void {
  const upload = uploads.get(form)
  if (!upload || upload.state === "sending") return
  clearTimeout(upload.timer)
  upload.state = "sending"
  showStatus(form, "busy", "Sending…")
  void sendQueue(async () => {
    // The picker is disabled by now, so its own file is left out. The server needs the file last.
    const data = new FormData(form)
    data.append("documentId", upload.documentId)
    data.append("file", upload.file)
    const answer = await post(form.action, data, (sent) =>
      showStatus(form, "busy", `Sending… ${sent}%`),
    )
    finish(form, upload, answer)
  })
}

async function choose(form: HTMLFormElement, chosen: File): Promise<void> {
  clearTimeout(uploads.get(form)?.timer)
  uploads.delete(form)
  form.querySelector(".pick span")!.textContent = chosen.name
  showStatus(form, "busy", "Preparing…")
  form.scrollIntoView({ block: "nearest" })
  const file = await shrinkQueue(() => shrink(chosen))
  const preview = showPreview(form, file)
  if (file.size > (file.type.startsWith("video/") ? LIMITS.videoBytes : LIMITS.documentBytes))
    return refuseFile(form, fileTooLarge().message)
  uploads.set(form, { documentId: newId(), file, preview, state: "chosen", failures: 0 })
  showStatus(form, "ready", "")
  if (form.reportValidity()) send(form)
}

function onUploadForm(type: string, handle: (form: HTMLFormElement, event: Event) => void): void {
  addEventListener(type, (event) => {
    const form = (event.target as Element).closest<HTMLFormElement>("form[enctype]")
    if (form) handle(form, event)
  })
}

document.documentElement.className = "scripted"
for (const type of ["click", "focusin", "change"])
  onUploadForm(type, (form) => (form.dataset.inUse = ""))
onUploadForm("change", (form, { target }) => {
  const chosen = (target as HTMLInputElement).files?.[0]
  const upload = uploads.get(form)
  if (chosen) void choose(form, chosen)
  // With another date or name it is another document, even if the first did arrive.
  else if (upload && upload.state !== "sending") upload.documentId = newId()
})
onUploadForm("submit", (form, event) => {
  event.preventDefault()
  send(form)
})
addEventListener("online", () => {
  for (const [form, { state }] of uploads) if (state === "retrying") send(form)
})
addEventListener("beforeunload", (event) => {
  if (uploads.size) event.preventDefault()
})
