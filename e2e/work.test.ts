import { button, field, fill, openAs, tap, text } from "./support/app"
import { expect, invitedAgent, listen, test } from "./support/test"

async function pick(page, opener, ...names) {
  await tap(page, opener)
  for (const name of names) await tap(page, new RegExp(name), "checkbox")
  await tap(page, "Done")
}

test("a split must total the task's quantity, and the board follows the shares", async ({
  page,
  manager,
}) => {
  const agents = [await invitedAgent(manager, "Asha Rao"), await invitedAgent(manager, "Ravi Nair")]
  await openAs(page, manager, "tasks")
  await tap(page, "New task")
  await fill(page, { Title: "Visit shops", "Total quantity (optional)": "10" })
  await pick(page, "Choose agents", "Asha Rao", "Ravi Nair")
  await tap(page, "Split evenly")
  await expect(field(page, "Quantity for Ravi Nair")).toHaveValue("5")

  await fill(page, { "Quantity for Asha Rao": "4", "Quantity for Ravi Nair": "4" })
  await tap(page, "Create task")
  await expect(text(page, "Shares must total 10")).toBeVisible()
  expect((await manager.tasks.list()).total).toBe(0)
  await fill(page, { "Quantity for Ravi Nair": "6" })
  await expect(text(page, "Shares must total 10")).toBeHidden()
  await tap(page, "Create task")
  await expect(text(page, "0 of 6")).toBeVisible()

  await tap(page, "Back")
  for (const [at, column] of [/In progress\s1/, /Done\s1/].entries()) {
    const [{ id, qty }] = (await agents[at].companion.tasks()).items
    expect(qty).toBe([4, 6][at])
    await agents[at].companion.reportTask({ id, status: "done" })
    await tap(page, column, "tab")
    await expect(button(page, /Visit shops/)).toBeVisible()
  }
})

test("a task follows reports without fetching its shares again, and keeps them through an edit", async ({
  page,
  manager,
}) => {
  const [asha, ravi] = [
    await invitedAgent(manager, "Asha Rao"),
    await invitedAgent(manager, "Ravi Nair"),
  ]
  const shares = [asha, ravi].map(({ id }) => ({ agentId: id, qty: 5 }))
  const task = await manager.tasks.create({ title: "Vsit shops", totalQty: 10, shares })
  const report = (doneQty) => asha.companion.reportTask({ id: task.shares[0].id, doneQty })
  await report(1)
  await openAs(page, manager)
  await tap(page, "Open tasks: 1")
  await tap(page, /Vsit shops/)
  await expect(text(page, "1 of 5")).toBeVisible()
  await manager.agents.remove({ id: ravi.id })
  await expect(text(page, "1 share needs an agent")).toBeVisible()

  const fetched = []
  page.on(
    "request",
    (request) => request.url().endsWith(`/tasks/${task.id}`) && fetched.push(request),
  )
  await report(3)
  await expect(text(page, "3 of 10")).toBeVisible()
  await expect(text(page, "3 of 5")).toBeVisible()
  expect(fetched).toEqual([])

  await tap(page, "Edit task")
  await fill(page, {
    Title: "Visit shops",
    "Total quantity (optional)": "12",
    "Quantity for Asha Rao": "7",
  })
  await tap(page, "Save")
  await expect(text(page, "3 of 12")).toBeVisible()
  expect(await manager.tasks.get({ id: task.id })).toMatchObject({
    title: "Visit shops",
    shares: [
      { agentId: asha.id, qty: 7, doneQty: 3 },
      { agentId: null, qty: 5 },
    ],
  })
})

