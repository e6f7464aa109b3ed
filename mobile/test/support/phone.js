// What a phone would provide. Everything above the native modules is the real app.
import { timeoutManager } from "@tanstack/react-query"
import { configure } from "@testing-library/react-native"
import path from "node:path"
import "react-native-gesture-handler/jestSetup"

import "./notifications"

configure({ asyncUtilTimeout: 20_000 })

// A real server answers when it will, so most updates cannot be inside `act`. Tests wait for them.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false))
// React takes a stack for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 15

const NodeSocket = require(path.join(path.dirname(require.resolve("ws/package.json")), "index.js"))
// Unlike a phone's, it throws an error that nobody listens for, as on closing while it connects.
class WebSocket extends NodeSocket {
  constructor(...args) {
    super(...args)
    this.on("error", () => {})
  }
}
Object.assign(globalThis, globalThis.nodeNetwork, { WebSocket })

// The timers that expire cached answers would keep Jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
})

// Hermes has none.
delete Intl.PluralRules

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
)
jest.mock("react-native/Libraries/Modal/Modal", () => require("./modal"))
jest.mock("react-native/Libraries/Utilities/BackHandler", () => require("./backButton"))
jest.mock("react-native-keyboard-controller", () => ({
  ...require("react-native-keyboard-controller/jest"),
  KeyboardAvoidingView: "KeyboardAvoidingView",
  KeyboardAwareScrollView: "KeyboardAwareScrollView",
  KeyboardStickyView: "KeyboardStickyView",
}))
jest.mock("react-native-safe-area-context", () => ({
  ...require("react-native-safe-area-context/jest/mock").default,
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
}))
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"))
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"))
jest.mock("react-native-webview", () => ({ WebView: "WebView" }))
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock("@expo/dom-webview", () => ({ WebView: "DomWebView" }))
jest.mock(
  "expo-screen-capture/build/ExpoScreenCapture",
  () => require("./screenCapture").nativeModule,
)
jest.mock("expo/src/dom/base", () => ({ getBaseURL: () => "www.bundle" }))
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }))
jest.mock("expo-font", () => ({ useFonts: () => [true, null], isLoaded: () => true }))
jest.mock("expo-file-system", () => require("./fileSystem"))
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }))
jest.mock("expo-video", () => ({ useVideoPlayer: jest.fn(), VideoView: "VideoView" }))

jest.mock("expo-notifications", () => require("./notifications").phoneNotifications)

jest.mock("expo-localization", () => ({
  getLocales: () => [{ regionCode: "KE", currencyCode: "KES" }],
  getCalendars: () => [{ timeZone: "Africa/Nairobi" }],
}))

jest.mock("expo-secure-store", () => {
  const values = new Map()
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItemAsync: async (key) => void values.delete(key),
  }
})

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(64),
  }
})
