import { type AgentAnswer, type AgentDetail, api } from "@field-agency/core"
import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"

import { blockScreenCapture } from "@/components"
import { useLatest, useRead } from "@/hooks"

interface PrivateValues {
  /** Undefined until it has come. */
  valueOf(answer: AgentAnswer): string | undefined
  failed: boolean
}

/** Reads an agent's private answers in the clear, once they are `wanted`. They stay in memory only. */
export function usePrivateValues({ id, answers }: AgentDetail, wanted: boolean): PrivateValues {
  const read = useRead(api.documents.reveal, { params: { id } }, { enabled: wanted })
  const revealed = wanted ? read.data?.answers : undefined
  const valueOf = (answer: AgentAnswer): string | undefined =>
    revealed?.find((one) => one.id === answer.id)?.value

  // The agent may have been read later than their values were.
  const lackingId = revealed && answers.find((answer) => valueOf(answer) === undefined)?.id
  const latest = useLatest(read)
  useEffect(() => {
    if (lackingId) void latest().refetch()
  }, [latest, lackingId])

  const inSight = useIsFocused() && !!revealed
  useEffect(() => (inSight ? blockScreenCapture() : undefined), [inSight])

  return { valueOf, failed: !!read.failure }
}
