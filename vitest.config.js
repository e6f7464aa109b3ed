import { configDefaults, defineConfig } from "vitest/config"

// These need PostgreSQL and S3 servers or the npm registry, so each has a command of its own.
const SUITES = {
  cluster: "server/test/cluster/**",
  faults: "server/test/faults/**",
  package: "server/test/package/**",
}

export default defineConfig(({ mode }) => ({
  test: {
    include: SUITES[mode]
      ? [`${SUITES[mode]}/*.test.ts`]
      : ["core/test/**/*.test.ts", "server/test/**/*.test.ts"],
    exclude: [
      ...configDefaults.exclude,
      ...(process.env.FAULTS === "quick" ? ["**/soak.test.ts"] : []),
      ...(SUITES[mode] ? [] : Object.values(SUITES)),
    ],
    globalSetup: "server/test/support/build.ts",
    testTimeout: mode === "faults" ? 3_600_000 : 120_000,
    // Each fault file mostly waits for a server process of its own.
    ...(mode === "faults" && { maxWorkers: 5 }),
    hookTimeout: mode === "faults" ? 600_000 : 120_000,
    expect: { poll: { timeout: 15_000 } },
  },
}))
