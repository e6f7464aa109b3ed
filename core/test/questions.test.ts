import fc from "fast-check"
import { expect, test } from "vitest"

import { containsAnswerKey, readQuestions, takeQuizzes } from "../src/lessons"

/** "Fee? 100 [200]": a question with its right options in brackets. */
const brief = ({ text, options }) =>
  [text, ...options.map((one) => (one.correct ? `[${one.text}]` : one.text))].join(" ")
const read = (markdown, options?) => {
  const { questions, text } = readQuestions(markdown, options)
  return [...questions.map(brief), text]
}

test.each([
  "1. Fee?\na) 100\nb) 200\nAnswer: b",
  "Q1. Fee?\n(A) 100\n(B) 200\nAns - B",
  "Question 1: Fee?\n\nA. 100\n\nB. 200\n\nCorrect answer: B. 200",
  "Q.1 Fee?\na) 100 b) 200\nAns. (b)",
  "1) Fee? (a) 100 (b) 200 Answer: b",
  "1. Fee?\na) 100\nb) 200 (Ans: b)",
  "Fee?\nA. 100\nB. 200\nANSWER: B",
  "**1\\. Fee?**\n\n   - a\\) 100\n   - b\\) 200\n\n**Answer:** Option B",
  "### Question 1\nFee?\na) 100\nb) 200\nThe correct answer is b.",
  "1. Fee?\na) 100\nb) 200\nAnswer: 200",
  "1. Fee?\na) 100\nb) 200\nAnswer:\nb) 200",
  "1. Fee?\na) 100\n*b) 200",
  "1.Fee?\nOptions:\na)100\nb)200\nKey: b",
  "1. Fee? [Ans: b]\na) 100\nb) 200",
  "1. Fee?\nA) 100\nB) 200\nAnswer: B 200",
  "Q1. Fee?\n- 100\n- 200\nAnswer: 200",
  "1. Fee?\n100\n200\nAnswer: b",
  "1. Fee?\n   1. 100\n   2. 200\nAnswer: 2",
  "1. Fee?\na) 100\nb) 200 ✓",
  "1. Fee?\na) 100\nb) 200 (correct)",
  "1. Fee?\na) 100\nb) **200**",
  "Q1. Fee?\n1) 100\n2) 200\nAns: 2",
  "1. Fee?\n(i) 100\n(ii) 200\nAns: (ii)",
  "प्रश्न १. Fee?\n(क) 100\n(ख) 200\nउत्तर: ख",
  "1. Fee?\n\n| a) 100 | b) 200 |\n| --- | --- |\n\nAnswer: b",
  "| Question | A | B | Answer |\n|-|-|-|-|\n| Fee? | 100 | 200 | B |",
  ...[
    "Right Ans : B",
    "Correct Ans. B",
    "Answer → b",
    "Ans(b)",
    "Ans) b",
    "Answer B - 200",
    "Answer Key: B",
    "Answer to Q1: b",
    "A: b",
    "Solution: 200",
    "👉 Answer: b",
    "सही जवाब: b",
    "The correct answer is 200",
    "Option B is correct",
    "## Answer\nThe right answer is B.",
    "1. Fee?\na) 100\nb) 200 ✓",
  ].map((key) => `1. Fee?\na) 100\nb) 200\n${key}`),
  "1. Fee? (B)\na) 100\nb) 200",
  "1. Fee?\na) 100 ✗\nb) 200 <-- correct answer",
])("reads %j", (text) => {
  expect(read(`Before.\n\n${text}\n\nAfter.`)).toEqual(["Fee? 100 [200]", "Before.\n\nAfter."])
  expect(readQuestions(text).questions[0].explanation).toBeUndefined()
})

