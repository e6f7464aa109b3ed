import { useRoute } from "@react-navigation/native"
import { useCallback, useEffect, useState } from "react"

import { t } from "@/i18n"
import { useDevice } from "@/models"
import { inputKey } from "@/models/persistDrafts"
import { useServices } from "@/services"

import { useLatest } from "./useLatest"
import { useToast } from "./useToast"

/** How to read a screen's unsaved input, and to put it back. */
export interface FormInput<Typed> {
  typed(): Typed
  restore(typed: Typed): void
  /** For input that changes without the screen rendering. It returns a way to unsubscribe. */
  onInput?(listener: () => void): () => void
  /** Also writes it to the device under this name, unencrypted, so it outlives closing the app. */
  storeAs?: string
}

const STORE_DELAY_MS = 300

const warn = (error: unknown): void => console.warn("Unsaved input was not kept.", error)

/**
 * Keeps a copy of a screen's unsaved input, and puts it back after a crash. Leaving the screen
 * deletes the copy. The returned function deletes the one on the device at once.
 */
export function useFormDraft<Typed>(unsaved: boolean, input?: FormInput<Typed>): () => void {
  const { storage } = useServices()
  const { uid, formDrafts } = useDevice().personal
  const { open, recovered } = formDrafts
  const route = useRoute()
  const key = input?.storeAs && inputKey(uid, input.storeAs)
  // The stored copy is read before anything is written over it. After a crash it is not read,
  // since the copy in memory is newer.
  const [loaded, setLoaded] = useState(recovered.has(route.key))
  const latest = useLatest({ unsaved, input, toast: useToast() })
  const deleteStored = useCallback(() => {
    if (key) storage.multiRemove([key]).catch(warn)
  }, [storage, key])

  useEffect(() => {
    if (!key || loaded) return
    function restore(stored: string | null): void {
      const { unsaved, input, toast } = latest()
      if (!stored || unsaved) return
      input?.restore(JSON.parse(stored))
      toast(t("common.inputIsBack"), { icon: "time-outline" })
    }
    void storage
      .getItem(key)
      .then(restore)
      .catch(warn)
      .then(() => setLoaded(true))
  }, [storage, key, loaded, latest])

  useEffect(() => {
    if (!input) return
    const draft = recovered.get(route.key)
    recovered.delete(route.key)
    if (draft) input.restore(draft.values as Typed)
    if (!unsaved) {
      open.delete(route.key)
      if (loaded) deleteStored()
      return
    }

    let timer: ReturnType<typeof setTimeout> | undefined
    const save = (): void => {
      const values = input.typed()
      open.set(route.key, { route, values, deleteStored })
      if (!key || !loaded) return
      clearTimeout(timer)
      timer = setTimeout(
        () => storage.setItem(key, JSON.stringify(values)).catch(warn),
        STORE_DELAY_MS,
      )
    }
    save()
    const unsubscribe = input.onInput?.(save)
    return () => {
      unsubscribe?.()
      clearTimeout(timer)
    }
  }, [open, recovered, route, input, unsaved, storage, key, loaded, deleteStored])

  return deleteStored
}
