import fc from "fast-check"
import { expect, test } from "vitest"

import { readQuestions, splitOutline } from "../src/lessons"
import { createMarkdownParser } from "../src/markdown/parser"
import { readHtml } from "../src/paste/html"
import { pastedToMarkdown } from "../src/paste/plain"

const parser = createMarkdownParser()
const shown = (markdown) => parser.render(markdown).replace(/\n/g, "")
const rowsOf = (markdown) =>
  [...shown(markdown).matchAll(/<tr>(.*?)<\/tr>/g)].map(([, row]) =>
    [...row.matchAll(/<t[hd]>(.*?)<\/t[hd]>/g)].map(([, cell]) => cell),
  )
const fromHtml = (html) => pastedToMarkdown(readHtml(html).text)

test.each([
  ["tabs", "Model\tPrice\tWarranty\r\nFan\t\t18 months\r\nLamp\t900\t1 year"],
  ["spaces", "Model  Price  Warranty\nFan           18 months\nLamp   900    1 year"],
])("rows parted by %s are a table, and an empty cell stays empty", (_, text) => {
  const markdown = pastedToMarkdown(`Prices\n${text}\nAsk for more.`)
  expect(rowsOf(markdown)).toEqual([
    ["Model", "Price", "Warranty"],
    ["Fan", "", "18 months"],
    ["Lamp", "900", "1 year"],
  ])
  expect(shown(markdown)).toMatch(/^<p>Prices<\/p><table>.*<\/table><p>Ask for more.<\/p>$/)
})

test("a spreadsheet's corner, line breaks and bars stay in their cells", () => {
  expect(rowsOf(pastedToMarkdown('\tMay\tJune\n1.\t"Two\nlines"\ta|b\nFan 12"\t2*3*4\t'))).toEqual([
    ["", "May", "June"],
    ["1.", "Two<br>lines", "a|b"],
    ["Fan 12&quot;", "2*3*4", ""],
  ])
})

test.each([
  [
    "•\tFans\no\tTable\n§\tSmall\no\tWall\n•\tLamps",
    "- Fans\n  - Table\n    - Small\n  - Wall\n- Lamps",
  ],
  ["• Fans\no Table\n• Lamps", "- Fans\n  - Table\n- Lamps"],
  ["- Fans\n\t- Table\n- Lamps", "- Fans\n  - Table\n- Lamps"],
  ["1.\tOpen\na)\tMenu\nb)\tSales\n2.\tSave", "1. Open\n   - a) Menu\n   - b) Sales\n2. Save"],
  ["1. Greet\n2. Listen\nThen write it down.", "1. Greet\n2. Listen\n\nThen write it down."],
  [
    "1. Greet the customer by name, and say who\nyou are\n2. Listen",
    "1. Greet the customer by name, and say who\n   you are\n2. Listen",
  ],
  ["• Fans\nprice*rate*2", "- Fans\n\nprice\\*rate\\*2"],
  ["Next:\n3. Sign", "Next:\n\n3. Sign"],
])("the list %j keeps its levels", (text, markdown) => {
  expect(pastedToMarkdown(text)).toBe(markdown)
  expect(pastedToMarkdown(markdown)).toBe(markdown)
})

test.each(["price*rate*2", "2**3**4", "> 5 years", "+ 18% tax", "A. Kumar signs.", "o dear"])(
  "%j reads as typed",
  (text) =>
    expect(shown(pastedToMarkdown(`\t${text}`))).toBe(`<p>${text.replace(">", "&gt;")}</p>`),
)

test("Markdown stays as it is", () => {
  const markdown =
    "# Fans\n\n**Bold**, *slanted* and `a*b`.\n\n1. One\n\n   More.\n   - Two\n\n| a | b |\n| - | - |\n| 1 | 2 |\n\n---\n\n```\n•\ta*b\n```"
  expect(pastedToMarkdown(markdown)).toBe(markdown)
})

test("a chat's bold lines start modules, and rows in capitals are a table", () => {
  const text = "*Prices*\nSKU MRP EMI\nFAN1 1200 100\nLAMP 900 75\n*Safety*\nTake care."
  const { modules } = splitOutline(pastedToMarkdown(text))
  expect(modules.map(({ title }) => title)).toEqual(["Prices", "Safety"])
  expect(rowsOf(modules[0].body)).toEqual([
    ["SKU", "MRP", "EMI"],
    ["FAN1", "1200", "100"],
    ["LAMP", "900", "75"],
  ])
})

test.each([
  "1. What is the fee?\na) 100\nb) 200\nAnswer: b\n2. When?\na) Now\nb) Later\nAnswer: b",
  "1.\tWhat is the fee?\nA. 100\n*B. 200\n2.\tWhen?\nA. Now\n*B. Later",
  "Q1. What is the fee?\na) 100\tb) 200\nAns - B\nQ2. When?\na) Now    b) Later\nAns - B",
  "Question\tA\tB\tAnswer\nWhat is the fee?\t100\t200\tB\nWhen?\tNow\tLater\tB",
  "1. What is the fee?\na) 100\nb) 200\n2. When?\na) Now\nb) Later\nAnswers\n1\tb\n2\tb",
])("the pasted questions %j become a quiz", (text) => {
  const { modules } = splitOutline(pastedToMarkdown(text))
  expect(modules.map(({ body }) => body)).toEqual([""])
  expect(modules[0].quiz.questions).toMatchObject([
    { text: "What is the fee?", options: [{ correct: false }, { text: "200", correct: true }] },
    { text: "When?", options: [{ correct: false }, { text: "Later", correct: true }] },
  ])
})

