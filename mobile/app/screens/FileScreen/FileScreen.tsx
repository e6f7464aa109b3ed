import type { ReactElement } from "react"

import { FileViewer, Screen } from "@/components"
import { t } from "@/i18n"
import type { ScreenProps } from "@/navigators"

export function FileScreen({ route: { params } }: ScreenProps<"File">): ReactElement {
  return (
    <Screen preset="fixed" title={params.title ?? t("files.title")}>
      <FileViewer fileKey={params.fileKey} />
    </Screen>
  )
}
