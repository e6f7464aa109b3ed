// Holds the app against what Expo generates and what the installed libraries' source says.
import { execFileSync } from "node:child_process"
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from "node:fs"
import path from "node:path"

import { safeFileName } from "@/services/files/safeFileName"
import { typography } from "@/theme"

const MOBILE = path.join(__dirname, "..")
const installed = (file) => path.join(MOBILE, "../node_modules", file)
const sourceOf = (file) => readFileSync(installed(file), "utf8")
const captured = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1])

describe("the generated projects", () => {
  let project
  const generated = (file) => readFileSync(path.join(project, file), "utf8")

  beforeAll(() => {
    mkdirSync(path.join(MOBILE, ".cache"), { recursive: true })
    project = mkdtempSync(path.join(MOBILE, ".cache/prebuild-"))
    for (const name of ["package.json", "app.json", "app.config.js", "assets"])
      cpSync(path.join(MOBILE, name), path.join(project, name), { recursive: true })
    const template = installed("expo/template.tgz")
    execFileSync(
      process.execPath,
      [installed("expo/bin/cli"), "prebuild", "--no-install", "--template", template],
      {
        cwd: project,
        stdio: "pipe",
        env: { PATH: process.env.PATH, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      },
    )
  })
  afterAll(() => rmSync(project, { recursive: true }))

  test("start through a scene, as iOS 27 demands", () => {
    expect(generated("ios/FieldAgency/Info.plist")).toMatch(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/,
    )
    expect(generated("ios/FieldAgency/AppDelegate.swift")).toContain(
      "ExpoReactNativeFactoryProvider",
    )
  })

  test("give iOS the app's own reason for each permission, and no entitlement", () => {
    const plist = generated("ios/FieldAgency/Info.plist")
    const asked = ["Camera", "LocalNetwork", "Microphone", "PhotoLibrary"]
    expect(captured(plist, /NS(\w+)UsageDescription/g).sort()).toEqual(asked)
    expect(plist).not.toMatch(/Allow \$\(PRODUCT_NAME\)|UIBackgroundModes/)
    expect(generated("ios/FieldAgency/FieldAgency.entitlements")).not.toContain("<key>")
  })

  test("ask Android only for what is used, counting the libraries' own manifests", () => {
    const own = generated("android/app/src/main/AndroidManifest.xml")
    const libraries = Object.keys(require("../package.json").dependencies)
      .map((name) => `${name}/android/src/main/AndroidManifest.xml`)
      .filter((file) => existsSync(installed(file)))
      .map(sourceOf)
    const removed = captured(own, /<uses-permission android:name="[^"]*\.(\w+)"[^>]*"remove"/g)
    const named = captured(
      [own, ...libraries].join(),
      /<uses-permission\s+android:name="[^"]*\.(\w+)"/g,
    )
    expect([...new Set(named)].filter((name) => !removed.includes(name)).sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "WRITE_EXTERNAL_STORAGE",
    ])
    expect(captured(own, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="(\d+)"/g)).toEqual(["28"])
    expect(own).toContain('android:allowBackup="false"')
  })

  test("have a small icon for Android's notifications", () => {
    expect(generated("android/app/src/main/AndroidManifest.xml")).toMatch(
      /notifications.default_notification_icon" android:resource="@drawable\/notification_icon"/,
    )
    expect(generated("android/app/src/main/res/drawable-xhdpi/notification_icon.png")).toContain(
      "PNG",
    )
  })

  test("refuse plain http in a release, as the Server screen says", () => {
    expect(generated("android/app/src/main/AndroidManifest.xml")).not.toContain("Cleartext")
    const plist = generated("ios/FieldAgency/Info.plist")
    expect(plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/)
    expect(plist).toMatch(/NSAllowsLocalNetworking<\/key>\s*<true/)
  })
})

test("text uses only the font variants that React Native's renderer parses", () => {
  const header = sourceOf("react-native/ReactCommon/react/renderer/attributedstring/conversions.h")
  const [parser] = header.match(/parseProcessedFontVariant[^]*?Unsupported FontVariant value/)
  const used = Object.values(typography).flatMap(({ fontVariant = [] }) => fontVariant)
  expect(captured(parser, /item == "(.+?)"/g)).toEqual(
    expect.arrayContaining(["small-caps", ...used]),
  )
})

test("any name becomes a URI that Android parses, by way of expo-file-system's own escaping", () => {
  const { PathUtilities } = require(installed("expo-file-system/src/pathUtilities/index.ts"))
  const phoneUrl = require(installed("expo/src/winter/url.ts")).URL
  // What java.net.URI allows in one segment of a path.
  const parses = (name) =>
    /^file:\/\/\/cache\/([\w\-!.~'()*,;:$&+=@]|%[\dA-F]{2})+$/.test(
      PathUtilities.join("file:///cache", name),
    )
  const names = Array.from({ length: 256 }, (_, code) => `आधार${String.fromCharCode(code)}1.pdf`)

  const original = globalThis.URL
  globalThis.URL = phoneUrl
  try {
    expect(["a[1].pdf", "a|b.pdf"].filter(parses)).toEqual([])
    expect([...names, "..", ""].filter((name) => !parses(safeFileName(name)))).toEqual([])
  } finally {
    globalThis.URL = original
  }
})
