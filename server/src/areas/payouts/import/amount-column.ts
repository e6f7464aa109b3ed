// Which of a statement's columns of figures is paid. Where that is not plain, the manager is asked.
import { mentions, mentionsDate, wordsOf } from "../../../shared/sheets/headings"
import { shareOf, type Column } from "../../../shared/sheets/table"
import { looksLikeAmount, signsOf } from "./amounts"

const PAY =
  "commissions?|comm|brokerage|payouts?|payable|pay|payment|paid|incentives?|bonus|earnings|fees?|due|balance|कमीशन|भुगतान"
/** These may head any figure: "Net adds", "Total activations", "Disbursed amount". */
const FIGURE = "amount|amt|net|gross|total|final|राशि|रकम|कुल"
const MONTH =
  "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)(uary|ruary|ch|il|e|y|ust|t|t?ember|o?ber)?"
const DEDUCTION = "tds|wht|tax|withholding|deductions?|recovery|recoveries|clawbacks?"

const PLAIN_WORD = new RegExp(
  `^(${PAY}|${FIGURE}|${MONTH}|agents?|s|earned|for|the|this|month|monthly|to|be|in|\\d\\d|20\\d\\d)$`,
)
const AFTER_DEDUCTIONS = new RegExp(`\\b(after|less|(?<=net )of) (${DEDUCTION})\\b`, "i")
/** What tells a repeated heading from the first, as where two lists stand side by side. */
const COLUMN_LETTER = / \([A-Z]{1,2}\)$/

export const mentionsPay = mentions(`${PAY}|${FIGURE}`)
const namesPay = mentions(PAY)
const mentionsFinalPay = mentions("net|payable|final|due")
const mentionsExtra = mentions("bonus|incentives?|fees?|balance")
const mentionsDeduction = mentions(DEDUCTION)
const mentionsOtherFigure = mentions("rate|percent|premium|id|no|ref|reference|mode|status")

/** A rate or a reference, though its heading speaks of pay. */
export const isOtherFigure = (heading: string): boolean =>
  heading.includes("%") || mentionsOtherFigure(heading) || mentionsDate(heading)

export const isSerial = ({ values }: Column): boolean =>
  values.length > 1 && values.slice(0, 20).every((value, at) => parseInt(value) === at + 1)

/** A statement works from left to right, so what is paid is its last sum of pay or deductions. */
export function amountAmong(columns: Column[], currency: string): Column | undefined {
  const signs = signsOf(currency)
  const isPlain = ({ heading }: Column): boolean =>
    mentionsPay(heading) &&
    !isOtherFigure(heading) &&
    wordsOf(heading.replace(AFTER_DEDUCTIONS, "").replace(COLUMN_LETTER, "")).every(
      (word) => PLAIN_WORD.test(word) || signs.has(word),
    )
  const isSum = (column: Column): boolean =>
    isPlain(column) ||
    mentionsDeduction(column.heading) ||
    (namesPay(column.heading) && !isOtherFigure(column.heading))

  const figures = columns.filter((column) => shareOf(column, looksLikeAmount) > 0)
  // One whose cells are all unreadable still counts, so that each row can say why.
  const sums = columns
    .filter((column) => isPlain(column) || (figures.includes(column) && isSum(column)))
    .sort((one, other) => one.at - other.at)
  const last = sums.at(-1)
  if (last) {
    const finals = sums.filter(
      ({ heading }) => mentionsFinalPay(heading) || AFTER_DEDUCTIONS.test(heading),
    )
    // "Bonus payable" after "Commission payable" is paid as well, and not instead.
    const standsAlone = sums.length === 1 || (finals[0] === last && !mentionsExtra(last.heading))
    return isPlain(last) && standsAlone ? last : undefined
  }
  const [only, rival] = figures.filter(
    (column) => !column.headed && !isSerial(column) && shareOf(column, looksLikeAmount) > 0.5,
  )
  return rival ? undefined : only
}
