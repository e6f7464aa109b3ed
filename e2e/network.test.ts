import { field, openAs, text } from "./support/app"
import { expect, person, test } from "./support/test"

const OFFLINE = /^Offline/

test("with no network, a reload opens the app, signed in, on what it had", async ({
  page,
  context,
  manager,
}) => {
  await manager.agents.create(person("Asha Rao"))
  await openAs(page, manager, "agents")
  await expect(text(page, "Asha Rao")).toBeVisible()
  const kept = () =>
    page.evaluate(async () => {
      await navigator.serviceWorker.ready
      const cache = await caches.open((await caches.keys())[0])
      return (await cache.keys()).map(({ url }) => new URL(url).pathname)
    })
  await expect
    .poll(kept)
    .toEqual(
      expect.arrayContaining([
        "/app/",
        ...["Ionicons", "/screens-", "/parse-"].map(expect.stringContaining),
      ]),
    )
  expect((await kept()).filter((path) => !path.startsWith("/app/"))).toEqual([])

  await context.setOffline(true)
  await page.reload()
  await expect(text(page, "Asha Rao")).toBeVisible()
  await expect(text(page, OFFLINE)).toBeVisible()

  await test.step("and so does a screen that was never visited", async () => {
    await page.goto("/app/settings/agency")
    await expect(field(page, "Agency name")).toHaveValue("North Team")
  })
})

test("the copy that opens offline follows the server to a new release", async ({
  page,
  context,
  manager,
}) => {
  await openAs(page, manager)
  const keptPage = () => page.evaluate(async () => (await caches.match("/app/"))?.text())
  await expect.poll(keptPage).toContain("<script")
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready
    for (const name of await caches.keys()) await caches.delete(name)
    await (await caches.open("shell earlier")).put("/app/", new Response("An earlier release"))
  })
  // The copy is made once the screens have loaded, here while another script is still on its way.
  const otherScript = new Promise((resolve) => context.route(/\/parse-/, resolve, { times: 1 }))
  await context.route(/\/screens-/, (route) => otherScript.then(() => route.continue()))
  await page.reload({ waitUntil: "commit" })
  await expect.poll(keptPage).toContain("<script")
  await (await otherScript).continue()

  await context.setOffline(true)
  await page.reload()
  await expect(text(page, OFFLINE)).toBeVisible()
})

test("a captive portal counts as offline", async ({ page, manager }) => {
  await manager.agents.create(person("Asha Rao"))
  await openAs(page, manager, "agents")
  await expect(text(page, "Asha Rao")).toBeVisible()
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => route.fulfill({ contentType: "text/html", body: "<h1>Buy a day pass</h1>" }),
  )
  await page.reload()
  await expect(text(page, OFFLINE)).toBeVisible()
  await expect(text(page, "Asha Rao")).toBeVisible()
})

test("a server that dies counts as offline, with nothing touched, until it is back", async ({
  page,
  manager,
}) => {
  let dead = false
  let link
  await page.route("**/*", (route) => (dead ? route.abort("connectionrefused") : route.fallback()))
  await page.routeWebSocket(/\/ws\?/, (client) => {
    link = client
    return dead ? client.close() : client.connectToServer()
  })
  await openAs(page, manager, "agents")
  await expect(text(page, /No agents yet/)).toBeVisible()
  await expect.poll(() => link).toBeTruthy()
  dead = true
  await link.close()
  await expect(text(page, OFFLINE)).toBeVisible()

  await manager.agents.create(person("Asha Rao"))
  dead = false
  await expect(text(page, "Asha Rao")).toBeVisible()
  await expect(text(page, OFFLINE)).toBeHidden()
})

test.describe("in a phone's browser", () => {
  test.use({ hasTouch: true })

  test("pulling a list down refreshes it", async ({ page, context, manager }) => {
    await page.routeWebSocket(/\/ws\?/, () => {})
    await manager.agents.create(person("Asha Rao"))
    await openAs(page, manager, "agents")
    await expect(text(page, "Asha Rao")).toBeVisible()
    await page.waitForLoadState("networkidle")
    await manager.agents.create(person("Grace Otieno"))

    const finger = await context.newCDPSession(page)
    const touch = (type, ...touchPoints) =>
      finger.send("Input.dispatchTouchEvent", { type, touchPoints })
    const { x, y } = await text(page, "Asha Rao").boundingBox()
    await touch("touchStart", { x, y })
    for (const down of [40, 80, 160]) await touch("touchMove", { x, y: y + down })
    await expect(text(page, "Grace Otieno")).toBeHidden()
    await touch("touchEnd")
    await expect(text(page, "Grace Otieno")).toBeVisible()
  })
})

test("a quiet socket is kept, and a dead one is replaced and caught up on", async ({
  page,
  manager,
}) => {
  const links = []
  await page.clock.install()
  await page.routeWebSocket(/\/ws\?/, (client) => {
    const link = { dead: false, heard: [] }
    links.push(link)
    client.connectToServer().onMessage((message) => {
      if (link.dead) return
      client.send(message)
      link.heard.push(JSON.parse(message).type)
    })
  })
  await openAs(page, manager, "agents")
  await expect.poll(() => links.length).toBeGreaterThan(0)
  await manager.agents.create({ ...person("Asha Rao"), invite: false })
  await expect(text(page, "Asha Rao")).toBeVisible()
  const opened = links.length

  await expect(async () => {
    await page.clock.fastForward(5000)
    expect(links.at(-1).heard).toContain("heartbeat")
  }).toPass({ intervals: [500] })
  expect(links).toHaveLength(opened)

  links.at(-1).dead = true
  await manager.agents.create({ ...person("Grace Otieno"), invite: false })
  await expect(async () => {
    await page.clock.fastForward(5000)
    expect(links.length).toBeGreaterThan(opened)
  }).toPass({ intervals: [300] })
  await expect(text(page, "Grace Otieno")).toBeVisible()
})
