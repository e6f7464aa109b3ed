import { expect, test } from "vitest"

import { keepAsText, mergeModules, partsOf, splitModule, toggleAnswer } from "../src/lessons"

const options = ["100", "2*3"].map((text) => ({ text, correct: false }))
const quizOf = (count) => ({
  passMark: 70,
  questions: Array(count).fill({ text: "Fee?", kind: "single", options }),
})

test("a body parts at each line, but never inside a list, a table or code", () => {
  const parts = ["One.", "Two.\n", "1. a\n   - b\n\n2. c\n", "| a |\n| - |\n", "```\nx\n\ny\n```"]
  expect(partsOf(parts.join("\n"))).toEqual(parts)
})

test("a split takes its title from a heading, and leaves the quiz at the end", () => {
  const body = "Hello.\n\n## Prices\n\nLow.\n\n![Page 2](/files/a)\nSafety first\nTake care."
  expect(splitModule({ title: "Deck", body, quiz: quizOf(1) }, [4, 1, 3])).toEqual([
    { title: "Deck", body: "Hello.", quiz: null },
    { title: "Prices", body: "Low.", quiz: null },
    { title: "Deck (3)", body: "![Page 2](/files/a)", quiz: null },
    { title: "Safety first", body: "Take care.", quiz: quizOf(1) },
  ])
})

test("a merge keeps the second title and both quizzes, and a split undoes it", () => {
  const first = { title: "A", body: "One.", quiz: null }
  const second = { title: "2*3 [new]", body: "Two.", quiz: quizOf(11) }
  expect(splitModule(mergeModules(first, second), [1])).toEqual([first, second])
  expect(mergeModules({ ...first, quiz: quizOf(9) }, second).quiz).toEqual(quizOf(20))
  expect(mergeModules(second, second)).toBeUndefined()
})

test("a question with no key is given one or several, or goes back into the text", () => {
  const module = { title: "A", body: "One.", quiz: quizOf(1) }
  const one = toggleAnswer(module, 0, 1)
  expect(one.quiz.questions).toMatchObject([{ kind: "single", options: [{}, { correct: true }] }])
  expect(toggleAnswer(one, 0, 0).quiz.questions[0].kind).toBe("multiple")
  expect(keepAsText(module, 0)).toEqual({
    title: "A",
    body: "One.\n\nFee?\n\n- a) 100\n- b) 2\\*3",
    quiz: null,
  })
})
