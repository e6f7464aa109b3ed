import fc from "fast-check"
import { expect, test } from "vitest"

import { shuffledQuestions } from "../../src/agent-page/programs/shuffle"
import { useServer } from "../support/server"
import { activeAgent, assignTo, newAgency, publishedProgram } from "../support/story"
import { activeContent, HOSTILE, visitAs } from "../support/visitor"

const world = useServer()

const question = (text) => ({
  text,
  kind: "single",
  options: [true, false].map((correct) => ({ text: correct ? "Yes" : "No", correct })),
})

async function answering(questions, fields = {}) {
  const manager = await newAgency(world.url)
  const agent = await activeAgent(manager)
  const program = await publishedProgram(manager, [
    { title: "A", quiz: { passMark: 70, questions, ...fields } },
  ])
  const { id } = await assignTo(manager, program, agent)
  const [{ id: moduleId, quiz }] = program.modules
  const path = `/agent/programs/${id}/modules/${moduleId}`
  const visitor = await visitAs(agent)
  /** Sends the form of `page` with the first `wrong` questions answered wrongly. */
  const answer = (page, wrong) =>
    visitor.send(path, [
      ...[...page.markup.matchAll(/name="(revision|attempt)" value="(\w+)"/g)].map((one) =>
        one.slice(1),
      ),
      ...quiz.questions.map((one, at) => [one.id, one.options[at < wrong ? 1 : 0].id]),
    ])
  const attempts = async () => (await manager.assignments.get({ id })).modules[0].attempts
  return { manager, program, module: { id, moduleId }, visitor, path, answer, attempts }
}

const ticks = ({ markup }) => markup.match(/<input[^>]*checked/g) ?? []
const orderOf = ({ markup }) => markup.match(/(?<=<input\s+type="radio"[^>]*value=")[^"]+/g)

test("each attempt is blank and in a new order, and a failure names only what to study", async () => {
  const questions = Array.from({ length: 15 }, (_, at) => question(`Topic ${at + 1}?`))
  const { visitor, path, answer, attempts } = await answering(questions, { passMark: 100 })
  expect((await visitor.send(path)).text).toContain("Answer its questions")
  const first = await visitor.open(path)
  const failed = await answer(first, 2)
  expect(failed.text).toMatch(
    /Not passed: 13 of 15 right \(86%\).* lesson Topic 1\? Topic 2\? 1\. /,
  )
  expect(ticks(failed)).toEqual([])
  expect(failed.markup).not.toContain("correct")
  expect(orderOf(failed)).not.toEqual(orderOf(first))
  expect(orderOf(failed).toSorted()).toEqual(orderOf(first).toSorted())
  expect((await visitor.open(failed.path)).markup).toBe(failed.markup)

  expect((await answer(first, 1)).text).toContain("already checked")
  expect((await answer(failed, 0)).text).toContain("Passed with 100%.")
  expect(await attempts()).toMatchObject([{ score: 86 }, { score: 100 }])
})

test("the last attempt closes the quiz until another is granted, and a pass shows explanations", async () => {
  const { manager, module, visitor, path, answer } = await answering(
    [{ ...question(HOSTILE), explanation: `The badge comes first. ${HOSTILE}` }],
    { maxAttempts: 1 },
  )
  const first = await visitor.open(path)
  expect(first.text).toContain("1 attempt left")
  const failed = await answer(first, 1)
  expect(failed.text).toContain("Ask your manager for another")
  expect(failed.markup).not.toMatch(/type="radio"|form="take"|badge comes/)

  await manager.assignments.grantAttempt(module)
  const passed = await answer(await visitor.open(path), 0)
  expect(passed.text).toMatch(/Passed with 100%.*The badge comes first/)
  for (const { markup } of [failed, passed]) expect(activeContent(markup)).toEqual([])
})

test("a quiz that was edited meanwhile keeps the agent's ticks and records nothing", async () => {
  const { manager, program, visitor, path, answer, attempts } = await answering([question("One")])
  const seen = await visitor.open(path)
  const modules = structuredClone(program.modules)
  modules[0].quiz.questions.push(question("Two"))
  await manager.programs.update({ id: program.id, modules })
  const again = await answer(seen, 0)
  expect(again.text).toMatch(/no attempt was used.*Two/)
  expect(ticks(again)).toHaveLength(1)
  expect(await attempts()).toEqual([])
})

function shownBeside(last, seed) {
  const options = ["Cash", "Card", "Cheque", last].map((text) => ({ id: text, text }))
  return shuffledQuestions([{ id: "q", options }], seed)[0].options.map(({ text }) => text)
}

test.each([
  "All of the above",
  "None of these",
  "Both 1 and 2",
  "(i) & (iii)",
  "उपरोक्त सभी",
  "इनमें से कोई नहीं",
  "(क) और (ख) दोनों",
])("options keep their order beside %s", (last) => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      expect(shownBeside(last, seed)).toEqual(["Cash", "Card", "Cheque", last])
    }),
    { seed: 1 },
  )
})

test.each(["Both A and B", "(a) or (c)"])("options show their letters beside %s", (last) => {
  expect(shownBeside(last, "")).toEqual(["a) Cash", "b) Card", "c) Cheque", `d) ${last}`])
})

test.each(["1,200", "Show a badge or a card"])("options are shuffled beside %s", (last) => {
  const firsts = Array.from({ length: 20 }, (_, seed) => shownBeside(last, `${seed}`)[0])
  expect(firsts).toContain(last)
})
