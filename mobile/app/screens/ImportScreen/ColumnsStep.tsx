import type { ReactElement } from "react"

import { Banner, Button, Screen } from "@/components"
import { ColumnList, ImportFailure, listNames, SheetList } from "@/components/SheetPreview"
import { t } from "@/i18n"

import { KeepDetails } from "./KeepDetails"
import type { ReportProps } from "./types"

/** How the file is read: its sheets, their headings, and what each column becomes. */
export function ColumnsStep(props: ReportProps & { onDone(): void }): ReactElement {
  const { roster, report, onDone } = props
  const { choices, change } = roster
  const layout = { layout: report, choices, onChange: change }
  const missing = report.uses.filter(({ value }) => report.missing.includes(value))
  return (
    <Screen
      title={t("sheet.layout")}
      onBack={onDone}
      footer={
        <>
          <ImportFailure {...roster} />
          <Button
            preset="primary"
            label={t("sheet.showPreview")}
            loading={roster.upload.pending}
            onPress={onDone}
          />
        </>
      }
    >
      {missing.length > 0 && (
        <Banner
          title={t("roster.missing", { uses: listNames(missing.map(({ label }) => label)) })}
          message={t("roster.missingHint")}
        />
      )}
      <SheetList {...layout} />
      <ColumnList {...layout} current={roster.current} />
      <KeepDetails roster={roster} report={report} />
    </Screen>
  )
}
