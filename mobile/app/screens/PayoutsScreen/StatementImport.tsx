import { api } from "@field-agency/core"
import { type ReactElement, useState } from "react"

import { Button, Caption, Screen, Text, TextEntry, UploadProgress } from "@/components"
import { ImportSteps } from "@/components/SheetPreview"
import { useSheetImport } from "@/hooks/useSheetImport"
import { t } from "@/i18n"

import { StatementPreview, type StatementProps } from "./StatementPreview"

/** Lines from a file or from pasted columns. It replaces the draft's screen while it is open. */
export function StatementImport(
  props: Pick<StatementProps, "paid" | "onAdd"> & { onClose(): void },
): ReactElement {
  const statement = useSheetImport(api.payouts)
  const [pasted, setPasted] = useState("")
  const { upload, report } = statement
  if (report)
    return (
      <ImportSteps
        sheetImport={statement}
        layout={report}
        missing={report.missing.map((use) => t(`payouts.sheet.missing.${use}`))}
        hint={t("payouts.sheet.missingHint")}
        preview={(onColumns) => (
          <StatementPreview {...props} {...{ statement, report, onColumns }} />
        )}
      />
    )

  return (
    <Screen
      title={t("payouts.sheet.title")}
      onBack={props.onClose}
      footer={
        <>
          <UploadProgress upload={upload} />
          <Button
            preset="primary"
            label={t(pasted.trim() ? "payouts.sheet.readPasted" : "sheet.choose")}
            disabled={upload.pending}
            needsConnection
            onPress={() => (pasted.trim() ? statement.paste(pasted) : statement.choose())}
          />
        </>
      }
    >
      <Text>{t("payouts.sheet.intro")}</Text>
      <Caption>{t("payouts.sheet.introHint")}</Caption>
      <TextEntry
        label={t("payouts.sheet.paste")}
        preset="exact"
        multiline
        value={pasted}
        onChange={setPasted}
      />
    </Screen>
  )
}
