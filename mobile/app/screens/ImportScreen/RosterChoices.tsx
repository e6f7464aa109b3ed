import type { RosterReport } from "@field-agency/core"
import type { ReactElement } from "react"

import { Caption, Column, SwitchEntry } from "@/components"
import { DateOrderChoice, LayoutSummary, listNames } from "@/components/SheetPreview"
import { useAllGroups } from "@/hooks"
import { t } from "@/i18n"

import { KeepDetails } from "./KeepDetails"
import { StatusChoice } from "./StatusChoice"
import type { ReportProps } from "./types"

/** The groups and checklist entries that an import adds to or creates. */
export function SideEffects({ report }: { report: RosterReport }): ReactElement[] {
  const groups = (isNew: boolean): string[] =>
    report.groups
      .filter((group) => group.isNew === isNew)
      .map(({ name, joining }) => t("roster.counted", { name, count: joining }))
  const newDetails = report.newDetails.map((detail) =>
    detail.private ? t("roster.privateDetail", { label: detail.label }) : detail.label,
  )
  const lists = [
    ["newGroups", groups(true)],
    ["knownGroups", groups(false)],
    ["newDetails", newDetails],
  ] as const
  return lists
    .filter(([, names]) => names.length > 0)
    .map(([key, names]) => (
      <Caption key={key} tone="secondary">
        {t(`roster.${key}`, { names: listNames(names) })}
      </Caption>
    ))
}

/** The choices above a preview. Each appears only if the file needs it. */
export function RosterChoices(props: ReportProps & { onColumns(): void }): ReactElement {
  const { roster, report, onColumns } = props
  const { choices, change } = roster
  const groups = useAllGroups()
  const sheets = report.sheets.flatMap(({ used, name }) => (used ? name.toLowerCase() : []))
  // The rows to fix from a workbook of regions may all be on one region's sheet.
  const mayNameGroups =
    sheets.length > 1 || groups?.some(({ name }) => name.toLowerCase() === sheets[0])
  const newPhones = report.updates.filter(({ changes }) =>
    changes.some(({ field }) => field === "phone"),
  ).length
  const switchFor = (name: "working" | "update" | "sheetGroups") => ({
    value: !!choices[name],
    onChange: (value: boolean) => change({ [name]: value }),
    disabled: roster.committing,
  })
  return (
    <Column gap="xs">
      <LayoutSummary layout={report} onPress={onColumns} />
      <KeepDetails roster={roster} report={report} />
      <DateOrderChoice layout={report} choices={choices} onChange={change} />
      {(mayNameGroups || choices.sheetGroups) && (
        <SwitchEntry label={t("roster.sheetGroups")} {...switchFor("sheetGroups")} />
      )}
      {(report.agents.length > 0 || choices.working) && (
        <SwitchEntry
          label={t("roster.working")}
          hint={choices.working ? t("roster.workingHint") : undefined}
          {...switchFor("working")}
        />
      )}
      {report.updates.length > 0 && (
        <SwitchEntry
          label={t("roster.updateOffer", { count: report.updates.length })}
          hint={t("roster.updateHint")}
          {...switchFor("update")}
        />
      )}
      {choices.update && newPhones > 0 && (
        <SwitchEntry
          label={t("roster.endLinks", { count: newPhones })}
          hint={t("roster.endLinksHint")}
          value={!!choices.endLinks}
          onChange={(endLinks) => roster.set({ endLinks })}
          disabled={roster.committing}
        />
      )}
      <StatusChoice roster={roster} report={report} />
      <SideEffects report={report} />
    </Column>
  )
}
