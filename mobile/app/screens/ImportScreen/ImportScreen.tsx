import { api, LIMITS } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, EmptyState, Screen, UploadProgress } from "@/components"
import { ImportSteps } from "@/components/SheetPreview"
import { useDownload } from "@/hooks"
import { useSheetImport } from "@/hooks/useSheetImport"
import { t } from "@/i18n"

import { KeepDetails } from "./KeepDetails"
import { PreviewStep } from "./PreviewStep"

export function ImportScreen(): ReactElement {
  const roster = useSheetImport(api.roster, { skipLeavers: true })
  const template = useDownload(api.roster.template)
  const { upload, report } = roster
  if (report) {
    const missing = report.uses.filter(({ value }) => report.missing.includes(value))
    return (
      <ImportSteps
        sheetImport={roster}
        layout={report}
        missing={missing.map(({ label }) => label)}
        hint={t("roster.missingHint")}
        preview={(onColumns) => <PreviewStep {...{ roster, report, onColumns }} />}
      >
        <KeepDetails roster={roster} report={report} />
      </ImportSteps>
    )
  }

  return (
    <Screen
      title={t("roster.title")}
      footer={
        <>
          <UploadProgress upload={upload} />
          <Button
            preset="primary"
            label={t("sheet.choose")}
            disabled={upload.pending}
            needsConnection
            onPress={roster.choose}
          />
        </>
      }
    >
      <EmptyState
        icon="cloud-upload-outline"
        title={t("roster.intro")}
        message={t("roster.introHint", { rows: LIMITS.importRows })}
        action={{
          icon: "download-outline",
          label: t("roster.template"),
          loading: template.pending,
          needsConnection: true,
          onPress: () => template.save("agents-template.xlsx"),
        }}
      />
    </Screen>
  )
}
