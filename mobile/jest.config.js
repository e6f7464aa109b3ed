/** Packages that ship only modern or Flow syntax. */
const TRANSFORMED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "@shopify",
  "@ronradtke",
  "standard-navigation",
  "mobx",
]

const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const { watchPlugins, ...settings } = preset
  return {
    ...settings,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.[jt]s?(x)"],
    moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/app/$1" },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["<rootDir>/test/support/nodeGlobals.js", ...preset.setupFiles],
    setupFilesAfterEnv: ["<rootDir>/test/support/phone.js"],
  }
}

module.exports = {
  projects: [project("ios"), project("android")],
  globalSetup: "<rootDir>/test/support/buildServer.js",
  testTimeout: 120_000,
  maxWorkers: 2,
}
