// The documents page is one form, so that a browser with no script posts all that was typed on it.
// Each of its fieldsets begins with a field named `kind`, and the script posts one fieldset alone.
import { LIMITS } from "@field-agency/core"

import { receiveFile } from "../../shared/files/receive"
import type { AgentPageRequest } from "./page-router"
import { TranslatedProblem } from "./refusals"

const INTENTS = ["add", "new", "replace", "append", "date", "answer", "agree", "withdraw"] as const
export type Intent = (typeof INTENTS)[number]

const TEXT_FIELDS = ["kind", "value", "expiresOn", "documentId"] as const

export interface Fieldset extends Record<(typeof TEXT_FIELDS)[number], string> {
  intent: Intent
  /** Its own button was the one that sent the form. */
  pressed: boolean
  fileKey?: string
  /** Why its file was not received, or why it was not saved. */
  error?: unknown
}

const FORM_LIMITS = {
  fileSize: LIMITS.videoBytes + 1,
  fieldSize: 8 * LIMITS.answerLength,
  parts: 10 * (LIMITS.documentKinds + LIMITS.documentsPerAgent),
}

/** Stores each file as it arrives. One that is refused does not stop the fieldsets after it. */
export async function readForm({
  services,
  request,
  caller,
  words,
}: AgentPageRequest): Promise<Fieldset[]> {
  const fieldsets: Fieldset[] = []
  if (!request.isMultipart()) return fieldsets
  const options = { limits: FORM_LIMITS, throwFileSizeLimit: false }
  try {
    for await (const part of request.parts(options)) {
      if (part.fieldname === "kind") {
        const blank = { kind: "", value: "", expiresOn: "", documentId: "" }
        fieldsets.push({ ...blank, intent: "add", pressed: false })
      }
      const fieldset = fieldsets.at(-1)
      if (part.type === "file") {
        const { filename } = part
        if (fieldset && filename) {
          const file = part.file.iterator({ destroyOnReturn: false })
          await receiveFile(services, caller, { file, filename }, "document").then(
            ({ fileKey }) => (fieldset.fileKey = fileKey),
            (error) => (fieldset.error = error),
          )
        }
        part.file.resume()
      } else if (fieldset) fillIn(fieldset, part.fieldname, String(part.value))
    }
  } catch {
    throw new TranslatedProblem("unreadable", words.errors.cutOff)
  }
  return fieldsets
}

function fillIn(fieldset: Fieldset, name: string, value: string): void {
  if (name === "pressed") fieldset.pressed = true
  if (name === "intent") fieldset.intent = INTENTS.find((one) => one === value) ?? "add"
  const field = TEXT_FIELDS.find((one) => one === name)
  if (field) fieldset[field] = value
}
