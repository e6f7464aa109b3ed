import { api, applyItemChanges } from "@field-agency/core"
import fc from "fast-check"

import { onlyChanges } from "@/services/outbox/changes"
import { findConflicts, resolveConflicts } from "@/services/outbox/conflicts"

const IDS = ["a", "b", "c"]
const small = fc.integer({ min: 1, max: 3 })
const lineOf = (id) => fc.option(fc.record({ id: fc.constant(id), amount: small, note: small }))
const batch = fc.record({
  companyRef: small,
  period: small,
  lines: fc.tuple(...IDS.map(lineOf)).map((lines) => lines.filter(Boolean)),
})

const editOf = (seen, typed) => onlyChanges(api.payouts.update, { body: typed }, seen)
const conflictsOf = ({ seen, input }, theirs) => findConflicts(seen, input.body, theirs, "lines")
const saved = (record, { itemChanges = [], ...fields }) => ({
  ...record,
  ...fields,
  lines: applyItemChanges(record.lines, itemChanges),
})

/** Every value of a batch in a fixed order, with undefined for a line that it lacks. */
const valuesOf = ({ companyRef, period, lines }) => [
  companyRef,
  period,
  ...IDS.map((id) => lines.find((line) => line.id === id)).flatMap((line) => [
    line?.amount,
    line?.note,
  ]),
]

const holds = (name, check) =>
  test(name, () => fc.assert(fc.property(batch, batch, batch, check), { seed: 1, numRuns: 2000 }))

holds("an edit conflicts neither with what was seen nor with its own result", (seen, mine) => {
  const edit = editOf(seen, mine)
  expect(valuesOf(saved(seen, edit.input.body))).toEqual(valuesOf(mine))
  expect([...conflictsOf(edit, seen), ...conflictsOf(edit, mine)]).toEqual([])
})

holds("with no conflict, every change of both people survives", (seen, mine, theirs) => {
  const edit = editOf(seen, mine)
  if (conflictsOf(edit, theirs).length > 0) return
  const [was, my, their] = [seen, mine, theirs].map(valuesOf)
  valuesOf(saved(theirs, edit.input.body)).forEach((value, at) => {
    expect(value).toBe(my[at] === was[at] ? their[at] : my[at])
    if (their[at] !== was[at]) expect(value).toBe(their[at])
  })
})

holds("changes to different fields and lines never conflict", (seen, one, other) => {
  const own = (record, wanted) => record.lines.filter(({ id }) => (id === "a") === wanted)
  const mine = { ...seen, period: one.period, lines: [...own(one, true), ...own(seen, false)] }
  const theirs = {
    ...other,
    period: seen.period,
    lines: [...own(seen, true), ...own(other, false)],
  }
  expect(conflictsOf(editOf(seen, mine), theirs)).toEqual([])
})

holds("the side that is chosen keeps every change that it made", (seen, mine, theirs) => {
  const edit = editOf(seen, mine)
  for (const [choice, chosen] of Object.entries({ mine, theirs })) {
    const body = resolveConflicts(edit.input.body, conflictsOf(edit, theirs), choice)
    const [was, wanted] = [seen, chosen].map(valuesOf)
    valuesOf(saved(theirs, body)).forEach((value, at) => {
      if (wanted[at] !== was[at]) expect(value).toBe(wanted[at])
    })
  }
})

holds("an edit that kept nothing of what it saw changes nothing unasked", (seen, mine, theirs) => {
  const { body } = editOf(seen, mine).input
  const rest = resolveConflicts(body, findConflicts(null, body, theirs, "lines"), "theirs")
  expect(valuesOf(saved(theirs, rest))).toEqual(valuesOf(theirs))
})

test("two people's new lines for one agent conflict, and one of them is kept", () => {
  const line = (id, amount) => ({ id, agentId: "asha", amount })
  const [edit, theirs] = [
    editOf({ lines: [] }, { lines: [line("a", 5)] }),
    { lines: [line("b", 7)] },
  ]
  const linesAfter = (choice) =>
    saved(theirs, resolveConflicts(edit.input.body, conflictsOf(edit, theirs), choice)).lines
  expect(linesAfter("mine")).toEqual([line("a", 5)])
  expect(linesAfter("theirs")).toEqual([line("b", 7)])
})

test("a line that a colleague replaced comes back in place of theirs, and of no other", () => {
  const batchOf = (id, amount) => ({
    lines: [
      { id, agentId: "asha", amount },
      { id: "bonus", agentId: "asha", amount: 1 },
    ],
  })
  const [edit, theirs] = [editOf(batchOf("a", 5), batchOf("a", 9)), batchOf("b", 7)]
  const body = resolveConflicts(edit.input.body, conflictsOf(edit, theirs), "mine")
  expect(saved(theirs, body).lines).toEqual(batchOf("a", 9).lines.reverse())
})

test("an amount does not pass unasked to another agent", () => {
  const batchOf = (agentId, amount) => ({ lines: [{ id: "a", agentId, amount }] })
  expect(
    conflictsOf(editOf(batchOf("asha", 5), batchOf("asha", 9)), batchOf("ben", 5)),
  ).toMatchObject([{ field: "agentId", mine: "asha", theirs: "ben" }])
})
