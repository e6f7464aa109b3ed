import type { DOMProps } from "expo/dom"

const BLANK = JSON.stringify({ type: "blank" })
const START_TIMEOUT_MS = 10_000

/** Runs once the page has loaded. A WebView too old for the viewer's script draws nothing. */
const REPORT_IF_BLANK = `setTimeout(function () {
  var root = document.getElementById("root")
  if (root && !root.querySelector("[role=document], iframe"))
    window.ReactNativeWebView.postMessage(${JSON.stringify(BLANK)})
}, ${START_TIMEOUT_MS});`

/**
 * How a phone hosts the views that are web pages. It must be in Expo's own WebView, the default:
 * react-native-webview hands over the props after the page has asked for them on Android, and
 * pastes them into script unescaped on both platforms.
 */
export const webViewProps = (onBlank: () => void): DOMProps => ({
  nestedScrollEnabled: true,
  bounces: false,
  contentInsetAdjustmentBehavior: "never",
  automaticallyAdjustContentInsets: false,
  style: { flex: 1 },
  injectedJavaScript: REPORT_IF_BLANK,
  onMessage: ({ nativeEvent }) => nativeEvent.data === BLANK && onBlank(),
})
