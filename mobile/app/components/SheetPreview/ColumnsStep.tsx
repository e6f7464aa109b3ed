import type { SheetLayout, SheetOptions } from "@field-agency/core"
import type { ReactElement, ReactNode } from "react"

import type { SheetImport } from "@/hooks/useSheetImport"
import { t } from "@/i18n"

import { Banner } from "../Banner"
import { Button } from "../Button"
import { Screen } from "../Screen"
import { ColumnList } from "./ColumnList"
import { ImportFailure } from "./ImportFailure"
import { SheetList } from "./SheetList"
import { listNames } from "./words"

interface ColumnsStepProps {
  sheetImport: SheetImport<SheetOptions, unknown>
  layout: SheetLayout
  /** What no column gives yet, in words. */
  missing: string[]
  /** What is needed, and why. It is shown while something is missing. */
  hint: string
  onDone(): void
  children?: ReactNode
}

/** How the file is read: its sheets, their headings, and what each column becomes. */
export function ColumnsStep(props: ColumnsStepProps): ReactElement {
  const { sheetImport, missing, onDone } = props
  const layout = {
    layout: props.layout,
    choices: sheetImport.choices,
    onChange: sheetImport.change,
  }
  return (
    <Screen
      title={t("sheet.layout")}
      onBack={onDone}
      footer={
        <>
          <ImportFailure {...sheetImport} />
          <Button
            preset="primary"
            label={t("sheet.showPreview")}
            loading={sheetImport.upload.pending}
            onPress={onDone}
          />
        </>
      }
    >
      {missing.length > 0 && (
        <Banner title={t("sheet.missing", { uses: listNames(missing) })} message={props.hint} />
      )}
      <SheetList {...layout} />
      <ColumnList {...layout} current={sheetImport.current} />
      {props.children}
    </Screen>
  )
}
