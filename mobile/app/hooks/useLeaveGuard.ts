import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useEffect, useRef } from "react"
import { Platform } from "react-native"

import { t } from "@/i18n"

import { useDialogs } from "./useDialogs"
import { type FormInput, useFormDraft } from "./useFormDraft"
import { useRetries } from "./useToast"

/**
 * Asks before leaving a screen that has unsaved input. Given `input`, that outlives a crash too.
 * The returned function lets the next navigation pass, for leaving right after a save.
 */
export function useLeaveGuard<Typed>(unsaved: boolean, input?: FormInput<Typed>): () => void {
  const navigation = useNavigation()
  const dialogs = useDialogs()
  const allowed = useRef(false)
  const deleteStored = useFormDraft(unsaved, input)
  // A toast's Try again would resend older input, without what has been typed since.
  const retries = useRetries()
  useEffect(() => (unsaved ? retries.suspend() : undefined), [retries, unsaved])

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      allowed.current ||
      (await dialogs.confirm({
        ...t("common.discard"),
        destructive: true,
      }))
    if (leave) navigation.dispatch(data.action)
  })

  useEffect(() => {
    allowed.current = false
    if (!unsaved || Platform.OS !== "web") return
    const warn = (event: Event): void => event.preventDefault()
    window.addEventListener("beforeunload", warn)
    return () => window.removeEventListener("beforeunload", warn)
  }, [unsaved])

  return () => {
    allowed.current = true
    deleteStored()
  }
}
