import { readFileSync } from "node:fs"
import { addDays } from "@field-agency/core"
import sharp from "sharp"

import { button, fill, openAs, tap, text } from "./support/app"
import {
  activeAgent,
  expect,
  invitedAgent,
  pdf,
  person,
  photo,
  sendDocument,
  submittedAgent,
  test,
} from "./support/test"

const heading = (page, name) => page.getByRole("heading", { name, exact: true })
const underReview = (page, name) => button(page, new RegExp(`^${name} .*@example`))
const statusOf = async (manager, { id }) => (await manager.agents.get({ id })).status

async function waiting(manager, ...names) {
  const agents = []
  for (const name of names) agents.push(await submittedAgent(manager, name))
  return agents
}

async function withPhotos(manager, name, files) {
  const agent = await invitedAgent(manager, name)
  for (const file of files) await sendDocument(agent, file.name, { file })
  await agent.companion.submit()
  return agent
}

test("documents are one tap from Home, and one more approves and shows the next with no request", async ({
  page,
  manager,
}) => {
  const bytes = await photo().png().toBuffer()
  const asha = await withPhotos(manager, "Asha Rao", [new File([bytes], "asha.png")])
  await withPhotos(manager, "Grace Otieno", [new File([bytes], "grace.png")])
  const drawn = (name) =>
    expect
      .poll(() => page.getByRole("img", { name }).evaluate((image) => image.naturalWidth))
      .toBe(400)
  const downloads = new Set()
  // Not `requestfinished`: Chromium can report a streamed download as aborted though it is whole.
  page.on("response", (response) => {
    const headers = response.headers()
    if (headers["content-type"] === "image/png") downloads.add(headers["content-disposition"])
  })

  await openAs(page, manager)
  await tap(page, "Review pending approvals")
  await drawn("asha.png")
  await expect.poll(() => [...downloads].join()).toContain("grace.png")

  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.route(/^http/, (route) => released.then(() => route.continue()))
  await tap(page, "Approve")
  await expect(underReview(page, "Grace Otieno")).toBeVisible()
  await drawn("grace.png")
  await expect(heading(page, "1 waiting")).toBeVisible()
  expect(await statusOf(manager, asha)).toBe("documents_submitted")

  release()
  await expect(text(page, "Asha Rao approved")).toBeVisible()
  expect(await statusOf(manager, asha)).toBe("active")
  await tap(page, "Approve")
  await expect(text(page, "Nobody is waiting")).toBeVisible()
})

test("a double tap approves only the agent on show", async ({ page, manager }) => {
  const [, grace] = await waiting(manager, "Asha Rao", "Grace Otieno")
  await page.clock.install()
  await openAs(page, manager, "review")
  await expect(button(page, "Approve")).toBeEnabled()
  const { x, y } = await button(page, "Approve").boundingBox()

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000)
  await page.mouse.click(x + 20, y + 20)
  await page.clock.runFor(300)
  await page.mouse.click(x + 20, y + 20)
  await page.clock.resume()

  await expect(text(page, "Asha Rao approved")).toBeVisible()
  await expect(underReview(page, "Grace Otieno")).toBeVisible()
  expect(await statusOf(manager, grace)).toBe("documents_submitted")
})

test("Approve says whether it waits for a tap or for the network", async ({ page, manager }) => {
  const agent = await invitedAgent(manager, "Asha Rao")
  for (const kind of ["a", "b", "c", "d", "e", "f"]) await sendDocument(agent, `paper_${kind}`)
  await agent.companion.submit()
  await openAs(page, manager, "review")
  await expect(text(page, /^Not shown yet: Paper \w\. Scroll down/)).toBeVisible()

  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.context().route("/files/*/content*", (route) => released.then(() => route.continue()))
  await tap(page, /^Show Paper/)
  await expect(text(page, /^Still loading: /)).toBeVisible()
  await expect(button(page, "Approve")).toBeDisabled()
  release()
  await expect(button(page, "Approve")).toBeEnabled()
})

