import fc from "fast-check"
import { expect, test } from "vitest"

import { findByName, kindKey, maskAnswer, maskQuoted } from "../src"

fc.configureGlobal({ seed: 20270110 })

const separator = fc.constantFrom("", " ", "  ", "-", "_", ".", "/", "\u00a0", "—")
const joinedBy = (parts, separators) =>
  parts.map((part, at) => part + separators[at % separators.length]).join("")
const separators = fc.array(separator, { minLength: 1 })

test("a kind's key ignores case, spaces and punctuation, in any script", () => {
  const word = fc.constantFrom("National", "id", "Straße", "οδός", "Паспорт", "आधार", "身份证", "2")
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), separators, (words, between) => {
      expect(kindKey(joinedBy(words, between).toUpperCase())).toBe(kindKey(words.join(" ")))
    }),
  )
})

test.each([
  ["पैन", "पिन"],
  ["Form 16", "Form 61"],
  ["C++", "C"],
  ["?", "!"],
])("%s is not %s", (one, other) => expect(kindKey(one)).not.toBe(kindKey(other)))

test("a name means the entry of that very kind before one that is spelt like it", () => {
  const renamed = { kind: "national_id", label: "Passport" }
  const added = { kind: "second", label: "National ID" }
  const found = ["national_id", "national id", "Permit"].map((name) =>
    findByName([renamed, added], name),
  )
  expect(found).toEqual([renamed, added, undefined])
})

test("a mask shows at most four characters, and at most half", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (value) => {
      const shown = [...maskAnswer(value).replace(/^•••• ?/, "")].length
      expect(shown).toBeLessThanOrEqual(Math.min(4, [...value].length / 2))
    }),
  )
})

test("a quoted value is masked however it is spaced, and the other words stay", () => {
  const characters = fc.array(fc.constantFrom(..."0123456789Q+$^|"), { minLength: 4 })
  fc.assert(
    fc.property(characters, separators, separators, (parts, stored, quoted) => {
      const value = joinedBy(parts, stored)
      const quote = joinedBy(parts.slice(0, -1), quoted) + parts.at(-1)
      expect(maskQuoted(`Is ${quote.toLowerCase()} yours?`, [value, "no"])).toBe(
        `Is ${maskAnswer(value)} yours?`,
      )
    }),
  )
})
