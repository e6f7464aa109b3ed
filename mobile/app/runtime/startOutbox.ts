import { onlineManager, type QueryClient } from "@tanstack/react-query"
import { reaction } from "mobx"
import { Platform } from "react-native"

import { config } from "@/config"
import type { Device } from "@/models"
import type { Services } from "@/services"
import type { Area } from "@/services/cache/keys"
import { cacheResponse } from "@/services/cache/responses"
import { refreshAfter } from "@/services/cache/staleness"
import { endpointOf, nextToSend } from "@/services/outbox/edits"
import { OUTBOX_PREFIX } from "@/services/outbox/editStore"
import { createOutbox, type Outbox } from "@/services/outbox/outbox"
import { writeIntoCache } from "@/services/outbox/overlay"

const RETRY_MS = { first: 1000, longest: 30_000 }

/** Joins the outbox to the app, and has it send whenever sending could work. */
export async function startOutbox(
  device: Device,
  { api, storage, connectivity }: Services,
  queries: QueryClient,
  freeStorage: () => unknown,
): Promise<{ outbox: Outbox; stop(): void }> {
  const changed = new Set<Area>()
  let stopped = false
  const outbox = createOutbox({
    client: api,
    storage,
    freeStorage,
    saveTimeoutMs: config.saveTimeoutMs,
    member: () => device.personal,
    token: () => device.token,
    isOnline: () => !stopped && onlineManager.isOnline(),
    onAnswer(edit, result) {
      changed.add(edit.area)
      if (!result.ok) return
      writeIntoCache(queries, edit)
      const endpoint = endpointOf(edit)
      // A resent edit gets the stored response, which lacks fields if an earlier release made it.
      const outdated = endpoint.answer?.safeParse(result.data).error
      if (!outdated) cacheResponse(queries, endpoint, edit.input, result.data)
    },
  })
  const warn = (error: unknown): void => console.warn("Unsent changes could not be read.", error)
  await outbox.reload().catch(warn)

  let timer: ReturnType<typeof setTimeout> | undefined
  let sending = false
  let wait = RETRY_MS.first

  async function send(): Promise<void> {
    if (sending) return
    sending = true
    clearTimeout(timer)
    await outbox.flush()
    sending = false
    if (changed.size > 0) {
      wait = RETRY_MS.first
      void refreshAfter(queries, changed)
      changed.clear()
    }
    if (stopped || !device.token || !onlineManager.isOnline() || !nextToSend(outbox.list())) return
    connectivity.recheck()
    timer = setTimeout(send, wait * (0.5 + Math.random()))
    wait = Math.min(wait * 2, RETRY_MS.longest)
  }

  function onOtherTab({ key }: StorageEvent): void {
    if (key?.startsWith(OUTBOX_PREFIX)) outbox.reload().catch(warn)
  }
  const tabs = Platform.OS === "web" ? window : undefined
  tabs?.addEventListener("storage", onOtherTab)

  const watchers = [
    outbox.subscribe(send),
    onlineManager.subscribe(send),
    reaction(
      () => device.signedOutUid,
      (uid) => uid && outbox.forget(uid).catch(warn),
    ),
    reaction(() => device.token, send, { fireImmediately: true }),
  ]

  return {
    outbox,
    stop() {
      stopped = true
      clearTimeout(timer)
      watchers.forEach((stop) => stop())
      tabs?.removeEventListener("storage", onOtherTab)
    },
  }
}
