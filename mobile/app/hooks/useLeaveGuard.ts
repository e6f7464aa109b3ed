import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import { Platform } from "react-native"

import { t } from "@/i18n"

import { useDialogs } from "./useDialogs"
import { type Typing, useFormDraft } from "./useFormDraft"
import { useRetries } from "./useToast"

/**
 * Asks before leaving a screen that has unsaved input. The returned function lets the next
 * navigation pass, for leaving right after a save. Given `typing`, the input outlives a crash too.
 */
export function useLeaveGuard<Typed>(unsaved: boolean, typing?: Typing<Typed>): () => void {
  const navigation = useNavigation()
  const dialogs = useDialogs()
  const released = useRef(false)
  useFormDraft(unsaved, typing)
  // A toast's Try again knows nothing of what has been typed since.
  const retries = useRetries()
  useEffect(() => (unsaved ? retries.suspend() : undefined), [retries, unsaved])

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await dialogs.confirm({
        ...t("common.discard"),
        destructive: true,
      }))
    if (leave) navigation.dispatch(data.action)
  })

  useEffect(() => {
    released.current = false
    if (!unsaved || Platform.OS !== "web") return
    const warn = (event: Event): void => event.preventDefault()
    window.addEventListener("beforeunload", warn)
    return () => window.removeEventListener("beforeunload", warn)
  }, [unsaved])

  return () => {
    released.current = true
  }
}
