import { pdf } from "../server/test/support/samples"
import { button, openAs, tap, text } from "./support/app"
import { expect, submittedAgent, test } from "./support/test"

/** Expo puts what two later scripts share into `__common`, and then its loader into another. */
const FIRST = ["__expo-metro-runtime", "__common", "index"]
// If this is passed, look for an import of "@/components" in place of "@/components/basics".
const LIMIT = 600 * 1024
const SCREENS_LIMIT = 210 * 1024

test("Home needs at most 600 KB of script, and no viewer though a document waits", async ({
  page,
  manager,
}) => {
  await submittedAgent(manager)
  const scripts = new Map()
  page.on("request", (request) => {
    const name = request.url().match(/([\w-]+)-\w{32}\.js$/)?.[1]
    if (name) scripts.set(name, request.url())
  })
  const sizeOf = async (name, encoding) => {
    const answer = await page.request.head(scripts.get(name), {
      headers: { "accept-encoding": encoding },
    })
    expect(answer.headers()).toMatchObject({
      "content-encoding": encoding,
      vary: "accept-encoding",
    })
    return Number(answer.headers()["content-length"])
  }

  // The Markdown parser follows once Home's answers have come, to be there when the network is not.
  let beforeHome
  await page.route("/dashboard", async (route) => {
    const response = await route.fetch()
    beforeHome ??= [...scripts.keys()]
    await route.fulfill({ response })
  })
  await openAs(page, manager)
  await expect(button(page, "Review pending approvals")).toBeVisible()
  await expect.poll(() => scripts.has("parse")).toBe(true)
  await page.waitForLoadState("networkidle")

  expect(beforeHome).toEqual([...FIRST, "screens"])
  expect([...scripts.keys()]).toEqual([...FIRST, "screens", "parse"])
  const sizes = await Promise.all(FIRST.map((name) => sizeOf(name, "gzip")))
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(LIMIT)
  expect(await sizeOf("screens", "gzip")).toBeLessThan(SCREENS_LIMIT)
  expect((await sizeOf("index", "br")) + (await sizeOf("parse", "br"))).toBeLessThan(LIMIT)
})

test("Home shows without the other screens' script, and a tab waits for it or asks again", async ({
  page,
  manager,
}) => {
  let cutOff
  const held = new Promise((resolve) => (cutOff = resolve))
  await page.route("**/screens-*.js", (route) => held.then(() => route.abort()))
  await openAs(page, manager)
  await expect(page.getByRole("heading", { name: "North Team" })).toBeVisible()

  await tap(page, "Agents", "tab")
  await expect(page.getByRole("heading", { name: "Agents" })).toBeVisible()
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible()
  cutOff()
  await expect(text(page, "Could not load")).toBeVisible()

  await page.unrouteAll()
  await tap(page, "Try again")
  await expect(text(page, /No agents yet/)).toBeVisible()
})

test("a file opens from its list with no further request for its address", async ({
  page,
  manager,
}) => {
  const { fileKey } = await manager.files.upload({ file: pdf(), purpose: "toolkit" })
  await manager.toolkit.create({ title: "Price list", kind: "pdf", fileKey })
  // The socket's first connection makes every answer stale, and could come after the address.
  await page.routeWebSocket(/\/ws/, (socket) => socket.close())
  const signed = page.waitForResponse(`/files/${fileKey}`)
  await openAs(page, manager, "toolkit")
  await signed
  await page.route(`/files/${fileKey}`, (route) => route.abort())
  await tap(page, /^Price list/)
  await expect(text(page, /^\d+ pages?$/)).toBeVisible()
})
