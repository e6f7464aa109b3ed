import fc from "fast-check"
import { getCountries } from "libphonenumber-js/min"
import { describe, expect, test } from "vitest"

import {
  addDays,
  approvalGaps,
  COUNTRY_CODES,
  expiryOf,
  foldText,
  gradeQuiz,
  LIMITS,
  progressOf,
  readinessGaps,
  searchTerms,
  unfinishedParts,
} from "../src"
import { toE164 } from "../src/phone"

fc.configureGlobal({ seed: 20270106 })

describe("phones", () => {
  test.each([
    ["KE", "0110 000 123", "+254110000123"],
    ["KE", "+254 0712 000 123", "+254712000123"],
    ["KE", "(+254) 712-000-123", "+254712000123"],
    ["KE", "\u202a+254 712 000123\u202c", "+254712000123"],
    ["IN", "98765 43210", "+919876543210"],
    ["IN", "919876543210", "+919876543210"],
    [null, "+919876543210", "+919876543210"],
    ["IN", "12345", null],
    ["KE", "0712000123 / 0722000456", null],
    ["KE", "call 0712000123", null],
    [null, "0712000123", null],
  ])("in %s, %s is %s", (country, typed, stored) => expect(toE164(typed, country)).toBe(stored))

  test("the countries on offer are those whose numbers can be read", () =>
    expect(COUNTRY_CODES).toEqual(getCountries()))
})

describe("progress", () => {
  test("is the rounded share, and 100 only when every module is done", () => {
    for (let total = 1; total <= LIMITS.modulesPerProgram; total++) {
      for (let done = 0; done <= total; done++) {
        const { percent, status } = progressOf(done, total)
        expect(Math.abs(percent * total - done * 100) * 2).toBeLessThanOrEqual(total)
        expect([percent === 100, status === "completed", status === "assigned"]).toEqual([
          done === total,
          done === total,
          done === 0,
        ])
      }
    }
  })
})

describe("quizzes", () => {
  const question = (id, correct) => ({
    id,
    options: ["a", "b", "c"].map((option) => ({ id: option, correct: correct.includes(option) })),
  })
  const picks = fc.subarray(["a", "b", "c"])

  test("a question is right only when exactly its right options are picked", () => {
    fc.assert(
      fc.property(fc.subarray(["a", "b", "c"], { minLength: 1 }), picks, (correct, picked) => {
        const { passed } = gradeQuiz(
          { passMark: 100, questions: [question("q", correct)] },
          { q: [...picked, ...picked] },
        )
        expect(passed).toBe(picked.join() === correct.join())
      }),
    )
  })

  test("rounding never turns a fail into a pass", () => {
    const questions = ["1", "2", "3"].map((id) => question(id, ["a"]))
    const twoRight = { 1: ["a"], 2: ["a"], 3: ["b"] }
    expect(gradeQuiz({ passMark: 67, questions }, twoRight)).toMatchObject({
      score: 66,
      passed: false,
    })
    expect(gradeQuiz({ passMark: 66, questions }, twoRight)).toMatchObject({
      score: 66,
      passed: true,
    })
  })
})

describe("documents", () => {
  const today = "2027-03-01"
  const checklist = [{ kind: "id", label: "ID", required: true }]
  const filed = (fields = {}) => ({
    kind: "id",
    label: "ID",
    review: "accepted",
    expiresOn: null,
    replacedAt: null,
    ...fields,
  })

  test("one is good through its last day, and flagged from 30 days before", () => {
    expect([-1, 0, 30, 31].map((days) => expiryOf(addDays(today, days), today))).toEqual([
      "expired",
      "expiring",
      "expiring",
      "in_date",
    ])
  })

  test("with no checklist, a submission with any document can be approved", () => {
    expect(approvalGaps("documents_submitted", [filed({ review: "pending" })], [], today)).toEqual(
      [],
    )
    expect(approvalGaps("documents_submitted", [], [], today)).toEqual([
      { cause: "no_documents", label: null },
    ])
  })

  test("an early renewal leaves an agent ready, and an unreviewed one does not make them so", () => {
    const renewal = filed({ review: "pending", expiresOn: "2030-01-01" })
    const old = (expiresOn) => filed({ expiresOn, replacedAt: "then" })
    expect(readinessGaps("active", [old("2027-03-10"), renewal], checklist, [], today)).toEqual([])
    expect(readinessGaps("active", [old("2027-02-10"), renewal], checklist, [], today)).toEqual([
      { cause: "unreviewed", label: "ID" },
    ])
  })
})

test("publishing names each unfinished part by its path", () => {
  const options = [
    { text: "Yes", correct: false },
    { text: "No", correct: false },
  ]
  expect(unfinishedParts([])).toHaveProperty("modules")
  expect(
    unfinishedParts([
      { title: "A" },
      { title: " ", quiz: { questions: [{ text: "Why?", kind: "single", options }] } },
    ]),
  ).toEqual({
    "modules.1.title": "Give this module a title.",
    "modules.1.quiz.questions.0": "Mark the right answer.",
  })
})

test("search drops case and accents, and keeps vowel signs", () => {
  expect(foldText("Zoë ØSTER Łódź कमीशन")).toBe("zoe oster lodz कमीशन")
  expect(searchTerms(" 0712 000-123 ")).toEqual(["712000123"])
})
