import type { SheetSummary } from "@field-agency/core"
import type { ReactElement } from "react"

import { useDialogs } from "@/hooks/useDialogs"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"
import { toggled } from "@/utils/lists"

import { Icon } from "../Icon"
import { ListRow } from "../ListRow"
import { Section } from "../Section"
import type { LayoutProps } from "./types"

const describeHeadings = (row: number): string =>
  row ? t("sheet.headingsIn", { row }) : t("sheet.noHeadings")

/** Which sheets are read, and where their headings are. */
export function SheetList({ layout, choices, onChange }: LayoutProps): ReactElement | null {
  const dialogs = useDialogs()
  const read = choices.sheets ?? layout.sheets.filter(({ used }) => used).map(({ name }) => name)

  const pickHeadingRow = ({ name, topRows, headingRow }: SheetSummary): unknown =>
    dialogs.menu({
      title: t("sheet.headingRow"),
      actions: [...topRows, { row: 0, text: "" }].map(({ row, text }) => ({
        icon: row === headingRow ? "radio-button-on" : "radio-button-off",
        label: row ? t("sheet.topRow", { row, text }) : t("sheet.noHeadings"),
        onPress: () => onChange({ headingRows: { ...choices.headingRows, [name]: row } }),
      })),
    })

  const [first, second] = layout.sheets
  if (!first) return null
  if (!second)
    return (
      <ListRow
        flush
        title={describeHeadings(first.headingRow)}
        subtitle={t("sheet.rows", { count: first.rows })}
        value={<Icon name="chevron-down" size={16} tone="dim" />}
        onPress={() => pickHeadingRow(first)}
      />
    )

  return (
    <Section title={t("sheet.sheets")} gap="none">
      {layout.sheets.map((sheet) => {
        const { name } = sheet
        const ticked = read.includes(name)
        return (
          <ListRow
            key={name}
            flush
            title={name}
            subtitle={joinParts([
              t("sheet.rows", { count: sheet.rows }),
              sheet.hidden && t("sheet.hidden"),
              ticked && describeHeadings(sheet.headingRow),
            ])}
            selected={ticked}
            onPress={() => onChange({ sheets: toggled(read, name) })}
            action={{
              icon: "create-outline",
              label: t("sheet.headingRowOf", { name }),
              onPress: () => pickHeadingRow(sheet),
            }}
          />
        )
      })}
    </Section>
  )
}
