import { api, type Me } from "@field-agency/core"
import { focusManager, onlineManager, type QueryClient } from "@tanstack/react-query"
import { reaction } from "mobx"
import { AppState } from "react-native"

import { Device } from "@/models"
import { persistDevice } from "@/models/persistDevice"
import { persistDrafts } from "@/models/persistDrafts"
import { createServices, type Services } from "@/services"
import { keyOf } from "@/services/cache/keys"
import { createPersistedCache } from "@/services/cache/persistedCache"
import { createQueryClient } from "@/services/cache/queryClient"
import type { Outbox } from "@/services/outbox/outbox"

import { followOtherTabs } from "./followOtherTabs"
import { startOutbox } from "./startOutbox"
import { startSignOuts } from "./startSignOuts"

/** The app's long-lived parts, joined together. */
export interface Runtime {
  device: Device
  services: Services
  queries: QueryClient
  outbox: Outbox
  stop(): void
}

export async function startRuntime(overrides: Partial<Services> = {}): Promise<Runtime> {
  const device = Device.create()
  const services = { ...createServices(device), ...overrides }
  const queries = createQueryClient(services.connectivity)
  const persistedCache = createPersistedCache(queries, services.storage)
  await Promise.all([persistDevice(device, services), persistedCache.start()])
  if (!device.personal.uid) persistedCache.wipe()

  let stopWatching: (() => void) | undefined
  function watch(address: string | null): void {
    stopWatching?.()
    // This also replaces react-query's own listener, which believes any network is enough.
    onlineManager.setEventListener(() => undefined)
    onlineManager.setOnline(true)
    stopWatching = address
      ? services.connectivity.watch(address, (online) => onlineManager.setOnline(online))
      : undefined
  }

  /** A new token may have another role or agency than the last one had. */
  function renew(token: string | null): void {
    if (!token) return
    const queryKey = keyOf(api.me.get)
    if (queries.getQueryData<Me>(queryKey)?.member.agencyId !== device.personal.agencyId)
      queries.removeQueries({ queryKey })
    void queries.invalidateQueries()
  }

  const appState = AppState.addEventListener("change", (state) =>
    focusManager.setFocused(state === "active"),
  )
  const sending = await startOutbox(device, services, queries, persistedCache.evictOptional)
  const reactions = [
    sending.stop,
    await persistDrafts(device, services.storage),
    reaction(() => device.address, watch, { fireImmediately: true }),
    reaction(() => device.personal, persistedCache.wipe),
    reaction(() => device.token, services.files.wipe, { fireImmediately: true }),
    reaction(
      () => device.token,
      (token) => token || services.notifier.wipe(),
      { fireImmediately: true },
    ),
    reaction(() => device.token, renew),
    startSignOuts(device, services),
    followOtherTabs(device),
  ]

  return {
    device,
    services,
    queries,
    outbox: sending.outbox,
    stop() {
      reactions.forEach((dispose) => dispose())
      stopWatching?.()
      appState?.remove()
    },
  }
}
