import { button, fill, openAs, tap, text } from "./support/app"
import { activeAgent, assignTo, expect, publishedProgram, test } from "./support/test"

test("an agent who is out of attempts is found and granted another, and due dates move at once", async ({
  page,
  manager,
}) => {
  const asha = await activeAgent(manager, "Asha Rao")
  const ravi = await activeAgent(manager, "Ravi Nair")
  const options = [true, false].map((correct) => ({ text: String(correct), correct }))
  const questions = [{ text: "What is the fee?", kind: "single", options }]
  const program = await publishedProgram(manager, [
    { title: "Fees", quiz: { passMark: 100, questions } },
  ])
  const [{ id: moduleId, quiz }] = program.modules
  const { id } = await assignTo(manager, program, asha)
  await assignTo(manager, program, ravi)
  const answers = { [quiz.questions[0].id]: [quiz.questions[0].options[1].id] }
  await asha.companion.completeModule({ id, moduleId, answers })
  await openAs(page, manager, `programs/${program.id}`)

  await tap(page, /What is the fee.*1 of 1 wrong/)
  await tap(page, "Add explanation to question 1")
  await fill(page, { "Explanation 1": "It is on the price list.", "Attempts allowed": "1" })
  for (const name of ["Done", "Save changes", "Save for everyone"]) await tap(page, name)
  await expect(button(page, /Asha Rao.*Out of attempts/)).toBeVisible()
  await expect(button(page, /Ravi Nair/)).not.toContainText("Out of attempts")
  await tap(page, "Out of attempts 1", "radio")
  await expect(button(page, /Ravi Nair/)).toBeHidden()
  await tap(page, /Asha Rao/)
  await tap(page, "Grant another attempt")
  await expect(button(page, "Grant another attempt")).toBeHidden()
  await tap(page, /^Fees/, "checkbox")
  await expect(text(page, "Mark done without the quiz?")).toBeVisible()
  for (const name of ["Cancel", "Back"]) await tap(page, name)

  await tap(page, "All 2", "radio")
  await expect(button(page, /Asha Rao/)).not.toContainText("Out of attempts")
  await expect(button(page, /Ravi Nair/)).toBeVisible()
  await page.getByRole("searchbox").fill("ravi")
  await expect(button(page, /Asha Rao/)).toBeHidden()
  for (const name of ["More actions", "Change due dates"]) await tap(page, name)
  await tap(page, "In 14 days", "radio")
  await tap(page, "Change for 1 agent")
  await expect(text(page, "Due date changed for 1 agent")).toBeVisible()
  const { items } = await manager.assignments.list({ programId: program.id })
  expect(items.map(({ dueDate }) => !!dueDate)).toEqual([false, true])
})
