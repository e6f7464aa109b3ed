import { api } from "@field-agency/core"
import type { ReactElement } from "react"

import { Button, useToast } from "@/components"
import { useSettled, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { useAppNavigation } from "@/navigators"

import { DecisionBar } from "./DecisionBar"
import { UnseenNotice } from "./UnseenNotice"
import type { SeenAgent } from "./useSeenAgent"
import type { Verdicts } from "./useVerdicts"

/** The main action for an agent's status, if it has one. */
export function useAgentFooter(seen: SeenAgent, verdicts: Verdicts): ReactElement | undefined {
  const { id, name, status, version, approvalGaps } = seen.agent
  const navigation = useAppNavigation()
  const toast = useToast()
  const approve = useWrite(api.agents.approve, {
    onDone: () => toast(t("agent.approved", { name })),
  })
  const reactivate = useWrite(api.agents.reactivate, {
    onDone: () => toast(t("agent.reactivated", { name })),
  })
  // Approve appears where Reactivate or "Show the new documents" just was.
  const settled = useSettled(`${status} ${seen.agent.documents.length}`, { atFirst: true })
  const decision = { params: { id }, body: { version } }

  if (seen.unseen.length > 0) return <UnseenNotice seen={seen} />
  if (status === "inactive")
    return (
      <Button
        preset="primary"
        label={t("agent.reactivate")}
        needsConnection
        loading={reactivate.pending}
        onPress={() => reactivate.run(decision)}
      />
    )
  if (status === "invited" || status === "documents_submitted")
    return (
      <DecisionBar
        gaps={approvalGaps}
        disabled={!settled || verdicts.busy}
        approving={approve.pending}
        onApprove={() => approve.run(decision)}
        onReject={verdicts.reject}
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
