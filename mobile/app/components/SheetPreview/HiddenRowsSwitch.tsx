import type { SheetOptions, SkippedRow } from "@field-agency/core"
import type { ReactElement } from "react"

import { t } from "@/i18n"

import { SwitchEntry } from "../fields/SwitchField"

interface HiddenRowsProps {
  choices: Partial<SheetOptions>
  change(more: Partial<SheetOptions>): void
  skipped: SkippedRow[]
}

export const hasHiddenRows = ({ choices, skipped }: Omit<HiddenRowsProps, "change">): boolean =>
  !!choices.hiddenRows || skipped.some(({ cause }) => cause === "hidden")

/** Offered only for a file that has hidden rows. */
export function HiddenRowsSwitch(props: HiddenRowsProps): ReactElement | null {
  if (!hasHiddenRows(props)) return null
  return (
    <SwitchEntry
      label={t("sheet.hiddenRows")}
      hint={t("sheet.hiddenRowsHint")}
      value={!!props.choices.hiddenRows}
      onChange={(hiddenRows) => props.change({ hiddenRows })}
    />
  )
}
