import fc from "fast-check"
import { expect, test } from "vitest"

import { addDays, addMonths, PERIODS, planRepeat } from "../src"

test.each([
  ["2027-01-31", 1, "2027-02-28"],
  ["2028-02-29", 12, "2029-02-28"],
  ["2027-11-15", 3, "2028-02-15"],
  ["2027-03-31", -1, "2027-02-28"],
])("%s and %i months is %s", (day, months, later) => {
  expect(addMonths(day, months)).toBe(later)
})

test("an agent repeats once their own date is near, and is due on it unless it has passed", () => {
  const day = fc.nat(1500).map((days) => addDays("2027-01-01", days))
  const near = fc.integer({ min: -20, max: 20 })
  fc.assert(
    fc.property(day, fc.integer({ min: 1, max: 60 }), near, (completedOn, months, offset) => {
      const own = addMonths(completedOn, months)
      const today = addDays(own, offset)
      const { before, steps, lateDueDate } = planRepeat(months, today)
      expect(completedOn < before).toBe(offset >= -PERIODS.repeatNoticeDays)
      if (completedOn >= before) return
      const dueDate = steps.findLast(({ from }) => from <= completedOn)?.dueDate ?? lateDueDate
      expect(dueDate).toBe(offset > 0 ? addDays(today, PERIODS.repeatNoticeDays) : own)
    }),
    { seed: 19, numRuns: 2000 },
  )
})
