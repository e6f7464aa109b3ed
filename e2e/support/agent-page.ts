// An agent on their own page, for the browser tests and the benchmark.
export const PHOTO_LABELS = ["National ID", "Police clearance", "Bank details"]

export const rowOf = (page, label) =>
  page.getByRole("listitem").filter({ has: page.getByRole("heading", { name: label }) })

export const choose = (page, label, file) =>
  rowOf(page, label).locator("[type=file]").setInputFiles(file)

export const added = (page, label) =>
  rowOf(page, label)
    .getByText(/^Added/)
    .waitFor({ timeout: 90_000 })

export async function openAgentPage(page, { url, code }) {
  await page.goto(`${url}/agent?code=${code}`)
  await page.getByRole("button", { name: "Continue" }).click()
  await page.getByRole("heading", { name: "Send your documents" }).waitFor()
}

/** 400 kbit/s each way, and 400 ms for each request. */
export async function throttle(page) {
  const devTools = await page.context().newCDPSession(page)
  await devTools.send("Network.enable")
  await devTools.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 400,
    downloadThroughput: 400_000 / 8,
    uploadThroughput: 400_000 / 8,
  })
}

/** Chooses a photo for each label without waiting, then waits until all are added. */
export async function sendPhotos(page, file) {
  for (const label of PHOTO_LABELS) await choose(page, label, file)
  for (const label of PHOTO_LABELS) await added(page, label)
}
