import { button, openAs } from "./support/app"
import { expect, submittedAgent, test } from "./support/test"

const LIMIT = 650 * 1024

test("Home needs at most 650 KB of script, and no viewer though a document waits", async ({
  page,
  manager,
}) => {
  await submittedAgent(manager)
  const scripts = new Map()
  page.on("request", (request) => {
    const name = request.url().match(/(\w+)-\w{32}\.js$/)?.[1]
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
  await expect(button(page, "Review documents")).toBeVisible()
  await expect.poll(() => scripts.has("parse")).toBe(true)
  await page.waitForLoadState("networkidle")

  expect(beforeHome).toEqual(["index"])
  expect([...scripts.keys()]).toEqual(["index", "parse"])
  expect(await sizeOf("index", "gzip")).toBeLessThan(LIMIT)
  expect((await sizeOf("index", "br")) + (await sizeOf("parse", "br"))).toBeLessThan(LIMIT)
})
