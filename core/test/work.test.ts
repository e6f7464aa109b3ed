import fc from "fast-check"
import { describe, expect, test } from "vitest"

import {
  bestAnswer,
  handOver,
  mergeShares,
  reportShare,
  scoreOf,
  splitEvenly,
  splitFault,
  TaskStatus,
  taskStatusOf,
} from "../src"

const check = (property) => fc.assert(property, { seed: 5, numRuns: 200 })
const asShares = (quantities) => quantities.map((qty) => ({ qty }))

describe("a split", () => {
  test("must total the task's quantity, if it has one", () => {
    expect(splitFault(10, asShares([4, 4]))).toBe("Shares must total 10")
    expect(splitFault(10, asShares([4, 6]))).toBeUndefined()
    expect(splitFault(10, asShares([10, null]))).toBe("Give every agent a quantity.")
    expect(splitFault(10, [{}])).toBeUndefined()
    expect(splitFault(null, asShares([4, null]))).toBeUndefined()
  })

  test("made evenly is exact and fair, and any one change to it is refused", () => {
    const count = fc.integer({ min: 1, max: 300 })
    check(
      fc.property(count, fc.nat(999_000_000), fc.nat(), count, (parts, more, at, by) => {
        const total = parts + more
        const quantities = splitEvenly(total, parts)
        expect(quantities).toHaveLength(parts)
        expect(Math.max(...quantities) - Math.min(...quantities)).toBeLessThanOrEqual(1)
        expect(splitFault(total, asShares(quantities))).toBeUndefined()
        quantities[at % parts] += by
        expect(splitFault(total, asShares(quantities))).toBe(`Shares must total ${total}`)
      }),
    )
  })
})

test("a task is done only when all its shares are, and open only while none has begun", () => {
  expect(taskStatusOf(["done", "done"])).toBe("done")
  expect(taskStatusOf(["done", "open"])).toBe("in_progress")
  expect(taskStatusOf(["in_progress"])).toBe("in_progress")
  expect(taskStatusOf(["open", "open"])).toBe("open")
})

test("no run of reports, nor a merge, leaves a share's count and status at odds", () => {
  const report = fc.record(
    { doneQty: fc.nat(7), status: fc.constantFrom(...TaskStatus.options) },
    { requiredKeys: [] },
  )
  check(
    fc.property(fc.integer({ min: 1, max: 5 }), fc.array(report), (qty, reports) => {
      const fresh = { qty, doneQty: 0, status: TaskStatus.enum.open }
      let share = reportShare(fresh)
      for (const one of reports) {
        let refused
        try {
          share = reportShare(share, one)
        } catch (problem) {
          refused = problem
        }
        if (refused) expect(refused).toMatchObject({ code: "invalid" })
        else expect(share).toMatchObject(one)
        for (const { qty, doneQty, status } of [share, mergeShares(share, fresh)]) {
          expect(doneQty).toBeLessThanOrEqual(qty)
          expect(status === "done").toBe(doneQty === qty)
          expect(status === "open" && doneQty > 0).toBe(false)
        }
      }
    }),
  )
})

describe("the chatbot", () => {
  const pay = { question: "When are payouts made?", keywords: ["payout", "commission"] }
  const badge = { question: "How do I replace a lost badge?", keywords: ["ID card"] }

  test("scores 2 a keyword and 1 for each other shared word, stop words and repeats aside", () => {
    expect(scoreOf("when is commission paid", pay)).toBe(2)
    expect(scoreOf("COMMISSION, commission: payouts made?", pay)).toBe(4)
    expect(scoreOf("how do I do a handstand", badge)).toBe(0)
    expect(scoreOf("decommission", pay)).toBe(0)
    expect(scoreOf("badge", { ...badge, keywords: ["badge", "Badge"] })).toBe(2)
    expect([scoreOf("my id-card", badge), scoreOf("card id", badge)]).toEqual([2, 0])
  })

  test("takes the best score from 2 up", () => {
    expect(bestAnswer("badge", [pay, badge])).toBeUndefined()
    expect(bestAnswer("lost badge", [pay, badge])).toBe(badge)
    expect(bestAnswer("commission to replace lost badge", [pay, badge])).toBe(badge)
    expect(bestAnswer("?!", [pay, badge])).toBeUndefined()
  })

  test.each([
    ["कमीशन", "कमीशन कब मिलेगा?", 2],
    ["कमी", "कमीशन कब मिलेगा?", 0],
    ["comisión", "¿Cuándo pagan la COMISION?", 2],
    ["佣金", "什么时候发佣金？", 2],
  ])("reads the keyword %s in %s", (keyword, asked, score) => {
    expect(scoreOf(asked, { question: "Pay", keywords: [keyword] })).toBe(score)
  })
})

test("handing a share on neither loses nor invents work", () =>
  check(
    fc.property(fc.nat(500), fc.integer({ min: 1, max: 500 }), (doneQty, rest) => {
      const share = reportShare({ qty: doneQty + rest, doneQty, status: "open" })
      const { done, left } = handOver(share)
      expect(left).toEqual({ qty: rest, doneQty: 0, status: "open" })
      expect(done ? mergeShares(done, left) : left).toEqual(share)
    }),
  ))
