import type { ProblemBody } from "@field-agency/core"
import { NavigationRouteContext } from "@react-navigation/native"
import { createContext, useContext, useSyncExternalStore } from "react"

import type { Failure } from "@/services/api"
import type { Edit } from "@/services/outbox/edits"
import type { Outbox } from "@/services/outbox/outbox"
import { useRequiredContext } from "@/utils/useRequiredContext"

export const OutboxContext = createContext<Outbox | null>(null)
export const useOutbox = (): Outbox => useRequiredContext(OutboxContext)

/** The member's edits that the server does not have, oldest first. */
export function useUnsent(): readonly Edit[] {
  const outbox = useOutbox()
  return useSyncExternalStore(outbox.subscribe, outbox.list)
}

/** The refused edit that this screen was opened to correct. */
export function useCorrection(): Edit | undefined {
  const params = useContext(NavigationRouteContext)?.params as { corrects?: string } | undefined
  return useUnsent().find(({ key }) => key === params?.corrects)
}

export const refusalAsFailure = (refusal: ProblemBody): Failure => ({ ...refusal, kind: "refused" })
