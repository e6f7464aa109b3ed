import {
  type AgentDetail,
  api,
  currentVersion,
  type Day,
  findByName,
  NewDocument,
  type Requirement,
} from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  Chips,
  ChoiceEntry,
  Column,
  DateEntry,
  Dialog,
  DialogChoices,
  Row,
  SourceButton,
  TextEntry,
  UploadProgress,
} from "@/components"
import { useUpload, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useServices } from "@/services"
import type { FileSource } from "@/services/files"

type Wanted = Pick<Requirement, "kind" | "label" | "expires">

/** `append` says whether the file joins the pages that its kind already has, or replaces them. */
export interface Adding {
  kind?: string
  append?: boolean
}

interface AddDocumentDialogProps {
  agent: AgentDetail
  /** The documents that can be named with a tap. */
  choices: Wanted[]
  initial: Adding
  onAdded(agent: AgentDetail): void
  onClose(): void
}

export function AddDocumentDialog(props: AddDocumentDialogProps): ReactElement {
  const { agent, choices, onAdded, onClose } = props
  const { hasCamera } = useServices().files
  const [{ kind, append }, setAdding] = useState(props.initial)
  const [typed, setTyped] = useState("")
  const [expiresOn, setExpiresOn] = useState<Day | null>(null)
  const [tried, setTried] = useState(false)

  const wanted = findByName(choices, kind ?? typed.trim())
  const existing = wanted && currentVersion(agent.documents, wanted)
  const appends = !!existing && !!append
  const fields = NewDocument.omit({ fileKey: true }).safeParse({
    kind: wanted?.kind ?? typed,
    append: appends,
    expiresOn,
  })
  const errorOn = (name: string): string | undefined =>
    fields.error?.issues.find(({ path }) => path[0] === name)?.message
  const needsDate = wanted?.expires && !(appends && existing.expiresOn)
  const dateError = needsDate && !expiresOn ? t("documents.needsExpiry") : errorOn("expiresOn")
  const undecided = !!existing && append === undefined

  const create = useWrite(api.documents.create, {
    quiet: true,
    saved: ({ label }) => t("documents.addedOne", { label }),
    onDone(added) {
      onAdded(added.agent)
      onClose()
    },
  })
  const [fileKey, setFileKey] = useState<string>()
  function attach(key: string): void {
    setFileKey(key)
    if (fields.data)
      void create.run({ params: { id: agent.id }, body: { ...fields.data, fileKey: key } })
  }
  const upload = useUpload(api.files.upload, { onDone: (file) => attach(file.fileKey) })

  function choose(source: FileSource): void {
    setTried(true)
    setFileKey(undefined)
    if (fields.success && !dateError && !undecided)
      void upload.chooseFrom(source, { query: { purpose: "document" } })
  }

  const busy = upload.pending || create.pending
  const unattached = fileKey &&
    create.failure && {
      failure: create.failure,
      retry: () => attach(fileKey),
      cancel: () => setFileKey(undefined),
    }

  return (
    <Dialog
      title={t("documents.addTitle")}
      message={t("documents.addHint", { name: agent.name })}
      onClose={onClose}
      hasInput
      unsaved={!!(typed || expiresOn || fileKey || upload.fileName)}
    >
      {choices.length > 0 && (
        <Chips
          wrap
          label={t("documents.which")}
          options={[
            ...choices.map((one) => ({ value: one.kind, label: one.label })),
            { value: undefined, label: t("documents.other") },
          ]}
          value={kind}
          onChange={(chosen) => setAdding({ kind: chosen })}
        />
      )}
      {!kind && (
        <TextEntry
          label={t("documents.name")}
          value={typed}
          onChange={setTyped}
          error={tried ? errorOn("kind") : undefined}
        />
      )}
      {existing && (
        <ChoiceEntry
          label={t("documents.alreadyThere", { label: existing.label })}
          hint={append === false ? t("documents.replaceHint") : undefined}
          error={tried && undecided ? t("documents.undecided") : undefined}

          options={[
            { value: true, label: t("documents.addPage") },
            { value: false, label: t("documents.replace") },
          ]}
          value={append}
          onChange={(chosen) => setAdding({ kind, append: chosen })}
        />
      )}
      <DateEntry
        label={t(`documents.${needsDate ? "expiresOn" : "expiresOnOptional"}`)}
        value={expiresOn}
        onChange={setExpiresOn}
        error={tried ? dateError : undefined}
      />
      <UploadProgress upload={{ ...upload, ...unattached }} />
      {hasCamera ? (
        <Column gap="xs">
          {!busy && (
            <>
              <SourceButton preset="primary" source="camera" onChoose={choose} />
              <Row>
                <SourceButton fill source="photos" onChoose={choose} />
                <SourceButton fill source="files" onChoose={choose} />
              </Row>
            </>
          )}
          <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />
        </Column>
      ) : (
        <DialogChoices
          confirm={t("documents.choose")}
          loading={busy}
          needsConnection
          onConfirm={() => choose("files")}
          onCancel={onClose}
        />
      )}
    </Dialog>
  )
}
