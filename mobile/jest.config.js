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

/** These draw nothing and reach no native module, so one platform proves as much as two. */
const SAME_ON_BOTH = [
  "build",
  "clashes",
  "merging",
  "drafts",
  "services",
  "socket",
  "outbox.simulation",
]

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const { watchPlugins, ...settings } = preset
  return {
    ...settings,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.[jt]s?(x)"],
    testPathIgnorePatterns: platform === "ios" ? SAME_ON_BOTH.map((name) => `/${name}.test`) : [],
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
  maxWorkers: 2,
}
