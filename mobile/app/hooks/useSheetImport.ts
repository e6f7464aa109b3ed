import { type Endpoint, FILE_TYPES, type ProblemSheet } from "@field-agency/core"
import { useQueryClient } from "@tanstack/react-query"
import { useState } from "react"
import type { ZodType } from "zod"

import { useServices } from "@/services"
import { dataOrThrow } from "@/services/api"
import { areaOf } from "@/services/cache/keys"
import { refreshAfter } from "@/services/cache/staleness"

import { useExternalAction } from "./useExternalAction"
import { type UploadStatus, useUpload } from "./useUpload"

type Query = Record<string, unknown>

interface SheetEndpoint<Options, Answer> extends Endpoint {
  upload: true
  query: ZodType<Options, Query>
  answer: ZodType<Answer>
}

export interface SheetImport<Options, Report> {
  upload: UploadStatus
  /** What the person has chosen. The server guesses the rest. */
  choices: Partial<Options>
  /** The latest preview, or once `done` what was imported. */
  report: Report | undefined
  /** Whether `report` is for the latest `choices`, so that it may be confirmed. */
  current: boolean
  committing: boolean
  done: boolean
  choose(): void
  /** Previews pasted columns in place of a file. */
  paste(text: string): void
  /** Makes a choice that has no bearing on the preview. */
  set(more: Partial<Options>): void
  /** Previews the same file with more choices. */
  change(more: Partial<Options>): void
  commit(more: Partial<Options>): void
  problems: { save(): void; pending: boolean }
}

/** A list or a map travels as JSON text. */
const inputOf = (choices: object): { query: Query } => ({
  query: Object.fromEntries(
    Object.entries(choices).map(([name, value]) => [
      name,
      typeof value === "object" ? JSON.stringify(value) : value,
    ]),
  ),
})

const bytesOf = (base64: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))

/** Takes a spreadsheet through its previews to its import. The server keeps nothing between them. */
export function useSheetImport<Options, Report>(
  endpoints: {
    import: SheetEndpoint<Options, Report>
    problems?: SheetEndpoint<Options, ProblemSheet>
  },
  defaults: Partial<Options> = {},
): SheetImport<Options, Report> {
  const { files } = useServices()
  const cache = useQueryClient()
  const saving = useExternalAction()
  const [choices, setChoices] = useState(defaults)
  const [shown, setShown] = useState<{ report: Report; done: boolean }>()
  // A retry repeats whichever step failed, so this says if an answer is the import's.
  const [committing, setCommitting] = useState(false)
  const upload = useUpload(endpoints.import, {
    keepsFile: true,
    onPicked() {
      setCommitting(false)
      setShown(undefined)
      setChoices(defaults)
    },
    onDone(report) {
      if (committing) void refreshAfter(cache, [areaOf(endpoints.import)])
      setShown({ report, done: committing })
    },
  })

  const firstPreview = inputOf({ ...defaults, dryRun: true })

  async function saveProblems(): Promise<void> {
    if (!endpoints.problems) return
    const { fileName, base64 } = dataOrThrow(
      await upload.sendTo(endpoints.problems, inputOf(choices)),
    )
    await files.save(fileName, FILE_TYPES.xlsx!.mimeType, bytesOf(base64))
  }

  return {
    upload,
    choices,
    // Cancelling forgets the file, and a preview is of no use without it.
    report: upload.fileName ? shown?.report : undefined,
    current: committing || !(upload.pending || upload.failure),
    committing: committing && upload.pending,
    done: !!shown?.done,
    choose: () => void upload.choose(firstPreview),
    paste: (text) => void upload.start(files.fromText("pasted.csv", text), firstPreview),
    set: (more) => setChoices({ ...choices, ...more }),
    change(more) {
      if (committing && upload.pending) return
      setCommitting(false)
      setChoices({ ...choices, ...more })
      void upload.resend(inputOf({ ...choices, ...more, dryRun: true }))
    },
    commit(more) {
      setCommitting(true)
      void upload.resend(inputOf({ ...choices, ...more }))
    },
    problems: { save: () => void saving.run(saveProblems), pending: saving.pending },
  }
}
