import fc from "fast-check"
import { expect, test } from "vitest"

import { wholeDigits } from "../../src/shared/sheets/cells"
import { emailIn, phoneIn } from "../../src/shared/sheets/contacts"
import { isAmbiguous, looksSwapped, provenOrder, readDate } from "../../src/shared/sheets/dates"
import { numberFormat } from "../../src/shared/workbook/number-formats"

test.each([
  ["९८७६५००००१", false],
  ["0091 98765 00001", false],
  ["98765\u00a000001", false],
  ["98765 00001 (after 5pm)", false],
  ["Mob: +91-98765-00001", false],
  ["9,87,65,00,001", false],
  ["9.876500001E+09", false],
  ["9876500001 / 9876500011", true],
  ["9876500001,9876500011", true],
  ["98765 00001 98765 00011", true],
  ["9876500001 (self) 9876500011 (wife)", true],
  ["9876500001\n9876500011", true],
])("%j is the first number in it", (cell, more) => {
  const phone = phoneIn(cell, "IN")
  expect([phone.value, !!phone.more]).toEqual(["+919876500001", more])
})

test.each(["98765 00001 1", "98765O0001", "98765 / 9876500011", "9.8765E+09", "none"])(
  "%j is not made into a phone",
  (cell) => expect(phoneIn(cell, "IN").value).toBeNull(),
)

test.each([
  ["Rao, Asha <asha@example.com>", "asha@example.com", false],
  ["mailto:asha@example.com?subject=Hi", "asha@example.com", false],
  ["asha@example.com; rao@example.com", "asha@example.com", true],
  ["asha rao@example.com", "asha rao@example.com", false],
])("the address in %j", (cell, value, more) => expect(emailIn(cell)).toEqual({ value, more }))

test.each([
  "2024-03-25",
  "2024/3/25",
  "20240325",
  "45376",
  "25/03/2024",
  "3/25/24",
  "25.03.2024 14:05",
  "25-Mar-24",
  "25MAR2024",
  "25th of March 2024",
  "Monday, March 25, 2024",
  "2024-03-25T23:30:00+05:30",
  "3/25/2024 9:05:00 PM",
  "२५/०३/२०२४",
])("%j is 25 March 2024, and no other day", (cell) => {
  expect([...new Set(Object.values(readDate(cell)).filter(Boolean))]).toEqual(["2024-03-25"])
})

test.each(["31/02/2024", "March 2024", "250324", "13/13/2024", "5 Ma 2024", "1/2/203", "soon"])(
  "%j is no date",
  (cell) => expect(Object.values(readDate(cell)).filter(Boolean)).toEqual([]),
)

test("a column of dates in one order is settled in that order or not at all", () => {
  const day = fc.date({
    min: new Date("1950-01-01"),
    max: new Date("2049-12-31"),
    noInvalidDate: true,
  })
  const order = fc.constantFrom("day_first", "month_first")
  fc.assert(
    fc.property(fc.array(day), order, fc.boolean(), (dates, order, shortYear) => {
      const days = dates.map((date) => date.toISOString().slice(0, 10))
      const column = days.map((one) => {
        const [year, month, day] = one.split("-")
        const parts = order === "day_first" ? [day, month] : [month, day]
        return readDate([...parts, year.slice(shortYear ? 2 : 0)].join("/"))
      })
      expect(column.map((readings) => readings[order])).toEqual(days)
      expect([order, undefined]).toContain(provenOrder(column))
    }),
    { seed: 5, numRuns: 100 },
  )
  expect(isAmbiguous(readDate("01/02/2024"))).toBe(true)
  expect(provenOrder(["25/03/2024", "03/25/2024"].map(readDate))).toBeUndefined()
})

test.each([
  [0, undefined, "0.30000000000000004", "0.3"],
  [0, undefined, "1.23456789012E11", "123456789012"],
  [0, undefined, "12345678901234567", "12345678901234567"],
  [4, undefined, "1234.567", "1234.567"],
  [9, undefined, "0.07", "7%"],
  [14, undefined, "45376", "2024-03-25"],
  [14, undefined, "9876500001", "9876500001"],
  [22, undefined, "45376.5", "2024-03-25 12:00"],
  [164, "[$-4009]dd\\-mmm\\-yy;@", "45376", "2024-03-25"],
  [164, "000000", "7123", "007123"],
  [164, '"AG-"0000', "7", "AG-0007"],
  [164, "00000\\ 00000", "919876500001", "9198765 00001"],
  [164, '#,##0 "days"', "12", "12"],
  [164, "[Red]General", "12", "12"],
])("format %i %j shows %s as %s", (id, code, stored, shown) => {
  expect(numberFormat(id, code)(stored)).toBe(shown)
})

test("dates that a spreadsheet may have read in the wrong order are noticed", () => {
  expect(looksSwapped(["2024-01-02", "2024-11-03", "25/03/2024"])).toBe(true)
  expect(looksSwapped(["2024-01-02", "2024-11-13", "25/03/2024"])).toBe(false)
})

test("a workbook from an old Mac counts its days from 1904", () => {
  expect(numberFormat(14, undefined, true)("43914")).toBe("2024-03-25")
})

test("a number whose last digits a spreadsheet dropped is never written out", () => {
  for (const stored of ["1234567890123450", "1.23456789012345E+17", "1.2345678901234499E+17"])
    expect(wholeDigits(numberFormat(0)(stored))).toBeNull()
  expect(["1.23457E+11", "12E3", "007"].map(wholeDigits)).toEqual([null, "12E3", "007"])
})
