import { type SheetLayout, UNUSED } from "@field-agency/core"
import type { ReactElement } from "react"

import { t } from "@/i18n"

import { ListRow } from "../ListRow"
import { Caption } from "../Text"
import { listNames } from "./words"

const unusedIn = ({ columns }: SheetLayout): string[] =>
  columns.filter(({ use, filled }) => use === UNUSED && filled > 0).map(({ heading }) => heading)

/** Says what of the file is not read, so that nothing goes missing in silence. */
export function LayoutSummary({
  layout,
  onPress,
}: {
  layout: SheetLayout
  onPress(): void
}): ReactElement {
  const { columns, sheets } = layout
  const unused = unusedIn(layout)
  const used = columns.filter(({ use }) => use !== UNUSED).length
  const count = used + unused.length
  const read = sheets.filter((sheet) => sheet.used).length
  return (
    <ListRow
      flush
      title={unused.length ? t("sheet.someUsed", { used, count }) : t("sheet.used", { count })}
      chevron
      onPress={onPress}
    >
      {sheets.length > 1 && (
        <Caption>{t("sheet.sheetsRead", { used: read, count: sheets.length })}</Caption>
      )}
      {unused.length > 0 && (
        <Caption numberOfLines={3}>{t("sheet.notUsed", { headings: listNames(unused) })}</Caption>
      )}
    </ListRow>
  )
}
