import type { ReactElement } from "react"

import { Banner, Button, Column, Row, StatusLabel } from "@/components"
import { t } from "@/i18n"

import type { Approvals } from "./useApprovals"

interface OutcomesProps {
  approvals: Approvals
  shownId: string | undefined
  onOpen(id: string): void
}

/** How the last decision went, and the earliest one that the server refused. */
export function Outcomes({ approvals, shownId, onOpen }: OutcomesProps): ReactElement | undefined {
  const { last, dismiss } = approvals
  const [refusal] = approvals.refusals
  if (refusal) {
    const { id, title, message } = refusal
    const open = (): void => {
      dismiss(id)
      onOpen(id)
    }
    return (
      <Banner preset="error" title={title} message={message}>
        <Row>
          {id !== shownId && <Button compact label={t("review.refused.open")} onPress={open} />}
          <Button preset="quiet" label={t("common.dismiss")} onPress={() => dismiss(id)} />
        </Row>
      </Banner>
    )
  }
  return (
    last && (
      <Column role="status" aria-live="polite">
        <StatusLabel icon={last.saving ? "sync-outline" : "checkmark-done"} label={last.text} />
      </Column>
    )
  )
}