test("no word is lost, moved or turned into code", () => {
  const starts = [
    "",
    "",
    "• ",
    "o\t",
    "\t- ",
    "1. ",
    "2) ",
    "a) ",
    "    ",
    "# ",
    "*",
    "\n",
    "W\t",
    "W  ",
  ]
  const ends = ["", "", ".", "*", "*W", "\tW", "\t", "\n"]
  const line = fc.tuple(fc.constantFrom(...starts), fc.constantFrom(...ends))
  fc.assert(
    fc.property(fc.array(line, { maxLength: 10 }), (lines) => {
      let count = 0
      const text = lines
        .map(([start, end]) => `${start}W${end}`)
        .join("\n")
        .replace(/W/g, () => `Word${count++}x`)
      const markdown = pastedToMarkdown(text)
      expect(shown(markdown).match(/Word\d+x/g)).toEqual(text.match(/Word\d+x/g))
      expect(shown(markdown)).not.toContain("<code>")
    }),
    { seed: 7, numRuns: 1000 },
  )
})

test("a web page keeps its headings, nested lists, marks and links", () => {
  const html = `<style>p{}</style><h1>Fans</h1><h2><b>Prices</b></h2>
    <p>Was <s>500</s> 400<sup>1</sup>, <b>Note:</b>a*b &amp; <a href="https://a.example/x(1)">more</a>
    <a href="javascript:go()">here</a><span style="display: none">secret</span></p>
    <ol start="3"><li>Open<ol type="a"><li>Menu<li>Sales</ol><li><p>Save</p><p>It is sent.</p></ol>`
  expect(fromHtml(html).split("\n")).toEqual([
    "# Fans",
    "",
    "## Prices",
    "",
    "Was ~~500~~ 400<sup>1</sup>, <b>Note:</b>a\\*b & [more](https://a.example/x%281%29) here",
    "",
    "3. Open",
    "   - a) Menu",
    "   - b) Sales",
    "4. Save",
    "",
    "   It is sent.",
  ])
})

test("Word's and Google Docs' lists are nested", () => {
  const word = (level, label, text) =>
    `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='font-family:Symbol'><span style='mso-list:Ignore'>${label}<span>&nbsp;&nbsp; </span></span></span><![endif]>${text}<o:p></o:p></p>`
  expect(fromHtml(word(1, "1.", "Fans") + word(2, "o", "Table") + word(1, "2.", "Lamps"))).toBe(
    "1. Fans\n   - Table\n2. Lamps",
  )
  const docs = (level, text, weight = 400) =>
    `<li aria-level="${level}"><p><span style="font-weight:${weight}">${text}</span></p></li>`
  const list = `<ul>${docs(1, "Fans", 700)}<ul>${docs(2, "Table")}</ul>${docs(1, "Lamps")}</ul>`
  expect(fromHtml(`<b style="font-weight:normal">${list}</b>`)).toBe(
    "- **Fans**\n  - Table\n- Lamps",
  )
})

test("a table keeps merged cells and lists in place, and a layout table is only its text", () => {
  const table = `<table><tr><th>Zone<th colspan=2>Price<tr><td rowspan=2>North<td><td><ul><li>a<li>b</ul><tr><td>9<td>x|y</table>`
  const markdown = fromHtml(`<table><tr><td>Dear all<td>${table}</table>`)
  expect(markdown).toMatch(/^Dear all\n\n\|/)
  expect(rowsOf(markdown)).toEqual([
    ["Zone", "Price", ""],
    ["North", "", "• a<br>• b"],
    ["North", "9", "x|y"],
  ])
})

test("a document's rows that are parted by tabs are a table", () => {
  const tabs = (count) => `<span style='mso-tab-count:${count}'>&nbsp;&nbsp; </span>`
  const word = `<p><b>Model${tabs(1)}Price${tabs(1)}Term</b></p><p>Fan${tabs(2)}18</p>`
  const mail = '<div>Lamp<span style="white-space:pre">\t9\t</span>6</div>'
  expect(rowsOf(fromHtml(word + mail))).toEqual([
    ["<strong>Model</strong>", "<strong>Price</strong>", "<strong>Term</strong>"],
    ["Fan", "", "18"],
    ["Lamp", "9", "6"],
  ])
})

test("questions in a rich list are read too", () => {
  const html = "<ol><li>Fee?<ol type=a><li>100<li><b>200</b></ol></ol>"
  expect(readQuestions(fromHtml(html)).questions[0].options[1]).toEqual({
    text: "200",
    correct: true,
  })
})

test("HTML that adds nothing, or is past reading, gives way to the plain text", () => {
  expect(readHtml('<div># A</div><img src="x"><div>• b</div>')).toEqual({
    text: "",
    pictures: 1,
  })
  expect(fromHtml(`${"<b>".repeat(5000)}deep`)).toBe("")
})

test("a heading keeps what is struck out in it, and invisible text stays out", () => {
  const html = '<h2>Fee <s>500</s> 250</h2><p>Pay.<span style="visibility:hidden">No</span></p>'
  expect(readHtml(html).text).toBe("## Fee ~~500~~ 250\n\nPay.")
})
