import type { AgentDocument } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, Caption, Column, Row, Text } from "@/components"
import { t } from "@/i18n"
import { DocumentPages } from "@/screens/AgentScreen/DocumentPages"
import { ReviewFlags } from "@/screens/AgentScreen/ReviewFlags"
import { useOpenDocument } from "@/screens/AgentScreen/useOpenDocument"
import type { Shown } from "@/screens/AgentScreen/useShown"
import type { Verdict } from "@/screens/AgentScreen/verdicts"
import { spacing } from "@/theme"
import { formatDay } from "@/utils/format"

interface DocumentPanelProps {
  document: AgentDocument
  /** The accepted version that it would take the place of. */
  earlier: AgentDocument | undefined
  shown: Shown
  index: number
  count: number
  disabled: boolean
  onVerdict(verdict: Verdict): void
}

/** One document, open in place, under its name and its two verdicts. */
export function DocumentPanel(props: DocumentPanelProps): ReactElement {
  const { document, earlier, shown, index, count, disabled, onVerdict } = props
  const { id, label, review } = document
  const openDocument = useOpenDocument()
  const open = shown.isOpen(document, 0)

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
            <ReviewFlags submission={document} />
          </Row>
        )}
        {earlier?.expiresOn && earlier.expiresOn !== document.expiresOn && (
          <Caption>{t("review.wasValid", { day: formatDay(earlier.expiresOn) })}</Caption>
        )}
      </Column>
      <DocumentPages document={document} shown={shown} />
      {earlier && (
        <Button
          preset="quiet"
          icon="time-outline"
          label={t("review.earlier", { day: formatDay(earlier.uploadedAt) })}
          onPress={() => openDocument(earlier)}
        />
      )}
      <Row style={$gutters}>
        <Button
          compact
          fill
          icon="arrow-undo-outline"
          label={t("documents.sendBack")}
          spokenLabel={t("documents.sendBackOne", { label })}
          disabled={disabled || review === "sent_back"}
          onPress={() => onVerdict("sendBack")}
        />
        <Button
          compact
          fill
          icon="checkmark"
          label={t("documents.accept")}
          spokenLabel={t("documents.acceptOne", { label })}
          guardKey={`${id} ${review}`}
          disabled={disabled || review === "accepted" || !shown.canAccept(document)}
          onPress={() => onVerdict("accept")}
        />
      </Row>
    </Column>
  )
}

const $gutters = { paddingHorizontal: spacing.md }
const $grows = { flexGrow: 1 }
