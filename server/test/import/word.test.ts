import { MB } from "@field-agency/core"
import fc from "fast-check"
import { zipSync } from "fflate"
import { createMarkdownParser } from "@field-agency/core/markdown"
import { expect, test } from "vitest"

import { photo } from "../support/samples"
import { refusal } from "../support/story"
import { HOSTILE } from "../support/visitor"
import {
  BOLD,
  item,
  link,
  paragraph,
  picture,
  run,
  styled,
  table,
  text,
  wordFile,
} from "../support/word"
import { useImport } from "./support"

const { read, save, summary, sizesIn } = useImport()
const markdown = createMarkdownParser()
const heading = (words) => styled("Heading1", words)
const bodyOf = async (blocks, options = {}) =>
  (await summary(wordFile(blocks, options))).modules.map(([, body]) => body).join("\n===\n")

const STRUCK = "<w:strike/>"
const RAISED = '<w:vertAlign w:val="superscript"/>'

test("a Word file is split at its headings, keeping lists, bold, links and tables", async () => {
  const file = wordFile(
    [
      styled("Title", "First week"),
      heading("1. Welcome & [pay]"),
      paragraph(run("Be ") + run("on ", BOLD) + run("time", BOLD) + run(". Go!") + link(0, "Map")),
      styled("ListBullet", "Badge"),
      styled("ListBullet2", "With a photo"),
      styled("ListBullet", "Phone"),
      heading("Prices"),
      styled("Heading2", "Plans"),
      table([
        ["", "Price"],
        ["Basic | Plus", text("Either:") + item("bullets", "500") + item("bullets", "50 a week")],
      ]),
      text("Bag\t100"),
      text("Lamp\t\t200"),
    ],
    { links: ["https://example.com/a (b)"] },
  )
  expect(await summary(file)).toEqual({
    title: "First week",
    modules: [
      [
        "Welcome & [pay]",
        "Be **on time**. Go\\![Map](https://example.com/a%20%28b%29)\n\n- Badge\n  - With a photo\n- Phone",
      ],
      [
        "Prices",
        "### Plans\n\n|  | Price |\n| --- | --- |\n| Basic \\| Plus | Either:<br>• 500<br>• 50 a week |\n\n| Bag | 100 |\n| --- | --- |\n| Lamp | 200 |",
      ],
    ],
    leftOut: [],
  })
})

test("lists keep Word's own numbers and letters, across notes and against one another", async () => {
  const body = await bodyOf([
    item("steps", "Open the box"),
    text("Note: keep the lid."),
    item("steps", "Connect it"),
    item("steps", "Red first", 1),
    item("steps", "Black second", 1),
    item("moreSteps", "Start again"),
    item("moreSteps", "Slowly", 1),
    item("bullets", "A point"),
    item("letters", "It is unopened"),
    text("7. Typed by hand"),
  ])
  expect(body).toBe(
    "1. Open the box\n\nNote: keep the lid.\n\n2. Connect it\n   - a. Red first\n   - b. Black second\n\n1) Start again\n   - (i) Slowly\n\n- A point\n\n* a) It is unopened\n\n7\\. Typed by hand",
  )
  expect(markdown.render(body).match(/(?<=<ol|data-label=)[^>]*/g)).toEqual([
    "",
    ' start="2"',
    '"a."',
    '"b."',
    "",
    '"(i)"',
    '"a)"',
  ])
})

test("pictures show in place and as cropped, and one that cannot be shown is listed", async () => {
  const file = wordFile(
    [
      heading("Fitting"),
      item("steps", "Open the box"),
      paragraph(picture(0, { description: "The [open] box" })),
      item("steps", "Charge it"),
      paragraph(picture(1)),
      heading("Price list"),
      paragraph(picture(0, { description: "image1.png", crop: 'l="25000" b="20000"' })),
    ],
    { pictures: [await photo().png().toBuffer(), new Uint8Array(8)] },
  )
  expect(await summary(file)).toEqual({
    title: null,
    modules: [
      ["Fitting", "1. Open the box\n\n![The \\[open\\] box](picture)\n\n2. Charge it"],
      ["Price list", "![](picture)"],
    ],
    leftOut: ["Under “Fitting”: A picture"],
  })
  const { modules } = await read(file)
  const saved = await save({ title: "Readers", modules })
  expect(await sizesIn(saved.modules.map(({ body }) => body).join())).toEqual([
    [400, 250],
    [300, 200],
  ])
})

