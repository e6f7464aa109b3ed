import { afterEach, expect, test, vi } from "vitest"

import { batched } from "../src/platform/system/batched"

afterEach(() => vi.useRealTimers())

test("keys gather behind a lookup, and one that hangs or fails does not stop them", async () => {
  vi.useFakeTimers()
  const asked = []
  const find = batched(async (keys) => {
    asked.push(keys)
    if (keys.includes("fails")) throw new Error("Failed")
    return keys.includes("hangs") ? new Promise(() => {}) : keys.length
  })

  void find("hangs")
  await vi.advanceTimersByTimeAsync(0)
  const behind = Promise.all([find("one"), find("two"), find("one")])
  await vi.advanceTimersByTimeAsync(500)
  expect(asked).toEqual([["hangs"]])
  await vi.advanceTimersByTimeAsync(500)
  expect(asked).toEqual([["hangs"], ["one", "two"]])
  expect(await behind).toEqual([2, 2, 2])

  await expect(find("fails")).rejects.toThrow("Failed")
  expect(await find("three")).toBe(1)
})
