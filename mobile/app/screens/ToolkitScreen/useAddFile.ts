import {
  api,
  fileKindOf,
  type ToolkitItem,
  ToolkitKind,
  type UploadedFile,
} from "@field-agency/core"
import { useState } from "react"

import { type UploadStatus, useUpload, useWrite } from "@/hooks"
import type { FileSource } from "@/services/files"

/** "Price list.pdf" becomes "Price list". */
const titleOf = (name: string): string =>
  (name.replace(/\.[a-z]\w{1,3}$/i, "").trim() || name)
    .slice(0, 200)
    .replace(/[\ud800-\udbff]$/, "")

/** Uploads a file and makes an item of it. If only the second step fails, only that is retried. */
export function useAddFile(
  folderId: string | null,
  onAdded: (item: ToolkitItem) => void,
): UploadStatus & { choose(source: FileSource): void } {
  const [uploadedFile, setUploadedFile] = useState<UploadedFile>()
  const create = useWrite(api.toolkit.create, {
    quiet: true,
    onDone(item) {
      setUploadedFile(undefined)
      if (item) onAdded(item)
    },
  })

  function createItem(uploaded: UploadedFile): void {
    const { fileKey, name, mimeType } = uploaded
    const kind = ToolkitKind.catch("document").parse(fileKindOf(mimeType))
    setUploadedFile(uploaded)
    void create.run({ body: { folderId, title: titleOf(name), kind, fileKey } })
  }

  const upload = useUpload(api.files.upload, { onDone: createItem })

  function choose(source: FileSource): void {
    setUploadedFile(undefined)
    void upload.chooseFrom(source)
  }

  if (!uploadedFile) return { ...upload, choose }
  return {
    fileName: uploadedFile.name,
    percent: 100,
    pending: create.pending,
    failure: create.failure,
    choose,
    retry: () => createItem(uploadedFile),
    cancel: () => setUploadedFile(undefined),
  }
}
