import { api } from "@field-agency/core"

import { type MenuAction, type UploadStatus, useDialogs, useUpload } from "@/hooks"
import { SOURCE_ICONS } from "@/components"
import { t } from "@/i18n"
import { useServices } from "@/services"
import type { FileSource } from "@/services/files"

/** `add` asks where a picture comes from, if there is a choice, and uploads it. */
export function useAddPicture(onAdded: (fileKey: string) => void): {
  upload: UploadStatus
  add(): void
} {
  const dialogs = useDialogs()
  const { hasCamera } = useServices().files
  const upload = useUpload(api.files.upload, { onDone: ({ fileKey }) => onAdded(fileKey) })

  const choose = (source: FileSource): void =>
    void upload.chooseFrom(source, { query: { purpose: "picture" } })
  const actionFor = (source: FileSource): MenuAction => ({
    icon: SOURCE_ICONS[source],
    label: t(`files.source.${source}`),
    needsConnection: true,
    onPress: () => choose(source),
  })

  function add(): void {
    if (!hasCamera) return choose("files")
    const actions = [actionFor("camera"), actionFor("photos"), actionFor("files")]
    void dialogs.menu({ title: t("editor.format.picture"), actions })
  }
  return { upload, add }
}