test("an inactive agent keeps their share when a group joins the split, until they are unticked", async ({
  page,
  manager,
}) => {
  const [asha, ravi] = [
    await invitedAgent(manager, "Asha Rao"),
    await invitedAgent(manager, "Ravi Nair"),
  ]
  await manager.groups.create({ name: "Coast", agentIds: [ravi.id] })
  const { id, shares } = await manager.tasks.create({
    title: "Visit shops",
    totalQty: 10,
    shares: [{ agentId: asha.id }],
  })
  await asha.companion.reportTask({ id: shares[0].id, doneQty: 6 })
  await manager.agents.deactivate({ id: asha.id })
  await openAs(page, manager, `tasks/${id}/edit`)
  await tap(page, "Choose agents")
  await tap(page, "Groups", "tab")
  await tap(page, /Coast/, "checkbox")
  await tap(page, "Done")
  await tap(page, "Split evenly")
  await expect(text(page, /left out/)).toBeHidden()
  await tap(page, "Save")
  await expect(text(page, "Asha Rao has already done 6")).toBeVisible()
  await fill(page, { "Quantity for Asha Rao": "6", "Quantity for Ravi Nair": "4" })
  await tap(page, "Save")
  await expect(text(page, "6 of 10")).toBeVisible()

  await tap(page, "Edit task")
  await pick(page, "Choose agents", "Asha Rao")
  await expect(text(page, "4 of 10 given out")).toBeVisible()
})

test("Home's tile leads to a deleted agent's share, which is handed on", async ({
  page,
  manager,
}) => {
  const [asha, ravi] = [
    await invitedAgent(manager, "Asha Rao"),
    await invitedAgent(manager, "Ravi Nair"),
  ]
  await manager.tasks.create({ title: "Visit shops", totalQty: 8, shares: [{ agentId: asha.id }] })
  await manager.agents.remove({ id: asha.id })
  await openAs(page, manager)
  await tap(page, "Open tasks: 1")
  await tap(page, /1 share needs an agent/)
  await tap(page, "Actions for Unassigned")
  await tap(page, "Reassign")
  await tap(page, /Ravi Nair/)
  await tap(page, "Reassign")
  await tap(page, "Actions for Ravi Nair")
  await tap(page, "Record progress")
  await fill(page, { "Done so far, of 8": "3" })
  await tap(page, "Save")
  await expect(text(page, "3 of 8")).toHaveCount(2)
  await page.goto(`/app/agents/${ravi.id}`)
  await expect(button(page, /Visit shops.*In progress.*3 of 8/)).toBeVisible()
})

test("offline, the chatbot answers with the item's card though it was never opened", async ({
  page,
  context,
  manager,
}) => {
  await manager.folders.create({ name: "Product guides" })
  await manager.toolkit.create({ title: "Rate card", kind: "link", url: manager.url })
  await openAs(page, manager, "faq")
  await tap(page, "New question")
  await fill(page, {
    Question: "Pay day",
    Answer: "On the **5th** of each month.",
    Keywords: "payout, commission",
  })
  await tap(page, "Link an item")
  await tap(page, /Rate card/)
  await tap(page, "Save")
  await expect
    .poll(() =>
      page.evaluate(
        () => Object.entries(localStorage).find(([key]) => key.includes("/chatbot"))?.[1],
      ),
    )
    .toContain("Rate card")

  await context.setOffline(true)
  await tap(page, "Back")
  await tap(page, /Chatbot/)
  await fill(page, { "Ask a question": "when is commission paid" })
  await tap(page, "Send")
  await expect(text(page, "On the 5th of each month.")).toBeVisible()
  await expect(button(page, /Rate card/)).toBeVisible()
  await fill(page, { "Ask a question": "what day is it" })
  await page.keyboard.press("Enter")
  await expect(button(page, /Product guides/)).toBeVisible()

  await context.setOffline(false)
  await page.reload()
  await tap(page, /Rate card/)
  await expect(text(page, "Used in FAQ: Pay day")).toBeVisible()
})

