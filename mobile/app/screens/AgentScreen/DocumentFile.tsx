import { type AgentDocument, fileKindOf } from "@field-agency/core"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button, Column, FileViewer } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { spacing } from "@/theme"

import type { ShownDocuments } from "./useShownDocuments"

interface DocumentFileProps {
  document: AgentDocument
  files: ShownDocuments
}

/** A document's file, drawn in place, or the button that opens it. */
export function DocumentFile({ document, files }: DocumentFileProps): ReactElement {
  const { label, fileKey, mimeType } = document
  const navigation = useAppNavigation()

  if (files.stateOf(document) === "closed")
    return (
      <Column style={$gutters}>
        <Button compact label={t("review.show", { label })} onPress={() => files.open(document)} />
      </Column>
    )
  return (
    <View style={fileKindOf(mimeType) === "photo" ? $photo : $pages}>
      <FileViewer
        fileKey={fileKey}
        onShown={() => files.onShown(document)}
        onFailedChange={(failed) => files.onFailed(document, failed)}
        onExpand={() => navigation.navigate("File", { fileKey, title: label })}
      />
    </View>
  )
}

const $gutters = { paddingHorizontal: spacing.md }
const $photo = { flexGrow: 1, height: 290 }
const $pages = { flexGrow: 1, height: 360 }
