import { DateOrder } from "@field-agency/core"
import type { ReactElement } from "react"

import { t } from "@/i18n"

import { ChoiceEntry } from "../fields/ChoiceField"
import { optionsOf } from "../Segments"
import type { LayoutProps } from "./types"

/** Asked only if a column's dates could be day first or month first. */
export function DateOrderChoice({ layout, choices, onChange }: LayoutProps): ReactElement | null {
  if (!layout.columns.some(({ asksDateOrder }) => asksDateOrder)) return null
  return (
    <ChoiceEntry
      label={t("sheet.dateOrder")}
      error={choices.dateOrder ? undefined : t("sheet.dateOrderNeeded")}
      options={optionsOf(DateOrder.options, (order) => t(`sheet.dates.${order}`))}
      value={choices.dateOrder}
      onChange={(dateOrder) => onChange({ dateOrder })}
    />
  )
}
