import { hi } from "../server/src/shared/languages/hi"
import { pagePicture } from "../server/test/support/photos"
import { choose, rowOf } from "./support/agent-page"
import { button, openAs, text } from "./support/app"
import { faultsOn } from "./support/audit"
import { expect, invitedAgent, pdf, photo, publishedProgram, targetFor, test } from "./support/test"

test.use({ viewport: { width: 360, height: 640 }, locale: "hi-IN" })

const QUIZ = {
  passMark: 100,
  questions: [
    {
      text: "सबसे पहले क्या दिखाएँ?",
      kind: "single",
      options: [
        { text: "अपना पहचान पत्र", correct: true },
        { text: "दाम की सूची", correct: false },
      ],
    },
  ],
}

const jpeg = async (image) => ({
  name: "photo.jpg",
  mimeType: "image/jpeg",
  buffer: await image.jpeg({ quality: 100 }).toBuffer(),
})

test("an agent does all their work in Hindi on a small phone, and Home shows it", async ({
  page,
  manager,
}) => {
  const follow = (name) => page.getByRole("link", { name }).click()
  const press = (name) => button(page, name).click()
  const check = async (shown) => {
    await expect(text(page, shown).first()).toBeVisible()
    expect(await faultsOn(page)).toEqual([])
  }

  await manager.checklist.create({ kind: "id", label: "आधार कार्ड" })
  const lesson = { title: "दरवाज़े पर", body: "पहले अपना पहचान पत्र दिखाएँ।", quiz: QUIZ }
  await publishedProgram(manager, [lesson], {
    type: "induction",
    title: "पहला हफ़्ता",
    assignOnApproval: true,
  })
  const folder = await manager.folders.create({ name: "दाम" })
  const { fileKey } = await manager.files.upload({ file: pdf() })
  await manager.toolkit.create({ title: "दाम की सूची", kind: "pdf", fileKey, folderId: folder.id })
  const agent = await invitedAgent(manager, "आशा राव")

  await page.goto(`/agent?code=${agent.code}`)
  await press(hi.signIn.continue)
  await check(hi.status.seenBy("North Team"))
  await choose(page, "आधार कार्ड", await jpeg(photo()))
  await expect(rowOf(page, "आधार कार्ड")).toContainText(hi.document.added)
  await press(hi.status.submit)
  await expect(text(page, hi.status.waiting("North Team").text)).toBeVisible()

  await manager.agents.approve({ id: agent.id })
  const period = { periodStart: "2020-01-01", periodEnd: "2199-01-01" }
  const result = await targetFor(manager, agent, { product: "सिम कार्ड", unit: "सिम", ...period })
  await manager.tasks.create({
    title: "दुकानों पर जाएँ",
    totalQty: 20,
    shares: [{ agentId: agent.id }],
  })
  expect((await manager.dashboard.get()).openTasks).toBe(1)
  await page.goto("/agent")
  await check(hi.toDo.count(3))

  await follow(hi.toDo.open.program)
  await follow(hi.programs.start)
  await page.getByRole("radio", { name: "अपना पहचान पत्र" }).check()
  await press(hi.quiz.check)
  await expect(text(page, hi.programs.completed)).toBeVisible()

  await page.goto("/agent")
  await follow(hi.toDo.open.target)
  await check(hi.targets.yourGoal)
  await page.getByLabel(hi.targets.achieved("सिम")).fill("१२०")
  const evidence = await jpeg(pagePicture(2000, 2600))
  await page.getByLabel(hi.targets.addEvidence).setInputFiles(evidence)
  await expect(button(page, hi.targets.submit)).toBeEnabled()
  const sentBytes = await page.locator("[type=file]").evaluate(({ files }) => files[0].size)
  expect(sentBytes).toBeLessThan(evidence.buffer.length)
  await press(hi.targets.submit)
  await check(hi.targets.waiting)
  expect((await manager.targetAssignments.approve({ id: result.id })).evidenceKey).not.toBeNull()

  await follow(hi.layout.toNext)
  await follow(hi.toDo.open.task)
  await check(hi.tasks.soFar)
  await press(hi.tasks.allDone("20"))
  await follow(hi.layout.toNext)
  await check(hi.toDo.none.title)

  await follow(hi.toolkit.title)
  await follow("दाम")
  await check("दाम की सूची")
  await follow("दाम की सूची")

  await expect
    .poll(() => manager.dashboard.get())
    .toMatchObject({
      pendingApprovals: 0,
      induction: { completed: 1 },
      targetAchievement: [{ agentId: agent.id, percent: 120 }],
      openTasks: 0,
      toolkitViews: { total: 1 },
    })
  await openAs(page, manager)
  await expect(button(page, /आशा राव.*120%/)).toBeVisible()
  for (const shown of ["1 of 1 completed", "1 view"]) await expect(text(page, shown)).toBeVisible()
})
