// Opens the exported PDF and Word pages from file://, as a phone's WebView does.
import { readdirSync, readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { join } from "node:path"
import { pathToFileURL } from "node:url"

import { bandedPdf, expectInk, wordLink } from "../support/documents"
import { expect, test } from "../support/test"

// To Node, the app's files are CommonJS.
const require = createRequire(import.meta.url)
const { webViewProps } = require("../../mobile/app/components/FileViewer/webView.ts")

const ROOT = join(import.meta.dirname, "../..")
const EXPORT = join(ROOT, "mobile/.cache/native")
const PAGES = join(EXPORT, "www.bundle")
const AWKWARD_NAME = 'Asha\'s "ID" `1` ${front} \\ आधार'

const read = (...path) => readFileSync(join(...path), "utf8")

function pageWith(words) {
  const scriptOf = (html) => read(PAGES, read(PAGES, html).match(/src="(.+?)"/)[1])
  const found = readdirSync(PAGES).find(
    (name) => name.endsWith(".html") && scriptOf(name).includes(words),
  )
  return pathToFileURL(join(PAGES, found)).href
}

/** Hands the page its props with the script that Expo's WebView uses on iOS. Gives what it posts. */
async function open(page, url, props) {
  const swift = read(ROOT, "node_modules/@expo/dom-webview/ios/DomWebView.swift")
  const [, template] = swift.match(/func setInjectedJavaScriptObject[^]*?"""([^]*?)"""/)
  const initialProps = {
    names: ["onOpen", "onFail", "onPinch"],
    props: { name: AWKWARD_NAME, zoom: 1, rotation: 0, ...props },
  }
  const source = JSON.stringify({ EXPO_DOM_HOST_OS: "ios", initialProps })
  const posted = []
  await page.exposeFunction("post", (message) => posted.push(JSON.parse(message)))
  await page.addInitScript(
    `${template.replace("\\(source)", () => source)}
    ReactNativeWebView.postMessage = (message) => post(message)`,
  )
  await page.clock.install()
  await page.goto(url)
  await page.evaluate(webViewProps().injectedJavaScript)
  return posted
}

async function signedUrl(manager, name, bytes) {
  const file = new File([bytes], name)
  const { fileKey } = await manager.files.upload({ file, purpose: "document" })
  return (await manager.files.get({ key: fileKey })).url
}

const called = (actionId, ...args) =>
  expect.objectContaining({ data: expect.objectContaining({ actionId, args }) })

test("a PDF of any name is drawn and reported, and so is a blank page", async ({
  page,
  manager,
}) => {
  const url = await signedUrl(manager, "id.pdf", bandedPdf(2))
  const answer = page.waitForResponse(url)
  const posted = await open(page, pageWith("jbig2.wasm"), { url })
  await expectInk(page, "1 / 2", 0.1)
  await expect(page.getByRole("document", { name: AWKWARD_NAME })).toBeVisible()
  expect((await answer).headers()["cache-control"]).toBe("no-store")
  await page.clock.fastForward(10_000)
  expect(posted).toContainEqual(called("onOpen", 2))
  expect(posted).not.toContainEqual({ type: "blank" })

  await page.locator("#root").evaluate((root) => root.replaceChildren())
  await page.evaluate(webViewProps().injectedJavaScript)
  await page.clock.fastForward(10_000)
  await expect.poll(() => posted).toContainEqual({ type: "blank" })
})

test("a Word file of any name is drawn and reported", async ({ page, manager }) => {
  const bytes = await wordLink("Read this", "https://example.com")
  const url = await signedUrl(manager, "terms.docx", bytes)
  const posted = await open(page, pageWith("section.docx"), { url })
  await expect(page.frameLocator("iframe").getByText("Read this")).toBeVisible()
  await expect.poll(() => posted).toContainEqual(called("onOpen", 0))
})
