import type { ReactElement } from "react"

import { Button } from "@/components"
import { t } from "@/i18n"

import type { ReportProps } from "./types"

/** One tap keeps every column that would be lost, but for those that the manager turned down. */
export function KeepDetails({ roster, report }: ReportProps): ReactElement | null {
  const chosen = roster.choices.columns ?? {}
  const kept = report.columns.flatMap(({ heading, suggestion }) =>
    suggestion && !Object.hasOwn(chosen, heading) ? [[heading, suggestion] as const] : [],
  )
  if (kept.length === 0) return null
  return (
    <Button
      compact
      icon="add"
      label={t("roster.keep", { count: kept.length })}
      needsConnection
      onPress={() => roster.change({ columns: { ...chosen, ...Object.fromEntries(kept) } })}
    />
  )
}
