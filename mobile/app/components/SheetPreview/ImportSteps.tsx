import type { SheetLayout, SheetOptions } from "@field-agency/core"
import { type ReactElement, type ReactNode, useState } from "react"

import type { SheetImport } from "@/hooks/useSheetImport"
import { t } from "@/i18n"

import { Banner } from "../Banner"
import { Button } from "../Button"
import { Screen } from "../Screen"
import { ColumnList } from "./ColumnList"
import { ImportFailure } from "./ImportFailure"
import { SheetList } from "./SheetList"
import { listNames } from "./words"

interface ImportStepsProps {
  sheetImport: SheetImport<SheetOptions, unknown>
  layout: SheetLayout
  /** What no column gives yet, in words. */
  missing: string[]
  /** What is needed, and why. It is shown while something is missing. */
  hint: string
  /** Draws the other step. */
  preview(onColumns: () => void): ReactElement
  /** Drawn under the columns. */
  children?: ReactNode
}

/** An import's two steps: the preview, and how the file's sheets and columns are read. */
export function ImportSteps(props: ImportStepsProps): ReactElement {
  const { sheetImport, missing } = props
  const [atColumns, setAtColumns] = useState(missing.length > 0)
  if (!atColumns) return props.preview(() => setAtColumns(true))

  const onDone = (): void => setAtColumns(false)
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
