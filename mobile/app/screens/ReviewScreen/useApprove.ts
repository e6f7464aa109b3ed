import { type AgentDetail, api } from "@field-agency/core"
import { useNavigation } from "@react-navigation/native"
import { type Dispatch, useRef } from "react"

import { useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { describeFailure, type Failure, isTransient } from "@/services/api"

import type { Refusal, ReviewAction } from "./reviewState"

function describeRefusal({ id, name }: AgentDetail, failure: Failure): Refusal {
  // With no answer, the server may or may not have acted.
  const title = t(isTransient(failure) ? "review.refused.unknown" : "review.refused.title", {
    name,
  })
  return { id, title, message: describeFailure(failure) }
}

/** Approves an agent, or accepts an active agent's renewals, while the manager moves on. */
export function useApprove(
  dispatch: Dispatch<ReviewAction>,
): (agent: AgentDetail) => Promise<void> {
  const navigation = useNavigation()
  const toast = useToast()
  const approve = useWrite(api.agents.approve, { quiet: true })
  const acceptRenewals = useWrite(api.agents.acceptRenewals, { quiet: true })
  const failedTitles = useRef<string[]>([])

  return async (agent) => {
    const { id, name, status, version } = agent
    failedTitles.current = []
    dispatch({ type: "dismissed", id })
    dispatch({ type: "approving", agent, text: t("review.saving", { name }) })
    const decision = status === "active" ? acceptRenewals : approve
    const result = await decision.run({ params: { id }, body: { version } })
    const text = t(`review.outcome.${status === "active" ? "renewed" : "approved"}`, { name })
    if (result.ok) return dispatch({ type: "approved", agent, text })
    const refusal = describeRefusal(agent, result.failure)
    dispatch({ type: "refused", refusal })
    if (navigation.isFocused()) return
    // A toast replaces the one before it, so each names every failure since the manager left.
    failedTitles.current.push(refusal.title)
    toast([...failedTitles.current, refusal.message].join(". "), { failed: true })
  }
}
