import fc from "fast-check"
import { expect, test } from "vitest"

import { outlineProblem, splitOutline } from "../src/lessons"

const split = (text) => {
  const { title, modules } = splitOutline(text)
  return [title, ...modules.map((one) => [one.title, one.body])]
}

test.each([
  ["Markdown", "# Welcome\nHello.\n\n# Safety ##\nTake care."],
  ["underlined", "Welcome\n=======\nHello.\n\nSafety\n======\nTake care."],
  ["labelled", "Module 1: Welcome\r\nHello.\r\nModule 2: Safety\r\nTake care."],
  ["chapter", "Chapter I - Welcome\nHello.\n\nChapter II – Safety\nTake care."],
  ["numbered", "1. Welcome\nHello.\n2) Safety\nTake care."],
  ["bold", "**Welcome**\n\nHello.\n\n**Safety**\n\nTake care."],
])("splits at %s headings, with or without a title above", (_, text) => {
  const modules = [
    ["Welcome", "Hello."],
    ["Safety", "Take care."],
  ]
  expect(split(text)).toEqual([null, ...modules])
  expect(split(`First week\n\n${text}`)).toEqual(["First week", ...modules])
})

test("splits at lines in capitals, and the first of two in a row is the title", () => {
  expect(split("FIRST WEEK\n\nWELCOME\nHello.\nNOTE:\nSmile.\nSAFETY\nTake care.")).toEqual([
    "FIRST WEEK",
    ["WELCOME", "Hello.\nNOTE:\nSmile."],
    ["SAFETY", "Take care."],
  ])
})

test.each([
  "Welcome\nSafety",
  "- Welcome\n- Safety",
  "1. Welcome\n2. Safety",
  "• Welcome\n\n• Safety",
])("takes %j as a list of titles", (text) =>
  expect(split(text)).toEqual([null, ["Welcome", ""], ["Safety", ""]]),
)

test("a lone top heading is the title, and lower headings and earlier text stay", () => {
  expect(split("# First week\nRead on.\n## A\n### Detail\nx\n## B\n```\n## code\n```")).toEqual([
    "First week",
    ["Introduction", "Read on."],
    ["A", "### Detail\nx"],
    ["B", "```\n## code\n```"],
  ])
})

test("a numbered list inside a body is not split", () => {
  const steps = "Do this:\n1. Greet\n2. Listen"
  expect(split(`1. Welcome\n${steps}\n\n2. Safety\n${steps}\n\n3. Pay\nMonthly.`)).toEqual([
    null,
    ["Welcome", steps],
    ["Safety", steps],
    ["Pay", "Monthly."],
  ])
  expect(split(`# Visits\n${steps}`)).toEqual(["Visits", ["Introduction", steps]])
  expect(split(`Be kind.\n${steps}`)).toEqual([null, ["Introduction", `Be kind.\n${steps}`]])
})

test("every word comes out, in titles that fit, whatever the mix of styles", () => {
  const marks = ["", "", "# ", "## ", "Module 1: ", "Day 2 - ", "1. ", "2. ", "- ", "  ", "\n"]
  const ends = ["", "", ".", "\n", "\n---", "\n===", "\n```", " long".repeat(50)]
  const line = fc.tuple(fc.constantFrom(...marks), fc.boolean(), fc.constantFrom(...ends))
  fc.assert(
    fc.property(fc.array(line, { maxLength: 15 }), (lines) => {
      const words = lines.map(([, loud], at) => (loud ? `WORD${at}X` : `word${at}x`))
      const text = lines.map(([mark, , end], at) => mark + words[at] + end).join("\n")
      const outline = splitOutline(text)
      for (const word of words) expect(JSON.stringify(outline)).toContain(word)
      for (const { title } of outline.modules) expect(title.length).toBeLessThanOrEqual(200)
    }),
    { seed: 7, numRuns: 2000 },
  )
})

test("says when an outline is empty, has too many modules or is too long", () => {
  const said = (text) => outlineProblem(splitOutline(text))?.message
  expect(said(" \n")).toMatch(/no text/)
  expect(said("# A\n".repeat(150))).toBeUndefined()
  expect(said("# A\n".repeat(100_000))).toMatch(/100000 headings.*at most 150/)
  expect(said(`# A${" ".repeat(300_000)}b\n${"é".repeat(300_000)}`)).toMatch(/at most 500 KB/)
})
