import fc from "fast-check"
import { expect, test } from "vitest"

import { applyItemChanges, diffItems, itemsOf } from "../src"

const id = fc.constantFrom(..."abcdef")
const lines = fc.uniqueArray(fc.record({ id, amount: fc.nat(2), note: fc.constantFrom("", "x") }), {
  selector: (line) => line.id,
})
const seeded = { seed: 15 }

test("the difference between two lists turns the first into the second", () => {
  fc.assert(
    fc.property(lines, lines, (before, after) => {
      const changed = applyItemChanges(before, diffItems(before, after, ["amount", "note"]))
      expect(new Set(changed)).toEqual(new Set(after))
      expect(diffItems(changed, after, ["amount", "note"])).toEqual([])
    }),
    seeded,
  )
})

test("a list of ids stays a list of ids", () => {
  fc.assert(
    fc.property(fc.uniqueArray(id), fc.uniqueArray(id), (before, after) => {
      const changes = diffItems(itemsOf(before), itemsOf(after), [])
      expect(applyItemChanges(before, changes).sort()).toEqual(after.toSorted())
    }),
    seeded,
  )
})
