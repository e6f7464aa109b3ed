import type { LiveEvent } from "@field-agency/core"
import { useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"

import { useServices } from "@/services"
import { AREA_OF_EVENT, refreshAfter } from "@/services/cache/staleness"
import { applyTaskProgress } from "@/services/cache/taskProgress"

import { useLatest } from "./useLatest"
import { useOnline } from "./useOnline"

const BURST_MS = 250

/** Refetches on live events while `token` is signed in. A burst of events costs one refetch. */
export function useLiveUpdates(token: string | null, onEvent: (event: LiveEvent) => void): void {
  const latest = useLatest(onEvent)
  const { socket, connectivity } = useServices()
  const client = useQueryClient()
  const online = useOnline()

  useEffect(() => {
    if (!token || !online) return
    const received: LiveEvent[] = []
    let timer: ReturnType<typeof setTimeout> | undefined

    // Refetches never overlap, or on a slow link each would cancel the last before it finished.
    async function flush(): Promise<void> {
      const events = received.splice(0)
      const areas = new Set(events.flatMap(({ type }) => AREA_OF_EVENT[type] ?? []))
      await refreshAfter(client, areas, applyTaskProgress(client, events))
      timer = received.length > 0 ? setTimeout(flush, BURST_MS) : undefined
    }

    const stop = socket.listen({
      onOpen: () => void client.invalidateQueries({}, { cancelRefetch: false }),
      onLost: connectivity.recheck,
      onEvent(event) {
        latest()(event)
        if (!AREA_OF_EVENT[event.type]) return
        received.push(event)
        timer ??= setTimeout(flush, BURST_MS)
      },
    })
    return () => {
      stop()
      received.length = 0
      clearTimeout(timer)
    }
  }, [socket, connectivity, client, token, online, latest])
}
