import { type Agent, api, type ReviewClaim } from "@field-agency/core"
import { useEffect, useState } from "react"

import { type Pages, useLatest, usePages } from "@/hooks"
import type { ScreenProps } from "@/navigators"
import { useAgentList } from "@/screens/AgentsScreen/useAgentList"

import { positionOf, type ReviewState } from "./reviewState"
import { useClaims } from "./useClaims"

interface Queue {
  pages: Pages<Agent>
  count: number | undefined
  /** The next agent, wrapping round at the end. Colleagues' agents are left out. */
  next: Agent | undefined
  /** The colleague who has the same agent on screen. */
  colleague: string | undefined
  /** Nobody follows, and nobody is left to load. */
  exhausted: boolean
}

export function useQueue(
  { id, only, q, groupId }: NonNullable<ScreenProps<"Review">["route"]["params"]>,
  shown: Agent | undefined,
  { position, decided }: ReviewState,
): Queue {
  const everyone = usePages(api.onboarding.queue, { query: { groupId } }, { enabled: !only })
  const submitted = useAgentList({ q, groupId, status: "documents_submitted" }, { enabled: !!only })
  const pages = only ? submitted : everyone

  const from = positionOf(shown) ?? position
  const listed = pages.data ?? []
  const waiting = listed.filter((one) => one.version > (decided[one.id] ?? 0))
  const [claims, setClaims] = useState<ReviewClaim[]>([])
  const claimOn = (agentId?: string) => claims.find((claim) => claim.agentId === agentId)
  const others = waiting.filter((one) => one.id !== id)
  const free = others.filter((one) => !claimOn(one.id))
  const following = free.find((one) => (positionOf(one) ?? "") > from)
  // If nobody is free, take an agent whom a colleague has only prefetched and not opened.
  const fallback = free[0] ?? others.find((one) => claimOn(one.id)?.isNext)
  const next = following ?? (pages.hasMore ? undefined : fallback)
  useClaims({ agentId: id, nextAgentId: next?.id }, setClaims)
  const claim = claimOn(id)

  const needsMore = !following && pages.hasMore && !pages.loadingMore && !pages.failure
  const latest = useLatest(pages)
  useEffect(() => {
    if (needsMore) latest().loadMore()
  }, [latest, needsMore, listed.length])

  return {
    pages,
    count: pages.total === undefined ? undefined : pages.total - listed.length + waiting.length,
    next,
    colleague: claim && !claim.isNext ? claim.reviewer : undefined,
    exhausted: !!pages.data && !pages.hasMore && !next,
  }
}
