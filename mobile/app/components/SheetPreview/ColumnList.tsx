import { type SheetColumn, UNUSED } from "@field-agency/core"
import type { ReactElement } from "react"

import { useDialogs } from "@/hooks/useDialogs"
import { t } from "@/i18n"

import { Icon } from "../Icon"
import { ListRow } from "../ListRow"
import { Section } from "../Section"
import { StatusLabel } from "../StatusLabel"
import { Caption } from "../Text"
import type { LayoutProps } from "./types"

const samplesOf = ({ samples }: SheetColumn): string =>
  samples.join(" · ") || t("sheet.emptyColumn")

/** What each column becomes. A `current` preview wins over a choice, as it may overrule one. */
export function ColumnList(props: LayoutProps & { current: boolean }): ReactElement {
  const { layout, choices, onChange, current } = props
  const dialogs = useDialogs()
  const labels = new Map(layout.uses.map(({ value, label }) => [value, label]))
  const chosen = new Map(Object.entries(choices.columns ?? {}))

  const pickUse = (column: SheetColumn, use: string): unknown =>
    dialogs.menu({
      title: column.heading,
      message: samplesOf(column),
      actions: layout.uses.map(({ value, label }) => ({
        icon: value === use ? "radio-button-on" : "radio-button-off",
        label,
        onPress: () => onChange({ columns: { ...choices.columns, [column.heading]: value } }),
      })),
    })

  return (
    <Section title={t("sheet.columns")} gap="none">
      {layout.columns.map((column) => {
        const use = current ? column.use : (chosen.get(column.heading) ?? column.use)
        return (
          <ListRow
            key={column.heading}
            flush
            title={column.heading}
            subtitle={samplesOf(column)}
            value={<Icon name="chevron-down" size={16} tone="dim" />}
            onPress={() => pickUse(column, use)}
          >
            <StatusLabel
              icon={use === UNUSED ? "remove-circle-outline" : "arrow-forward"}
              tone={use === UNUSED ? "dim" : "text"}
              label={labels.get(use) ?? use}
            />
            {!!column.note && <Caption tone="secondary">{column.note}</Caption>}
          </ListRow>
        )
      })}
    </Section>
  )
}
