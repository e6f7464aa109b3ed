import { button, fill, openAs, tap, text } from "./support/app"
import { expect, invitedAgent, photo, sendDocument, test } from "./support/test"

const ACCOUNT = "0170 2938 4756"
const WORDING = "I will never take cash from a customer."

test("a recruit with two sides of an ID, a bank account and an agreement is approved in one tap", async ({
  page,
  manager,
}) => {
  await manager.checklist.create({ kind: "id", label: "National ID" })
  await openAs(page, manager, "checklist")
  await tap(page, "Add entry")
  await fill(page, { Name: "Bank account", "Hint (optional)": "As on your card" })
  await tap(page, "Text", "radio")
  await tap(page, "Private", "switch")
  await tap(page, "Save")
  await expect(button(page, "Bank account Text · Required · Private")).toBeVisible()
  await tap(page, "Add entry")
  await fill(page, { Name: "Code of conduct" })
  await tap(page, "Agreement", "radio")
  await tap(page, "Save")
  await expect(page.getByRole("alert")).toHaveText("Write what the agent agrees to.")
  await fill(page, { Wording: WORDING })
  await tap(page, "Save")
  await expect(button(page, "Code of conduct Agreement · Required")).toBeVisible()

  const asha = await invitedAgent(manager, "Asha Rao")
  const bytes = await photo().png().toBuffer()
  const back = await asha.files.upload({ file: new File([bytes], "back.png"), purpose: "document" })
  await sendDocument(asha, "id", {
    file: new File([bytes], "front.png"),
    moreFileKeys: [back.fileKey],
  })
  await asha.companion.answer({ kind: "Bank account", value: ACCOUNT })
  await asha.companion.answer({ kind: "Code of conduct", value: WORDING })
  await asha.companion.submit()

  let release
  const released = new Promise((resolve) => (release = resolve))
  await page
    .context()
    .route(`/files/${back.fileKey}/content*`, (route) => released.then(() => route.continue()))
  await page.goto("/app/")
  await tap(page, "Review pending approvals")
  await expect(text(page, ACCOUNT)).toBeVisible()
  await expect(text(page, /^Agreed /)).toBeVisible()
  await expect(text(page, /^Still loading: National ID\./)).toBeVisible()
  await expect(button(page, "Approve")).toBeDisabled()
  release()

  await expect(button(page, "Approve")).toBeEnabled()
  await page.getByRole("img", { name: "back.png" }).scrollIntoViewIfNeeded()
  await expect(text(page, ACCOUNT)).toBeInViewport({ ratio: 1 })
  await tap(page, "Approve")
  await expect(text(page, "Asha Rao approved")).toBeVisible()
  expect(await manager.agents.get({ id: asha.id })).toMatchObject({
    readinessGaps: [],
    documents: [{ review: "accepted", pageCount: 2 }],
    answers: [{ review: "accepted" }, { review: "accepted", value: WORDING }],
  })
})