const TWO = "1. Fee?\na) 100\nb) 200\n\n2. The term is\na) a year\nb) a month\n\n"
test.each([
  "Answers\n1. b\n2. a",
  "## Answer key\n\n1\\. (B)\n\n2\\. (A)",
  "Answers: 1-b, 2-a",
  "Key: 1b 2a",
  "Answers: b, a",
  "Answers\nb\na",
  "ANSWERS\nQ1: B\nQ2: A",
  "Answers\n1. 200\n2. A year",
  "1. b\n2. a",
  "Quiz answer key\n\n- b\n- a",
  "Answer 1: b\nAnswer 2: a",
  "Answers\n\n| Question | Answer |\n|-|-|\n| 1 | b |\n| 2 | a |",
  "Answers\n\n| Q | 1 | 2 |\n|-|-|-|\n| Ans | b | a |",
])("reads keys listed as %j", (keys) => {
  expect(read(TWO + keys)).toEqual(["Fee? 100 [200]", "The term is [a year] a month", ""])
})

test("a list of keys for several quizzes gives each its own", () => {
  const keys = "Answers\nPart one\n1. a\n2. a\nPart two\n1. b\n2. b\n\n## Next\n1. A customer calls"
  expect(read(`${TWO}More.\n\n${TWO}${keys}`)).toEqual([
    "Fee? [100] 200",
    "The term is [a year] a month",
    "Fee? 100 [200]",
    "The term is a year [a month]",
    "More.\n\n## Next\n1. A customer calls",
  ])
})

test("reads several right answers, explanations, wrapped lines and true or false", () => {
  const { questions, text } = readQuestions(
    [
      "1. Which count as\nproof?\na) A voter\ncard\nb) A bill\nc) Both a) and d)\nd) PAN",
      "Answer: a, b and d\nExplanation: Each has\nthe name.",
      "2. Fees are refunded.\nAnswer: False",
      "3. Pick one\na) A bank account\nb) Cash\nAnswer: B - it is quicker",
      "4. Pick again\na) Cash\nb) A bank account\nAnswer: A bank account",
    ].join("\n"),
  )
  expect(questions.map((one) => [brief(one), one.kind, one.explanation])).toEqual([
    [
      "Which count as proof? [A voter card] [A bill] Both a) and d) [PAN]",
      "multiple",
      "Each has the name.",
    ],
    ["Fees are refunded. True [False]", "single", undefined],
    ["Pick one A bank account [Cash]", "single", "it is quicker"],
    ["Pick again Cash [A bank account]", "single", undefined],
  ])
  expect(text).toBe("")
})

test("reads options in two columns, and an initial as part of its option", () => {
  expect(
    read("1. Fee?\n(a) 1 (c) 3\n(b) 2 (d) 4\nAns: c\n2. Who?\nA.Mr B. Rao\nB.Asha\nAns: A"),
  ).toEqual(["Fee? 1 2 [3] 4", "Who? [Mr B. Rao] Asha", ""])
})

test("a quiz's question that is answered in words stays as text, and its answer does not", () => {
  expect(readQuestions("1. Fee?\na) 1\nb) 2\nAns: b\n2. Why?\nAnswer: For the kit.")).toMatchObject(
    {
      questions: [{ text: "Fee?" }],
      text: "2. Why?",
      strayKeys: ["Answer: For the kit."],
    },
  )
})

test.each([
  ["Quiz\n1. Why?\nAnswer: For the kit.", "Quiz\n1. Why?"],
  ["Name the fee.\n\nCorrect answer: 200", "Name the fee."],
  ["Q1. Fee?\nA. 1\n\nC. 3\n\nB. 2\n\nAns: A", "Q1. Fee?\nA. 1\n\nC. 3\n\nB. 2"],
])("%j makes no question, and loses its key", (text, rest) => {
  expect(read(text)).toEqual([rest])
})

test("a question with no key, or a key that names no option, has no right answer", () => {
  expect(read(TWO.replace("The term is", "Term?"))).toEqual([
    "Fee? 100 200",
    "Term? a year a month",
    "",
  ])
  expect(read("1. Fee?\na) 100\nb) 200\nAnswer: d")).toEqual(["Fee? 100 200", ""])
  expect(read("Quiz\n1. The fee is\na) 100\nb) 200")).toEqual(["The fee is 100 200", "Quiz"])
  expect(read("The fee is\na) 100\nb) 200", { isQuiz: true })).toEqual(["The fee is 100 200", ""])
})

