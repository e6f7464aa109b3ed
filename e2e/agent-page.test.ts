import { added, choose, openAgentPage, rowOf } from "./support/agent-page"
import {
  assignTo,
  expect,
  invitedAgent,
  sendDocument,
  photo,
  publishedProgram,
  test,
} from "./support/test"

const QUIZ = {
  passMark: 100,
  questions: [
    {
      text: "What do you show first?",
      kind: "single",
      options: [
        { text: "Your badge", correct: true },
        { text: "The prices", correct: false },
      ],
    },
  ],
}

const idPhoto = async () => ({
  name: "id.jpg",
  mimeType: "image/jpeg",
  buffer: await photo().jpeg().toBuffer(),
})

async function openPage(page, manager) {
  await manager.checklist.create({ kind: "id", label: "National ID" })
  await manager.checklist.create({ kind: "permit", label: "Permit", expires: true })
  const agent = await invitedAgent(manager, "Wanjiru Achieng Kamau-Odhiambo")
  await openAgentPage(page, agent)
  return agent
}

const fileField = (page, name) =>
  page.getByRole("group", { name, exact: true }).getByLabel("photo or file")

for (const javaScriptEnabled of [true, false]) {
  test.describe(`with script ${javaScriptEnabled ? "on" : "off"}`, () => {
    test.use({ javaScriptEnabled, viewport: { width: 320, height: 640 } })

    test("an agent sends documents and takes a program on a small phone", async ({
      page,
      manager,
    }) => {
      const sizes = []
      const violations = []
      page.on("response", (response) => {
        if (response.status() === 200 && response.request().resourceType() === "document")
          sizes.push(
            response
              .request()
              .sizes()
              .then(({ responseBodySize }) => responseBodySize),
          )
      })
      page.on(
        "console",
        (line) => /Content Security/.test(line.text()) && violations.push(line.text()),
      )
      const tap = async (role, name) => {
        expect((await page.locator("main").boundingBox()).width).toBe(320)
        await page.getByRole(role, { name }).click()
      }

      const agent = await openPage(page, manager)
      await expect(page.getByRole("button", { name: "Submit for review" })).toBeDisabled()
      for (const [done, name] of ["National ID", "Permit"].entries()) {
        if (name === "Permit") await page.getByLabel("Expiry date").fill("2099-01-31")
        await fileField(page, name).setInputFiles(await idPhoto())
        if (!javaScriptEnabled)
          await page
            .getByRole("group", { name, exact: true })
            .getByRole("button", { name: "Upload" })
            .click()
        await expect(page.getByText(/^Added/)).toHaveCount(done + 1)
      }
      await tap("button", "Submit for review")
      await expect(page.getByRole("heading", { name: "Waiting for review" })).toBeVisible()

      await manager.agents.approve({ id: agent.id })
      const body = "Show your badge.\n\n![Badge](https://example.com/badge.png)"
      await assignTo(
        manager,
        await publishedProgram(manager, ["Welcome", { title: "At the door", body, quiz: QUIZ }]),
        agent,
      )
      await tap("link", "Programs")
      await tap("link", "Selling well")
      await tap("link", "Start")
      await tap("button", "Mark as done")
      await tap("radio", "The prices")
      await tap("button", "Check my answers")
      await expect(page.getByRole("alert")).toContainText("Not passed")
      await tap("radio", "Your badge")
      await tap("button", "Try again")
      await expect(page.getByText("You have completed this program.")).toBeVisible()
      await tap("link", "Back to your programs")
      await tap("button", "Sign out")
      await expect(page.getByRole("heading", { name: "You are signed out" })).toBeVisible()

      expect(violations).toEqual([])
      expect(Math.max(...(await Promise.all(sizes)))).toBeLessThan(30 * 1024)
    })

    test("a recruit sends two sides of an ID, a bank account and an agreement", async ({
      page,
      manager,
    }) => {
      const account = "0112 9876 5432"
      const wording = "I will wear my badge.\n\nI will hand in all cash by Friday."
      for (const entry of [
        { kind: "id", label: "National ID", hint: "Both sides, with all four corners showing." },
        { kind: "bank", label: "Bank account", type: "text", private: true },
        { kind: "kin", label: "Next of kin", type: "text", required: false },
        { kind: "conduct", label: "Code of conduct", type: "agreement", wording },
      ])
        await manager.checklist.create(entry)
      const agent = await invitedAgent(manager)
      await openAgentPage(page, agent)
      const [id, bank, kin] = ["National ID", "Bank account", "Next of kin"].map((label) =>
        rowOf(page, label),
      )
      const upload = async () =>
        javaScriptEnabled || (await id.getByRole("button", { name: "Upload" }).click())

      await bank.getByRole("textbox").fill(account)
      await choose(page, "National ID", await idPhoto())
      await upload()
      await added(page, "National ID")
      await id.getByLabel("Add the back").setInputFiles(await idPhoto())
      await upload()
      await expect(id.getByText("Added · 2 pages")).toBeVisible()
      // Without script, the first photo took the account with it.
      if (javaScriptEnabled) {
        await expect(id.getByRole("img", { name: "Your photo" })).toHaveCount(2)
        await bank.getByRole("textbox").press("Enter")
      }
      await expect(bank.getByText("•••• 5432")).toBeVisible()
      await expect(bank.locator("[name=value]")).toHaveValue("")

      await page.getByText("Read and accept").click()
      await expect(page.getByText("hand in all cash")).toBeVisible()
      await page.getByRole("button", { name: "I agree" }).click()
      await expect(page.getByText(/^Agreed on/)).toBeVisible()
      await kin.getByRole("textbox").fill("Amina Ali")
      await page.getByRole("button", { name: "Submit for review" }).click()
      await expect(page.getByRole("heading", { name: "Waiting for review" })).toBeVisible()
      expect((await page.content()) + page.url()).not.toContain(account)

      const { documents, answers } = await manager.agents.approve({ id: agent.id })
      expect(documents.filter(({ inForce }) => inForce)).toMatchObject([{ pageCount: 2 }])
      expect(answers.map(({ value }) => value)).toEqual(["•••• 5432", wording, "Amina Ali"])
    })
  })
}

