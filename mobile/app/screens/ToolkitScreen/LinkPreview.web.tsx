import type { ReactElement } from "react"

import { EmptyState } from "@/components"
import { t } from "@/i18n"

/** Most sites refuse to be framed, so a browser shows only the address. */
export function LinkPreview({ url }: { url: string }): ReactElement {
  return <EmptyState icon="link-outline" title={t("toolkit.link")} message={url} />
}
