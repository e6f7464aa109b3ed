import {
  type AgentDetail,
  api,
  type Day,
  foldText,
  NewDocument,
  type Requirement,
} from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  Chips,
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

interface AddDocumentDialogProps {
  agent: AgentDetail
  /** The documents that can be named with a tap. */
  choices: Wanted[]
  initialKind: string | undefined
  onAdded(agent: AgentDetail): void
  onClose(): void
}

export function AddDocumentDialog(props: AddDocumentDialogProps): ReactElement {
  const { agent, choices, onAdded, onClose } = props
  const { hasCamera } = useServices().files
  const [kind, setKind] = useState(props.initialKind)
  const [typed, setTyped] = useState("")
  const [expiresOn, setExpiresOn] = useState<Day | null>(null)
  const [tried, setTried] = useState(false)

  const wanted = choices.find((one) =>
    kind ? one.kind === kind : foldText(one.label) === foldText(typed.trim()),
  )
  const fields = NewDocument.omit({ fileKey: true }).safeParse({
    kind: wanted?.kind ?? typed,
    expiresOn,
  })
  const errorOn = (name: string): string | undefined =>
    fields.error?.issues.find(({ path }) => path[0] === name)?.message
  const dateError =
    wanted?.expires && !expiresOn ? t("documents.needsExpiry") : errorOn("expiresOn")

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
    if (fields.success && !dateError)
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
      holdsInput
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
          onChange={setKind}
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
      <DateEntry
        label={t(`documents.${wanted?.expires ? "expiresOn" : "expiresOnOptional"}`)}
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
