import { configDefaults, defineConfig } from "vitest/config"

import { SHORT_LIVED } from "./scripts/node-flags.cjs"

// These need PostgreSQL and S3 servers or the npm registry, so each has a command of its own.
const SUITES = {
  cluster: "server/test/cluster/**",
  faults: "server/test/faults/**",
  package: "server/test/package/**",
}

// This file crashes the servers that the others use, so it waits until they have ended.
const OUTAGES = "server/test/faults/postgres.test.ts"

export default defineConfig(({ mode }) => {
  const suite = {
    include: SUITES[mode]
      ? [`${SUITES[mode]}/*.test.ts`]
      : ["core/test/**/*.test.ts", "server/test/**/*.test.ts"],
    exclude: [
      ...configDefaults.exclude,
      ...(process.env.FAULTS === "quick" ? ["**/soak.test.ts"] : []),
      ...(SUITES[mode] ? [] : Object.values(SUITES)),
    ],
    // Loading the server takes longer than most files' tests, so a worker does it once.
    isolate: mode === "faults",
    // The full fault suite measures the server, so it runs as it does for users.
    ...((mode !== "faults" || process.env.FAULTS === "quick") && {
      execArgv: SHORT_LIVED,
      env: { TEST_NODE_FLAGS: SHORT_LIVED.join(" ") },
    }),
    testTimeout: mode === "faults" ? 3_600_000 : 120_000,
    // Each fault file mostly waits for a server process of its own.
    ...(mode === "faults" && { maxWorkers: 5 }),
    hookTimeout: mode === "faults" ? 600_000 : 120_000,
    expect: { poll: { timeout: 15_000 } },
  }
  const projects = [
    { test: { ...suite, name: "faults", exclude: [...suite.exclude, OUTAGES] } },
    { test: { ...suite, name: "outages", include: [OUTAGES], sequence: { groupOrder: 1 } } },
  ]
  return {
    test: {
      ...suite,
      globalSetup: "server/test/support/set-up.ts",
      ...(mode === "faults" && { projects }),
    },
  }
})
