import { addDays, type Day, Problem, rangeInOrder, ReportFilter } from "@field-agency/core"
import { endOfMonth } from "date-fns/endOfMonth"
import { parseISO } from "date-fns/parseISO"
import { type ReactElement, useState } from "react"

import { Button, Chips, DateEntry, Dialog, DialogChoices } from "@/components/basics"
import { useMe } from "@/hooks"
import { t } from "@/i18n"
import { dayOf, formatDay, formatPeriod } from "@/utils/format"

type Range = Pick<ReportFilter, "from" | "to">

interface RangeProps {
  value: Range
  onChange(range: Range): void
}

export function describeRange({ from, to }: Range): string {
  if (from && to) return formatPeriod(from, to)
  if (from) return t("dashboard.range.since", { day: formatDay(from) })
  return to ? t("dashboard.range.until", { day: formatDay(to) }) : t("dashboard.range.all")
}

const monthOf = (day: Day): Required<Range> => ({
  from: `${day.slice(0, 7)}-01`,
  to: dayOf(endOfMonth(parseISO(day))),
})

function presetsOn(today: Day): { label: string; value: Range }[] {
  const year = today.slice(0, 4)
  const words = t("dashboard.range")
  return [
    { label: words.all, value: { from: undefined, to: undefined } },
    { label: words.thisMonth, value: monthOf(today) },
    { label: words.lastMonth, value: monthOf(addDays(monthOf(today).from, -1)) },
    { label: words.thisYear, value: { from: `${year}-01-01`, to: `${year}-12-31` } },
  ]
}

export function RangeFilter({ value, onChange }: RangeProps): ReactElement {
  const [open, setOpen] = useState(false)
  const range = describeRange(value)
  function choose(next: Range): void {
    setOpen(false)
    onChange(next)
  }
  return (
    <>
      <Button
        compact
        icon="calendar-outline"
        label={range}
        spokenLabel={t("dashboard.range.spoken", { range })}
        onPress={() => setOpen(true)}
      />
      {open && <RangeDialog value={value} onChange={choose} onClose={() => setOpen(false)} />}
    </>
  )
}

function RangeDialog({ value, onChange, onClose }: RangeProps & { onClose(): void }): ReactElement {
  const presets = presetsOn(useMe().today)
  const [range, setRange] = useState<Range>({ from: value.from, to: value.to })
  const [errors, setErrors] = useState<Record<string, string>>()
  const same = presets.find(({ value: { from, to } }) => from === range.from && to === range.to)

  function apply(): void {
    const { error } = ReportFilter.check(rangeInOrder).safeParse(range)
    if (error) setErrors(Problem.fromIssues(error.issues).fields)
    else onChange(range)
  }

  return (
    <Dialog title={t("dashboard.range.title")} onClose={onClose}>
      <Chips
        wrap
        label={t("dashboard.range.title")}
        options={presets}
        value={same?.value ?? range}
        onChange={onChange}
      />
      {(["from", "to"] as const).map((end) => (
        <DateEntry
          key={end}
          label={t(`dashboard.range.${end}`)}
          value={range[end] ?? null}
          error={errors?.[end]}
          onChange={(day) => {
            setRange({ ...range, [end]: day ?? undefined })
            setErrors(undefined)
          }}
        />
      ))}
      <DialogChoices confirm={t("dashboard.range.apply")} onConfirm={apply} onCancel={onClose} />
    </Dialog>
  )
}
