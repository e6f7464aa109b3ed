import { useEffect, useState } from "react"

import { t } from "@/i18n"
import { useDevice } from "@/models"
import { inputKey } from "@/models/persistDrafts"
import { useServices } from "@/services"

import type { Typing } from "./useFormDraft"
import { useLatest } from "./useLatest"
import { useToast } from "./useToast"

const PAUSE_MS = 300

const warn = (error: unknown): void => console.warn("Unsaved input was not kept.", error)

/**
 * Keeps a long form's unsaved input on the device, and puts it back when the form is next opened
 * after the app was closed. Leaving the screen forgets it, as does the function that is returned.
 */
export function useStoredInput<Typed>(
  name: string,
  unsaved: boolean,
  input: Typing<Typed>,
): () => void {
  const { storage } = useServices()
  const toast = useToast()
  const key = inputKey(useDevice().personal.uid, name)
  const [keeping, setKeeping] = useState(false)
  const latest = useLatest({ unsaved, input, toast })

  useEffect(() => {
    async function restore(): Promise<void> {
      const stored = await storage.getItem(key)
      const { unsaved, input, toast } = latest()
      if (!stored || unsaved) return
      input.retype(JSON.parse(stored))
      toast(t("common.inputIsBack"), { icon: "time-outline" })
    }
    void restore()
      .catch(warn)
      .then(() => setKeeping(true))
    return () => void storage.multiRemove([key]).catch(warn)
  }, [storage, key, latest])

  useEffect(() => {
    if (!keeping) return
    if (!unsaved) return void storage.multiRemove([key]).catch(warn)
    let timer: ReturnType<typeof setTimeout>
    function storeSoon(): void {
      clearTimeout(timer)
      timer = setTimeout(
        () => storage.setItem(key, JSON.stringify(input.typed())).catch(warn),
        PAUSE_MS,
      )
    }
    storeSoon()
    const unsubscribe = input.onInput?.(storeSoon)
    return () => {
      unsubscribe?.()
      clearTimeout(timer)
    }
  }, [storage, key, keeping, unsaved, input])

  return () => void storage.multiRemove([key]).catch(warn)
}
