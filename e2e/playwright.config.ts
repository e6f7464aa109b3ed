import { defineConfig } from "@playwright/test"

import { findBrowser } from "../scripts/browser.js"
import { SHORT_LIVED } from "../scripts/node-flags.cjs"

process.env.TEST_NODE_FLAGS = SHORT_LIVED.join(" ")

export default defineConfig({
  testMatch: "*.test.ts",
  globalSetup: `${import.meta.dirname}/../server/test/support/set-up.ts`,
  outputDir: "../.cache/e2e",
  fullyParallel: true,
  workers: "75%",
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Africa/Nairobi",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findBrowser() },
  },
})
