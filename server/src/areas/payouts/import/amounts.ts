// Reads a column of amounts as statements write them. What could mean two sums is never guessed.
import { AMOUNT_TOO_LARGE, exponentOf, type StatementOptions } from "@field-agency/core"

import { latinDigits } from "../../../shared/sheets/cells"

type Amount = { amount: number } | { cause: keyof typeof AMOUNT_FAULTS; detail: string }

export const AMOUNT_FAULTS = {
  unreadable_amount: "Not an amount",
  other_currency: "A sign that is not your currency's",
  negative: "A negative amount",
  decimal_mark: "An amount that can be read two ways",
  decimals: "Too many decimal places",
}

/** How people write a currency besides its code and its symbols. */
const LOCAL_SIGNS: [currencies: string, signs: string][] = [
  ["INR PKR LKR NPR MUR", "rs re ₨ रु रू"],
  ["KES", "ksh kshs sh shs"],
  ["TZS", "tsh tshs sh shs"],
  ["UGX", "ush ushs sh shs"],
  ["NGN", "n"],
  ["BDT", "tk"],
  ["GHS", "₵ ghc"],
  ["PHP", "p"],
  ["KWD", "kd"],
]

export function signsOf(currency: string): Set<string> {
  const symbols = (["symbol", "narrowSymbol"] as const).flatMap((currencyDisplay) =>
    new Intl.NumberFormat("en", { style: "currency", currency, currencyDisplay })
      .formatToParts(1)
      .flatMap(({ type, value }) => (type === "currency" ? value : [])),
  )
  const local = LOCAL_SIGNS.find(([codes]) => codes.includes(currency))?.[1].split(" ") ?? []
  return new Set(["", currency, ...symbols, ...local].map((sign) => sign.toLowerCase()))
}

/** Groups are threes, or the Indian twos, all set apart by one sign. */
const numberWith = (mark: string, group: string): RegExp =>
  new RegExp(
    `^(\\d*|[1-9]\\d{0,2}([${group} '’])(?:\\d{2,3}\\2)*\\d{3})(?:[${mark}](?<fraction>\\d+))?$`,
  )
const NUMBER = { point: numberWith(".", ","), comma: numberWith(",", ".") }

/** What stands before the number, the number, and what stands after it. The dot of "Rs." is no mark. */
const PARTS = /^([^\d.,]*(?:(?<=[\p{L}\p{M}])\.\s*)?)([\d.,](?:[\d.,'’ ]*\d)?)(\D*)$/u

function partsOf(cell: string): { number: string; signs: string[]; negative: boolean } | undefined {
  // "500/-" and "500/=" say that nothing follows the whole units.
  const text = latinDigits(cell.slice(0, 100))
    .replace(/\s+/g, " ")
    .replace(/ ?\/[-=]$/, "")
  const [, before = "", number, after = ""] = PARTS.exec(text) ?? []
  if (!number || !/\d/.test(number)) return undefined
  const signs = [before, after].map((sign) => sign.replace(/[\s.()\p{Pd}−+]/gu, "").toLowerCase())
  return { number, signs, negative: /[(\p{Pd}−]/u.test(before + after) }
}

export const looksLikeAmount = (cell: string): boolean => {
  const { number = "x", signs = [] } = partsOf(cell) ?? {}
  return signs.join("").length < 5 && (NUMBER.point.test(number) || NUMBER.comma.test(number))
}

/** The mark that a column's own amounts prove, unless they prove neither or both. */
function markOf(numbers: string[], exponent: number): StatementOptions["decimalMark"] {
  // 1,500 has too many places to be a fraction, whereas a formula may well give 1.125.
  const canBeComma = (one: string): boolean =>
    NUMBER.comma.test(one) && (one.includes(".") || (one.split(",")[1] ?? "").length <= exponent)
  const point = numbers.some((one) => NUMBER.point.test(one) && !canBeComma(one))
  const comma = numbers.some((one) => canBeComma(one) && !NUMBER.point.test(one))
  // Among such amounts, 1.500 is as likely a slip for 1,500 as it is one and a half.
  const slip = exponent < 3 && numbers.some((one) => /^[1-9]\d{0,2}\.\d{3}$/.test(one))
  if (point === comma || (point && slip)) return undefined
  return point ? "point" : "comma"
}

export interface AmountReader {
  read(cell: string): Amount
  /** Whether it is a number with no sign but the currency's, unlike the policy P5. */
  isFigure(cell: string): boolean
  asksMark: boolean
}

export function amountReader(
  column: string[],
  currency: string,
  { decimalMark, round }: Pick<StatementOptions, "decimalMark" | "round">,
): AmountReader {
  const exponent = exponentOf(currency)
  const ownSigns = signsOf(currency)
  const numbers = column.flatMap((cell) => (looksLikeAmount(cell) ? partsOf(cell)!.number : []))
  const proven = markOf(numbers, exponent)
  const mark = decimalMark ?? proven

  const isFigure = (cell: string): boolean =>
    looksLikeAmount(cell) && partsOf(cell)!.signs.every((sign) => ownSigns.has(sign))

  function read(cell: string): Amount {
    const quoted = `"${cell.slice(0, 40)}"`
    const unreadable: Amount = { cause: "unreadable_amount", detail: `${quoted} is not an amount.` }
    const parts = partsOf(cell)
    if (!parts || !looksLikeAmount(cell)) return unreadable
    if (!isFigure(cell))
      return { cause: "other_currency", detail: `${quoted} is not a plain amount in ${currency}.` }
    if (!mark && /[.,]/.test(parts.number))
      return { cause: "decimal_mark", detail: `Say which sign marks the decimals in ${quoted}.` }
    const digits = NUMBER[mark ?? "point"].exec(parts.number)
    if (!digits) return { ...unreadable, detail: `${quoted} has no decimal ${mark}, as others do.` }

    const fraction = (digits.groups?.fraction ?? "").padEnd(exponent, "0")
    const excess = fraction.slice(exponent)
    if (Number(excess) && !round)
      return { cause: "decimals", detail: `${quoted} has more decimal places than ${currency}.` }
    const kept = Number(digits[1]!.replace(/\D/g, "") + fraction.slice(0, exponent))
    const amount = kept + (/^[5-9]/.test(excess) ? 1 : 0)
    if (!Number.isSafeInteger(amount)) return { ...unreadable, detail: AMOUNT_TOO_LARGE }
    if (parts.negative && amount > 0)
      return { cause: "negative", detail: `${quoted} is below zero, and a line cannot be.` }
    return { amount }
  }

  return { read, isFigure, asksMark: !proven && numbers.some((one) => /[.,]/.test(one)) }
}