test("of 120 waiting, approving the 61st opens the 62nd and keeps the filter", async ({
  page,
  manager,
}) => {
  // Their names run against the order in which they wait.
  const nameOf = (place) => `Recruit ${500 - place}`
  await activeAgent(manager, "Recruit 999")
  const agents = await waiting(manager, ...Array.from({ length: 120 }, (_, at) => nameOf(at + 1)))
  await openAs(page, manager, "agents")
  await tap(page, "Submitted 120", "radio")
  // Only rows near the screen exist, so the list is walked down a few at a time.
  for (let place = 1; place <= 61; place += 3)
    await text(page, nameOf(place)).evaluate((row) => row.scrollIntoView({ block: "center" }))
  await text(page, nameOf(61)).click()

  await tap(page, "Approve")
  await expect(underReview(page, nameOf(62))).toBeVisible()
  await expect(heading(page, "119 waiting")).toBeVisible()
  await tap(page, "Back")
  await expect(page.getByRole("radio", { name: "Submitted 119" })).toBeChecked()

  // The last of a page, opened from a link, goes on to the first of the next.
  await page.goto(`/app/review?id=${agents[100].id}`)
  await tap(page, "Approve")
  await expect(underReview(page, nameOf(102))).toBeVisible()
  await expect(heading(page, "118 waiting")).toBeVisible()
})

test("a document replaced during review is announced, not swapped in", async ({
  page,
  manager,
}) => {
  const [asha] = await waiting(manager, "Asha Rao")
  await openAs(page, manager, "review")
  await expect(text(page, "1 page")).toBeVisible()

  await sendDocument(asha, "national_id", { file: pdf("other.pdf", ["Front", "Back"]) })
  await expect(text(page, "The documents have changed")).toBeVisible()
  await expect(text(page, "1 page")).toBeVisible()
  await expect(button(page, "Approve")).toBeHidden()

  await tap(page, "Show the new documents")
  await expect(text(page, "2 pages")).toBeVisible()
  await tap(page, "Approve")
  await expect(text(page, "Asha Rao approved")).toBeVisible()
})

test("with no live updates, a stale approval is refused and leads back to the agent", async ({
  page,
  manager,
}) => {
  const [asha] = await waiting(manager, "Asha Rao", "Grace Otieno")
  await page.routeWebSocket(/\/ws/, (socket) => socket.close())
  await openAs(page, manager, "review")
  await expect(button(page, "Approve")).toBeEnabled()
  await page.route("/agents/*/approve", async (route) => {
    await sendDocument(asha, "national_id", { file: pdf("other.pdf", ["Front", "Back"]) })
    await route.continue()
  })

  await tap(page, "Approve")
  await expect(page.getByRole("alert")).toContainText("Not saved: Asha Rao")
  await expect(heading(page, "2 waiting")).toBeVisible()
  expect(await statusOf(manager, asha)).toBe("documents_submitted")
  await tap(page, "Look again")
  await expect(underReview(page, "Asha Rao")).toBeVisible()
  await expect(text(page, /^2 pages$|The documents have changed/)).toBeVisible()
})

test("a colleague's decision is reported, and a rejection takes a typed reason", async ({
  page,
  manager,
}) => {
  const [, grace, peter] = await waiting(manager, "Asha Rao", "Grace Otieno", "Peter Mwangi")
  await openAs(page, manager, "queue")
  await tap(page, /Grace Otieno/)
  await expect(button(page, "Approve")).toBeEnabled()
  await manager.agents.approve({ id: grace.id })
  await expect(text(page, "A colleague decided first")).toBeVisible()

  await tap(page, "Next agent")
  await tap(page, "Reject")
  await expect(text(page, "You can message them next")).toBeVisible()
  await fill(page, { Reason: "Lives outside the area" })
  await tap(page, "Reject")
  await expect(underReview(page, "Asha Rao")).toBeVisible()
  expect(await manager.agents.get({ id: peter.id })).toMatchObject({
    status: "rejected",
    rejectReason: "Lives outside the area",
  })
  await tap(page, "Message them")
  await expect(button(page, /^WhatsApp Peter/)).toBeVisible()
})

