import { useRoute } from "@react-navigation/native"
import { useEffect } from "react"

import { useDevice } from "@/models"

/** How to read a screen's unsaved input, and to put it back. */
export interface Typing<Typed> {
  typed(): Typed
  retype(typed: Typed): void
  /** For input that changes without the screen rendering. It returns a way to unsubscribe. */
  onInput?(listener: () => void): () => void
}

/** Copies a screen's unsaved input to the store as it changes, and takes it back after a crash. */
export function useFormDraft<Typed>(unsaved: boolean, input: Typing<Typed> | undefined): void {
  const { open, recovered } = useDevice().personal.formDrafts
  const route = useRoute()

  useEffect(() => {
    if (!input) return
    const draft = recovered.get(route.key)
    recovered.delete(route.key)
    if (draft) input.retype(draft.values as Typed)

    if (!unsaved) return void open.delete(route.key)
    const save = (): void => void open.set(route.key, { route, values: input.typed() })
    save()
    return input.onInput?.(save)
  }, [open, recovered, route, input, unsaved])
}
