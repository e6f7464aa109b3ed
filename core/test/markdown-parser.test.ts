import fc from "fast-check"
import { expect, test } from "vitest"

import { pictureKeysIn, pictureMarkdown } from "../src"
import { createMarkdownParser } from "../src/markdown/parser"

const parser = createMarkdownParser()
const KEY = "0f8fad5b-d9cb-469f-a165-70867728950e"
const SEEDED = { seed: 19, numRuns: 300 }
const render = (text: string) => parser.render(text).replaceAll("\n", "")
const hrefs = (text: string) => Array.from(render(text).matchAll(/href="(.*?)"/g), ([, to]) => to)

test.each([
  ["₹250<sup>1</sup> H<sub>2</sub>O", "₹250<sup>1</sup> H<sub>2</sub>O"],
  ["~~500~~ <s>450</s>400", "<s>500</s> <s>450</s>400"],
  ["<b>Note:</b>pay <i>now</i>", "<strong>Note:</strong>pay <em>now</em>"],
  ["one<br>two", "one<br>two"],
  ["<sup>open", "&lt;sup&gt;open"],
  ["\\<sup>1</sup>", "&lt;sup&gt;1&lt;/sup&gt;"],
  ["**a <i>b** c</i>", "<strong>a &lt;i&gt;b</strong> c&lt;/i&gt;"],
  ['<b class="x">a</b>', "&lt;b class=&quot;x&quot;&gt;a&lt;/b&gt;"],
  [`[see](/files/${KEY})`, "see"],
])("%s", (text, markup) => expect(render(text)).toBe(`<p>${markup}</p>`))

test("a cell holds several lines", () => {
  expect(render("| A |\n|-|\n| • one<br>• two |")).toContain("<td>• one<br>• two</td>")
})

test("a list keeps its own labels, where every item has one", () => {
  const labels = (text: string) =>
    Array.from(render(text).matchAll(/data-label="(.*?)"/g), ([, label]) => label)
  expect(labels("1. Check\n   - a) ID\n   - b) **Bill**\n     - iv. Date")).toEqual([
    "a)",
    "b)",
    "iv.",
  ])
  expect(labels("- (A) x\n- (1) x\n- 1.2 x\n- क) x")).toEqual(["(A)", "(1)", "1.2", "क)"])
  expect(labels("- A. Kumar\n- Ravi")).toEqual([])
  expect(labels("- Mr. Rao\n- Dr. Shah")).toEqual([])
  expect(labels("- 1.5 kg of rice\n- 2.5 kg of flour")).toEqual([])
})

test("a typed address is a link, and a missing space after a full stop is not", () => {
  expect(hrefs("See https://a.example/x, www.acme.co.ke, acme.in or bit.ly/q. a@acme.com")).toEqual(
    [
      "https://a.example/x",
      "http://www.acme.co.ke",
      "http://acme.in",
      "http://bit.ly/q",
      "mailto:a@acme.com",
    ],
  )
  expect(hrefs("www.acme.online, not the acme.store")).toEqual(["http://www.acme.online"])
  expect(hrefs("It is done.In notes.md, Rs.500, ftp://a.com and //b.com")).toEqual([])
})

test("a text of nothing but addresses stays text, and the next is not affected", () => {
  expect(hrefs("a.com ".repeat(10_001))).toEqual([])
  expect(hrefs("a.com")).toHaveLength(1)
})

const piecesOf = (...pieces: string[]) =>
  fc.array(fc.constantFrom(...pieces), { maxLength: 25 }).map((all) => all.join(""))

test("any description comes back as it was written, on one line", () => {
  const marks = [..."\\[]()`*_~<>&|!# \na", "&amp;", "<b>", "http://a.com", `](/files/x)`]
  fc.assert(
    fc.property(piecesOf(...marks), fc.boolean(), (description, inCell) => {
      const picture = pictureMarkdown(KEY, description)
      const text = inCell ? `| ${picture} |\n|-|` : picture
      const tokens = parser.parse(text, {}).flatMap(({ children }) => children ?? [])
      expect(tokens.map(({ type, content }) => [type, content])).toEqual([
        ["image", description.replace(/\s+/g, " ").trim()],
      ])
      expect(pictureKeysIn(text)).toEqual([KEY])
    }),
    SEEDED,
  )
})

test("tags always close in the order that they opened", () => {
  const marks = [
    "<b>",
    "</b>",
    "<sup>",
    "</sup>",
    "**",
    "_",
    "~~",
    "[",
    "](http://a.com)",
    "a",
    " ",
  ]
  fc.assert(
    fc.property(piecesOf(...marks), (text) => {
      const open: string[] = []
      for (const [, closing, name] of render(text).matchAll(/<(\/?)(?!hr)(\w+)/g))
        if (closing) expect(open.pop()).toBe(name)
        else open.push(name!)
      expect(open).toEqual([])
    }),
    SEEDED,
  )
})
