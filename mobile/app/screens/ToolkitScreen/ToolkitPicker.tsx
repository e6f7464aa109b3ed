import { api, type ToolkitItem } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  Column,
  Dialog,
  EmptyState,
  Loaded,
  LoadMore,
  Row,
  SearchField,
  SourceButton,
  UploadProgress,
} from "@/components"
import { usePages } from "@/hooks"
import { t } from "@/i18n"
import { useServices } from "@/services"

import { ItemRow } from "./ItemRow"
import { useAddFile } from "./useAddFile"

/** Few enough that Cancel stays in sight on a small phone. */
const AT_A_TIME = 5

interface ToolkitPickerProps {
  onPick(item: ToolkitItem): void
  onClose(): void
}

/** A dialog, shown while it is rendered, that finds a toolkit item or uploads a new one. */
export function ToolkitPicker({ onPick, onClose }: ToolkitPickerProps): ReactElement {
  const { hasCamera } = useServices().files
  const [q, setQ] = useState("")
  const items = usePages(
    api.toolkit.list,
    { query: { q, limit: AT_A_TIME } },
    { keepPrevious: true },
  )
  const upload = useAddFile(null, onPick)
  const empty = t(q ? "toolkit.noMatch" : "toolkit.empty", { returnObjects: true })

  return (
    <Dialog
      title={t("toolkit.picker.title")}
      onClose={onClose}
      holdsInput={upload.pending}
      unsaved={upload.pending}
    >
      <UploadProgress upload={upload} />
      {!upload.pending && (
        <Column gap="xs">
          <Button
            compact
            icon="cloud-upload-outline"
            label={t("toolkit.upload")}
            needsConnection
            onPress={() => upload.choose("files")}
          />
          {hasCamera && (
            <Row>
              <SourceButton compact fill source="camera" onChoose={upload.choose} />
              <SourceButton compact fill source="photos" onChoose={upload.choose} />
            </Row>
          )}
        </Column>
      )}
      <SearchField label={t("toolkit.search")} onSearch={setQ} />
      <Column gap="none">
        <Loaded read={items}>
          {(found) =>
            found.length === 0 ? (
              <EmptyState icon="briefcase-outline" {...empty} />
            ) : (
              found.map((item) => (
                <ItemRow key={item.id} flush item={item} onPress={() => onPick(item)} />
              ))
            )
          }
        </Loaded>
        <LoadMore pages={items} label={t("toolkit.picker.more")} />
      </Column>
      <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}
