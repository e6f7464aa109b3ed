import { api, type ToolkitItem } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import {
  Button,
  Column,
  Dialog,
  EmptyState,
  FEW,
  PagedRows,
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

interface ToolkitPickerProps {
  onPick(item: ToolkitItem): void
  onClose(): void
}

/** A dialog, shown while it is rendered, that finds a toolkit item or uploads a new one. */
export function ToolkitPicker({ onPick, onClose }: ToolkitPickerProps): ReactElement {
  const { hasCamera } = useServices().files
  const [q, setQ] = useState("")
  const items = usePages(api.toolkit.list, { query: { q, limit: FEW } }, { keepPrevious: true })
  const upload = useAddFile(null, onPick)
  const empty = t(q ? "toolkit.noMatch" : "toolkit.empty")

  return (
    <Dialog
      title={t("toolkit.picker.title")}
      onClose={onClose}
      hasInput={upload.pending}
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
        <PagedRows
          pages={items}
          empty={<EmptyState icon="briefcase-outline" {...empty} />}
          more={t("toolkit.picker.more")}
          renderItem={(item) => <ItemRow flush item={item} onPress={() => onPick(item)} />}
        />
      </Column>
      <Button preset="quiet" label={t("common.cancel")} onPress={onClose} />
    </Dialog>
  )
}
