import { type ReactElement, useState } from "react"
import { WebView } from "react-native-webview"

import { EmptyState } from "@/components"
import { t } from "@/i18n"

export function LinkPreview({ url }: { url: string }): ReactElement {
  const [failed, setFailed] = useState(false)
  if (failed)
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
