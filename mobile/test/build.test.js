import { execFileSync } from "node:child_process"
import path from "node:path"

test("the native projects ask for no permission that is not used, and allow no backup", () => {
  const printed = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      cwd: path.join(__dirname, ".."),
      env: { PATH: process.env.PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  )
  const { ios, android } = JSON.parse(printed)._internal.modResults
  expect(ios.entitlements).toEqual({})
  expect(
    Object.keys(ios.infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key)),
  ).toEqual(["NSLocalNetworkUsageDescription"])

  const { manifest } = android.manifest
  const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove")
  expect(asked.map(({ $ }) => $["android:name"])).toEqual(["android.permission.INTERNET"])
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false")
})
