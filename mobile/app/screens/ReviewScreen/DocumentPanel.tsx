import type { AgentDocument } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Column, Row, Text } from "@/components"
import { t } from "@/i18n"
import { DocumentFile } from "@/screens/AgentScreen/DocumentFile"
import { DocumentFlags } from "@/screens/AgentScreen/DocumentFlags"
import type { ShownDocuments } from "@/screens/AgentScreen/useShownDocuments"
import { spacing } from "@/theme"

interface DocumentPanelProps {
  document: AgentDocument
  files: ShownDocuments
  index: number
  count: number
  disabled: boolean
  onAccept(): void
  onSendBack(): void
}

/** One document, open in place, under its name and its two verdicts. */
export function DocumentPanel(props: DocumentPanelProps): ReactElement {
  const { document, files, index, count, disabled, onAccept, onSendBack } = props
  const { id, label, review } = document
  const open = files.stateOf(document) !== "closed"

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
      </Column>
      <DocumentFile document={document} files={files} />
      <Row style={$gutters}>
        <Button
          compact
          fill
          icon="arrow-undo-outline"
          label={t("documents.sendBack")}
          spokenLabel={t("documents.sendBackOne", { label })}
          disabled={disabled || review === "sent_back"}
          onPress={onSendBack}
        />
        <Button
          compact
          fill
          icon="checkmark"
          label={t("documents.accept")}
          spokenLabel={t("documents.acceptOne", { label })}
          guardKey={`${id} ${review}`}
          disabled={disabled || review === "accepted" || !files.canAccept(document)}
          onPress={onAccept}
        />
      </Row>
    </Column>
  )
}

const $gutters = { paddingHorizontal: spacing.md }
const $grows = { flexGrow: 1 }
