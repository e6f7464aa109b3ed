import { type AgentDetail, api } from "@field-agency/core"
import { useNavigation } from "@react-navigation/native"
import { useRef, useState } from "react"

import { useToast } from "@/components"
import { useWrite } from "@/hooks"
import { t } from "@/i18n"
import { currentDocuments } from "@/screens/AgentScreen/useSeenAgent"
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
  const stale = failure.kind === "refused" && failure.code === "stale"
  const message = stale ? t("review.refused.stale") : describeFailure(failure)
  // With no answer, the server may or may not have acted.
  const title = t(isTransient(failure) ? "review.refused.unknown" : "review.refused.title", {
    name,
  })
  return { id, title, message }
}

export function useApprovals({ drop, restore }: Queue): Approvals {
  const navigation = useNavigation()
  const toast = useToast()
  const approve = useWrite(api.agents.approve, { quiet: true })
  const review = useWrite(api.documents.review, { quiet: true })
  const [last, setLast] = useState<Approvals["last"]>()
  const [refusals, setRefusals] = useState<Refusal[]>([])
  const unseen = useRef<string[]>([])
  const dismiss = (id: string): void => setRefusals((all) => all.filter((one) => one.id !== id))

  async function decide(agent: AgentDetail): Promise<Failure | undefined> {
    const { id } = agent
    let { version } = agent
    if (agent.status !== "active") {
      const result = await approve.run({ params: { id }, body: { version } })
      return result.ok ? undefined : result.failure
    }
    for (const document of currentDocuments(agent).filter((one) => one.review === "pending")) {
      const result = await review.run({
        params: { id, documentId: document.id },
        body: { decision: "accepted", version },
      })
      if (!result.ok) return result.failure
      version = result.data.agent.version
    }
    return undefined
  }

  async function settle(agent: AgentDetail): Promise<void> {
    const { name, status } = agent
    const saving = { text: t("review.saving", { name }), saving: true }
    setLast(saving)
    const failure = await decide(agent)
    const text = t(`review.outcome.${status === "active" ? "renewed" : "approved"}`, { name })
    setLast((now) => (now !== saving ? now : failure ? undefined : { text }))
    if (!failure) return
    const refusal = refusalOf(agent, failure)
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
