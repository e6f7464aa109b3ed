import type { ReactElement } from "react"

import type { SheetImport } from "@/hooks/useSheetImport"
import { t } from "@/i18n"

import { Banner } from "../Banner"
import { UploadProgress } from "../UploadProgress"

/** Why a further preview or the import itself failed, with a button to go on. */
export function ImportFailure({
  upload,
  change,
}: Pick<SheetImport<object, unknown>, "upload" | "change">): ReactElement | null {
  const { failure } = upload
  if (failure?.kind !== "refused") return failure && <UploadProgress upload={upload} />
  // Dismissing would forget the file, and another choice may be all that is needed.
  const again = { label: t("sheet.previewAgain"), onPress: () => change({}) }
  return <Banner preset="error" message={failure.detail} action={again} />
}
