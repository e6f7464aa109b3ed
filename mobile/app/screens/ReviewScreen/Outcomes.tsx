import type { Dispatch, ReactElement } from "react"

import { Banner, Button, Column, Row, StatusLabel } from "@/components"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import type { ReviewAction, ReviewState } from "./reviewState"

interface OutcomesProps {
  state: ReviewState
  dispatch: Dispatch<ReviewAction>
  onOpen(id: string): void
}

/** How the last decision went, and the earliest one that the server refused. */
export function Outcomes({ state, dispatch, onOpen }: OutcomesProps): ReactElement | undefined {
  const navigation = useAppNavigation()
  const { outcome, shownId } = state
  const [refusal] = state.refusals
  if (refusal) {
    const { id, title, message } = refusal
    const dismiss = (): void => dispatch({ type: "dismissed", id })
    const open = (): void => {
      dismiss()
      onOpen(id)
    }
    return (
      <Banner preset="error" title={title} message={message}>
        <Row>
          {id !== shownId && <Button compact label={t("review.refused.open")} onPress={open} />}
          <Button preset="quiet" label={t("common.dismiss")} onPress={dismiss} />
        </Row>
      </Banner>
    )
  }
  return (
    outcome && (
      <Row>
        <Column fill role="status" aria-live="polite">
          <StatusLabel
            icon={outcome.savingId ? "sync-outline" : "checkmark-done"}
            label={outcome.text}
          />
        </Column>
        {outcome.notifiedId && (
          <Button
            compact
            label={t("rounds.messageThem")}
            onPress={() => navigation.navigate("Round", { agentId: outcome.notifiedId })}
          />
        )}
      </Row>
    )
  )
}
