// Driving the app. Covered screens stay in the page, hidden, so these find only what is visible.
import { expect, PASSWORD } from "./test"

const named = (name) => ({ name, exact: typeof name === "string" })

export const button = (page, name) => page.getByRole("button", named(name))
export const field = (page, name) => page.getByRole("textbox", named(name))
export const text = (page, words) => page.getByText(words).filter({ visible: true })

/** Where a dialog repeats a name, the dialog's control wins. */
export const tap = (page, name, role = "button") => page.getByRole(role, named(name)).last().click()

/** Types into fields by their labels: `fill(page, { Name: "Asha Rao" })`. */
export async function fill(page, fields) {
  for (const [label, value] of Object.entries(fields)) await field(page, label).fill(value)
}

/** Opens a screen, such as `agents/new`, signing in on the way. */
export async function openAs(page, manager, path = "") {
  await page.goto(`/app/${path}`)
  await fill(page, { "E-mail": manager.member.email, Password: manager.password ?? PASSWORD })
  await tap(page, "Sign in")
  await expect(page.getByRole("tab", named("Home"))).toBeVisible()
}

export const tokenOf = (page) => page.evaluate(() => localStorage.getItem("field-agency.token"))

/** Taps a button that opens the file picker, and picks a file with this content. */
export async function pickFile(page, label, name, buffer, mimeType = "application/octet-stream") {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(page, label)])
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(buffer) })
}
