import { type Agent, api } from "@field-agency/core"
import { useEffect, useEffectEvent, useState } from "react"

import { type Pages, usePages } from "@/hooks"
import type { ScreenProps } from "@/navigators"
import { useAgentList } from "@/screens/AgentsScreen/useAgentList"

export interface Queue {
  pages: Pages<Agent>
  count: number | undefined
  /** Who follows the agent on show; after the last comes the first. */
  next: Agent | undefined
  /** Halfway down those who follow: where to go on from, when a colleague is at the same place. */
  apart: Agent | undefined
  /** Nobody follows, and nobody is left to load. */
  exhausted: boolean
  /** Takes an agent out at once, ahead of the server's answer. `restore` undoes it. */
  drop(agent: Agent): void
  restore(agent: Agent): void
}

/** Sorts as the server orders the queue. */
const placeOf = ({ queuedAt, id }: Agent): string => `${queuedAt} ${id}`

export function useQueue(
  { id, only, q, groupId }: NonNullable<ScreenProps<"Review">["route"]["params"]>,
  shown: Agent | undefined,
): Queue {
  const everyone = usePages(api.onboarding.queue, {}, { enabled: !only })
  const submitted = useAgentList({ q, groupId, status: "documents_submitted" }, { enabled: !!only })
  const pages = only ? submitted : everyone

  // The place outlives the agent's stay in the queue, so that going on never starts over.
  const [place, setPlace] = useState("")
  if (shown?.queuedAt && placeOf(shown) !== place) setPlace(placeOf(shown))

  // Kept by version: an agent who submits again has a later one, and is back in.
  const [dropped, setDropped] = useState<Record<string, number>>({})
  const listed = pages.data ?? []
  const waiting = listed.filter((one) => one.version > (dropped[one.id] ?? 0))
  const others = waiting.filter((one) => one.id !== id)
  const later = others.filter((one) => placeOf(one) > place)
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
    apart: later[Math.floor(later.length / 2)],
    exhausted: !!pages.data && !pages.hasMore && others.length === 0,
    drop: (agent) => setDropped((now) => ({ ...now, [agent.id]: agent.version })),
    restore: (agent) => setDropped((now) => ({ ...now, [agent.id]: 0 })),
  }
}
