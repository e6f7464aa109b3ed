import { expect, test } from "vitest"

import {
  box,
  bullet,
  deckFile,
  lettered,
  line,
  picture,
  placed,
  run,
  table,
  title,
} from "../support/deck"
import { photo } from "../support/samples"
import { refusal } from "../support/story"
import { useImport } from "./support"

const { read, summary } = useImport()
const slide = (...shapes) => ({ shapes })

test("a deck gives its titles, text, tables and pictures, and lists its notes and hidden slides", async () => {
  const fee = line(run("500", 'strike="sngStrike"'), run(" 250"), run("1", 'baseline="30000"'))
  const file = deckFile(
    [
      slide(title("Solar kits"), box("For new agents")),
      { ...slide(box(bullet("Lantern"), bullet("One bulb", 1)), title("Kits")), notes: "Smile." },
      { ...slide(title("Old prices")), hidden: true },
      slide(
        title("Prices"),
        table([
          ["Kit", "Fee"],
          ["Lantern", ""],
        ]),
      ),
      slide(title("Prices"), box(fee), picture(0, 'hidden="1"')),
      slide(picture(0, 'descr="The panel"')),
    ],
    [await photo().png().toBuffer()],
  )
  const body = [
    "For new agents",
    "## Kits",
    "- Lantern\n  - One bulb",
    "## Prices",
    "| Kit | Fee |\n| --- | --- |\n| Lantern |  |",
    "~~500~~ 250<sup>1</sup>",
    "---",
    "![The panel](picture)",
  ]
  expect(await summary(file)).toEqual({
    title: "Solar kits",
    modules: [["Solar kits", body.join("\n\n")]],
    leftOut: [
      "Slide 2: The speaker's notes: “Smile.”",
      "Slide 3: A hidden slide: “Old prices”",
      "Slide 5: A hidden object",
    ],
  })
})

test("a slide is read as it is laid out, without what lies beside it", async () => {
  const file = deckFile([
    slide(
      title("Rules"),
      placed(0, 90, 100, 10, box("Ask if unsure.")),
      placed(55, 32, 40, 40, box("Take cash")),
      placed(5, 20, 40, 10, box("Always")),
      placed(55, 20, 40, 10, box("Never")),
      placed(120, 20, 40, 10, box("Half price")),
      placed(5, 29, 40, 40, box("Show your ID")),
    ),
  ])
  expect(await summary(file)).toMatchObject({
    modules: [["Rules", "Always\n\nShow your ID\n\nNever\n\nTake cash\n\nAsk if unsure."]],
    leftOut: ["Slide 1: An object beside the slide: “Half price”"],
  })
})

test("a slide that repeats a question to show its answer gives the key, and is not shown", async () => {
  const file = deckFile([
    slide(title("Fees"), box("Learn them.")),
    slide(title("Q1. How much?"), box("A. 100", "B. 200")),
    slide(title("Q1. How much?"), box("A. 100", "B. 200 ✓")),
  ])
  expect((await summary(file)).modules).toEqual([["Fees", "Learn them.", "How much? 100 [200]"]])
})

test("a question that is parted from its picture is pointed out", async () => {
  const shapes = [box("Q1. Which sign?"), picture(0), box("A. Stop", "B. Go", "Answer: A")]
  const file = deckFile([slide(title("Signs"), ...shapes)], [await photo().png().toBuffer()])
  expect(await summary(file)).toMatchObject({
    modules: [["Signs", "![](picture)", "Which sign? [Stop] Go"]],
    leftOut: ["Under “Signs”: A question's picture: “Which sign?”"],
  })
})

test("its sections are modules, and a logo on each slide is left out", async () => {
  const slides = ["Kits", "Kits", "Kits", "Pay", "Pay"].map((section, at) => ({
    ...slide(box(`Point ${at}`), picture(0)),
    section,
  }))
  expect(await summary(deckFile(slides, [await photo().png().toBuffer()]))).toEqual({
    title: "Field deck",
    modules: [
      ["Kits", "Point 0\n\n---\n\nPoint 1\n\n---\n\nPoint 2"],
      ["Pay", "Point 3\n\n---\n\nPoint 4"],
    ],
    leftOut: ["Most slides: A repeated picture"],
  })
})

test("its questions end a module as its quiz, in a slide's text or as its title", async () => {
  const options = [lettered("100"), lettered("200")]
  const file = deckFile([
    slide(title("Fees"), box("Learn them.")),
    slide(
      title("Quiz"),
      box("1. The fee?", ...options, "Answer: b", "2. The fine?", ...options, "Ans - A"),
    ),
    slide(title("Pay"), box("It is monthly.")),
    slide(title("Q1. How much?"), box(...options, "Answer: a")),
    slide(title("Q2. And later?"), box(...options)),
  ])
  expect((await summary(file)).modules).toEqual([
    ["Fees", "Learn them.", "The fee? 100 [200]", "The fine? [100] 200"],
    ["Pay", "It is monthly.", "How much? [100] 200", "And later? 100 200"],
  ])
})

test.each([
  ["301 slides", Array(301).fill(slide()), /301 slides, and the limit is 300/],
  ["only hidden slides", [{ ...slide(title("Old")), hidden: true }], /no text/],
])("a deck of %s is refused with its cause", async (_, slides, cause) => {
  expect((await refusal(read(deckFile(slides)))).detail).toMatch(cause)
})
