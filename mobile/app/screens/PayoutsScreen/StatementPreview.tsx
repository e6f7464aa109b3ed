import {
  DecimalMark,
  remainderOf,
  type StatementLine,
  type StatementOptions,
  type StatementReport,
} from "@field-agency/core"
import { type ReactElement, useMemo, useState } from "react"

import {
  Button,
  Caption,
  ChoiceEntry,
  Figure,
  ListRow,
  optionsOf,
  Screen,
  SwitchEntry,
} from "@/components"
import {
  countRows,
  HiddenRowsSwitch,
  ImportFailure,
  LayoutSummary,
  listNames,
  ReportList,
} from "@/components/SheetPreview"
import type { SheetImport } from "@/hooks/useSheetImport"
import { t } from "@/i18n"

import { useMoney } from "./PayoutParts"

export interface StatementProps {
  statement: SheetImport<StatementOptions, StatementReport>
  report: StatementReport
  /** The agents who have a line already. */
  paid: Set<string>
  onAdd(lines: StatementLine[], replace: boolean): void
}

/** Asked only where the amounts call for it. */
function AmountChoices({ statement, report }: StatementProps): ReactElement {
  const { choices, change } = statement
  return (
    <>
      {report.asksDecimalMark && (
        <ChoiceEntry
          label={t("payouts.sheet.decimalMark")}
          error={choices.decimalMark ? undefined : t("payouts.sheet.markNeeded")}
          options={optionsOf(DecimalMark.options, (mark) => t(`payouts.sheet.marks.${mark}`))}
          value={choices.decimalMark}
          onChange={(decimalMark) => change({ decimalMark })}
        />
      )}
      {(choices.round || report.errors.some(({ cause }) => cause === "decimals")) && (
        <SwitchEntry
          label={t("payouts.sheet.round")}
          hint={t("payouts.sheet.roundHint")}
          value={!!choices.round}
          onChange={(round) => change({ round })}
        />
      )}
    </>
  )
}

export function StatementPreview(props: StatementProps & { onColumns(): void }): ReactElement {
  const { statement, report, paid } = props
  const { lines, errors, warnings } = report
  const { upload } = statement
  const { currency, amountText } = useMoney()
  const [replace, setReplace] = useState(true)
  const again = new Set(lines.flatMap(({ agentId }) => (paid.has(agentId) ? agentId : []))).size
  const words = t("payouts.sheet.view")
  const paidFrom = report.columns.flatMap(({ use, heading }) =>
    use === "amount" ? `“${heading}”` : [],
  )
  const missing = report.missing.map((use) => t(`payouts.sheet.missing.${use}`))
  const toCheck = [...new Set(warnings.map(({ title }) => title.toLowerCase()))]
  const skipped = useMemo(() => {
    const titles: Record<string, string> = t("payouts.sheet.skipped")
    return report.skipped.map((row) => ({ ...row, title: titles[row.cause]!, detail: row.reason }))
  }, [report.skipped])

  return (
    <Screen
      preset="fixed"
      title={t("payouts.sheet.title")}
      onBack={upload.cancel}
      footer={
        <>
          <ImportFailure {...statement} />
          {again > 0 && (
            <SwitchEntry
              label={t("payouts.sheet.replace", { count: again })}
              hint={t(replace ? "payouts.sheet.replaces" : "payouts.sheet.keepsBoth")}
              value={replace}
              onChange={setReplace}
            />
          )}
          <Button
            preset="primary"
            label={t("payouts.sheet.add", { count: lines.length })}
            disabled={!upload.pending && (lines.length === 0 || !statement.current)}
            loading={upload.pending}
            onPress={() => props.onAdd(lines, replace)}
          />
        </>
      }
    >
      <ReportList<StatementLine>
        first="lines"
        renderItem={({ agentName, agentCodeOrPhone, amount, note }) => (
          <ListRow title={agentName} subtitle={agentCodeOrPhone} value={amountText(amount)}>
            {!!note && <Caption>{note}</Caption>}
          </ListRow>
        )}
        views={[
          { name: "lines", label: words.lines, empty: t("payouts.sheet.none"), items: lines },
          { name: "errors", label: words.errors, remarks: errors, tone: "danger" },
          { name: "warnings", label: words.warnings, remarks: warnings },
          { name: "skipped", label: words.skipped, remarks: skipped },
        ]}
      >
        <Figure
          value={amountText(-remainderOf(0, lines))}
          label={t("payouts.sheet.sum", { currency })}
        />
        {paidFrom.length > 0 && (
          <Caption centered>
            {t("payouts.sheet.paidFrom", { headings: listNames(paidFrom) })}
          </Caption>
        )}
        <LayoutSummary layout={report} onPress={props.onColumns} />
        {missing.length > 0 && (
          <Caption tone="danger">{t("sheet.missing", { uses: listNames(missing) })}</Caption>
        )}
        <AmountChoices {...props} />
        <HiddenRowsSwitch {...statement} skipped={report.skipped} />
        {errors.length > 0 && (
          <Caption tone="danger">
            {t("payouts.sheet.leftOut", { count: countRows(errors) })}
          </Caption>
        )}
        {toCheck.length > 0 && (
          <Caption tone="danger">
            {t("payouts.sheet.toCheck", { causes: toCheck.join("; ") })}
          </Caption>
        )}
      </ReportList>
    </Screen>
  )
}
