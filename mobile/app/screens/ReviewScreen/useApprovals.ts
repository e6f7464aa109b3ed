import { type AgentDetail, api } from "@field-agency/core"
import { useNavigation } from "@react-navigation/native"
import { useRef, useState } from "react"

import { useToast, useWrite } from "@/hooks"
import { t } from "@/i18n"
import { describeFailure, type Failure, isTransient } from "@/services/api"

import type { Queue } from "./useQueue"

interface Refusal {
  id: string
  title: string
  message: string
}

export interface Approvals {
  /** Approves, or accepts an active agent's renewals, in the background. */
  send(agent: AgentDetail): void
  /** The latest decision, in words. */
  last: { text: string; saving?: boolean } | undefined
  note(text?: string): void
  /** Each stays until it is dismissed, as the manager has moved on by the time it comes. */
  refusals: Refusal[]
  dismiss(id: string): void
}

function refusalOf({ id, name }: AgentDetail, failure: Failure): Refusal {
  // With no answer, the server may or may not have acted.
  const title = t(isTransient(failure) ? "review.refused.unknown" : "review.refused.title", {
    name,
  })
  return { id, title, message: describeFailure(failure) }
}

export function useApprovals({ drop, restore }: Queue): Approvals {
  const navigation = useNavigation()
  const toast = useToast()
  const approve = useWrite(api.agents.approve, { quiet: true })
  const acceptRenewals = useWrite(api.agents.acceptRenewals, { quiet: true })
  const [last, setLast] = useState<Approvals["last"]>()
  const [refusals, setRefusals] = useState<Refusal[]>([])
  const unseen = useRef<string[]>([])
  const dismiss = (id: string): void => setRefusals((all) => all.filter((one) => one.id !== id))

  async function settle(agent: AgentDetail): Promise<void> {
    const { id, name, status, version } = agent
    const saving = { text: t("review.saving", { name }), saving: true }
    setLast(saving)
    const decision = status === "active" ? acceptRenewals : approve
    const result = await decision.run({ params: { id }, body: { version } })
    const text = t(`review.outcome.${status === "active" ? "renewed" : "approved"}`, { name })
    setLast((now) => (now !== saving ? now : result.ok ? { text } : undefined))
    if (result.ok) return
    const refusal = refusalOf(agent, result.failure)
    restore(agent)
    setRefusals((all) => [...all, refusal])
    if (navigation.isFocused()) return
    // A toast replaces the one before it, so each names every failure since the manager left.
    unseen.current.push(refusal.title)
    toast([...unseen.current, refusal.message].join(". "), { failed: true })
  }

  function send(agent: AgentDetail): void {
    unseen.current = []
    dismiss(agent.id)
    drop(agent)
    void settle(agent)
  }

  return { send, last, note: (text) => setLast(text ? { text } : undefined), refusals, dismiss }
}
