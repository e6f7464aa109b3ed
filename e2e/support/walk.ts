// Visits every screen in the navigator's table, on the sample agency.
import { join } from "node:path"
import { buildSync } from "esbuild"

import { linksTo, samplesOf } from "./links"
import { expect } from "./test"

/** What one of the app's modules exports, with its libraries and `@/` imports left blank. */
export function readFromApp(file) {
  const { outputFiles } = buildSync({
    entryPoints: [join(import.meta.dirname, "../../mobile/app", file)],
    external: ["@*"],
    bundle: true,
    format: "cjs",
    write: false,
  })
  const module = {}
  const blank = new Proxy({}, { get: () => () => {} })
  new Function("module", "require", outputFiles[0].text)(module, () => blank)
  return module.exports
}

/** Each screen's name, with an address for each kind of record that it shows. */
export async function linksFor({ url, token }) {
  const headers = { authorization: `Bearer ${token}` }
  const request = async (route) => (await fetch(url + route.split(" ")[1], { headers })).json()
  const samples = await samplesOf({ request })
  return readFromApp("navigators/routes.ts").ALL_SCREENS.flatMap((screen) =>
    linksTo(screen, samples).map((link) => ({ name: screen.name, link })),
  )
}

/** Returns `open(link)`, which moves within the running app and waits until all is drawn. */
export function walker(page) {
  const asked = new Set()
  page.on("request", (request) => request.resourceType() === "media" || asked.add(request))
  for (const end of ["requestfinished", "requestfailed"])
    page.on(end, (request) => asked.delete(request))
  const spinners = page.getByLabel("Loading", { exact: true }).filter({ visible: true })
  const frame = () => page.evaluate(() => new Promise(requestAnimationFrame))

  return async (link) => {
    const before = await page.locator("form").last().elementHandle()
    await page.evaluate((path) => {
      history.pushState(null, "", `/app/${path}`)
      dispatchEvent(new PopStateEvent("popstate"))
    }, link)
    await before.waitForElementState("hidden")
    await expect(async () => {
      await frame()
      expect([await spinners.count(), asked.size]).toEqual([0, 0])
    }, link).toPass({ intervals: [50], timeout: 20_000 })
  }
}