test("a meeting needs a future start and an https link; invitees hear of it, a change and its cancelling", async ({
  page,
  manager,
  server,
}) => {
  const agents = [await invitedAgent(manager, "Asha Rao"), await invitedAgent(manager, "Ravi Nair")]
  const inactive = await invitedAgent(manager)
  await manager.agents.deactivate({ id: inactive.id })
  await manager.groups.create({ name: "Coast", agentIds: [agents[1].id, inactive.id] })
  const sockets = await Promise.all(agents.map((agent) => listen(server.url, agent)))
  await openAs(page, manager, "meetings/new")
  await tap(page, /Choose agents or groups/)
  await tap(page, /Asha Rao/, "checkbox")
  await tap(page, "Groups", "tab")
  await tap(page, /Coast/, "checkbox")
  await tap(page, "Done")

  await fill(page, {
    Title: "Launch",
    Date: "2020-03-01",
    "Start time": "14:00",
    "Join link": "http://meet.example.com/a",
  })
  await tap(page, "Schedule and invite")
  await expect(text(page, "Choose a time in the future.")).toBeVisible()
  await expect(text(page, "Enter a link that starts with https://")).toBeVisible()
  await fill(page, { Date: "2099-03-01", "Join link": "https://meet.example.com/a" })
  await expect(text(page, "Choose a time in the future.")).toBeHidden()
  await tap(page, "Schedule and invite")
  await expect(text(page, "1 agent was left out")).toBeVisible()
  expect((await manager.meetings.list()).items).toMatchObject([
    { startAt: "2099-03-01T11:00:00.000Z" },
  ])

  async function expectNotice(nth, title, words) {
    for (const [at, { email }] of agents.entries()) {
      expect(await server.mailTo(email, nth)).toMatchObject({
        subject: title,
        text: expect.stringMatching(words),
      })
      await expect
        .poll(() => sockets[at].heard)
        .toContainEqual(expect.objectContaining({ type: "notice", title }))
    }
  }
  await expectNotice(2, "Meeting: Launch", /14:00[^]*https:\/\/meet\.example\.com\/a/)
  await expect(button(page, /people have not been told/)).toBeVisible()

  await tap(page, "Edit meeting")
  await fill(page, { "Join link": "https://meet.example.com/b" })
  await tap(page, "Save")
  await expect(text(page, "https://meet.example.com/b")).toBeVisible()
  await expectNotice(3, "Meeting changed: Launch", /14:00[^]*https:\/\/meet\.example\.com\/b/)

  await tap(page, "Cancel meeting")
  await expect(text(page, /No e-mail is going out/)).toBeVisible()
  await tap(page, "Cancel meeting")
  await expectNotice(4, "Meeting cancelled: Launch", /is cancelled/)
  await expect(button(page, "Join")).toBeHidden()
})

test.describe("where the clocks change", () => {
  test.use({ timezoneId: "Europe/London" })

  test("a start that they skip is refused, and a meeting ends on screen", async ({
    page,
    manager,
  }) => {
    const agent = await invitedAgent(manager)
    const { id } = await manager.meetings.create({
      title: "Launch",
      purpose: "briefing",
      startAt: "2099-03-01T11:00:00Z",
      durationMin: 30,
      joinUrl: "https://meet.example.com/a",
      agentIds: [agent.id],
    })
    await openAs(page, manager, `meetings/${id}`)
    await tap(page, "Edit meeting")
    await fill(page, { Date: "2099-03-29", "Start time": "01:30" })
    await tap(page, "Save")
    await expect(text(page, /skip this time.*02:30/)).toBeVisible()
    await fill(page, { "Start time": "02:30" })
    await tap(page, "Save")
    await expect(text(page, "Invitees · 1")).toBeVisible()

    await page.clock.install({ time: "2099-03-29T01:40:00Z" })
    await page.reload()
    await expect(button(page, "Join")).toBeVisible()
    await page.clock.fastForward("25:00")
    await expect(text(page, "Ended")).toBeVisible()
    await expect(button(page, /^(Join|Cancel meeting)$/)).toHaveCount(0)
  })
})

test("a long answer opens at its start", async ({ page, manager }) => {
  const steps = Array.from({ length: 40 }, (_, at) => `Step ${at + 1}.`)
  await manager.faq.create({ question: "Claims", answer: steps.join("\n\n"), keywords: ["claim"] })
  await openAs(page, manager, "chat")
  for (const question of ["a claim", "another claim"]) {
    await fill(page, { "Ask a question": question })
    await tap(page, "Send")
    await expect(text(page, question)).toBeInViewport()
    await expect(text(page, "Step 1.").last()).toBeInViewport()
    await expect(text(page, "Step 40.").last()).not.toBeInViewport()
  }
})
