// What each column of a statement becomes unless the manager says otherwise.
import { AGENT_LABELS, UNUSED } from "@field-agency/core"

import type { ColumnGuide } from "../../../shared/sheets/layout"
import { shareOf, type Column } from "../../../shared/sheets/table"
import {
  meaningOf,
  mentions,
  mentionsDate,
  mentionsOthers,
  namesAccount,
} from "../../roster/reading/headings"
import { looksLikeAmount } from "./amounts"
import { KEYS, type PayeeFinder } from "./payees"

const mentionsPay = mentions(
  "amount|amt|commissions?|comm|payouts?|payable|pay|payment|paid|incentives?|bonus|earnings|net|gross|total|राशि|रकम|कमीशन|भुगतान",
)
const mentionsFinalPay = mentions("net|payable|final")
const mentionsOtherFigure = mentions(
  "rate|percent|tds|tax|gst|vat|deductions?|sales?|premium|loan|target|units|policies|count|qty|quantity|id|no|ref|reference|mode|status|month|period",
)
const mentionsNote = mentions("notes?|remarks?|comments?|narration|description|particulars|memo")

const isOtherFigure = (heading: string): boolean =>
  heading.includes("%") || mentionsOtherFigure(heading) || mentionsDate(heading)

/** What a heading says that its column is. */
function useOf(heading: string): string | undefined {
  if (mentionsNote(heading)) return "note"
  if (mentionsPay(heading)) return isOtherFigure(heading) ? undefined : "amount"
  return [...KEYS, "name"].find((use) => use === meaningOf(heading)?.use)
}

const isSerial = ({ values }: Column): boolean =>
  values.length > 1 && values.slice(0, 20).every((value, at) => parseInt(value) === at + 1)

/** Of gross and net, or of commission and bonus, only a column that says it is final is taken. */
function amountAmong(columns: Column[]): Column | undefined {
  const figures = columns.filter((column) => shareOf(column, looksLikeAmount) > 0)
  const headed = figures.filter(({ heading }) => useOf(heading) === "amount")
  const final = headed.filter(({ heading }) => mentionsFinalPay(heading))
  const bare = figures.filter(
    (column) => !column.headed && !isSerial(column) && shareOf(column, looksLikeAmount) > 0.5,
  )
  // One whose cells are all unreadable is still taken, so that each row can say why.
  const unreadable = columns.filter(({ heading }) => useOf(heading) === "amount")
  const [only, rival] = [final, headed, unreadable, bare].find(({ length }) => length) ?? []
  return rival ? undefined : only
}

export function statementGuide({ holders }: PayeeFinder): ColumnGuide {
  function guess(columns: Column[]): Map<Column, string> {
    const picks = new Map<Column, string>()
    const rankOf = ({ heading }: Column): number => meaningOf(heading)?.rank ?? 0
    const ranked = [...columns].sort((one, other) => rankOf(one) - rankOf(other))
    const free = () => ranked.filter((column) => !picks.has(column))
    for (const key of KEYS) {
      // Under "Agent", or under no heading, the values tell what a column holds.
      const holdsKeys = (column: Column) =>
        [undefined, "name"].includes(useOf(column.heading)) &&
        ![mentionsOthers, mentionsPay, namesAccount].some((test) => test(column.heading)) &&
        !isSerial(column) &&
        shareOf(column, (value) => holders(key, value).length) > 0.5
      const column = free().find(({ heading }) => useOf(heading) === key) ?? free().find(holdsKeys)
      if (column) picks.set(column, key)
    }
    for (const use of ["name", "note"]) {
      const column = free().find(({ heading }) => useOf(heading) === use)
      if (column) picks.set(column, use)
    }
    const amount = amountAmong(free())
    return amount ? picks.set(amount, "amount") : picks
  }

  return {
    uses: [
      { value: "amount", label: "Amount" },
      ...[...KEYS, "name" as const].map((value) => ({ value, label: AGENT_LABELS[value] })),
      { value: "note", label: "Note" },
    ],
    repeatable: ["note"],
    countKnown: (texts) => new Set(texts.flatMap((text) => useOf(text) ?? [])).size,
    isValue: (text) => looksLikeAmount(text) || holders("code", text).length > 0,
    guess,
    fit: (uses) => 2 * +KEYS.some((key) => uses.includes(key)) + +uses.includes("amount"),
    advise: () => ({}),
    isPrivate: ({ use, heading }) =>
      use === UNUSED && namesAccount(heading) && useOf(heading) !== "amount",
  }
}
