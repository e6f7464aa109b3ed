import { expect, test } from "vitest"

import { outlineOfPages } from "../../src/areas/programs/import/pages"
import { lockedPdf, pdfFile } from "../support/pdf"
import { refusal } from "../support/story"
import { useImport } from "./support"

const { read, save, summary, sizesIn } = useImport()

test("a PDF gives its pages as pictures with their text, and a scan is pointed out", async () => {
  const file = pdfFile([["Solar kits", "For [new] agents", "1"], []])
  expect(await summary(file)).toEqual({
    title: "Solar kits",
    modules: [["Solar kits", "![Solar kits For \\[new\\] agents](picture)\n\n![Page 2](picture)"]],
    leftOut: ["Page 2: The text for screen readers"],
  })
  const { modules } = await save(await read(file))
  expect(await sizesIn(modules[0].body)).toEqual([
    [1280, 1811],
    [1280, 1811],
  ])
})

test("its questions become a quiz, and no page that holds a key shows, even one that runs over", async () => {
  const file = pdfFile([
    ["Learn the fees."],
    ["Quiz", "1. What is the fee?", "a) 100", "b) 200", "2"],
    ["Answer: 200", "Well done.", "Take a break.", "Then go on."],
    ["2. Who pays?", "a) You", "b) They", "3. When?", "a) Now", "b) Later"],
    ["Answer key", "2. b"],
    ["3. a", "Thank you.", "Call us.", "Write to us."],
  ])
  expect(await summary(file)).toEqual({
    title: "Field deck",
    modules: [
      [
        "Field deck",
        "![Learn the fees.](picture)",
        "What is the fee? 100 [200]",
        "Who pays? You [They]",
        "When? [Now] Later",
      ],
    ],
    leftOut: [2, 3, 4, 5, 6].map((page) => `Page ${page}: A whole page`),
  })
})

test("a scan takes its file's name, which a phone sends percent-encoded", async () => {
  for (const name of ["Up 5% more.pdf", "Up%205%25%20more.pdf"])
    expect((await read(new File([pdfFile([[]])], name))).title).toBe("Up 5% more")
})

test("a long PDF is split evenly, and its text is cut to what a program holds", () => {
  const text = "हमेशा रसीद दें। ".repeat(200)
  const pages = Array.from({ length: 90 }, (_, at) => ({ key: "k", text: at ? text : "Rules" }))
  const { modules, leftOut } = outlineOfPages(pages, "")
  expect(modules.map(({ title }) => title)).toEqual([
    "Pages 1 to 30",
    "Pages 31 to 60",
    "Pages 61 to 90",
  ])
  expect(Buffer.byteLength(JSON.stringify(modules))).toBeLessThan(400 * 1024)
  expect(JSON.stringify(modules)).not.toContain("\ufffd")
  expect(leftOut).toMatchObject([{ where: "Pages 2 to 90" }])
})

test("a locked PDF asks for its password, and opens with it", async () => {
  const file = lockedPdf("open up")
  for (const [password, detail] of [
    [undefined, /is locked/],
    ["wrong", /does not open/],
  ]) {
    expect(await refusal(read(file, password))).toMatchObject({
      code: "password_needed",
      detail: expect.stringMatching(detail),
    })
  }
  expect((await read(file, "open up")).modules).toHaveLength(1)
})

test.each([
  ["is cut off", () => new File([pdfFile([["A"]]).slice(0, 100)], "a.pdf"), /damaged/],
  ["has 301 pages", () => pdfFile(Array(301).fill([])), /301 pages, and the limit is 300/],
])("a PDF that %s is refused with its cause", async (_, file, cause) => {
  expect((await refusal(read(file()))).detail).toMatch(cause)
})
