// Money is whole minor units. Digits are moved as text and summed as BigInt, so nothing is rounded.

/** Currencies by ISO 4217 exponent. All the others have two decimal places. */
const WITHOUT_DECIMALS = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(
  " ",
)
const WITH_THREE_DECIMALS = "BHD IQD JOD KWD LYD OMR TND".split(" ")

export function exponentOf(currency: string): number {
  if (WITHOUT_DECIMALS.includes(currency)) return 0
  return WITH_THREE_DECIMALS.includes(currency) ? 3 : 2
}

/** Whole digits may be grouped in threes, or in the Indian way, by commas or spaces. */
const WITH_POINT = /^(\d*|[1-9]\d{0,2}(?:[,\s]\d{2,3})*[,\s]\d{3})(?:\.(\d*))?$/
/** Some keypads have a comma and no point. Before one or two last digits it cannot be grouping. */
const WITH_COMMA = /^(\d+),(\d{1,2})$/

/** The digits on each side of a typed number's decimal mark, or null where it is no number. */
export function readDecimal(typed: string): { whole: string; fraction: string } | null {
  const text = typed.trim()
  const [, grouped = "", fraction = ""] = WITH_POINT.exec(text) ?? WITH_COMMA.exec(text) ?? []
  return grouped || fraction ? { whole: grouped.replace(/\D/g, "") || "0", fraction } : null
}

export const AMOUNT_TOO_LARGE = "That amount is too large."

/** Typed major units as minor units, or what is wrong with them. */
export function readMoney(typed: string, currency: string): { amount: number } | { error: string } {
  const digits = readDecimal(typed)
  if (!digits) return { error: "Enter an amount, such as 1,500." }
  const exponent = exponentOf(currency)
  if (digits.fraction.length > exponent) {
    const places = exponent ? `at most ${exponent}` : "no"
    return { error: `${currency} has ${places} decimal places.` }
  }
  const amount = Number(digits.whole + digits.fraction.padEnd(exponent, "0"))
  return Number.isSafeInteger(amount) ? { amount } : { error: AMOUNT_TOO_LARGE }
}

const THOUSANDS = /\B(?=(\d{3})+$)/g
const LAKHS = /\B(?=(\d{2})*\d{3}$)/g

/** Minor units as major units, for a program to read: "1250.50". */
export function plainMoney(amount: number | bigint | string, currency: string): string {
  const exponent = exponentOf(currency)
  const digits = String(amount).padStart(exponent + 1, "0")
  return exponent ? `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}` : digits
}

/** Minor units as major units, without the currency: "1,250.50". A whole amount has no decimals. */
export function formatMoney(amount: number | bigint | string, currency: string): string {
  const text = String(amount)
  const [digits = "", fraction] = plainMoney(text.replace("-", ""), currency).split(".")
  const whole = digits.replace(currency === "INR" ? LAKHS : THOUSANDS, ",")
  return `${text.startsWith("-") ? "−" : ""}${whole}${Number(fraction) ? `.${fraction}` : ""}`
}

type Lines = readonly { amount: number }[]

/** What is left to allocate. Below zero, the batch cannot be saved. */
export const remainderOf = (amountReceived: number, lines: Lines): bigint =>
  lines.reduce((left, { amount }) => left - BigInt(amount), BigInt(amountReceived))

export function overAllocation(amountReceived: number, lines: Lines): string | undefined {
  if (remainderOf(amountReceived, lines) < 0)
    return "The lines add up to more than the amount received."
}

export function finaliseGap(lines: Lines): string | undefined {
  if (lines.length === 0) return "Add at least one line to finalise."
  if (lines.some(({ amount }) => amount <= 0))
    return "Every line needs an amount above zero to finalise."
}
