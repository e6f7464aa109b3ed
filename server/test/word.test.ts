import { MB } from "@field-agency/core"
import { zipSync } from "fflate"
import { beforeAll, expect, test } from "vitest"

import { renderMarkdown } from "../src/agent-page/markdown"
import { pdf } from "./support/samples"
import { useServer } from "./support/server"
import { newAgency, refusal } from "./support/story"
import { activeContent, HOSTILE } from "./support/visitor"
import { bullet, link, paragraph, picture, run, styled, table, wordFile } from "./support/word"

const world = useServer()
let read
beforeAll(async () => {
  const manager = await newAgency(world.url)
  read = (file) => manager.programs.readOutline({ file })
})

test("a Word file is split at its headings, keeping lists, bold, links and tables but no pictures", async () => {
  const file = wordFile(
    [
      styled("Title", "First week"),
      styled("Heading1", "1. Welcome & [pay]"),
      paragraph(run("Be ") + run("on time", true) + run(". See ") + link(0, "the map")),
      paragraph(picture),
      bullet("Badge"),
      bullet("Phone"),
      styled("Heading1", "Prices"),
      styled("Heading2", "Plans"),
      table([
        ["", "Price"],
        ["Basic | Plus", "500"],
      ]),
    ],
    { links: ["https://example.com/a (b)"] },
  )
  expect(await read(file)).toMatchObject({
    title: "First week",
    modules: [
      {
        title: "Welcome & [pay]",
        body: "Be **on time**. See [the map](https://example.com/a%20%28b%29)\n\n-   Badge\n-   Phone",
      },
      {
        title: "Prices",
        body: "### Plans\n\n|  | Price |\n| --- | --- |\n| Basic \\| Plus | 500 |",
      },
    ],
  })
})

test("bold lines serve as headings where the writer used no styles", async () => {
  const blocks = ["Welcome", "Safety"].flatMap((title) => [
    paragraph(run(title, true)),
    paragraph(run("Read this.")),
  ])
  expect((await read(wordFile(blocks))).modules.map(({ title }) => title)).toEqual([
    "Welcome",
    "Safety",
  ])
})

test("HTML stays text and a javascript: link loses its address", async () => {
  const file = wordFile([paragraph(run(`${HOSTILE}.`)), paragraph(link(0, "Tap here."))], {
    links: ["javascript:alert(1)"],
  })
  const [{ body }] = (await read(file)).modules
  expect(body).toContain("Tap here.")
  expect(body).not.toContain("javascript:")
  expect(renderMarkdown(body).markup).toContain("&lt;script&gt;")
  expect(activeContent(renderMarkdown(body).markup)).toEqual([])
})

const OLD_WORD = Buffer.concat([Buffer.from("d0cf11e0a1b11ae1", "hex"), Buffer.alloc(1024)])
const headings = (count) =>
  Array.from({ length: count }, (_, at) => styled("Heading1", `Part ${at}`))

test.each([
  ["an old .doc", () => new File([OLD_WORD], "a.doc"), 415, /old Word file/],
  ["a PDF", () => pdf("a.docx"), 415, /not a Word file/],
  [
    "another kind of zip",
    () => new File([zipSync({ a: new Uint8Array(1) })], "a.docx"),
    415,
    /not a Word file/,
  ],
  ["a cut-off file", () => new File([wordFile([]).slice(0, 200)], "a.docx"), 415, /damaged/],
  ["a file with no text", () => wordFile([paragraph(picture)]), 422, /no text/],
  ["151 headings", () => wordFile(headings(151)), 422, /151 headings.*at most 150/],
  [
    "too much text",
    () => wordFile([paragraph(run("word ".repeat(110_000)))]),
    422,
    /at most 500 KB/,
  ],
  ["far too much text", () => wordFile(["<w:p/>".repeat(4 * MB)]), 413, /too long/],
  [
    "a file that unpacks past the limit",
    () => wordFile([], { pictureBytes: 101 * MB }),
    413,
    /unpacks/,
  ],
])("%s is refused with its cause", async (_, file, status, cause) => {
  expect(await refusal(read(file()))).toMatchObject({
    status,
    detail: expect.stringMatching(cause),
  })
})

test("the cells beside one that is merged down a table keep their columns", async () => {
  const merges = ['<w:vMerge w:val="restart"/>', "", "<w:vMerge/>", "", "<w:vMerge/>", ""]
  const rates = table([
    ["Gold", "5%"],
    ["", "6%"],
    ["", "7%"],
  ]).replaceAll("<w:tc>", (cell) => `${cell}<w:tcPr>${merges.shift()}</w:tcPr>`)
  const { modules } = await read(
    wordFile([styled("Title", "Pay"), styled("Heading1", "Rates"), rates]),
  )
  expect(modules[0].body).toBe("| Gold | 5% |\n| --- | --- |\n|  | 6% |\n|  | 7% |")
})