test("struck-out and raised text, symbols and footnotes keep their meaning", async () => {
  const note = `<w:footnote w:id="2">${text("Before tax.")}</w:footnote>`
  const body = await bodyOf(
    [
      paragraph(run("The fee is ") + run("500", STRUCK) + run(" 400 for 10") + run("2", RAISED)),
      paragraph(run("Note:", BOLD) + run("give a receipt.") + run("Or not.", "<w:dstrike/>")),
      paragraph(
        `${run("Ages 18")}<w:r><w:noBreakHyphen/></w:r>${run("60 ")}<w:r><w:sym w:font="Wingdings" w:char="F0FC"/></w:r>`,
      ),
      item("crosses", "Take cash"),
      paragraph(run("T"), '<w:framePr w:dropCap="drop"/>'),
      paragraph(run("hen ") + run("à", '<w:rFonts w:ascii="Wingdings"/>')),
      paragraph(`${run("₹250")}<w:r><w:footnoteReference w:id="2"/></w:r>`),
    ],
    { parts: { footnotes: note } },
  )
  expect(body.split("\n\n")).toEqual([
    "The fee is ~~500~~ 400 for 10<sup>2</sup>",
    "<b>Note:</b>give a receipt.<s>Or not.</s>",
    "Ages 18-60 ✓",
    "- ✗ Take cash",
    "Then →",
    "₹250<sup>1</sup>",
    "<sup>1</sup> Before tax.",
  ])
})

test("what is hidden, deleted, said in a comment or only serves pages is left out and listed", async () => {
  const file = wordFile(
    [
      styled("Title", "Loans"),
      text("Contents"),
      styled("Verzeichnis1", "Rates\t2"),
      paragraph(`<w:hyperlink w:anchor="_Toc1">${run("Rules\t3")}</w:hyperlink>`),
      heading("Rates"),
      paragraph(run("Ask for 5%.") + run(" Settle for 4%.", "<w:vanish/>")),
      styled("TrainerNote", "Take a break here."),
      paragraph(run("Shown anyway.", '<w:vanish w:val="0"/>'), '<w:pStyle w:val="Secret"/>'),
      heading("Rules"),
      text("jlhn", '<w:rFonts w:ascii="Kruti Dev 010"/>'),
      paragraph(
        `<w:del><w:r><w:delText>Take cash.</w:delText></w:r></w:del><w:ins>${run("Take cards.")}</w:ins><w:r><w:commentReference w:id="0"/></w:r>`,
      ),
    ],
    {
      parts: {
        comments: `<w:comment w:id="0">${text("Sure?")}</w:comment>`,
        header: text("Draft"),
      },
    },
  )
  expect(await summary(file)).toEqual({
    title: "Loans",
    modules: [
      ["Rates", "Ask for 5%.\n\nShown anyway."],
      ["Rules", "jlhn\n\nTake cards."],
    ],
    leftOut: [
      "Near “Loans”: The table of contents",
      "Under “Rates”: Hidden text: “Settle for 4%.”",
      "Under “Rates”: Hidden text: “Take a break here.”",
      "Under “Rules”: Hindi in an old font",
      "Under “Rules”: Deleted text: “Take cash.”",
      "Under “Rules”: A comment: “Sure?”",
      "On each page: A header or footer: “Draft”",
    ],
  })
})

const SECTIONS = ["Welcome", "Kit", "Pay"]
const sections = (headingOf) => SECTIONS.flatMap((title) => [headingOf(title), text("Read this.")])

test.each([
  ["bold lines", sections((title) => text(title, BOLD)), null, SECTIONS],
  [
    "bold, numbered lines under a bold title",
    [text("Handbook", BOLD), ...sections((title) => item("steps", title, 0, BOLD))],
    "Handbook",
    SECTIONS,
  ],
  [
    "second-level headings and then an appendix",
    [...sections((title) => styled("Heading2", title)), heading("Appendix"), text("Numbers.")],
    null,
    [...SECTIONS, "Appendix"],
  ],
  ["the style Title throughout", sections((title) => styled("Title", title)), null, SECTIONS],
  ["one heading", [heading("Welcome")], null, ["Welcome"]],
  ["bold notes", sections((one) => text(`Note: ${one}`, BOLD)), null, ["Introduction"]],
  ["a few short lines", SECTIONS.map((line) => text(line)), null, ["Introduction"]],
  ["a few bold lines", SECTIONS.map((line) => text(line, BOLD)), null, ["Introduction"]],
  ["a short list", SECTIONS.map((line) => item("bullets", line)), null, ["Introduction"]],
  ["steps with notes", sections((step) => item("steps", step)), null, ["Introduction"]],
])("a file of %s has the modules that a reader sees", async (_, blocks, title, titles) => {
  const outline = await read(wordFile(blocks))
  expect([outline.title, outline.modules.map((one) => one.title)]).toEqual([title, titles])
})

