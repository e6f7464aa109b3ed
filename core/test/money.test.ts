import fc from "fast-check"
import { expect, test } from "vitest"

import {
  CURRENCY_CODES,
  exponentOf,
  formatMoney,
  overAllocation,
  readMoney,
  remainderOf,
  TypedGoal,
} from "../src"

const SEEDED = { seed: 4217, numRuns: 500 }
const currency = fc.constantFrom("INR", "UGX", "KWD", ...CURRENCY_CODES)
const amount = fc.oneof(fc.nat(100_000), fc.maxSafeNat())

test.each([
  ["UGX", "50000", 50_000],
  ["KWD", "1.250", 1250],
  ["INR", "19.99", 1999],
  ["INR", "1,25,000.50", 12_500_050],
  ["KES", " 1 250.5 ", 125_050],
  ["KES", "1,250", 125_000],
  ["EUR", "19,99", 1999],
  ["USD", ".5", 50],
  ["USD", "5.", 500],
  ["USD", "90,071,992,547,409.91", Number.MAX_SAFE_INTEGER],
])("%s %s is %d minor units", (code, typed, minor) => {
  expect(readMoney(typed, code)).toEqual({ amount: minor })
})

test.each([
  ["UGX", "10.5", "UGX has no decimal places."],
  ["UGX", "50.000", "UGX has no decimal places."],
  ["INR", "1.005", "INR has at most 2 decimal places."],
  ["USD", "90,071,992,547,409.92", "That amount is too large."],
  ...["", ".", "-5", "1e3", "1,2,3", "0,500", "12,3456", "1.000,50", "5 kg"].map((typed) => [
    "USD",
    typed,
    "Enter an amount, such as 1,500.",
  ]),
])("%s '%s' is refused", (code, typed, error) => {
  expect(readMoney(typed, code)).toEqual({ error })
})

test("amounts are shown in major units", () => {
  expect(formatMoney(-100_000n, "INR")).toBe("−1,000")
  expect(formatMoney(12_500_050, "INR")).toBe("1,25,000.50")
  expect(formatMoney(12_500_050, "KES")).toBe("125,000.50")
  expect(formatMoney(5, "KWD")).toBe("0.005")
  expect(formatMoney("18014398509481983", "UGX")).toBe("18,014,398,509,481,983")
})

test("any amount is read back from how it is shown, and shown at its true size", () => {
  fc.assert(
    fc.property(amount, currency, (minor, code) => {
      const shown = formatMoney(minor, code)
      expect(readMoney(shown, code)).toEqual({ amount: minor })
      const whole = BigInt(shown.split(".")[0].replaceAll(",", ""))
      expect(whole).toBe(BigInt(minor) / 10n ** BigInt(exponentOf(code)))
    }),
    SEEDED,
  )
})

test("however an amount is split, nothing remains, and one more unit is too much", () => {
  fc.assert(
    fc.property(amount, fc.array(amount), (received, cuts) => {
      const edges = [0, ...cuts.filter((cut) => cut < received).sort((a, b) => a - b), received]
      const lines = edges.slice(1).map((edge, at) => ({ amount: edge - edges[at] }))
      expect(remainderOf(received, lines)).toBe(0n)
      expect(overAllocation(received, lines)).toBeUndefined()
      expect(overAllocation(received, [...lines, { amount: 1 }])).toBeDefined()
      expect(remainderOf(received, [...lines, ...lines, ...lines])).toBe(-2n * BigInt(received))
    }),
    SEEDED,
  )
})

test("a typed goal is a number above zero", () => {
  expect(["1,500", "2.5"].map((typed) => TypedGoal.parse(typed))).toEqual([1500, 2.5])
  for (const typed of ["", "0", "-1", "many"])
    expect(TypedGoal.safeParse(typed).success).toBe(false)
})
