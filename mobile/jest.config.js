const { readdirSync, readFileSync } = require("node:fs")

/** Packages that ship only modern syntax. */
const MODERN = [
  "@?expo",
  "react-native-(reanimated|worklets|screens|svg|gesture-handler)/",
  "@react-navigation",
  "@shopify",
  "standard-navigation",
  "mobx",
].join("|")
/** Packages that may hold Flow, which only Babel reads. */
const FLOW = "@?react-native"

/** These reach every screen and the dialogs, whose code differs by platform. */
const ON_BOTH = ["screens.test.js", "journeys.test.js"]

const files = readdirSync(`${__dirname}/test`, { recursive: true }).filter((name) =>
  /\.test\.[jt]sx?$/.test(name),
)
const readsPlatform = (name) => readFileSync(`${__dirname}/test/${name}`).includes("Platform.OS")
const FILES = {
  android: files,
  ios: files.filter((name) => ON_BOTH.includes(name) || readsPlatform(name)),
}

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const { watchPlugins, ...settings } = preset
  return {
    ...settings,
    displayName: platform,
    testMatch: FILES[platform].map((name) => `<rootDir>/test/${name}`),
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/app/$1" },
    transform: {
      [`/node_modules/(${MODERN}).*\\.[jt]sx?$`]: [
        "<rootDir>/test/support/libraryTransformer.js",
        { platform },
      ],
      ...preset.transform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${MODERN}|${FLOW})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["<rootDir>/test/support/nodeGlobals.js", ...preset.setupFiles],
    setupFilesAfterEnv: ["<rootDir>/test/support/phone.js"],
  }
}

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/support/startStore.js",
  globalTeardown: "<rootDir>/test/support/stopStore.js",
  testTimeout: 120_000,
}
