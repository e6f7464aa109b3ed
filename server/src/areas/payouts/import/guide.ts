// What each column of a statement becomes unless the manager says otherwise.
import { AGENT_LABELS, UNUSED } from "@field-agency/core"

import { meaningOf, mentions, mentionsOthers, namesAccount } from "../../../shared/sheets/headings"
import type { ColumnGuide } from "../../../shared/sheets/layout"
import { shareOf, type Column } from "../../../shared/sheets/table"
import { amountAmong, isOtherFigure, isSerial, mentionsPay } from "./amount-column"
import { looksLikeAmount } from "./amounts"
import { KEYS, type PayeeFinder } from "./payees"

const mentionsNote = mentions("notes?|remarks?|comments?|narration|description|particulars|memo")

const isDigits = (value: string): boolean => /^\d+$/.test(value)

/** What a heading says that its column is. */
function useOf(heading: string): string | undefined {
  if (mentionsNote(heading)) return "note"
  if (mentionsPay(heading)) return isOtherFigure(heading) ? undefined : "amount"
  return [...KEYS, "name"].find((use) => use === meaningOf(heading)?.use)
}

export function statementGuide({ agentsWith }: PayeeFinder, currency: string): ColumnGuide {
  function guess(columns: Column[]): Map<Column, string> {
    const picks = new Map<Column, string>()
    const rankOf = ({ heading }: Column): number => meaningOf(heading)?.rank ?? 0
    const ranked = [...columns].sort((one, other) => rankOf(one) - rankOf(other))
    const free = () => ranked.filter((column) => !picks.has(column))
    for (const key of KEYS) {
      // Under "Agent", or under no heading, the values tell what a column holds.
      const containsKeys = (column: Column) =>
        [undefined, "name"].includes(useOf(column.heading)) &&
        ![mentionsOthers, mentionsPay, namesAccount].some((test) => test(column.heading)) &&
        !isSerial(column) &&
        // A branch's code or a count of sales may equal an agent's code, where that is a number.
        !(
          key === "code" &&
          column.headed &&
          !useOf(column.heading) &&
          shareOf(column, isDigits) > 0.5
        ) &&
        shareOf(column, (value) => agentsWith(key, value).length) > 0.5
      const column =
        free().find(({ heading }) => useOf(heading) === key) ?? free().find(containsKeys)
      if (column) picks.set(column, key)
    }
    for (const use of ["name", "note"]) {
      const column = free().find(({ heading }) => useOf(heading) === use)
      if (column) picks.set(column, use)
    }
    const amount = amountAmong(free(), currency)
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
    isValue: (text) => looksLikeAmount(text) || agentsWith("code", text).length > 0,
    guess,
    fit: (uses) => 2 * +KEYS.some((key) => uses.includes(key)) + +uses.includes("amount"),
    advise: () => ({}),
    isPrivate: ({ use, heading }) =>
      use === UNUSED && namesAccount(heading) && useOf(heading) !== "amount",
  }
}
