import { type AgentDocument, fileKindOf } from "@field-agency/core"
import type { ReactElement } from "react"
import { View } from "react-native"

import { Button, Column, FileViewer, Row, Text } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"
import { DocumentFlags } from "@/screens/AgentScreen/DocumentFlags"
import { spacing } from "@/theme"

/** Each open file costs memory that a cheap phone lacks, so later ones wait for a tap. */
export const OPEN_AT_ONCE = 5

interface DocumentPanelProps {
  document: AgentDocument
  index: number
  count: number
  open: boolean
  disabled: boolean
  onOpen(): void
  onAccept(): void
  onSendBack(): void
  onShown(): void
  onUnshown(unshown: boolean): void
}

/** One document, open in place, under its name and its two verdicts. */
export function DocumentPanel(props: DocumentPanelProps): ReactElement {
  const { document, index, count, open, disabled, onOpen, onAccept, onSendBack } = props
  const { label, fileKey, mimeType, review } = document
  const navigation = useAppNavigation()

  return (
    <Column role="group" aria-label={label} gap="xs" style={open && $grows}>
      <Column gap="hair" style={$gutters}>
        <Row align="flex-start">
          <Text preset="strong" fill>
            {label}
          </Text>
          <Text tone="dim">{t("review.position", { at: index + 1, count })}</Text>
        </Row>
        {(review !== "pending" || !!document.expiry) && (
          <Row wrap>
            <DocumentFlags document={document} />
          </Row>
        )}
        {!open && <Button compact label={t("review.show", { label })} onPress={onOpen} />}
      </Column>
      {open && (
        <View style={fileKindOf(mimeType) === "photo" ? $photo : $pages}>
          <FileViewer
            fileKey={fileKey}
            onShown={props.onShown}
            onUnshown={props.onUnshown}
            onExpand={() => navigation.navigate("File", { fileKey, title: label })}
          />
        </View>
      )}
      <Row style={$gutters}>
        <Button
          compact
          fill
          icon="arrow-undo-outline"
          label={t("agent.documents.sendBack")}
          spokenLabel={t("agent.documents.sendBackOne", { label })}
          disabled={disabled || review === "sent_back"}
          onPress={onSendBack}
        />
        <Button
          compact
          fill
          icon="checkmark"
          label={t("agent.documents.accept")}
          spokenLabel={t("agent.documents.acceptOne", { label })}
          disabled={disabled || review === "accepted"}
          onPress={onAccept}
        />
      </Row>
    </Column>
  )
}

const $gutters = { paddingHorizontal: spacing.md }
const $grows = { flexGrow: 1 }
const $photo = { ...$grows, height: 290 }
const $pages = { ...$grows, height: 360 }
