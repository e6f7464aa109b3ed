import { type Agent, api } from "@field-agency/core"
import { useEffect, useEffectEvent } from "react"

import { type Pages, usePages } from "@/hooks"
import type { ScreenProps } from "@/navigators"
import { useAgentList } from "@/screens/AgentsScreen/useAgentList"

import { positionOf, type ReviewState } from "./reviewState"

interface Queue {
  pages: Pages<Agent>
  count: number | undefined
  /** Who follows the agent on show; after the last comes the first. */
  next: Agent | undefined
  /** The middle of the rest of the queue. Jumping there gets out of a colleague's way. */
  halfway: Agent | undefined
  /** Nobody follows, and nobody is left to load. */
  exhausted: boolean
}

export function useQueue(
  { id, only, q, groupId }: NonNullable<ScreenProps<"Review">["route"]["params"]>,
  shown: Agent | undefined,
  { position, decided }: ReviewState,
): Queue {
  const everyone = usePages(api.onboarding.queue, {}, { enabled: !only })
  const submitted = useAgentList({ q, groupId, status: "documents_submitted" }, { enabled: !!only })
  const pages = only ? submitted : everyone

  const from = positionOf(shown) ?? position
  const listed = pages.data ?? []
  const waiting = listed.filter((one) => one.version > (decided[one.id] ?? 0))
  const others = waiting.filter((one) => one.id !== id)
  const later = others.filter((one) => (positionOf(one) ?? "") > from)
  const [following] = later

  const needsMore = !following && pages.hasMore && !pages.loadingMore && !pages.failure
  const loadMore = useEffectEvent(pages.loadMore)
  useEffect(() => {
    if (needsMore) loadMore()
  }, [needsMore, listed.length])

  return {
    pages,
    count: pages.total === undefined ? undefined : pages.total - listed.length + waiting.length,
    next: following ?? (pages.hasMore ? undefined : others[0]),
    halfway: later[Math.floor(later.length / 2)],
    exhausted: !!pages.data && !pages.hasMore && others.length === 0,
  }
}
