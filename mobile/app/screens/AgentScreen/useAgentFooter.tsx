import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button } from "@/components"
import { useDialogs, useIsStable, useOnline, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { DecisionBar } from "./DecisionBar"
import { labelsOf } from "./submissions"
import { UnseenNotice } from "./UnseenNotice"
import type { Decisions } from "./useDecisions"
import type { SeenAgent } from "./useSeenAgent"
import { describeUnshown, type Shown } from "./useShown"

/** The main action for an agent's status, if it has one. */
export function useAgentFooter(
  seen: SeenAgent,
  decisions: Decisions,
  shown: Shown,
): ReactElement | undefined {
  const { id, name, status, version, approvalGaps } = seen.agent
  const navigation = useAppNavigation()
  const dialogs = useDialogs()
  const online = useOnline()
  const approve = useWrite(api.agents.approve, { saved: t("agent.approved", { name }) })
  const reactivate = useWrite(api.agents.reactivate, { saved: t("agent.reactivated", { name }) })
  const isSlow = useIsStable(id)
  const guardKey = `${id} ${version}`
  const decision = { params: { id }, body: { version } }
  const submitted = status === "documents_submitted"
  const note = submitted && online && describeUnshown(shown, isSlow)

  async function confirmApprove(): Promise<void> {
    const failed = shown.unreviewed("failed")
    const confirmed =
      failed.length === 0 ||
      (await dialogs.confirm({
        title: t("agent.approveUnseen.title"),
        message: t("agent.approveUnseen.message", {
          labels: labelsOf(failed),
          count: failed.length,
        }),
        confirm: t("agent.approve"),
        needsConnection: true,
      }))
    if (confirmed) await approve.run(decision)
  }

  if (seen.unseen.length > 0) return <UnseenNotice seen={seen} />
  if (status === "inactive")
    return (
      <Button
        preset="primary"
        label={t("agent.reactivate")}
        guardKey={guardKey}
        {...reactivate.button(decision)}
      />
    )
  if (status === "invited" || submitted)
    return (
      <DecisionBar
        note={note}
        guardKey={guardKey}
        gaps={approvalGaps}
        disabled={decisions.busy}
        unseen={shown.unreviewed("closed", "loading").length > 0}
        approving={approve.pending}
        onApprove={confirmApprove}
        onReject={decisions.reject}
      />
    )
  if (seen.agent.queuedAt)
    return (
      <Button
        preset="primary"
        label={t("agent.reviewRenewal")}
        onPress={() => navigation.push("Review", { id })}
      />
    )
  return undefined
}