test("two managers each get a different agent, also as they go on", async ({
  page,
  browser,
  server,
  manager,
}) => {
  const [, ben] = await waiting(manager, "Asha Rao", "Ben Okoth", "Grace Otieno")
  const { email } = await manager.members.create(person("Juma Said"))
  const other = await browser.newPage()
  await other.goto(`/app/link?code=${(await server.mailTo(email)).code}`)
  await tap(other, "Continue")
  await tap(other, "Not now")

  await openAs(page, manager)
  const claimOfBen = (as) =>
    page.waitForResponse((answer) => !!answer.request().postData()?.includes(`"${as}":"${ben.id}"`))
  await Promise.all([claimOfBen("nextAgentId"), tap(page, "Review pending approvals")])
  await tap(other, "Review pending approvals")
  await expect(underReview(other, "Grace Otieno")).toBeVisible()

  await Promise.all([claimOfBen("agentId"), tap(page, "Approve")])
  await expect(underReview(page, "Ben Okoth")).toBeVisible()
  await expect(heading(other, "2 waiting")).toBeVisible()
  await tap(other, "Approve")
  await expect(text(other, "Colleagues have the rest")).toBeVisible()

  await tap(other, "Pending approvals")
  await tap(other, /^Ben Okoth/)
  await expect(text(other, "Mara Owner is reviewing this agent too")).toBeVisible()
  await other.close()
})

test("an expiring document is flagged, and its renewal comes through the queue", async ({
  page,
  manager,
}) => {
  const { today } = await manager.me.get()
  const asha = await invitedAgent(manager, "Asha Rao")
  await sendDocument(asha, "Licence", { expiresOn: addDays(today, 10) })
  await asha.companion.submit()
  await manager.agents.approve({ id: asha.id })
  await openAs(page, manager)
  await tap(page, /Documents expiring/)
  await expect(page.getByRole("radio", { name: "Expiring 1" })).toBeInViewport({ ratio: 1 })
  await tap(page, /Asha Rao/)
  await expect(text(page, "Expires soon")).toBeVisible()

  await sendDocument(asha, "Licence", { expiresOn: addDays(today, 400) })
  await sendDocument(asha, "Permit")
  await page.goto("/app/")
  await tap(page, "Review pending approvals")
  await tap(page, "Accept 2 renewals")
  await expect(text(page, "Update accepted: Asha Rao")).toBeVisible()
  expect(await manager.dashboard.get()).toMatchObject({ pendingRenewals: 0, expiringDocuments: 0 })
})

test("a HEIC, and a photo turned only by its EXIF, show upright", async ({ page, manager }) => {
  const heic = readFileSync(new URL("../server/test/fixtures/red-top.heic", import.meta.url))
  const redLeft = { width: 100, height: 250, channels: 3, background: "red" } as const
  const turned = await photo()
    .composite([{ input: { create: redLeft }, gravity: "west" }])
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  await withPhotos(manager, "Asha Rao", [new File([heic], "id.jpg"), new File([turned], "me.JPG")])
  await openAs(page, manager, "review")

  for (const name of ["id.jpg", "me.JPG"]) {
    await expect(async () => {
      const shot = sharp(await page.getByRole("img", { name, exact: true }).screenshot())
      const cells = await shot.removeAlpha().resize(8, 8, { fit: "fill" }).raw().toBuffer()
      const isRed = (y) => cells[8 * 3 * y] - cells[8 * 3 * y + 1] > 100
      // Both have a red band at the top of their left edge, and nowhere lower.
      expect([0, 4, 7].map(isRed)).toEqual([true, false, false])
    }).toPass({ timeout: 20_000 })
  }
})

test("a long unbroken name wraps in the outcome of a decision", async ({ page, manager }) => {
  await waiting(manager, "W".repeat(60))
  await openAs(page, manager, "review")
  await tap(page, "Approve")
  await expect(text(page, /W approved/)).toBeInViewport({ ratio: 1 })
})
