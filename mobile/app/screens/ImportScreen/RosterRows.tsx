import type { RosterReport, RosterUpdate } from "@field-agency/core"
import { type ReactElement, type ReactNode, useMemo } from "react"

import { Button, Caption, ListRow } from "@/components"
import {
  describePlace,
  hasHiddenRows,
  HiddenRowsSwitch,
  ReportList,
} from "@/components/SheetPreview"
import { t } from "@/i18n"
import { joinParts } from "@/utils/format"

import type { ReportProps } from "./types"

function renderItem(item: RosterReport["agents"][number] | RosterUpdate): ReactElement {
  if (!("changes" in item))
    return (
      <ListRow title={item.name} subtitle={item.email}>
        <Caption>{joinParts([item.phone, item.code])}</Caption>
      </ListRow>
    )
  const subtitle = joinParts([describePlace(item), t(`roster.matchedBy.${item.matchedBy}`)])
  return (
    <ListRow title={item.name} subtitle={subtitle}>
      {item.changes.map((change, at) => (
        <Caption key={at} tone="text">
          <Caption>{`${change.label}: ${change.old && `${change.old} → `}`}</Caption>
          {change.new}
        </Caption>
      ))}
    </ListRow>
  )
}

/** The roster's rows, with `children` as the list's header. */
export function RosterRows(props: ReportProps & { children: ReactNode }): ReactElement {
  const { roster, report, children } = props
  const { done, problems, choices } = roster
  const words = t("roster.view")
  const skipped = useMemo(() => {
    const titles: Record<string, string> = t("roster.skipped")
    return report.skipped.map((row) => ({
      ...row,
      title: titles[row.cause] ?? t("roster.view.skipped"),
      detail: row.reason,
    }))
  }, [report.skipped])
  const download = (
    <Button
      compact
      icon="download-outline"
      label={t("sheet.saveProblems")}
      loading={problems.pending}
      needsConnection
      onPress={problems.save}
    />
  )
  const hidden = { choices, change: roster.change, skipped: report.skipped }
  const hiddenRows = hasHiddenRows(hidden) && !done && <HiddenRowsSwitch {...hidden} />

  return (
    <ReportList<Parameters<typeof renderItem>[0]>
      key={String(done)}
      // Once the agents are added, the problems are all that is left to act on.
      first={done ? "errors" : "agents"}
      renderItem={renderItem}
      views={[
        {
          name: "agents",
          label: done ? words.added : words.agents,
          empty: t("roster.none.agents"),
          items: report.agents,
        },
        {
          name: "updates",
          label: done && choices.update ? words.updated : words.updates,
          items: report.updates,
        },
        {
          name: "errors",
          label: words.errors,
          empty: t("roster.none.errors"),
          intro: report.errors.length > 0 && download,
          remarks: report.errors,
          tone: "danger",
        },
        {
          name: "warnings",
          label: words.warnings,
          intro: <Caption>{t("roster.warningsHint")}</Caption>,
          remarks: report.warnings,
        },
        {
          name: "skipped",
          label: words.skipped,
          empty: hiddenRows ? t("roster.none.skipped") : undefined,
          intro: hiddenRows,
          remarks: skipped,
        },
      ]}
    >
      {children}
    </ReportList>
  )
}
