import { AGENT_FIELDS, AGENT_LABELS, type ImportReport } from "@field-agency/core"
import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useState } from "react"

import {
  Caption,
  Chips,
  Column,
  EmptyState,
  ListControls,
  ListRow,
  smoothScrolling,
} from "@/components"
import { t } from "@/i18n"

type View = keyof ImportReport
type Line = ImportReport[View][number]

function ReportRow({ line }: { line: Line }): ReactElement {
  const { row } = line
  if ("name" in line)
    return (
      <ListRow title={line.name} subtitle={line.email}>
        <Caption>{line.phone}</Caption>
      </ListRow>
    )
  const field = "field" in line && AGENT_FIELDS.find((one) => one === line.field)
  return (
    <ListRow
      title={
        field ? t("roster.field", { row, field: AGENT_LABELS[field] }) : t("roster.row", { row })
      }
    >
      <Caption tone={"detail" in line ? "danger" : "dim"}>
        {"detail" in line ? line.detail : line.reason}
      </Caption>
    </ListRow>
  )
}

/** A row may have several problems. */
export const badRowsOf = ({ errors }: ImportReport): number =>
  new Set(errors.map(({ row }) => row)).size

/** What an import will do, or has done, row by row. Only the rows in view are drawn. */
export function ReportList({
  report,
  done,
}: {
  report: ImportReport
  done: boolean
}): ReactElement {
  const { agents, skipped } = report
  // Once the agents are added, the problems are all that is left to act on.
  const order: View[] = done ? ["errors", "agents"] : ["agents", "errors"]
  const [view, setView] = useState<View>(order.find((one) => report[one].length > 0) ?? "skipped")
  return (
    <>
      <ListControls>
        <Chips<View>
          wrap
          label={t("roster.views")}
          options={[
            {
              value: "agents",
              label: t(done ? "roster.addedView" : "roster.view.agents"),
              count: agents.length,
            },
            { value: "skipped", label: t("roster.view.skipped"), count: skipped.length },
            { value: "errors", label: t("roster.view.errors"), count: badRowsOf(report) },
          ]}
          value={view}
          onChange={setView}
        />
      </ListControls>
      <Column fill>
        <FlashList<Line>
          {...smoothScrolling}
          key={view}
          data={report[view]}
          renderItem={({ item }) => <ReportRow line={item} />}
          ListEmptyComponent={
            <EmptyState icon="checkmark-done-outline" title={t(`roster.none.${view}`)} />
          }
        />
      </Column>
    </>
  )
}