test("a failed upload can be sent again by hand, and a date typed for another document is kept", async ({
  page,
  manager,
}) => {
  await page.clock.install()
  await openPage(page, manager)
  await page.clock.pauseAt(Date.now() + 60_000)
  await page.getByLabel("Expiry date").fill("2099-01-31")
  await page.route("**/agent/documents?*", (route) => route.abort(), { times: 1 })
  await fileField(page, "National ID").setInputFiles(await idPhoto())
  await expect(page.getByText("It was not sent.")).toBeVisible()
  await page.getByRole("button", { name: "Upload", exact: true }).click()
  await expect(page.getByText("Added", { exact: true })).toBeVisible()
  await expect(page.getByLabel("Expiry date")).toHaveValue("2099-01-31")
})

test("a detail that could not be saved says so clear of the main button, and Submit sends it", async ({
  page,
  context,
  manager,
}) => {
  for (const label of ["Town", "Street", "Landmark"])
    await manager.checklist.create({ kind: label, label, type: "text", required: label === "Town" })
  const agent = await invitedAgent(manager)
  await sendDocument(agent)
  await page.setViewportSize({ width: 360, height: 560 })
  await openAgentPage(page, agent)
  const town = rowOf(page, "Town")
  const submit = page.getByRole("button", { name: "Submit for review" })
  await town.getByRole("textbox").fill("Kisumu")
  await town.getByRole("textbox").evaluate((field) => field.scrollIntoView({ block: "end" }))
  await context.setOffline(true)
  await town.getByRole("textbox").press("Enter")
  const failure = town.getByText("It was not saved.")
  await expect(failure).toBeVisible()
  const [said, footer] = [await failure.boundingBox(), await page.locator("#lacking").boundingBox()]
  expect(said.y + said.height).toBeLessThan(footer.y)

  await context.setOffline(false)
  await submit.click()
  await expect(page.getByRole("heading", { name: "Waiting for review" })).toBeVisible()
})
