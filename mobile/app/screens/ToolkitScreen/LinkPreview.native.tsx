import { FILE_TYPES } from "@field-agency/core"
import { type ReactElement, useState } from "react"
import { Platform } from "react-native"
import { WebView } from "react-native-webview"

import { EmptyState } from "@/components"
import { t } from "@/i18n"

const TO_A_FILE = new RegExp(`//[^/]+/[^?#]*\\.(${Object.keys(FILE_TYPES).join("|")})([?#]|$)`, "i")

/** Android's WebView saves a document to Downloads, unasked, and shows nothing. */
const wouldDownload = (url: string): boolean => Platform.OS === "android" && TO_A_FILE.test(url)

export function LinkPreview({ url }: { url: string }): ReactElement {
  const [failed, setFailed] = useState(false)
  if (failed || wouldDownload(url))
    return <EmptyState icon="link-outline" title={url} message={t("toolkit.linkFailed")} />
  return (
    <WebView
      source={{ uri: url }}
      incognito
      startInLoadingState
      // Any address outside the list would be handed to another app, unasked.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => /^https?:/i.test(request.url)}
      onError={() => setFailed(true)}
    />
  )
}