test.each([
  "1. Open the app\n   a) Tap Menu\n   b) Tap Sales\n2. Fill in the form:\n   a) Name\n   b) Phone",
  "1. Knock\n2. Who is at home?\na) Note the name\nb) Note the age\n3. Leave a card",
  "1. Is the customer in?\na) If so, greet them\nb) If not, leave a card",
  "1. Check these:\na) **PAN**\nb) Address",
  "What do you need?\na) A pen\nb) A form",
  "Q1. Can I pay later?\nAnswer: Yes\n\nQ2. Who signs?\nAnswer: A manager signs.",
  "1. Listen\nThe right answer is to walk away.\n2. Answer a customer politely.",
  "Grades\n1. A\n2. B\n3. C\n4. D",
  "```\n1. Fee?\na) 100\nb) 200\n```",
])("leaves %j as it is", (text) => {
  expect(read(text)).toEqual([text])
  expect(containsAnswerKey(text)).toBe(false)
})

test("a key with no question goes too, and a question's picture stays", () => {
  expect(readQuestions("Which sign? Ans: c\n\nAnswer: b\n\nGo on.")).toEqual({
    questions: [],
    text: "Which sign?\n\nGo on.",
    strayKeys: ["Ans: c", "Answer: b"],
  })
  expect(read("1. Sign? ![](/files/a)\n\n![](/files/b)\n\na) Stop\nb) Go\nAns: a")).toEqual([
    "Sign? [Stop] Go",
    "![](/files/a)\n\n![](/files/b)",
  ])
})

test("says whether a page holds a key", () => {
  for (const page of ["b) 200\r\nAns: b", "Answer key\n1. 200", "11. b\n12. a\n13. d\n14. a"])
    expect(containsAnswerKey(page)).toBe(true)
  expect(containsAnswerKey(TWO)).toBe(false)
})

test("lessons get their quizzes, with keys from a later lesson and twenty questions at most", () => {
  const many = Array.from({ length: 21 }, (_, at) => `Q${at + 1}. Fee?\na) 1\nb) 2\nAns: a`)
  const { modules, strayKeys } = takeQuizzes([
    { title: "Fees", body: `Read this.\n\n${TWO}` },
    { title: "Answers", body: "1. b\n2. a\n3. c" },
    { title: "Test", body: many.join("\n") },
    { title: "Safety", body: "Take care." },
    { title: "Q1. Helmet?", body: "- a) Yes\n- b) No" },
    { title: "Answer", body: "a) Yes" },
  ])
  expect(modules.map(({ title, body, quiz }) => [title, body, quiz.questions.length])).toEqual([
    ["Fees", "Read this.", 2],
    ["Test", "", 20],
    ["Test (2)", "", 1],
    ["Safety", "Take care.", 1],
  ])
  expect(brief(modules[0].quiz.questions[0])).toBe("Fee? 100 [200]")
  expect(brief(modules[3].quiz.questions[0])).toBe("Helmet? [Yes] No")
  expect(strayKeys).toEqual([{ text: "3. c", where: "Answers" }])
})

test("in any order of lines, no word is lost and no key stays", () => {
  const forms = [
    "W.",
    "1. W?",
    "Q2. W",
    "a) W",
    "b) W",
    "c) W",
    "a) W b) W",
    "Answer: b",
    "",
    "# W",
  ]
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...forms), { maxLength: 14 }), (lines) => {
      let count = 0
      const source = lines.join("\n").replace(/W/g, () => `word${count++}x`)
      const found = readQuestions(source)
      for (let at = 0; at < count; at++) expect(JSON.stringify(found)).toContain(`word${at}x`)
      expect(found.text).not.toContain("Answer")
    }),
    { seed: 7, numRuns: 1000 },
  )
})
