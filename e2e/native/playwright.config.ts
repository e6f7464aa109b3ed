import { defineConfig } from "@playwright/test"

import browserTests from "../playwright.config"

/** Apart from the other browser tests, because it needs `export:native` to have run. */
export default defineConfig(browserTests, {
  testMatch: "*.spec.ts",
  outputDir: "../../.cache/e2e-native",
  workers: 1,
})