test("questions that Word numbers become a quiz, with a key under them or at the end", async () => {
  const file = wordFile([
    heading("Fees"),
    text("The fee is 200."),
    item("steps", "What is the fee?", 0, BOLD),
    item("letters", "100"),
    item("letters", "200"),
    text("Answer: b"),
    item("steps", "Who pays it?", 0, BOLD),
    item("moreLetters", "The agent"),
    item("moreLetters", "The customer"),
    heading("Last test"),
    ...["When?", "Where?"].flatMap((question) => [
      item("questions", question),
      item("questions", "Soon", 1),
      item("questions", "Near", 1),
    ]),
    heading("Answer key"),
    item("moreSteps", "A"),
    item("moreSteps", "B"),
  ])
  expect((await summary(file)).modules).toEqual([
    [
      "Fees",
      "The fee is 200.",
      "What is the fee? 100 [200]",
      "Who pays it? The agent The customer",
    ],
    ["Last test", "", "When? [Soon] Near", "Where? Soon [Near]"],
  ])
})

test("whatever is typed reads as typed, in any mix of bold, italic and struck-out text", async () => {
  const piece = fc.constantFrom(..."ab1 *_~`[]()<>&#|\\!-+=.:".split(""), "amp;", "<b>", "1. ")
  const look = fc.subarray([BOLD, "<w:i/>", STRUCK, RAISED])
  const words = fc.array(piece, { minLength: 1, maxLength: 4 }).map((all) => all.join(""))
  const lines = fc
    .sample(fc.array(fc.tuple(words, look), { minLength: 1, maxLength: 4 }), {
      seed: 3,
      numRuns: 600,
    })
    .filter((runs) => runs.some(([typed]) => typed.trim()))
  const blocks = lines.map((runs) =>
    paragraph(runs.map(([typed, look]) => run(typed, look.join(""))).join("")),
  )
  const body = await bodyOf([styled("Title", "Marks"), heading("All"), ...blocks])
  const shown = markdown.render(body).match(/(?<=^<p>).*(?=<\/p>$)/gm)
  const plain = (html) =>
    html
      .replace(/<[^>]+>/g, "")
      .replace(/ +/g, " ")
      .trim()
  expect(shown.map(plain)).toEqual(
    lines.map((runs) => plain(markdown.utils.escapeHtml(runs.map(([typed]) => typed).join("")))),
  )
})

test("HTML stays text and a javascript: link loses its address", async () => {
  const body = await bodyOf([text(`${HOSTILE}.`), paragraph(link(0, "Tap here."))], {
    links: ["javascript:alert(1)"],
  })
  expect(body).toMatch(/\n\nTap here\.$/)
  expect(markdown.render(body)).toContain(markdown.utils.escapeHtml(HOSTILE))
})

test("the cells beside one that is merged down a table keep their columns, in a form too", async () => {
  const merged = (how, words) => `<w:tcPr><w:vMerge ${how}/></w:tcPr>${text(words)}`
  const rates = table([
    [merged('w:val="restart"', "Gold"), "5%"],
    [merged("", ""), "6%"],
  ])
    .replace(/<w:tr>.*/, (rows) => `<w:sdt><w:sdtContent>${rows}`)
    .replace("</w:tbl>", "</w:sdtContent></w:sdt>$&")
  expect(await bodyOf([rates])).toBe("| Gold | 5% |\n| --- | --- |\n|  | 6% |")
})

const OLD_WORD = Buffer.concat([Buffer.from("d0cf11e0a1b11ae1", "hex"), Buffer.alloc(1024)])
const many = (count, make) => Array.from({ length: count }, (_, at) => make(at))

test.each([
  ["an old .doc", () => new File([OLD_WORD], "a.doc"), 415, /old Word file/],
  ["plain text", () => new File(["Hello"], "a.docx"), 415, /not a Word file/],
  [
    "another kind of zip",
    () => new File([zipSync({ a: new Uint8Array(1) })], "a.docx"),
    415,
    /not a Word file/,
  ],
  ["a cut-off file", () => new File([wordFile([]).slice(0, 200)], "a.docx"), 415, /damaged/],
  ["a file with no text", () => wordFile([text(" ")]), 422, /no text/],
  [
    "151 headings",
    () => wordFile(many(151, (at) => heading(`Part ${at}`))),
    422,
    /151 headings.*at most 150/,
  ],
  ["too much text", () => wordFile([text("word ".repeat(110_000))]), 422, /at most 500 KB/],
  [
    "too long a section",
    () => wordFile(many(5001, () => text("Go."))),
    422,
    /Introduction.*5,000 lines/,
  ],
  [
    "501 pictures",
    () =>
      wordFile(
        many(501, (at) => paragraph(picture(at))),
        { pictures: many(501, () => "") },
      ),
    422,
    /501 pictures/,
  ],
  ["far too much text", () => wordFile(["<w:p/>".repeat(4 * MB)]), 413, /too long/],
  [
    "a file that unpacks past the limit",
    () => wordFile([], { pictures: [new Uint8Array(101 * MB)] }),
    413,
    /unpacks/,
  ],
])("%s is refused with its cause", async (_, file, status, cause) => {
  expect(await refusal(read(file()))).toMatchObject({
    status,
    detail: expect.stringMatching(cause),
  })
})
