// Takes the manual's pictures of the demo. `npm run screenshots` writes them to docs/images; any other
// run takes the same steps and throws the pictures away, so that the command keeps working.
import { mkdir } from "node:fs/promises"
import { join } from "node:path"
import { expect, test } from "@playwright/test"
import sharp from "sharp"

import { spawnDemo } from "../server/test/support/process"
import { button, fill, pickFile, tap, text } from "./support/app"

const MOTION_MS = 400

const ROSTER = `Name,E-mail,Phone
Teresa Njeri,teresa.njeri@example.com,0712 000 201
Umar Hassan,umar.hassan@example.com,0712 000 202
Violet Akinyi,violet.akinyi@example.com,0712 000 203
Walter Kibet,walter.kibet@example.com,0712 000 204
Amina Yusuf,amina.yusuf@example.com,0712 000 065
Zawadi Mbugua,zawadi.mbugua@example.com,0712`

/** Returns the screens of each picture, from left to right. */
async function tour(page, { url, email, password, manager }) {
  const goTo = (tab) => tap(page, tab, "tab")
  const back = () => tap(page, "Back")
  const shot = async (showing) => {
    await expect(text(page, showing).first()).toBeVisible()
    await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0)
    await page.mouse.move(0, 0)
    await page.waitForTimeout(MOTION_MS)
    return page.screenshot()
  }

  // The demo is on this computer alone, and would warn that its links open nowhere else.
  const json = { ...(await manager.mail.status()), linksOpen: "anywhere" }
  await page.route(`${url}/mail`, (route) => route.fulfill({ json }))
  await page.goto(url)
  await fill(page, { "E-mail": email, Password: password })
  await tap(page, "Sign in")
  const home = await shot("Pending approvals")

  await tap(page, "Review pending approvals")
  await expect(page.locator("canvas").first()).toBeVisible()
  const review = await shot("Kevin Omondi")
  await tap(page, "Send back National ID")
  await text(page, "Too blurry to read").click()
  const sendBack = await shot("Send back National ID")
  await page.goto(`${url}/app/stuck`)
  const stuck = await shot("Inducted")

  await page.goto(`${url}/app/round`)
  const round = await shot(/^WhatsApp Amina/)
  await page.goto(`${url}/app/agents/import`)
  await pickFile(page, "Choose a file", "recruits.csv", ROSTER)
  const roster = await shot("Teresa Njeri")

  await page.goto(`${url}/app/payouts`)
  await tap(page, /BONUS-1077/)
  const payout = await shot("Amina Yusuf")

  await goTo("Programs")
  await tap(page, /^Selling the solar lamp/)
  const progress = await shot("Most stop here")
  await tap(page, /^Amina Yusuf/)
  const oneAgent = await shot(/^Passed with/)
  await back()
  await tap(page, /^Edit/)
  const editor = await shot("Add module")
  await tap(page, /^1\. What it does/)
  await tap(page, "Preview", "tab")
  await expect(button(page, /^The panel in the sun/).locator("img")).toBeAttached()
  const lesson = await shot("Module 1 of 4")
  await tap(page, "Done")
  await tap(page, "Add module")
  await fill(page, { "Module title": "Repairs" })
  await tap(page, "Done")
  await tap(page, "Save changes")
  const effect = await shot("Save for everyone")

  return {
    overview: [home, review, progress, payout],
    onboarding: [roster, round, sendBack, stuck],
    programs: [editor, lesson, oneAgent, effect],
  }
}

test.use({ deviceScaleFactor: 1.25, reducedMotion: "reduce" })

test("the manual's pictures", async ({ page }, { outputDir }) => {
  const demo = await spawnDemo()
  const folder =
    process.env.npm_lifecycle_event === "screenshots"
      ? join(import.meta.dirname, "../docs/images")
      : outputDir
  try {
    await mkdir(folder, { recursive: true })
    for (const [name, screens] of Object.entries(await tour(page, demo)))
      await sharp(screens, { join: { across: screens.length, shim: 16, background: "#3f3f46" } })
        .png({ palette: true })
        .toFile(join(folder, `${name}.png`))
  } finally {
    await demo.stop()
  }
})
